import { TERM_COLUMNS, termsOfRow } from '../../assets/rows';
import type { Db } from '../../db/database';
import { among } from '../../db/engine';
import type { IndexedAsset } from './asset-rows';

const CHUNK = 1_000;

const COLUMNS = [
  ...(['seq', 'id', 'tag', 'name', 'serial', 'status', 'condition', 'updatedAt'] as const),
  ...(['categoryId', 'locationId', 'departmentId', 'movedOn'] as const),
  ...TERM_COLUMNS,
];

type FormerPlace = IndexedAsset['formerPlaces'][number];

/**
 * A transfer approved since the asset's row was read does no harm here: it leaves from the place
 * that the row gives as present.
 */
async function formerPlacesOf(db: Db, assetIds: string[]) {
  const places = new Map<string, FormerPlace[]>();
  if (assetIds.length === 0) return places;
  const transfers = await db
    .selectFrom('transfers')
    .select(['assetId', 'seq', 'movedOn', 'fromLocationId', 'fromDeptId'])
    .where(among(db, 'assetId', assetIds))
    .execute();
  for (const { assetId, movedOn, fromLocationId, fromDeptId } of transfers.sort((a, b) => a.seq - b.seq)) {
    if (movedOn === null) continue;
    const place = { leftOn: movedOn, locationId: fromLocationId, departmentId: fromDeptId };
    places.set(assetId, [...(places.get(assetId) ?? []), place]);
  }
  return places;
}

/**
 * The next assets changed or deleted after one `seq`. `committed` is a `seq` known to be committed.
 * Only a `complete` answer leaves its reader at the end of a write, and so with a register that once was.
 */
export async function changesAfter(
  db: Db,
  org: { id: string; currency: string },
  after: number,
  committed: number,
) {
  const rows = await db
    .selectFrom('assets')
    .select(COLUMNS)
    .where('orgId', '=', org.id)
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(CHUNK)
    .execute();
  const complete = rows.length < CHUNK;
  const through = Math.max(rows.at(-1)?.seq ?? after, complete ? committed : 0);
  const [tombstones, formerPlaces] = await Promise.all([
    db
      .selectFrom('tombstones')
      .select('assetId')
      .where('orgId', '=', org.id)
      .where('seq', '>', after)
      .where('seq', '<=', through)
      .execute(),
    formerPlacesOf(
      db,
      rows.flatMap(({ id, movedOn }) => (movedOn === null ? [] : id)),
    ),
  ]);
  const changed = rows.map((row) =>
    Object.assign(row, {
      terms: termsOfRow(row, org.currency),
      formerPlaces: formerPlaces.get(row.id) ?? [],
    }),
  );
  return { changed, deletedIds: tombstones.map(({ assetId }) => assetId), through, complete };
}
