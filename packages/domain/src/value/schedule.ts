import { addMonths, type Day, fiscalYearStart, monthEnd, monthStart, pack } from '../day';
import type { Minor } from '../money';
import { type Terms, valuationOf } from './book-value';
import { eachMovement } from './movements';

/** One period of a depreciation schedule: `closing = opening - charge - adjustments`. */
export interface SchedulePeriod {
  from: Day;
  to: Day;
  opening: Minor;
  charge: Minor;
  adjustments: Minor;
  closing: Minor;
}

/** Every period from the one that holds the purchase to the one that holds the last movement. */
function scheduleOf(terms: Terms, firstDay: Day, monthsPerPeriod: number): SchedulePeriod[] {
  const periodAt = (index: number, opening: Minor): SchedulePeriod => {
    const from = addMonths(firstDay, index * monthsPerPeriod);
    const to = monthEnd(addMonths(from, monthsPerPeriod - 1));
    return { from, to, opening, charge: 0, adjustments: 0, closing: opening };
  };
  const firstMonth = pack(firstDay) >> 5;
  let current = periodAt(0, terms.cost);
  const periods = [current];

  eachMovement(valuationOf(terms), (day, kind, amount) => {
    const index = Math.floor(((day >> 5) - firstMonth) / monthsPerPeriod);
    while (periods.length <= index) periods.push((current = periodAt(periods.length, current.closing)));
    if (kind !== 'charge' && kind !== 'adjustments') return;
    current[kind] += amount;
    current.closing -= amount;
  });
  return periods;
}

export const monthlySchedule = (terms: Terms) => scheduleOf(terms, monthStart(terms.purchaseDate), 1);

export const fiscalYearSchedule = (terms: Terms, fiscalStartMonth: number) =>
  scheduleOf(terms, fiscalYearStart(terms.purchaseDate, fiscalStartMonth), 12);

/** `2025` for a calendar year, `2025/26` for one that straddles two. */
export function fiscalYearLabel({ from, to }: Pick<SchedulePeriod, 'from' | 'to'>): string {
  const year = from.slice(0, 4);
  return to.startsWith(year) ? year : `${year}/${to.slice(2, 4)}`;
}
