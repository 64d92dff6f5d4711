import type { Asset } from '@fam/domain/assets/asset';
import { changedFields } from '@fam/domain/assets/changes';
import type { AssetEdit, AssetFields } from '@fam/domain/assets/inputs';
import { editProblems } from '@fam/domain/assets/rules';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import type { Write } from '../writes/write';
import { withCondition } from './condition';
import { loadForChange } from './load';
import { placementNames } from './placement';
import { saveAsset } from './save';
import { refuseTakenTag } from './tags';

/** Nothing happens to an asset before it is bought, so its purchase cannot move past what has happened. */
async function refusePurchaseAfterHistory({ db }: Write, assetId: string, purchaseDate: string) {
  const first = await db
    .selectFrom('usageEntries')
    .select('date')
    .where('assetId', '=', assetId)
    .where('voidReason', 'is', null)
    .unionAll(
      db
        .selectFrom('tasks')
        .select('endedOn as date')
        .where('assetId', '=', assetId)
        .where('status', '=', 'done')
        .$castTo<{ date: string }>(),
    )
    .unionAll(
      db
        .selectFrom('transfers')
        .select('movedOn as date')
        .where('assetId', '=', assetId)
        .where('status', '=', 'approved')
        .$castTo<{ date: string }>(),
    )
    .orderBy('date')
    .limit(1)
    .executeTakeFirst();
  if (first && first.date < purchaseDate)
    throw new Refusal(
      'invalid',
      `Purchase date cannot be after this asset's first reading, completed task or transfer, on ${first.date}.`,
      { field: 'purchaseDate' },
    );
}

export async function editAsset(write: Write, id: string, edit: AssetEdit): Promise<Asset> {
  const asset = await loadForChange(write, id, edit.version);
  refuseAny(editProblems(asset, edit, write.books));
  const { condition, ...changes } = changedFields(asset, edit, write.books.currency);
  const fields = Object.keys(changes) as (keyof AssetFields)[];
  if (fields.length === 0 && !condition) return asset;
  if (changes.purchaseDate && changes.purchaseDate > asset.purchaseDate)
    await refusePurchaseAfterHistory(write, id, changes.purchaseDate);
  if (changes.tag !== undefined) await refuseTakenTag(write, changes.tag, id);

  const edited = { ...asset, ...changes };
  if (fields.length > 0) {
    const earlier: Partial<AssetFields> = Object.fromEntries(fields.map((field) => [field, asset[field]]));
    write.record({
      type: 'asset.edited',
      asset: edited,
      before: { ...earlier, ...(await placementNames(write, earlier)) },
      after: { ...changes, ...(await placementNames(write, changes, { chosen: true })) },
    });
  }
  return saveAsset(write, asset, condition ? withCondition(write, edited, condition, 'edit') : edited);
}
