import { addDays, addMonths, type Day, fiscalYearStart, formatDay, monthEnd, monthStart, pack } from '../day';

/** Both days are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

const MONTHS_IN: Record<PeriodUnit, number> = { month: 1, quarter: 3, year: 12 };

/** How many calendar months a period touches. */
export const monthsSpanned = ({ from, to }: Period) => (pack(to) >> 5) - (pack(from) >> 5) + 1;

/** `FY 2025`, or `FY 2025/26` for a year that does not start in January. */
function fiscalYearLabel(start: Day): string {
  const year = Number(start.slice(0, 4));
  return start.slice(5, 7) === '01' ? `FY ${year}` : `FY ${year}/${String(year + 1).slice(2)}`;
}

/** The month, fiscal quarter or fiscal year that `day` lies in, or the one `offset` periods on. */
export function fiscalPeriod(
  unit: PeriodUnit,
  day: Day,
  fiscalStartMonth: number,
  offset = 0,
): Period & { label: string } {
  const length = MONTHS_IN[unit];
  const inside = addMonths(monthStart(day), offset * length);
  const yearStart = fiscalYearStart(inside, fiscalStartMonth);
  const position = Math.floor((monthsSpanned({ from: yearStart, to: inside }) - 1) / length);
  const from = addMonths(yearStart, position * length);
  const year = fiscalYearLabel(yearStart);
  const label = { month: formatDay(from, 'MMM YYYY'), quarter: `Q${position + 1} ${year}`, year }[unit];
  return { from, to: monthEnd(addMonths(from, length - 1)), label };
}

/** A period cut at each month end; its first and last parts may be short. */
export const monthsOf = ({ from, to }: Period): Period[] =>
  Array.from({ length: monthsSpanned({ from, to }) }, (_, month) => {
    const start = addMonths(monthStart(from), month);
    const end = monthEnd(start);
    return { from: start < from ? from : start, to: end > to ? to : end };
  });

/** The last day of each of some consecutive periods, after the day before the first. */
export const periodEnds = (periods: readonly Period[]): Day[] => [
  addDays(periods[0]!.from, -1),
  ...periods.map(({ to }) => to),
];

/** The same day a year before. A month end stays one, so that February compares with all of February. */
export function yearBefore(day: Day): Day {
  const earlier = addMonths(day, -12);
  return day === monthEnd(day) ? monthEnd(earlier) : earlier;
}

export const twelveMonthsEnding = (day: Day): Period => ({ from: addDays(yearBefore(day), 1), to: day });
