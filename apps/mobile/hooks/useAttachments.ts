import { addAttachment, listAttachments, removeAttachment } from '@fam/domain/api/attachments';
import type { Asset } from '@fam/domain/assets/asset';
import {
  type Attachment,
  attachmentOf,
  attachmentProblems,
  type NewAttachment,
} from '@fam/domain/attachments/attachment';
import { LIMITS } from '@fam/domain/limits';
import { refuseAny } from '@fam/domain/refusal';
import { useOrganization } from '@/context/organization';
import { type PhotoSource, pickPhotos } from '@/lib/attachments/photos';
import { PDF } from '@/lib/documents/document';
import { pickFile } from '@/lib/files/pick-file';
import { attachmentBytes } from '@/lib/sync/attachment-bytes';
import { submit } from '@/lib/sync/submit';
import { useDocuments } from './useDocuments';
import { useRead } from './useRead';

/** An asset's photos and documents, and what can be done with them. */
export function useAttachments(asset: Asset) {
  const params = { id: asset.id };
  const { data, ...read } = useRead(listAttachments, { params });
  const { can } = useOrganization();
  const { openDocument } = useDocuments();
  const items = data?.items ?? [];
  const room = LIMITS.attachmentsPerAsset - items.length;

  const add = async (file: NewAttachment, count: number) => {
    refuseAny(attachmentProblems(asset, count, file));
    await submit(addAttachment, { params, body: file });
  };

  return {
    ...read,
    items,
    mayAdd: can('fieldWork') && asset.status !== 'disposed',
    isFull: room <= 0,
    addPhotos: (source: PhotoSource) =>
      pickPhotos(source, room, (photo, index) => add(photo, items.length + index)),
    addDocument: async () => {
      const file = await pickFile(PDF, LIMITS.attachmentBytes);
      if (file) await add(attachmentOf(file), items.length);
    },
    remove: ({ id }: Attachment) => submit(removeAttachment, { params: { ...params, attachmentId: id } }),
    open: ({ id, name, contentType }: Attachment) =>
      openDocument({
        title: name,
        fileName: name,
        load: async () => ({ mediaType: contentType, bytes: await attachmentBytes(id) }),
      }),
  };
}
