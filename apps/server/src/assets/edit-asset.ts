import type { Asset } from '@fam/domain/assets/asset';
import { changedFields } from '@fam/domain/assets/changes';
import type { AssetEdit, AssetFields } from '@fam/domain/assets/inputs';
import { editProblems } from '@fam/domain/assets/rules';
import { refuseAny } from '@fam/domain/refusal';
import type { Write } from '../writes/write';
import { withCondition } from './condition';
import { loadForChange } from './load';
import { placementNames } from './placement';
import { saveAsset } from './save';
import { refuseTakenTag } from './tags';

export async function editAsset(write: Write, id: string, edit: AssetEdit): Promise<Asset> {
  const asset = await loadForChange(write, id, edit.version);
  refuseAny(editProblems(asset, edit, write.books));
  const { condition, ...changes } = changedFields(asset, edit, write.books.currency);
  const fields = Object.keys(changes) as (keyof AssetFields)[];
  if (fields.length === 0 && !condition) return asset;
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
