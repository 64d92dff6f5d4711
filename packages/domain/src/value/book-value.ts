import { type Day, monthsAfter, monthsElapsed, pack, type PackedDay, unpack } from '../day';
import type { Minor } from '../money';

/** New terms from a date on: a new estimate, a write-down or an opening balance. */
export interface RevisedTerms {
  effectiveDate: Day;
  usefulLifeMonths: number;
  salvageValue: Minor;
  /** The stated book value; null carries over the value under the earlier terms. */
  bookValue: Minor | null;
}

/** Everything that an asset's value depends on. Revisions are in date order. */
export interface Terms {
  cost: Minor;
  salvageValue: Minor;
  usefulLifeMonths: number;
  purchaseDate: Day;
  inServiceDate: Day | null;
  revisions: readonly RevisedTerms[];
  disposalDate: Day | null;
}

/** A stretch under one set of terms: `base`, at `baseMonths` elapsed, falls to `salvage` at `life`. */
export interface Stretch {
  from: PackedDay;
  base: Minor;
  baseMonths: number;
  salvage: Minor;
  life: number;
}

/** Terms made ready for asking the value on many dates. */
export interface Valuation {
  cost: Minor;
  purchased: PackedDay;
  /** Months count from here. */
  start: PackedDay;
  /** `NEVER` while the asset is held. */
  disposed: PackedDay;
  stretches: readonly [Stretch, ...Stretch[]];
}

export const NEVER: PackedDay = 2 ** 30;

/**
 * The book-value rule: `salvage + (base - salvage) * monthsLeft / months`, rounded once, half up.
 * Dividing before multiplying keeps every intermediate a safe integer, so the result is exact.
 */
export function straightLine(base: Minor, salvage: Minor, monthsLeft: number, months: number): Minor {
  if (monthsLeft <= 0) return salvage;
  const perMonth = Math.floor((base - salvage) / months);
  const remainder = base - salvage - perMonth * months;
  return salvage + perMonth * monthsLeft + Math.floor((2 * remainder * monthsLeft + months) / (2 * months));
}

export const valueAfter = ({ base, baseMonths, salvage, life }: Stretch, months: number): Minor =>
  straightLine(base, salvage, life - months, life - baseMonths);

export function valuationOf(terms: Terms): Valuation {
  const purchased = pack(terms.purchaseDate);
  const start = terms.inServiceDate ? pack(terms.inServiceDate) : purchased;
  const { cost, salvageValue: salvage, usefulLifeMonths: life } = terms;
  let latest: Stretch = { from: purchased, base: cost, baseMonths: 0, salvage, life };
  const stretches: [Stretch, ...Stretch[]] = [latest];
  for (const revision of terms.revisions) {
    const from = pack(revision.effectiveDate);
    const baseMonths = monthsElapsed(start, from);
    const base = revision.bookValue ?? valueAfter(latest, baseMonths);
    latest = { from, base, baseMonths, salvage: revision.salvageValue, life: revision.usefulLifeMonths };
    stretches.push(latest);
  }
  return {
    cost,
    purchased,
    start,
    disposed: terms.disposalDate ? pack(terms.disposalDate) : NEVER,
    stretches,
  };
}

/** The terms in force on a day. */
export function stretchOn({ stretches }: Valuation, day: PackedDay): Stretch {
  let current = stretches[0];
  for (const stretch of stretches) if (stretch.from <= day) current = stretch;
  return current;
}

/** The value on the asset's own record, which stays as it was on the disposal date. */
export function valueOn(valuation: Valuation, day: PackedDay): Minor {
  const on = Math.min(day, valuation.disposed);
  return valueAfter(stretchOn(valuation, on), monthsElapsed(valuation.start, on));
}

export const bookValueOn = (terms: Terms, day: Day): Minor => valueOn(valuationOf(terms), pack(day));

/** An asset is in totals from its purchase date until the day before its disposal date. */
export const isHeld = (purchased: PackedDay, disposed: PackedDay, day: PackedDay) =>
  purchased <= day && day < disposed;

/** The day from which the value stays at its last salvage value. */
export function fullyDepreciatedOn({ start, stretches }: Valuation): Day {
  let reached = stretches[0].from;
  let floor: Minor | undefined;
  for (const { from, base, salvage, life } of stretches) {
    if (base > salvage) reached = monthsAfter(start, life);
    // A revision that restates the value already reached moves nothing.
    else reached = salvage === floor ? Math.min(reached, from) : from;
    floor = salvage;
  }
  return unpack(reached);
}
