import { CONDITIONS, USAGE_UNITS } from '../assets/asset';
import { addMonths, type Day } from '../day';
import { isCurrency } from '../money';
import { fold } from '../text';
import { IMPORT_FIELDS, type ImportField } from './columns';
import { type DateOrder, readDay } from './dates';
import { type DecimalMark, isShortened, readDecimal, splitCurrency, splitUnit } from './numbers';
import { unescapeFormula } from './write';

/** How one file writes its values, and the register that they are read for. */
export interface Notation {
  dateOrder: DateOrder;
  decimal: DecimalMark;
  today: Day;
  currency: string;
}

/** A fault is the end of a sentence that begins with the field and the cell. */
export type CellValue = { value: string | number } | { fault: string };

const QUOTED_AS_FORMULA = /^="([^"]*)"$/;
// The replacement character, and the control codes that a wrong encoding or a fixed-width export leaves.
const GARBLED = /\uFFFD|(?![\t\n])\p{Cc}/u;
const OTHER_MARK = { point: 'comma', comma: 'point' } as const;
const KEYWORDS = { condition: CONDITIONS, usageUnit: USAGE_UNITS };
const SAME_AS: Record<string, string> = {
  h: 'hours',
  hr: 'hours',
  hrs: 'hours',
  hour: 'hours',
  kilometres: 'km',
  kilometers: 'km',
  cycle: 'cycles',
};
const GONE = /^(disposed|sold|scrapped|retired|written.?off|donated|recycled)\b/;

/** Accounting formats show nothing as a dash, beside the currency sign or not. */
export const isBlank = (field: ImportField, cell: string) =>
  cell === '' || (IMPORT_FIELDS[field].kind !== 'text' && /^\p{Sc}?\s*[-–—]+\s*\p{Sc}?$/u.test(cell));

/** Only these dates may lie ahead, which decides the century of a two-digit year. */
const YEARS_AHEAD: Partial<Record<ImportField, number>> = { inServiceDate: 10, warrantyEnd: 50 };

export const latestDayFor = (field: ImportField, today: Day) =>
  addMonths(today, 12 * (YEARS_AHEAD[field] ?? 0));

function textIn(cell: string): CellValue {
  if (GARBLED.test(cell)) return { fault: 'holds a character that is not text; the encoding may be wrong' };
  return { value: QUOTED_AS_FORMULA.exec(cell)?.[1] ?? unescapeFormula(cell) };
}

function dayIn(field: ImportField, cell: string, { dateOrder, today }: Notation): CellValue {
  const latest = latestDayFor(field, today);
  const day = readDay(cell, dateOrder, latest);
  if (day) return { value: day };
  if (/^\d{5}([.,]\d+)?$/.test(cell))
    return { fault: "is a spreadsheet's day number. Format the column as dates and save the file again" };
  if (readDay(cell, dateOrder === 'dmy' ? 'mdy' : 'dmy', latest))
    return { fault: "has its day and month in another order than the file's other dates" };
  return { fault: 'is not a real date' };
}

function amountIn(cell: string, { decimal }: Notation): CellValue {
  const { number } = splitCurrency(cell);
  if (isShortened(number))
    return { fault: 'was shortened by a spreadsheet. Format the column as numbers and save the file again' };
  const value = readDecimal(number, decimal);
  if (value !== null) return { value };
  return readDecimal(number, OTHER_MARK[decimal])
    ? { fault: `is not a number in a file with a decimal ${decimal}` }
    : { fault: 'is not a number' };
}

/** No life runs to thousands, so either mark can only be a decimal one. */
function monthsIn(field: ImportField, cell: string, { decimal }: Notation): CellValue {
  const { number, months: unit = field === 'usefulLifeYears' ? 12 : 1 } = splitUnit(cell);
  const count = readDecimal(number, decimal) ?? readDecimal(number, OTHER_MARK[decimal]);
  if (count === null) return { fault: 'is not a number' };
  const months = Number(count) * unit;
  // Years come rounded: 40 months are written 3.33.
  const tolerance = unit === 12 ? 0.061 : 0;
  return Math.abs(months - Math.round(months)) <= tolerance
    ? { value: Math.round(months) }
    : { fault: 'is not a whole number of months' };
}

function keywordIn(field: ImportField, cell: string, { currency }: Notation): CellValue {
  const word = fold(cell).replace(/\.$/, '');
  if (field === 'status' && GONE.test(word))
    return { fault: 'says the asset is gone; only held assets are imported' };
  const code = word.toUpperCase();
  if (field === 'currency' && isCurrency(code) && code !== currency)
    return { fault: `is not the register's, ${currency}` };
  if (field !== 'condition' && field !== 'usageUnit') return { value: word };
  const value = KEYWORDS[field].find((keyword) => keyword === word || keyword === SAME_AS[word]);
  return value ? { value } : { fault: `is not one of: ${KEYWORDS[field].join(', ')}` };
}

/** What a cell that is not blank says, in the form that the API takes. */
export function readCell(field: ImportField, cell: string, notation: Notation): CellValue {
  switch (IMPORT_FIELDS[field].kind) {
    case 'text':
      return textIn(cell);
    case 'date':
      return dayIn(field, cell, notation);
    case 'amount':
      return amountIn(cell, notation);
    case 'duration':
      return monthsIn(field, cell, notation);
    case 'keyword':
      return keywordIn(field, cell, notation);
  }
}

export function faultMessage(field: ImportField, cell: string, fault: string): string {
  const shown = cell.length > 40 ? `${cell.slice(0, 40)}…` : cell;
  return `${IMPORT_FIELDS[field].label} "${shown.replace(/\p{Cc}|\p{Surrogate}/gu, ' ')}" ${fault}.`;
}
