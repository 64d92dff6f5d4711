import { type PackedDay, unpack } from '@fam/domain/day';
import { Sum } from '@fam/domain/money';
import { type Terms, valuationOf } from '@fam/domain/value/book-value';
import { eachMovement, MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import { insertRows } from '../db/bulk';
import type { Db } from '../db/database';

type Sums = Partial<Record<MovementKind, Sum>>;
type LedgerRow = { orgId: string; dayOfMonth: number; day: string } & Record<MovementKind, number | string>;

/** Besides its days, each month has a row of totals, as its day 0. */
export const WHOLE_MONTH = 0;

const PACKED_MONTH = ~31;

/** Movements summed by day: what one write changes in the ledger, or the whole ledger recomputed. */
export class LedgerChange {
  private readonly days = new Map<PackedDay, Sums>();
  private readonly added = new Sum();

  add(terms: Terms, sign: 1 | -1 = 1): void {
    this.added.add(sign * terms.cost);
    eachMovement(valuationOf(terms), (day, kind, amount) => sumIn(this.days, day, kind).add(sign * amount));
  }

  get additions(): bigint {
    return this.added.total;
  }

  /** The days and months in which anything moves. */
  rows(orgId: string): LedgerRow[] {
    const months = new Map<PackedDay, Sums>();
    for (const [day, sums] of this.days)
      for (const kind of MOVEMENT_KINDS)
        if (sums[kind]) sumIn(months, day & PACKED_MONTH, kind).addSum(sums[kind]);

    const rows: LedgerRow[] = [];
    for (const [day, sums] of [...this.days, ...months]) {
      const row = { orgId, dayOfMonth: day & ~PACKED_MONTH, day: unpack(day) } as LedgerRow;
      for (const kind of MOVEMENT_KINDS) row[kind] = sums[kind]?.plain ?? 0;
      if (MOVEMENT_KINDS.some((kind) => row[kind] !== 0)) rows.push(row);
    }
    return rows;
  }
}

function sumIn(days: Map<PackedDay, Sums>, day: PackedDay, kind: MovementKind): Sum {
  let sums = days.get(day);
  if (!sums) days.set(day, (sums = {}));
  return (sums[kind] ??= new Sum());
}

export const postToLedger = (db: Db, rows: LedgerRow[]) =>
  insertRows(db, 'ledger', rows, { key: ['orgId', 'dayOfMonth', 'day'], then: 'add' });
