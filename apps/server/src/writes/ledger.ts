import { type PackedDay, unpack } from '@fam/domain/day';
import { Sum } from '@fam/domain/money';
import { type Terms, valuationOf } from '@fam/domain/value/book-value';
import { eachMovement, MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import type { Db } from '../db/database';
import { insertRows } from '../db/engine';

export type LedgerDay = { orgId: string; day: string } & Record<MovementKind, bigint>;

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

  /** The days on which anything moves. */
  rows(orgId: string): LedgerDay[] {
    const rows: LedgerDay[] = [];
    for (const [day, sums] of this.days) {
      const row = { orgId, day: unpack(day) } as LedgerDay;
      for (const kind of MOVEMENT_KINDS) row[kind] = sums[kind]?.total ?? 0n;
      if (MOVEMENT_KINDS.some((kind) => row[kind] !== 0n)) rows.push(row);
    }
    return rows;
  }
}

export const postToLedger = (db: Db, rows: LedgerDay[]) =>
  insertRows(db, 'ledger', rows, { key: ['orgId', 'day'], then: 'add' });
