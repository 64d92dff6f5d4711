import { type Day, isDay } from '../day';
import { fold } from '../text';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  dmy: 'Day first',
  mdy: 'Month first',
  ymd: 'Year first',
};

// English, German, French, Spanish, Italian, Portuguese and Dutch, without accents. Any clear beginning will do.
const MONTH_NAMES = [
  'january januar janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map((names) => ` ${names}`);

function monthNumber(word: string): string | undefined {
  const months = MONTH_NAMES.flatMap((names, index) => (names.includes(` ${word}`) ? [index + 1] : []));
  return word.length >= 3 && months.length === 1 ? String(months[0]) : undefined;
}

const WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b[.,]* */;
const TIME_OF_DAY = /(t|,? +)\d\d?:\d\d(:\d\d([.,]\d+)?)? *([ap]m)? *(z|utc|gmt|[+-]\d\d(:?\d\d)?)?$/;

type Parts = [year?: string, month?: string, day?: string];

function partsOf(cell: string, order: DateOrder): Parts {
  const text = fold(cell).replace(WEEKDAY, '').replace(TIME_OF_DAY, '');
  const compact = /^(\d{4})(\d\d)(\d\d)$/.exec(text);
  if (compact) return [compact[1], compact[2], compact[3]];

  const words = text.replace(/(\d)(st|nd|rd|th)\b/, '$1').split(/[\s./,年月日년월일-]+/);
  const [a = '', b = '', c = '', ...rest] = words.filter((word) => !['', 'of', 'de'].includes(word));
  if (rest.length > 0) return [];
  if (/^\d{4}$/.test(a)) return [a, monthNumber(b) ?? b, c];
  if (monthNumber(a)) return [c, monthNumber(a), b];
  if (monthNumber(b)) return [c, monthNumber(b), a];
  if (order === 'ymd') return c.length === 2 ? [a, b, c] : [];
  return order === 'dmy' ? [c, b, a] : [c, a, b];
}

/** Only dates like `24-01-15` are ever written with a short year first. */
export const mayBeYearFirst = (cell: string) => /^\d\d-\d\d-\d\d$/.test(cell);

/** The day that a cell names, or null. A two-digit year is the latest one that is not after `latest`. */
export function readDay(cell: string, order: DateOrder, latest: Day): Day | null {
  if (isDay(cell)) return cell;
  const [year = '', month = '', dayOfMonth = ''] = partsOf(cell, order);
  const inYear = (full: number | string) =>
    `${full}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  let day = inYear(year);
  if (/^\d\d$/.test(year)) {
    const recent = Number(latest.slice(0, 2) + year);
    day = inYear(inYear(recent) > latest ? recent - 100 : recent);
  }
  return isDay(day) ? day : null;
}
