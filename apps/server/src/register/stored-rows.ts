import type { AssetRow } from '../assets/rows';
import type { Db } from '../db/database';
import { among } from '../db/engine';
import type { AssetRows } from './memory/asset-rows';

/** For all organizations together. A row with long notes is not kept, so this comes to about 8 MB. */
const MOST_KEPT = 8_000;
const LONG_TEXT = 500;

let kept = new WeakMap<AssetRows, Map<number, AssetRow>>();
let count = 0;

/**
 * The database's rows for some of the index's, without those deleted meanwhile. Lists open on the same few
 * pages, so the rows are kept. A change gives an asset a new row in the index, so none goes stale.
 */
export async function storedRows(db: Db, index: AssetRows, rows: number[]): Promise<Map<number, AssetRow>> {
  if (count > MOST_KEPT) [kept, count] = [new WeakMap(), 0];
  const known = kept.get(index) ?? new Map<number, AssetRow>();
  kept.set(index, known);

  const found = new Map<number, AssetRow>();
  const wanted = new Map<string, number>();
  for (const row of rows) {
    const stored = known.get(row);
    if (stored) found.set(row, stored);
    else wanted.set(index.ids.get(row), row);
  }
  if (wanted.size === 0) return found;

  // The ids come from this organization's index. Naming it here too would tempt the planner into a scan.
  const query = db
    .selectFrom('assets')
    .selectAll()
    .where(among(db, 'id', [...wanted.keys()]));
  for (const stored of await query.execute()) {
    const row = wanted.get(stored.id)!;
    found.set(row, stored);
    if (stored.notes.length + (stored.revisions?.length ?? 0) > LONG_TEXT) continue;
    known.set(row, stored);
    count++;
  }
  return found;
}
