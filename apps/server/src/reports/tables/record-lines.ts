import { columnsFor } from '@fam/domain/reports/report';
import { type AssetRow, TERM_COLUMNS } from '../../assets/rows';
import { among } from '../../db/engine';
import { readMembers } from '../../references/lists';
import { mapBatches } from '../batches';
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

/** Keeps the records in the scope and gives each its asset. */
export function withAssets<T extends { assetId: string }>(
  { caller: { db }, within }: RecordsRequest,
  batches: AsyncIterable<T[]>,
) {
  return mapBatches(batches, async (batch): Promise<WithAsset<T>[]> => {
    const records = within(batch);
    const assets = await db
      .selectFrom('assets')
      .select(ASSET_COLUMNS)
      .where(
        among(
          db,
          'id',
          records.map(({ assetId }) => assetId),
        ),
      )
      .execute();
    const byId = new Map(assets.map((asset) => [asset.id, asset]));
    return records.map((record) => Object.assign(record, { asset: byId.get(record.assetId)! }));
  });
}

export const linkToAsset = ({ assetId }: { assetId: string }) => ({ to: 'asset' as const, id: assetId });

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
