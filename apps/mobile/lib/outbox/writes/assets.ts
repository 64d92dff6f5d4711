import {
  createAsset,
  deleteAsset,
  editAsset,
  recordCondition,
  reviseValue,
  withdrawRevision,
} from '@fam/domain/api/assets';
import { created, edited, revisionOf, withRevisions } from '@fam/domain/assets/changes';
import {
  deletionProblems,
  editProblems,
  newAssetProblems,
  newRevisionProblems,
  withdrawalProblems,
} from '@fam/domain/assets/rules';
import { readOnlyProblems } from '@fam/domain/assets/status';
import type { Problem } from '@fam/domain/refusal';
import type { Known } from '../../sync/known';
import { added, changed, removed } from '../changes';
import { assetSubject, queued, withAsset } from './declaration';

async function tagProblems(known: Known, id: string, tag: string | undefined): Promise<Problem[]> {
  const holder =
    tag === undefined ? undefined : (await known.assetsTagged(tag)).find((other) => other.id !== id);
  if (!holder) return [];
  return [
    { field: 'tag', code: 'duplicate', message: `Tag ${holder.tag} is already used by ${holder.name}.` },
  ];
}

export const ASSET_WRITES = [
  queued(createAsset, async ({ body }, known) => ({
    label: 'Add asset',
    subject: assetSubject(body),
    touches: [body.id],
    refersTo: [body.categoryId, body.locationId, body.departmentId],
    problems: [...(await tagProblems(known, body.id, body.tag)), ...newAssetProblems(body, known.books)],
    changes: [
      added('asset', created(body, { id: body.id, orgId: known.member.orgId, at: known.now }, known.books)),
    ],
  })),

  queued(editAsset, async ({ params: { id }, body }, known) => ({
    label: 'Edit asset',
    touches: [id],
    refersTo: [body.categoryId, body.locationId, body.departmentId],
    basis: { assetId: id, version: body.version },
    ...(await withAsset(known, id, async (asset) => ({
      problems: [...(await tagProblems(known, id, body.tag)), ...editProblems(asset, body, known.books)],
      changes: [changed('asset', asset, { ...edited(asset, body, known.books), updatedAt: known.now })],
    }))),
  })),

  queued(deleteAsset, async ({ params: { id }, query }, known) => ({
    label: 'Delete asset',
    touches: [id],
    basis: { assetId: id, version: query.version },
    ...(await withAsset(known, id, (asset) => ({ problems: deletionProblems(asset, known.books) }))),
    changes: [removed('asset', id)],
  })),

  queued(reviseValue, async ({ params: { id }, body }, known) => ({
    label: 'Revise value',
    touches: [id],
    basis: { assetId: id, version: body.version },
    ...(await withAsset(known, id, (asset) => {
      const revisions = [...asset.revisions, revisionOf(body, body.id, known.books.currency)];
      return {
        problems: newRevisionProblems(asset, body, known.books),
        changes: [changed('asset', asset, withRevisions(asset, revisions, known.books))],
      };
    })),
  })),

  queued(withdrawRevision, async ({ params: { id, revisionId }, query }, known) => ({
    label: 'Withdraw revision',
    touches: [id],
    basis: { assetId: id, version: query.version },
    ...(await withAsset(known, id, (asset) => {
      const kept = asset.revisions.filter((revision) => revision.id !== revisionId);
      return {
        problems: withdrawalProblems(asset, revisionId, known.books),
        changes: [changed('asset', asset, withRevisions(asset, kept, known.books))],
      };
    })),
  })),

  queued(recordCondition, async ({ params: { id }, body: { condition } }, known) => ({
    label: 'Record condition',
    touches: [id],
    ...(await withAsset(known, id, (asset) => ({
      problems: readOnlyProblems(asset),
      changes: [changed('asset', asset, { ...asset, condition })],
    }))),
  })),
];
