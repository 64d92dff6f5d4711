import moment from 'moment';
import type { Day } from '../day';
import type { Terms } from '../value/book-value';

// The book-value rule as the docs word it, in exact fractions and sharing no code with the product.

export const referenceMonths = (start: Day, day: Day) =>
  Math.max(0, moment.utc(day).diff(moment.utc(start), 'months'));

export function referenceValue(terms: Terms, asked: Day): number {
  const day = terms.disposalDate && terms.disposalDate < asked ? terms.disposalDate : asked;
  const start = terms.inServiceDate ?? terms.purchaseDate;
  const inForce = terms.revisions.filter(({ effectiveDate }) => effectiveDate <= day);
  const revision = inForce.at(-1);
  const { salvageValue, usefulLifeMonths: life } = revision ?? terms;
  const base = revision
    ? (revision.bookValue ??
      referenceValue({ ...terms, revisions: inForce.slice(0, -1) }, revision.effectiveDate))
    : terms.cost;

  const monthsLeft = life - referenceMonths(start, day);
  if (monthsLeft <= 0) return salvageValue;
  const denominator = BigInt(life - (revision ? referenceMonths(start, revision.effectiveDate) : 0));
  const numerator = BigInt(salvageValue) * denominator + BigInt(base - salvageValue) * BigInt(monthsLeft);
  return Number((2n * numerator + denominator) / (2n * denominator));
}
