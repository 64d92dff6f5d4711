import * as api from '@fam/domain/api/attachments';
import { findOwned } from '../db/owned';
import { answerWrite, readRoute, writeRoute } from '../http/route';
import { addAttachment, attachmentsOf, removeAttachment } from './attachments';
import { readUpload } from './upload';

/** RFC 8187, under which nothing in a user's file name can end the header or start a parameter. */
const dispositionOf = (name: string) =>
  `attachment; filename*=UTF-8''${encodeURIComponent(name).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`)}`;

export const attachmentRoutes = [
  readRoute(api.addAttachment, async (scope, input) => {
    // Decoded before the write takes its turn, so that the organization's other writes do not wait for it.
    const upload = await readUpload(input.body);
    return answerWrite(scope, input, (write) => addAttachment(write, input.params.id, input.body, upload));
  }),
  readRoute(api.listAttachments, async (scope, { params }) => {
    await findOwned(scope, 'assets', params.id);
    return { items: await attachmentsOf(scope, params.id) };
  }),
  writeRoute(api.removeAttachment, (write, { params }) =>
    removeAttachment(write, params.id, params.attachmentId),
  ),
  readRoute(api.getThumbnail, async (scope, { params }) => ({
    dataUri: (await findOwned(scope, 'attachments', params.id)).thumbnail,
  })),
  readRoute(api.downloadAttachment, async (scope, { params, reply }) => {
    const { name, contentType } = await findOwned(scope, 'attachments', params.id);
    const { content } = await scope.db
      .selectFrom('attachmentContents')
      .select('content')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow();
    reply.headers({
      'content-type': contentType,
      'content-disposition': dispositionOf(name),
      'content-security-policy': "default-src 'none'; sandbox",
    });
    return content;
  }),
];
