import { z } from 'zod';
import { assetRecord } from '../assets/asset';
import { attachmentRecord, base64Length, newAttachment, THUMBNAIL_BYTES } from '../attachments/attachment';
import { LIMITS } from '../limits';
import { endpoint } from './endpoint';

export const addAttachment = endpoint({
  method: 'POST',
  path: '/assets/:id/attachments',
  summary: 'Add a photo, or, as a manager or admin, a PDF document',
  access: 'fieldWork',
  body: newAttachment,
  reply: attachmentRecord,
  creates: true,
  bodyLimit: base64Length(LIMITS.attachmentBytes + THUMBNAIL_BYTES) + LIMITS.jsonBytes,
});

export const listAttachments = endpoint({
  method: 'GET',
  path: '/assets/:id/attachments',
  summary: "List an asset's photos and documents, oldest first",
  access: 'readAssets',
  reply: z.object({ items: z.array(attachmentRecord) }),
});

export const removeAttachment = endpoint({
  method: 'DELETE',
  path: '/assets/:id/attachments/:attachmentId',
  summary: 'Remove a photo or document',
  access: 'manageAssets',
  reply: assetRecord,
});

export const downloadAttachment = endpoint({
  method: 'GET',
  path: '/attachments/:id/content',
  summary: 'Download a photo or document, under its own media type',
  access: 'readAssets',
  download: 'application/octet-stream',
});

export const getThumbnail = endpoint({
  method: 'GET',
  path: '/attachments/:id/thumbnail',
  summary: 'Read the small copy of a photo',
  access: 'readAssets',
  reply: z.object({ dataUri: z.string().nullable().describe('Null where there is no small copy.') }),
});
