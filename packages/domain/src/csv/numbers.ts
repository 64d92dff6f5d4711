import { isCurrency } from '../money';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const DECIMAL_MARK_LABELS: Record<DecimalMark, string> = {
  point: 'Point (1,234.56)',
  comma: 'Comma (1.234,56)',
};

/** Digits alone, in threes, or in the Indian twos and a three; then the decimals. */
const written = (group: string, mark: string) =>
  new RegExp(
    `^(\\d*|[1-9]\\d{0,2}(?:[${group} '’]\\d{3})+|[1-9]\\d?(?:[${group}]\\d\\d)+[${group}]\\d{3})(?:[${mark}](\\d*|-+))?(?:e([+-]?\\d\\d?))?$`,
    'i',
  );

const FORMS: Record<DecimalMark, RegExp> = { point: written(',', '.'), comma: written('.', ',') };

const SIGNS = /^([A-Z]{0,2}\p{Sc}|kr\.?|zł|Kč|Ft|Rs\.?|Rp|RM|R|S?Fr\.?|lei|円|元|원)$/u;
const NUMBER_AMONG_SIGNS = /^(\D{0,9}\p{L}\. *|[^\d.,]{0,12})(.{0,60}\d(?:[.,]-*)?)(\D{0,12})$/u;

/** Sets an amount's currency sign or code apart: `-$1,200.00` is `-1,200.00` in `$`. Other words stay, and spoil it. */
export function splitCurrency(cell: string): { number: string; currency: string } {
  const text = cell.normalize('NFKC').replace('−', '-');
  const [, before = '', digits, after = ''] = NUMBER_AMONG_SIGNS.exec(text) ?? [];
  const words = `${before} ${after}`.split(/[\s()+-]+/).filter(Boolean);
  if (digits === undefined || !words.every((word) => SIGNS.test(word) || isCurrency(word)))
    return { number: text, currency: '' };
  const negative = /[(-]/.test(before + after);
  return { number: (negative ? '-' : '') + digits, currency: words.find(isCurrency) ?? words[0] ?? '' };
}

/** The plain decimal that a number stands for under one decimal mark, digit for digit; null if it is none. */
export function readDecimal(number: string, mark: DecimalMark): string | null {
  const sign = number.startsWith('-') ? '-' : '';
  const [, grouped, decimals = '', exponent = '0'] = FORMS[mark].exec(number.slice(sign.length)) ?? [];
  if (grouped === undefined) return null;
  const whole = grouped.replace(/\D/g, '');
  const digits = whole + decimals.replace(/-/g, '');
  if (digits === '') return null;

  const point = whole.length + Number(exponent);
  const padded = '0'.repeat(Math.max(0, -point)) + digits.padEnd(point, '0');
  const units = padded.slice(0, Math.max(0, point)).replace(/^0+/, '') || '0';
  const fraction = padded.slice(Math.max(0, point)).replace(/0+$/, '');
  const magnitude = fraction ? `${units}.${fraction}` : units;
  return magnitude === '0' ? magnitude : sign + magnitude;
}

/** A spreadsheet writes a long number as `1.23457E+11`, and the digits that it leaves out are lost. */
export function isShortened(number: string): boolean {
  const [, decimals = '', exponent] = /^-?\d[.,](\d+)E\+(\d+)$/.exec(number) ?? [];
  return Number(exponent) > decimals.length;
}

/** Sets a life's unit apart, where the cell has one: `5 years` is `5` at 12 months each. */
export function splitUnit(cell: string): { number: string; months?: 1 | 12 } {
  const text = cell.normalize('NFKC');
  const [, number, years] = /^(.*\d) *(?:(y|yrs?|years?)|m|mos?|mths?|months?)\.?$/i.exec(text) ?? [];
  return number === undefined ? { number: text } : { number, months: years ? 12 : 1 };
}
