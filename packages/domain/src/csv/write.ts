import Papa from 'papaparse';
import type { Cell, Column } from '../reports/table';

type CsvColumn = Pick<Column, 'label' | 'type'>;

export const CSV_TYPE = 'text/csv; charset=utf-8';

// An apostrophe keeps a spreadsheet from running text as a formula. Text that already looks
// escaped gets one more, so that reading takes off exactly what writing put on.
const FORMULA = /^'*[=+\-@\t\r]/;

const escapeFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

export const unescapeFormula = (text: string) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;

const lines = (rows: Cell[][]) => (rows.length === 0 ? '' : `${Papa.unparse(rows)}\r\n`);

function csvCell(value: Cell, column: CsvColumn | undefined): Cell {
  if (value === null) return null;
  if (column?.type === 'text') return escapeFormula(String(value));
  return column?.type === 'percent' ? Number(value).toFixed(4) : value;
}

/** The start of a file. The byte-order mark makes spreadsheets read it as UTF-8. */
export const csvHeader = (columns: readonly CsvColumn[]) =>
  `\ufeff${lines([columns.map(({ label }) => escapeFormula(label))])}`;

/** Whole lines, so that a file can be sent a batch at a time. */
export const csvLines = (columns: readonly CsvColumn[], rows: readonly (readonly Cell[])[]) =>
  lines(rows.map((cells) => cells.map((value, at) => csvCell(value, columns[at]))));
