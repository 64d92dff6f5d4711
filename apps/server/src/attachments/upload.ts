import {
  ATTACHMENT_TYPES,
  type AttachmentType,
  isPhoto,
  type NewAttachment,
  THUMBNAIL_BYTES,
} from '@fam/domain/attachments/attachment';
import { Refusal } from '@fam/domain/refusal';
import { fileTypeFromBuffer } from 'file-type';

export interface Upload {
  name: string;
  contentType: AttachmentType;
  content: Buffer;
  /** A data URI. */
  thumbnail: string | null;
}

const EXTENSIONS: Record<AttachmentType, RegExp> = {
  'image/jpeg': /\.jpe?g$/i,
  'image/png': /\.png$/i,
  'image/webp': /\.webp$/i,
  'application/pdf': /\.pdf$/i,
};

async function acceptedType(bytes: Buffer) {
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mime = ATTACHMENT_TYPES.find((accepted) => accepted === found?.mime);
  return found && mime && { mime, ext: found.ext };
}

async function thumbnailOf(base64: string): Promise<string> {
  const type = await acceptedType(Buffer.from(base64, 'base64'));
  if (!type || !isPhoto(type.mime))
    throw new Refusal('invalid', 'The thumbnail is not a JPEG, PNG or WebP picture.', { field: 'thumbnail' });
  return `data:${type.mime};base64,${base64}`;
}

/** The bytes decide the type. The name is given that type's extension, so that it never opens as another. */
export async function readUpload({ name, data, thumbnail }: NewAttachment): Promise<Upload> {
  const content = Buffer.from(data, 'base64');
  const type = await acceptedType(content);
  if (!type)
    throw new Refusal('invalid', `${name} is not a JPEG, PNG, WebP or PDF file, going by its content.`, {
      field: 'data',
    });
  const smallCopy = thumbnail ?? (content.length <= THUMBNAIL_BYTES ? data : undefined);
  return {
    name: EXTENSIONS[type.mime].test(name) ? name : `${name}.${type.ext}`,
    contentType: type.mime,
    content,
    thumbnail: isPhoto(type.mime) && smallCopy ? await thumbnailOf(smallCopy) : null,
  };
}
