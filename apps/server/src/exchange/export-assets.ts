import { csvHeader, csvLines } from '@fam/domain/csv/write';
import { ASSET_EXPORT_COLUMNS, assetExportCells } from '@fam/domain/exchange/asset-export';
import { LocationTree } from '@fam/domain/references/location-tree';
import { setImmediate } from 'node:timers/promises';
import { type AssetRow, toAsset } from '../assets/rows';
import { readReferences } from '../references/lists';
import type { Scope } from '../scope';

const BATCH = 500;

/** The file in pieces, by tag, from a snapshot: an edit made meanwhile neither doubles nor drops an asset. */
export async function* assetsCsv({ services, org, books }: Scope): AsyncGenerator<string> {
  const snapshot = await services.database.openSnapshot();
  try {
    const { db } = snapshot;
    const { categories, departments, locations } = await readReferences({ db, org });
    const tree = new LocationTree(locations);
    const names = new Map([
      ...[...categories, ...departments].map(({ id, name }) => [id, name] as const),
      ...locations.map(({ id }) => [id, tree.pathOf(id)] as const),
    ]);
    const nameOf = (id: string) => names.get(id) ?? '';

    yield csvHeader(ASSET_EXPORT_COLUMNS);
    for (let after: string | undefined = ''; after !== undefined;) {
      const query = db.selectFrom('assets').selectAll().where('orgId', '=', org.id);
      const rows: AssetRow[] = await query
        .where('tagKey', '>', after)
        .orderBy('tagKey')
        .limit(BATCH)
        .execute();
      const cells = rows.map((row) =>
        assetExportCells(
          toAsset(row, books),
          {
            category: nameOf(row.categoryId),
            location: nameOf(row.locationId),
            department: nameOf(row.departmentId),
          },
          books,
        ),
      );
      yield csvLines(ASSET_EXPORT_COLUMNS, cells);
      after = rows[BATCH - 1]?.tagKey;
      // SQLite answers without leaving the thread, so other requests get their turn here.
      await setImmediate();
    }
  } finally {
    await snapshot.close();
  }
}
