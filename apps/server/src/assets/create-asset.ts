import type { EventValues } from '@fam/domain/activity/events';
import type { Asset } from '@fam/domain/assets/asset';
import { created } from '@fam/domain/assets/changes';
import { assetFields, type NewAsset } from '@fam/domain/assets/inputs';
import { newAssetProblems } from '@fam/domain/assets/rules';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { newId } from '../ids';
import type { Write } from '../writes/write';
import { type PlacementNames, placementNames } from './placement';
import { insertAssets } from './save';
import { refuseTakenTag } from './tags';

const FIELDS = assetFields.keyof().options;

/** An asset as its creation or deletion event keeps it: the fields that are set, and the names it refers to. */
export function eventValuesOf(asset: Asset, names: PlacementNames): EventValues {
  const values: EventValues = Object.assign({}, names);
  for (const field of FIELDS) if (asset[field] !== null && asset[field] !== '') values[field] = asset[field];
  const [opening] = asset.revisions;
  if (opening)
    Object.assign(values, { openingDate: opening.effectiveDate, openingBookValue: opening.bookValue });
  return values;
}

/** Stores checked assets with an event each, for the form and for import alike. */
export async function registerAssets(
  write: Write,
  entries: readonly { asset: Asset; names: PlacementNames }[],
) {
  await insertAssets(
    write,
    entries.map(({ asset }) => asset),
  );
  for (const { asset, names } of entries)
    write.record({ type: 'asset.created', asset, after: eventValuesOf(asset, names) });
}

export async function createAsset(write: Write, input: NewAsset): Promise<Asset> {
  const { id = newId() } = input;
  refuseAny(newAssetProblems(input, write.books));
  const names = await placementNames(write, input, { chosen: true });
  await refuseTakenTag(write, input.tag);
  if (
    input.id &&
    (await write.db.selectFrom('tombstones').select('seq').where('assetId', '=', id).executeTakeFirst())
  )
    throw new Refusal('duplicate', 'This id belonged to an asset that was deleted.', { field: 'id' });

  const asset = created(input, { id, orgId: write.org.id, at: write.at }, write.books);
  await registerAssets(write, [{ asset, names }]);
  return asset;
}
