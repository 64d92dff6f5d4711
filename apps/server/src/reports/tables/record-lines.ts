import { columnsFor, type Report } from '@fam/domain/reports/report';
import { type AssetRow, TERM_COLUMNS } from '../../assets/rows';
import { among } from '../../db/engine';
import { readMembers } from '../../references/lists';
import { mapBatches } from '../../db/batches';
import type { RecordsRequest } from './request';

// What the reports on disposals, transfers and tasks share: each line is a record with its asset.

const ASSET_COLUMNS = [
  'id',
  'tag',
  'name',
  'categoryId',
  'locationId',
  'departmentId',
  ...TERM_COLUMNS,
] as const;

type AssetFacts = Pick<AssetRow, (typeof ASSET_COLUMNS)[number]>;

export type WithAsset<T> = T & { asset: AssetFacts };

async function addAssets({ caller: { db } }: RecordsRequest, records: WithAsset<{ assetId: string }>[]) {
  const ids = records.map(({ assetId }) => assetId);
  const assets = await db
    .selectFrom('assets')
    .select(ASSET_COLUMNS)
    .where(among(db, 'id', ids))
    .execute();
  const byId = new Map(assets.map((asset) => [asset.id, asset]));
  for (const record of records) record.asset = byId.get(record.assetId)!;
}

/** The records in the scope. Each gets its asset once it is shown or, where a total needs that, once it is read. */
export function recordLines<T extends { assetId: string }>(
  request: RecordsRequest,
  records: AsyncIterable<T[]>,
  assetsWhen: 'shown' | 'read' = 'shown',
): Pick<Report<WithAsset<T>>, 'batches' | 'complete' | 'linkOf'> {
  return {
    batches: mapBatches(records, async (batch) => {
      const lines = request.within(batch) as WithAsset<T>[];
      if (assetsWhen === 'read') await addAssets(request, lines);
      return lines;
    }),
    complete: assetsWhen === 'shown' ? (lines) => addAssets(request, lines) : undefined,
    // The asset, as not every reader of reports may open a task.
    linkOf: ({ assetId }) => ({ to: 'asset', id: assetId }),
  };
}

export function identityColumns({ names }: RecordsRequest) {
  const { text } = columnsFor<{ asset: AssetFacts }>();
  return [
    text('Tag', ({ asset }) => asset.tag, { role: 'title' }),
    text('Name', ({ asset }) => asset.name, { role: 'subtitle' }),
    text('Category', ({ asset }) => names.category(asset.categoryId), { role: 'csv' }),
  ];
}

export async function approvalColumns({ caller }: RecordsRequest) {
  const emails = new Map((await readMembers(caller)).map(({ id, email }) => [id, email]));
  const { text } = columnsFor<{ requestedBy: string; decidedBy: string | null }>();
  return [
    text('Requested by', ({ requestedBy }) => emails.get(requestedBy) ?? null, { role: 'csv' }),
    text('Approved by', ({ decidedBy }) => emails.get(decidedBy ?? '') ?? null, { role: 'csv' }),
  ];
}
