import type { SortKey } from '@fam/domain/register/keys';
import { pacer } from '../../pacer';
import type { AssetRows } from './asset-rows';
import { Columns } from './columns';

/** A place in an order that outlasts the row it was read from: the sort's key, then the tag key. */
export type Position = readonly [key: string | number, tagKey: string];

interface Direction {
  descending?: boolean;
  after?: Position;
}

interface Key {
  of(row: number): string | number;
  compare(a: number, b: number): number;
}

function keyOf({ assets, searchTexts }: AssetRows, key: SortKey): Key {
  if (key === 'tag') return { of: () => 0, compare: () => 0 };
  if (key === 'name') {
    const length = (row: number) => assets.of.nameKeyLength[row]!;
    return {
      of: (row) => searchTexts.get(row, length(row)),
      compare: (a, b) => searchTexts.compare(a, b, length(a), length(b)),
    };
  }
  const column = key === 'purchaseDate' ? 'purchased' : key;
  const of = (row: number) => assets.of[column][row]!;
  return { of, compare: (a, b) => of(a) - of(b) };
}

const compareValues = (a: string | number, b: string | number) =>
  typeof a === 'number' ? a - Number(b) : Buffer.compare(Buffer.from(a), Buffer.from(String(b)));

const BATCH = 4_096;

/** Every row, live or not, in the order of one sort. New rows are merged in when the order is next wanted. */
export class SortedRows {
  private readonly order = new Columns({ row: Int32Array });
  private readonly key: Key;

  constructor(
    private readonly rows: AssetRows,
    key: SortKey,
  ) {
    this.key = keyOf(rows, key);
  }

  /** Makes the order hold the first `count` rows. */
  async cover(count: number): Promise<void> {
    const pause = pacer();
    while (this.order.length < count) {
      this.merge(Math.min(BATCH, count - this.order.length));
      await pause();
    }
  }

  positionOf(row: number): Position {
    return [this.key.of(row), this.rows.tagKeys.get(row)];
  }

  /** The first `limit` marked rows that come after a position. */
  take(marks: Uint8Array, limit: number, { descending, after }: Direction = {}): Int32Array {
    const { row: order } = this.order.of;
    const { length } = this.order;
    let at = descending ? length - 1 : 0;
    if (after) at = descending ? this.countBefore(after, false) - 1 : this.countBefore(after, true);
    const taken = new Int32Array(Math.min(limit, marks.length));
    let count = 0;
    for (const step = descending ? -1 : 1; at >= 0 && at < length && count < limit; at += step) {
      const row = order[at]!;
      if (row < marks.length && marks[row] === 1) taken[count++] = row;
    }
    return taken.subarray(0, count);
  }

  get bytes(): number {
    return this.order.bytes;
  }

  private readonly compare = (a: number, b: number) =>
    this.key.compare(a, b) || this.rows.tagKeys.compare(a, b);

  private countBefore([key, tagKey]: Position, orAt: boolean): number {
    return this.countWhile(this.order.length, (row) => {
      const [rowKey, rowTagKey] = this.positionOf(row);
      const order = compareValues(rowKey, key) || compareValues(rowTagKey, tagKey);
      return order < 0 || (orAt && order === 0);
    });
  }

  /** Binary search: how many of the first `length` rows in the order pass a test that later ones fail. */
  private countWhile(length: number, test: (row: number) => boolean): number {
    let low = 0;
    for (let high = length; low < high;) {
      const middle = (low + high) >>> 1;
      if (test(this.order.of.row[middle]!)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  /** Merges from the back, so that each row already in order moves at most once. */
  private merge(count: number): void {
    let unmoved = this.order.length;
    const added = Array.from({ length: count }, () => this.order.add()).sort(this.compare);
    const { row: order } = this.order.of;
    for (let left = count; left > 0; left--) {
      const row = added[left - 1]!;
      const precedes = (other: number) => this.compare(other, row) <= 0;
      // Assets tend to arrive in order, which one comparison shows.
      const at =
        unmoved === 0 || precedes(order[unmoved - 1]!) ? unmoved : this.countWhile(unmoved, precedes);
      if (at < unmoved) order.copyWithin(at + left, at, unmoved);
      order[at + left - 1] = row;
      unmoved = at;
    }
  }
}
