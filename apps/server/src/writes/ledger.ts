import { type PackedDay, unpack } from '@fam/domain/day';
import { Sum } from '@fam/domain/money';
import { type Terms, valuationOf } from '@fam/domain/value/book-value';
import { eachMovement, MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import type { Db } from '../db/database';
import { insertRows } from '../db/bulk';

export type Movements = Record<MovementKind, bigint>;
export type LedgerRow = { orgId: string; dayOfMonth: number; day: string } & Movements;

/** Besides its days, each month has a row of totals, as its day 0. */
export const WHOLE_MONTH = 0;

/** Movements summed by day: what one write changes in the ledger, or the whole ledger recomputed. */
export class LedgerChange {
  private readonly days = new Map<PackedDay, Partial<Record<MovementKind, Sum>>>();

  add(terms: Terms, sign: 1 | -1 = 1): void {
    eachMovement(valuationOf(terms), (day, kind, amount) => {
      let sums = this.days.get(day);
      if (!sums) this.days.set(day, (sums = {}));
      (sums[kind] ??= new Sum()).add(sign * amount);
    });
  }

  get additions(): bigint {
    let total = 0n;
    for (const sums of this.days.values()) total += sums.additions?.total ?? 0n;
    return total;
  }

  /** The days and months in which anything moves. */
  rows(orgId: string): LedgerRow[] {
    const rows = new Map<PackedDay, LedgerRow>();
    const rowOf = (day: PackedDay) => {
      let row = rows.get(day);
      if (row) return row;
      rows.set(day, (row = { orgId, dayOfMonth: day & 31, day: unpack(day) } as LedgerRow));
      for (const kind of MOVEMENT_KINDS) row[kind] = 0n;
      return row;
    };
    for (const [day, sums] of this.days)
      for (const kind in sums) {
        const amount = sums[kind as MovementKind]!.total;
        if (amount === 0n) continue;
        rowOf(day)[kind as MovementKind] = amount;
        rowOf(day & ~31)[kind as MovementKind] += amount;
      }
    return [...rows.values()];
  }
}

export const postToLedger = (db: Db, rows: LedgerRow[]) =>
  insertRows(db, 'ledger', rows, { key: ['orgId', 'dayOfMonth', 'day'], then: 'add' });
