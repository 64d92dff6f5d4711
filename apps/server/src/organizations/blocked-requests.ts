import type { Day } from '@fam/domain/day';
import { moveDay } from '@fam/domain/transfers/transfer';
import { toAsset } from '../assets/rows';
import type { Scope } from '../scope';

/** The pending transfers and disposals that would be dated inside the closed period, earliest first. */
export async function blockedRequests({ db, org, books }: Scope, closedThrough: Day) {
  const transfers = await db
    .selectFrom('transfers')
    .innerJoin('assets', 'assets.id', 'transfers.assetId')
    .selectAll('assets')
    .select(['transfers.id as requestId', 'transfers.effectiveDate'])
    .where('transfers.orgId', '=', org.id)
    .where('transfers.status', '=', 'pending')
    .execute();
  const disposals = await db
    .selectFrom('disposals')
    .innerJoin('assets', 'assets.id', 'disposals.assetId')
    .select(['disposals.id', 'assetId', 'tag as assetTag', 'name as assetName', 'disposals.date'])
    .where('disposals.orgId', '=', org.id)
    .where('disposals.status', '=', 'pending')
    .execute();

  return [
    ...transfers.map(({ requestId, effectiveDate, ...asset }) => ({
      kind: 'transfer' as const,
      id: requestId,
      assetId: asset.id,
      assetTag: asset.tag,
      assetName: asset.name,
      date: moveDay(toAsset(asset, books), effectiveDate, books.today),
    })),
    ...disposals.map((disposal) => ({ kind: 'disposal' as const, ...disposal })),
  ]
    .filter(({ date }) => date <= closedThrough)
    .sort((one, other) => one.date.localeCompare(other.date));
}
