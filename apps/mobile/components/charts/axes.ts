import { addDays, addMonths, type Day, daysBetween, formatDay, monthEnd, monthStart } from '@fam/domain/day';
import { groupDigits } from '@fam/domain/money';

const UNITS = [
  [1e15, 'Q'],
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** chart-kit draws a grid line at each round step, aiming for this many. */
const GRID_LINES = 4;

function roundStep(span: number): number {
  const rough = span / GRID_LINES;
  const power = 10 ** Math.floor(Math.log10(rough));
  const lead = rough / power;
  return power * (lead >= Math.sqrt(50) ? 10 : lead >= Math.sqrt(10) ? 5 : lead >= Math.SQRT2 ? 2 : 1);
}

export interface ValueAxis {
  min: number;
  max: number;
  format: (value: number) => string;
  longestLabel: string;
}

/**
 * A range that ends on grid lines, with labels such as `$2.5M` that differ from line to line.
 * Hermes on iOS has no compact notation, so the units are applied here.
 */
export function valueAxis(values: readonly number[], prefix: string, fromZero: boolean): ValueAxis {
  let min = fromZero || values.length === 0 ? 0 : Math.min(...values);
  let max = Math.max(min, ...values);
  if (max === min) max += GRID_LINES;
  // Widening the range to whole steps can change the step, so it is done twice.
  for (let pass = 0; pass < 2; pass++) {
    const step = roundStep(max - min);
    [min, max] = [Math.floor(min / step) * step, Math.ceil(max / step) * step];
  }
  const step = roundStep(max - min);
  const [size, unit] = UNITS.find(([size]) => max >= size * 2 && step >= size / 10) ?? [1, ''];
  const decimals = Math.max(0, -Math.floor(Math.log10(step / size) + 1e-9));
  const format = (value: number) =>
    value === 0 ? `${prefix}0` : prefix + groupDigits((value / size).toFixed(decimals)) + unit;
  return { min, max, format, longestLabel: format(max) };
}

export interface DateTick {
  date: Day;
  label: string;
}

const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240, 300, 600, 1200, 2400, 6000];

/** At most `room` labels on round dates: days for a few weeks, else months, else years. */
export function dateTicks(first: Day, last: Day, room: number): DateTick[] {
  const days = daysBetween(first, last);
  const dayStep = days < 60 ? DAY_STEPS.find((step) => days / step < room) : undefined;
  if (dayStep)
    return Array.from({ length: Math.floor(days / dayStep) + 1 }, (_, index) => {
      const date = addDays(first, index * dayStep);
      return { date, label: formatDay(date, 'D MMM') };
    });

  const step = MONTH_STEPS.find((months) => days / 30.44 / months < room) ?? 12_000;
  const monthNumber = Number(first.slice(0, 4)) * 12 + Number(first.slice(5, 7)) - 1;
  const ticks: DateTick[] = [];
  // A year is named at its start. A month is named at its end, which is where its figure is drawn.
  let start = addMonths(monthStart(first), -monthNumber % step);
  for (; start <= last; start = addMonths(start, step)) {
    const date = step >= 12 ? start : monthEnd(addMonths(start, step - 1));
    if (date >= first && date <= last)
      ticks.push({ date, label: formatDay(date, step >= 12 ? 'YYYY' : 'MMM ’YY') });
  }
  return ticks;
}

export function nearestIndex(positions: readonly number[], position: number): number {
  const distances = positions.map((each) => Math.abs(each - position));
  return distances.indexOf(Math.min(...distances));
}
