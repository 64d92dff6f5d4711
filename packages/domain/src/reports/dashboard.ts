import { addDays, type Day, fiscalYearStart, monthEnd, monthStart } from '../day';
import { groupDigits, toMinorSum } from '../money';
import { fiscalPeriod, monthsSpanned, type Period, PERIOD_UNITS, type PeriodUnit } from './periods';

// The dates that the Reports tab offers, and how it words a change.

export const lastMonthEnd = (today: Day): Day => addDays(monthStart(today), -1);

export const asOfPresets = (today: Day, fiscalStartMonth: number) => [
  { label: 'Today', day: today },
  { label: 'Last month end', day: lastMonthEnd(today) },
  { label: 'Last fiscal year end', day: addDays(fiscalYearStart(today, fiscalStartMonth), -1) },
];

/** The latest month that is over, both by the as-of date and in fact. */
export const monthToClose = (asOf: Day, today: Day): Period => {
  const to = asOf < today && asOf === monthEnd(asOf) ? asOf : lastMonthEnd(asOf < today ? asOf : today);
  return { from: monthStart(to), to };
};

export const TREND_RANGES = { year: '12 months', fiscal: 'Fiscal year', five: '5 years', all: 'All' };
export type TrendRange = keyof typeof TREND_RANGES;

/** The points of a range. A fiscal year starts from the balance that it opened with. */
export function trendMonths(range: TrendRange, asOf: Day, fiscalStartMonth: number): number | 'all' {
  if (range !== 'fiscal') return ({ year: 12, five: 60, all: 'all' } as const)[range];
  return monthsSpanned({ from: fiscalYearStart(asOf, fiscalStartMonth), to: asOf }) + 1;
}

/** The period that a report opens on from an as-of date: the month that it ends, or else the fiscal year so far. */
export function periodEnding(asOf: Day, fiscalStartMonth: number): Period {
  const year = fiscalPeriod('year', asOf, fiscalStartMonth);
  return { from: asOf === monthEnd(asOf) && asOf !== year.to ? monthStart(asOf) : year.from, to: asOf };
}

/** A period that is under way stops at today, so that it holds no projection unless one is asked for. */
export const soFar = ({ from, to }: Period, today: Day): Period => ({
  from,
  to: from <= today && today < to ? today : to,
});

/** The longest unit of which a period is the whole, or all so far; null for any other range. */
export const unitOf = ({ from, to }: Period, today: Day, fiscalStartMonth: number): PeriodUnit | null =>
  [...PERIOD_UNITS].reverse().find((unit) => {
    const whole = fiscalPeriod(unit, from, fiscalStartMonth);
    return from === whole.from && (to === whole.to || to === soFar(whole, today).to);
  }) ?? null;

const signed = (difference: number | bigint, size: string) =>
  difference === 0 || difference === 0n ? 'No change' : `${difference > 0 ? '+' : '−'}${size}`;

export const countChange = (now: number, before: number) =>
  signed(now - before, groupDigits(String(Math.abs(now - before))));

/** In per cent, to one decimal. Null from zero, where a percentage has no meaning. */
export function moneyChange(now: string, before: string, currency: string): string | null {
  const base = toMinorSum(before, currency);
  if (base === 0n) return null;
  const difference = toMinorSum(now, currency) - base;
  const tenths = ((difference < 0n ? -difference : difference) * 2000n + base) / (2n * base);
  return signed(
    difference,
    tenths === 0n ? '<0.1%' : `${groupDigits(String(tenths / 10n))}.${tenths % 10n}%`,
  );
}

/** In points, between the whole percentages that are shown. */
export function rateChange(now: number | null, before: number | null): string | null {
  if (now === null || before === null) return null;
  const points = Math.round(now * 100) - Math.round(before * 100);
  return signed(points, `${Math.abs(points)} ${Math.abs(points) === 1 ? 'pt' : 'pts'}`);
}
