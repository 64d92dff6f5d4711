import moment from 'moment';

/** A calendar day, `YYYY-MM-DD`, never an instant. Days compare as strings. */
export type Day = string;

export const EARLIEST_DAY: Day = '1800-01-01';
export const LATEST_DAY: Day = '2999-12-31';

const ISO = 'YYYY-MM-DD';
const at = (day: Day) => moment.utc(day, ISO, true);

export const addDays = (day: Day, days: number): Day => at(day).add(days, 'days').format(ISO);
export const daysBetween = (from: Day, to: Day) => at(to).diff(at(from), 'days');
/** `15 Jan 2024`, unless another moment pattern is given. */
export const formatDay = (day: Day, pattern = 'D MMM YYYY') => at(day).format(pattern);
/** An ISO instant on the device's clock: `15 Jan 2024, 14:05`. */
export const formatInstant = (instant: string) => moment(instant).format('D MMM YYYY, HH:mm');
export const timeAgo = (instant: string | number) => moment(instant).fromNow();

export const monthStart = (day: Day): Day => `${day.slice(0, 8)}01`;
export const monthEnd = (day: Day): Day => day.slice(0, 8) + daysInMonth(pack(day) >> 5);
export const addMonths = (day: Day, months: number): Day => unpack(monthsAfter(pack(day), months));

/** The first day of the fiscal year that `day` lies in. */
export function fiscalYearStart(day: Day, fiscalStartMonth: number): Day {
  const monthsIn = (Number(day.slice(5, 7)) - fiscalStartMonth + 12) % 12;
  return addMonths(monthStart(day), -monthsIn);
}

export function isDay(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text)) return false;
  const dayOfMonth = Number(text.slice(8));
  return dayOfMonth >= 1 && dayOfMonth <= daysInMonth(pack(monthStart(text)) >> 5);
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

/** The calendar day that an instant falls on in a time zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  let format = zoneFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    zoneFormats.set(timeZone, format);
  }
  // Hermes on iOS has no formatToParts, so the parts are read from the en-US text.
  const [month, day, year] = format.format(instant).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}`;
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

/**
 * A day as one integer, months since year 0 times 32 plus the day of the month, for loops over
 * many assets or months, where moment is a hundred times too slow. Packed days compare as numbers.
 */
export type PackedDay = number;

export const pack = (day: Day): PackedDay =>
  (Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1) * 32 + Number(day.slice(8, 10));

export function unpack(day: PackedDay): Day {
  const month = day >> 5;
  const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);
  return `${Math.floor(month / 12)}-${twoDigits((month % 12) + 1)}-${twoDigits(day & 31)}`;
}

function daysInMonth(month: number): number {
  const ofYear = month % 12;
  if (ofYear !== 1) return 31 - ((ofYear % 7) % 2);
  const year = (month - 1) / 12;
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0) ? 29 : 28;
}

/** The day on which `months` whole months from `start` complete. */
export function monthsAfter(start: PackedDay, months: number): PackedDay {
  const month = (start >> 5) + months;
  return month * 32 + Math.min(start & 31, daysInMonth(month));
}

/** Whole months from `start` to `day`. One completes on the same day of the month, or a shorter month's last. */
export function monthsElapsed(start: PackedDay, day: PackedDay): number {
  if (day <= start) return 0;
  const dayOfMonth = day & 31;
  const incomplete = dayOfMonth < (start & 31) && (dayOfMonth < 28 || dayOfMonth < daysInMonth(day >> 5));
  return (day >> 5) - (start >> 5) - (incomplete ? 1 : 0);
}
