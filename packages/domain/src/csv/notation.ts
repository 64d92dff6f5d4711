import { type Day, formatDay } from '../day';
import { currencyPrefix } from '../money';
import { isBlank, latestDayFor } from './cells';
import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type Mapping } from './columns';
import { DATE_ORDERS, type DateOrder, mayBeYearFirst, readDay } from './dates';
import { DECIMAL_MARKS, type DecimalMark, readDecimal, splitCurrency } from './numbers';
import { type Example, type Settled, settle } from './settle';
import type { Sheet } from './sheet';

// How a file writes dates and numbers, settled from the values in its mapped columns.

function cellsOf(sheet: Sheet, mapping: Mapping, kind: 'date' | 'amount') {
  const cells: { row: number; cell: string }[] = [];
  for (const field of IMPORT_FIELD_NAMES) {
    const column = mapping[field];
    if (column === undefined || IMPORT_FIELDS[field].kind !== kind) continue;
    for (const row of sheet.rows) {
      const cell = row.cells[column] ?? '';
      if (!isBlank(field, cell)) cells.push({ row: row.number, cell });
    }
  }
  return cells;
}

export function dateOrdersOf(sheet: Sheet, mapping: Mapping): DateOrder[] {
  const yearFirst = cellsOf(sheet, mapping, 'date').some(({ cell }) => mayBeYearFirst(cell));
  return DATE_ORDERS.filter((order) => order !== 'ymd' || yearFirst);
}

export function settleDateOrder(sheet: Sheet, mapping: Mapping, today: Day): Settled<DateOrder> {
  const latest = latestDayFor('inServiceDate', today);
  const read = (cell: string, order: DateOrder) => readDay(cell, order, latest);
  return settle(cellsOf(sheet, mapping, 'date'), dateOrdersOf(sheet, mapping), read);
}

export const settleDecimalMark = (sheet: Sheet, mapping: Mapping): Settled<DecimalMark> =>
  settle(
    cellsOf(sheet, mapping, 'amount').map(({ row, cell }) => ({
      row,
      cell: splitCurrency(cell).number,
    })),
    DECIMAL_MARKS,
    readDecimal,
  );

/** The currency signs and codes beside the file's amounts. */
export const currencyMarks = (sheet: Sheet, mapping: Mapping): string[] =>
  [...new Set(cellsOf(sheet, mapping, 'amount').map(({ cell }) => splitCurrency(cell).currency))].filter(
    Boolean,
  );

export const isMarkOf = (currency: string, mark: string) =>
  mark === currency || mark === currencyPrefix(currency) || mark === `${currency.slice(0, 2)}$`;

function describe<Way extends string>(
  { row, cell, readings }: Example<Way>,
  show: (value: string) => string,
) {
  return readings.length > 1
    ? `"${cell}" in row ${row} could be ${readings.map(({ value }) => show(value)).join(' or ')}`
    : `"${cell}" in row ${row} is written differently from other rows`;
}

export const dateOrderQuestion = (doubt: Example<DateOrder>) =>
  `The date order is ambiguous: ${describe(doubt, (day) => formatDay(day, 'D MMMM YYYY'))}. Choose the date order.`;

export const decimalMarkQuestion = (doubt: Example<DecimalMark>) =>
  `The decimal mark is ambiguous: ${describe(doubt, (value) => value)}. Choose the decimal mark.`;
