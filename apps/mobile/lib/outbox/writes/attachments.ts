import { addAttachment, listAttachments, removeAttachment } from '@fam/domain/api/attachments';
import { readOnlyProblems } from '@fam/domain/assets/status';
import {
  type Attachment,
  attachmentProblems,
  decodedSize,
  withPictureFrom,
} from '@fam/domain/attachments/attachment';
import type { Known } from '../../sync/known';
import { added, changed, removed } from '../changes';
import { queued, withAsset } from './declaration';

const attachmentsOf = async (known: Known, id: string) =>
  (await known.read(listAttachments, { params: { id } }))?.items ?? [];

export const ATTACHMENT_WRITES = [
  queued(addAttachment, async ({ params: { id: assetId }, body }, known) => {
    const { id, name, thumbnail } = body;
    // The app saves every photo as a JPEG with a thumbnail, and nothing else has one.
    const attachment: Attachment = {
      id,
      assetId,
      name,
      contentType: thumbnail ? 'image/jpeg' : 'application/pdf',
      size: decodedSize(body.data),
      createdBy: known.member.id,
      createdAt: known.now,
    };
    return {
      label: thumbnail ? 'Add photo' : 'Add document',
      touches: [id],
      refersTo: [assetId],
      ...(await withAsset(known, assetId, async (asset) => ({
        problems: attachmentProblems(asset, (await attachmentsOf(known, assetId)).length, body),
        changes: [
          added('attachment', attachment),
          added('thumbnail', { id, dataUri: thumbnail ? `data:image/jpeg;base64,${thumbnail}` : null }),
          changed('asset', asset, asset.pictureId ? asset : withPictureFrom(asset, [attachment])),
        ],
      }))),
    };
  }),

  queued(removeAttachment, async ({ params: { id, attachmentId } }, known) => ({
    label: 'Remove photo or document',
    touches: [attachmentId],
    refersTo: [id],
    ...(await withAsset(known, id, async (asset) => {
      const kept = (await attachmentsOf(known, id)).filter((other) => other.id !== attachmentId);
      return {
        problems: readOnlyProblems(asset),
        changes: [
          removed('attachment', attachmentId),
          changed('asset', asset, asset.pictureId === attachmentId ? withPictureFrom(asset, kept) : asset),
        ],
      };
    })),
  })),
];
