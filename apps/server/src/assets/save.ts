import { type Asset, termsOf } from '@fam/domain/assets/asset';
import { valuedOn } from '@fam/domain/assets/changes';
import { assetFields } from '@fam/domain/assets/inputs';
import { insertRows, updateRows } from '../db/bulk';
import type { Write } from '../writes/write';
import { TERM_COLUMNS, toRow } from './rows';

// Every change to an asset's row goes through here, which keeps its version, its seq and the ledger right.

/** A reading, a photo or an audit's flag is not among these, so none of them makes an edit stale. */
const VERSIONED = [...assetFields.keyof().options, 'revisions', 'status'] as const;

const differs = (before: Asset, after: Asset, fields: readonly (keyof Asset)[]) =>
  fields.some((field) => before[field] !== after[field]);

export async function insertAssets(write: Write, assets: readonly Asset[]): Promise<void> {
  const { currency } = write.books;
  for (const asset of assets) write.ledger.add(termsOf(asset, currency));
  const rows = assets.map((asset) => toRow(asset, write.nextSeq(), currency));
  await insertRows(write.db, 'assets', rows);
}

export type AssetChange = readonly [before: Asset, after: Asset];

/** Stores changed assets, each at most once, and returns them. `before` is the asset as stored. The caller records the events. */
export async function saveAssets(write: Write, changes: readonly AssetChange[]): Promise<Asset[]> {
  const { currency, today } = write.books;
  const saved = changes.map(([before, after]) => {
    const asset = { ...after, version: before.version, updatedAt: write.at };
    if (differs(before, after, VERSIONED)) {
      const from = write.versionMoves.get(asset.id)?.from ?? before.version;
      write.versionMoves.set(asset.id, { from, to: ++asset.version });
    }
    if (!differs(before, after, TERM_COLUMNS)) return asset;
    write.ledger.add(termsOf(before, currency), -1);
    write.ledger.add(termsOf(after, currency));
    return valuedOn(asset, today, currency);
  });
  const rows = saved.map((asset) => toRow(asset, write.nextSeq(), currency));
  const fields = new Set<string>(['seq']);
  saved.forEach((asset, at) => {
    const before = changes[at]![0];
    for (const field in asset)
      if (asset[field as keyof Asset] !== before[field as keyof Asset]) fields.add(field);
  });
  if (fields.has('tag')) fields.add('tagKey');
  const columns = Object.keys(rows[0] ?? {}) as (keyof (typeof rows)[number])[];
  const changed = columns.filter((column) => fields.has(column));
  await updateRows(write.db, 'assets', rows, changed);
  return saved;
}

export async function saveAsset(write: Write, before: Asset, after: Asset): Promise<Asset> {
  const [saved = after] = await saveAssets(write, [[before, after]]);
  return saved;
}
