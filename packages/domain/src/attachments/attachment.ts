import { toBase64 } from '@exodus/bytes/base64.js';
import { z } from 'zod';
import type { Asset } from '../assets/asset';
import { readOnlyProblems } from '../assets/status';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { type Problem, problemIf } from '../refusal';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'] as const;
export const ATTACHMENT_TYPES = [...PHOTO_TYPES, 'application/pdf'] as const;
export type AttachmentType = (typeof ATTACHMENT_TYPES)[number];

export const THUMBNAIL_BYTES = 100 * 1024;

export const isPhoto = (contentType: string) => (PHOTO_TYPES as readonly string[]).includes(contentType);

export const base64Length = (bytes: number) => Math.ceil(bytes / 3) * 4;
export const decodedSize = (base64: string) =>
  Math.floor((base64.length * 3) / 4) - (base64.endsWith('==') ? 2 : base64.endsWith('=') ? 1 : 0);

const base64 = (label: string) =>
  z
    .string(`${label} is required, as base64 text.`)
    .min(1, { error: `${label} is empty.`, abort: true })
    .refine(
      (text) => text.length % 4 === 0 && /^[A-Za-z0-9+/]+={0,2}$/.test(text),
      `${label} is not base64.`,
    );

export const newAttachment = z.strictObject({
  id: field.id().optional(),
  name: field.requiredText('File name'),
  data: base64('The file').describe('A JPEG, PNG, WebP or PDF file in base64. Its bytes decide its type.'),
  thumbnail: base64('The thumbnail').optional().describe('A small copy of a photo, shown in lists.'),
});

export const attachmentRecord = z.object({
  id: z.string(),
  assetId: z.string(),
  name: z.string(),
  contentType: z.enum(ATTACHMENT_TYPES),
  size: z.number().describe('In bytes.'),
  createdBy: z.string(),
  createdAt: z.string(),
});

export type NewAttachment = z.output<typeof newAttachment>;
export type Attachment = z.output<typeof attachmentRecord>;

export const attachmentOf = ({ name, bytes }: { name: string; bytes: Uint8Array }): NewAttachment => ({
  name: name.slice(-LIMITS.nameLength),
  data: toBase64(bytes),
});

/** `3.2 MB`, `48 KB`. */
export const formatSize = (bytes: number) =>
  bytes < 1024 * 1024 ? `${Math.ceil(bytes / 1024)} KB` : `${Math.ceil((bytes / 1024 / 1024) * 10) / 10} MB`;

export function sizeProblems(field: string, name: string, bytes: number, limit: number): Problem[] {
  if (bytes <= limit) return [];
  const message = `${name} is ${formatSize(bytes)}, and the limit is ${formatSize(limit)}.`;
  return [{ field, code: 'too_large', message }];
}

/** `count` is how many attachments the asset has already. */
export const attachmentProblems = (asset: Asset, count: number, input: NewAttachment): Problem[] => [
  ...readOnlyProblems(asset),
  ...problemIf(
    count >= LIMITS.attachmentsPerAsset,
    'data',
    `An asset can have at most ${LIMITS.attachmentsPerAsset} photos and documents. Remove one first.`,
  ),
  ...sizeProblems('data', input.name, decodedSize(input.data), LIMITS.attachmentBytes),
  ...sizeProblems('thumbnail', 'The thumbnail', decodedSize(input.thumbnail ?? ''), THUMBNAIL_BYTES),
];

/** The first photo is the record's picture. Pass all of the asset's attachments, oldest first. */
export const withPictureFrom = (
  asset: Asset,
  attachments: readonly Pick<Attachment, 'id' | 'contentType'>[],
): Asset => ({
  ...asset,
  pictureId: attachments.find(({ contentType }) => isPhoto(contentType))?.id ?? null,
});
