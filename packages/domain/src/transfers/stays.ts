import type { Asset } from '../assets/asset';
import type { Day } from '../day';
import type { Transfer } from './transfer';

/** A stretch of an asset's life in one location and department. */
export interface Stay {
  locationId: string;
  departmentId: string;
  from: Day;
  /** Null while the asset is still there. */
  to: Day | null;
  /** The move that began it; null for where the asset started. */
  transfer: Transfer | null;
}

/** Where an asset has been, latest first, from its approved transfers in that order. */
export function staysOf(asset: Asset, moves: readonly Transfer[], { hasMore = false } = {}): Stay[] {
  // A disposal can be dated before the last move, but no stay ends before it begins.
  const { disposalDate, movedOn } = asset;
  const lastDay = disposalDate && movedOn && disposalDate < movedOn ? movedOn : disposalDate;
  const endOf = (index: number) => moves[index - 1]?.movedOn ?? lastDay;
  const stays = moves.map((transfer, index): Stay => ({
    locationId: transfer.toLocationId,
    departmentId: transfer.toDeptId,
    from: transfer.movedOn ?? transfer.effectiveDate,
    to: endOf(index),
    transfer,
  }));
  if (hasMore) return stays;
  const first = moves.at(-1);
  const origin = {
    locationId: first?.fromLocationId ?? asset.locationId,
    departmentId: first?.fromDeptId ?? asset.departmentId,
  };
  return [...stays, { ...origin, from: asset.purchaseDate, to: endOf(moves.length), transfer: null }];
}
