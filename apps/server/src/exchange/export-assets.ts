import { csvHeader, csvLines } from '@fam/domain/csv/write';
import { ASSET_EXPORT_COLUMNS, assetExportCells } from '@fam/domain/exchange/asset-export';
import { type AssetRow, toAsset } from '../assets/rows';
import { loadNames } from '../register/names';
import { BATCH, inBatches } from '../db/batches';
import type { Scope } from '../scope';

/** The file in pieces, by tag. Given a snapshot, an edit made meanwhile neither doubles nor drops an asset. */
export async function* assetsCsv(scope: Scope): AsyncGenerator<string> {
  const { db, org, books } = scope;
  const names = await loadNames(scope);
  const cellsOf = (row: AssetRow) =>
    assetExportCells(
      toAsset(row, books),
      {
        category: names.category(row.categoryId),
        location: names.location(row.locationId),
        department: names.department(row.departmentId),
      },
      books,
    );
  const batches = inBatches<AssetRow>((last) =>
    db
      .selectFrom('assets')
      .selectAll()
      .where('orgId', '=', org.id)
      .where('tagKey', '>', last?.tagKey ?? '')
      .orderBy('tagKey')
      .limit(BATCH)
      .execute(),
  );
  yield csvHeader(ASSET_EXPORT_COLUMNS);
  for await (const rows of batches) yield csvLines(ASSET_EXPORT_COLUMNS, rows.map(cellsOf));
}
