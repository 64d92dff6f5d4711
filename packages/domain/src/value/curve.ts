import { addDays, type Day, monthsAfter, monthsElapsed, pack, unpack } from '../day';
import type { Minor } from '../money';
import { fullyDepreciatedOn, NEVER, type Terms, valuationOf, valueOn } from './book-value';

export interface CurvePoint {
  date: Day;
  value: Minor;
}

const MOST_STEPS = 120;

/**
 * The value at even steps over the whole life, in date order. Today, the end of life and the disposal
 * are points of their own, and so are both sides of each stated value, so that a write-down draws as a cliff.
 */
export function valueCurve(terms: Terms, today: Day): CurvePoint[] {
  const valuation = valuationOf(terms);
  const { purchased, disposed } = valuation;
  const endOfLife = pack(fullyDepreciatedOn(valuation));
  const end = disposed === NEVER ? Math.max(endOfLife, pack(today), monthsAfter(purchased, 1)) : disposed;

  const months = monthsElapsed(purchased, end);
  const step = Math.ceil(months / MOST_STEPS) || 1;
  const days = new Set([pack(today), endOfLife, end]);
  for (let month = 0; month <= months; month += step) days.add(monthsAfter(purchased, month));
  for (const { effectiveDate, bookValue } of terms.revisions) {
    days.add(pack(effectiveDate));
    if (bookValue !== null) days.add(pack(addDays(effectiveDate, -1)));
  }

  return [...days]
    .filter((day) => purchased <= day && day <= end)
    .sort((a, b) => a - b)
    .map((day) => ({ date: unpack(day), value: valueOn(valuation, day) }));
}
