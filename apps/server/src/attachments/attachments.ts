import type { Asset } from '@fam/domain/assets/asset';
import {
  type Attachment,
  attachmentProblems,
  isPhoto,
  type NewAttachment,
  withPictureFrom,
} from '@fam/domain/attachments/attachment';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { can } from '@fam/domain/roles';
import { loadForChange } from '../assets/load';
import { saveAsset } from '../assets/save';
import { findOwned } from '../db/owned';
import { newId } from '../ids';
import type { Scope } from '../scope';
import type { Write } from '../writes/write';
import type { Upload } from './upload';

/** Oldest first. The caller has checked the asset. */
export const attachmentsOf = ({ db }: Scope, assetId: string): Promise<Attachment[]> =>
  db
    .selectFrom('attachments')
    .select(['id', 'assetId', 'name', 'contentType', 'size', 'createdBy', 'createdAt'])
    .where('assetId', '=', assetId)
    .orderBy('seq')
    .execute();

async function savePicture(write: Write, asset: Asset): Promise<Asset> {
  const pictured = withPictureFrom(asset, await attachmentsOf(write, asset.id));
  return pictured.pictureId === asset.pictureId ? asset : saveAsset(write, asset, pictured);
}

export async function addAttachment(write: Write, assetId: string, input: NewAttachment, upload: Upload) {
  const { db, org, member } = write;
  const { name, contentType, content, thumbnail } = upload;
  const asset = await loadForChange(write, assetId);
  if (!isPhoto(contentType) && !can(member.role, 'manageAssets'))
    throw new Refusal('forbidden', 'Your role can add photos, but not documents.');
  refuseAny(attachmentProblems(asset, (await attachmentsOf(write, assetId)).length, input));

  const id = input.id ?? newId();
  const attachment: Attachment = {
    id,
    assetId,
    name,
    contentType,
    size: content.length,
    createdBy: member.id,
    createdAt: write.at,
  };
  await db
    .insertInto('attachments')
    .values({ ...attachment, orgId: org.id, seq: write.nextSeq(), thumbnail })
    .execute();
  await db.insertInto('attachmentContents').values({ id, content }).execute();
  await savePicture(write, asset);
  write.record({ type: 'attachment.added', asset, after: { attachmentId: id, name, contentType } });
  return attachment;
}

export async function removeAttachment(write: Write, assetId: string, id: string): Promise<Asset> {
  const asset = await loadForChange(write, assetId);
  const { name, contentType, assetId: ownerId } = await findOwned(write, 'attachments', id);
  if (ownerId !== assetId) throw new Refusal('not_found', `This attachment is not one of ${asset.tag}.`);
  await write.db.deleteFrom('attachmentContents').where('id', '=', id).execute();
  await write.db.deleteFrom('attachments').where('id', '=', id).execute();
  write.record({ type: 'attachment.removed', asset, before: { attachmentId: id, name, contentType } });
  return savePicture(write, asset);
}
