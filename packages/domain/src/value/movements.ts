import { type Day, monthsAfter, monthsElapsed, type PackedDay, unpack } from '../day';
import type { Minor } from '../money';
import { NEVER, type Terms, type Valuation, valuationOf, valueAfter, valueOn } from './book-value';

/**
 * What can move the register's totals. Summed up to a day:
 * cost = additions - disposedCost, and depreciation = charge + adjustments - disposedDepreciation.
 */
export const MOVEMENT_KINDS = [
  'assetCount',
  'additions',
  'charge',
  'adjustments',
  'disposedCost',
  'disposedDepreciation',
] as const;

export type MovementKind = (typeof MOVEMENT_KINDS)[number];
export type MovementVisitor = (day: PackedDay, kind: MovementKind, amount: Minor) => void;

/** Visits every dated movement of an asset's life, future charges included, in date order. */
export function eachMovement(valuation: Valuation, visit: MovementVisitor): void {
  const { cost, purchased, start, disposed, stretches } = valuation;
  visit(purchased, 'assetCount', 1);
  visit(purchased, 'additions', cost);

  let value = cost;
  stretches.forEach((stretch, index) => {
    if (stretch.base !== value) visit(stretch.from, 'adjustments', value - stretch.base);
    value = stretch.base;
    const end = Math.min(stretches[index + 1]?.from ?? NEVER, disposed);
    const lastMonth = Math.min(stretch.life, monthsElapsed(start, end));
    for (let month = stretch.baseMonths + 1; month <= lastMonth; month++) {
      const next = valueAfter(stretch, month);
      if (next !== value) visit(monthsAfter(start, month), 'charge', value - next);
      value = next;
    }
  });

  if (disposed === NEVER) return;
  visit(disposed, 'assetCount', -1);
  visit(disposed, 'disposedCost', cost);
  visit(disposed, 'disposedDepreciation', cost - valueOn(valuation, disposed));
}

/** The first day whose reported figures differ between two versions of an asset; null stands for no asset. */
export function firstRestatedDay(before: Terms | null, after: Terms | null): Day | null {
  const differences = new Map<number, number>();
  const collect = (terms: Terms | null, sign: number) => {
    if (!terms) return;
    eachMovement(valuationOf(terms), (day, kind, amount) => {
      const key = day * 8 + MOVEMENT_KINDS.indexOf(kind);
      differences.set(key, (differences.get(key) ?? 0) + sign * amount);
    });
  };
  collect(before, -1);
  collect(after, 1);
  const days = [...differences].filter(([, amount]) => amount !== 0).map(([key]) => Math.floor(key / 8));
  return days.length === 0 ? null : unpack(Math.min(...days));
}
