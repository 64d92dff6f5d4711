import { type Day, monthsAfter, monthsElapsed, pack, unpack } from '../day';
import type { Minor } from '../money';
import { fullyDepreciatedOn, stretchOn, type Terms, valuationOf, valueAfter } from './book-value';

/** Where an asset's value stands on a day, under the terms in force then. */
export interface Standing {
  bookValue: Minor;
  /** Cost less book value: charges and adjustments together. */
  accumulatedDepreciation: Minor;
  salvageValue: Minor;
  usefulLifeMonths: number;
  /** At most the life. */
  monthsUsed: number;
  /** The next month's charge and its day; null once there is nothing left to charge. */
  nextCharge: { date: Day; amount: Minor } | null;
  /** Under the latest terms; null when the value never falls, as for land. */
  fullyDepreciatedOn: Day | null;
}

export function standingOn(terms: Terms, day: Day): Standing {
  const valuation = valuationOf(terms);
  const on = Math.min(pack(day), valuation.disposed);
  const stretch = stretchOn(valuation, on);
  const months = monthsElapsed(valuation.start, on);
  const bookValue = valueAfter(stretch, months);
  const falling = on < valuation.disposed && bookValue > stretch.salvage;
  const neverFalls = valuation.stretches.every(({ salvage }) => salvage === terms.cost);
  return {
    bookValue,
    accumulatedDepreciation: terms.cost - bookValue,
    salvageValue: stretch.salvage,
    usefulLifeMonths: stretch.life,
    monthsUsed: Math.min(months, stretch.life),
    nextCharge: falling
      ? {
          date: unpack(monthsAfter(valuation.start, months + 1)),
          amount: bookValue - valueAfter(stretch, months + 1),
        }
      : null,
    fullyDepreciatedOn: neverFalls ? null : fullyDepreciatedOn(valuation),
  };
}
