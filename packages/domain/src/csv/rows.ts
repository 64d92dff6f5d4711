import { amountProblems, type Books } from '../books';
import { type RowError, rowErrorOf } from '../exchange/import-row';
import { amountFault, toDecimal, toMinor } from '../money';
import { type Problem, problemIf } from '../refusal';
import { faultMessage, isBlank, type Notation, readCell } from './cells';
import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type ImportField, type Mapping } from './columns';
import { splitCurrency } from './numbers';
import type { Sheet, SheetRow } from './sheet';

export type Values = Partial<Record<ImportField, string | number>>;

/** A row in the shape of `POST /import/assets`, not yet held to the rules of an asset. */
export type DraftRow = Values & { row: number };

export interface Layout {
  mapping: Mapping;
  notation: Notation;
  wholeFile: Values;
  /** Currency marks that make a row an error, in a file that mixes several. */
  foreignMarks: string[];
}

/** `FA-0001` and the tags after it; a first tag that ends in no digit starts at 0001. */
function numberedTag(first: string, index: number): string {
  const digits = /\d{1,15}$/.exec(first)?.[0];
  const prefix = digits ? first.slice(0, -digits.length) : first;
  return prefix + String(Number(digits ?? 1) + index).padStart(digits?.length ?? 4, '0');
}

/** Accumulated depreciation, with either sign, becomes the book value that it leaves. */
function openingOf(values: Values, books: Books): Values | Problem[] {
  const { cost, purchaseDate = '', accumulatedDepreciation, openingDate, remainingLifeMonths } = values;
  let { openingBookValue } = values;
  if (accumulatedDepreciation !== undefined && !amountFault(String(cost), books.currency)) {
    const field = 'accumulatedDepreciation';
    const accumulated = String(accumulatedDepreciation).replace('-', '');
    const unreadable = amountProblems(field, IMPORT_FIELDS[field].label, accumulated, books);
    if (unreadable.length > 0) return unreadable;
    // A ledger shows 0 for what was bought after its balance date.
    if (accumulated === '0' && openingDate !== undefined && purchaseDate > openingDate) return {};
    const left = toMinor(String(cost), books.currency) - toMinor(accumulated, books.currency);
    if (left < 0) return [{ field, message: 'Accumulated depreciation cannot be more than the cost.' }];
    openingBookValue = toDecimal(left, books.currency);
  }
  return openingBookValue === undefined ? {} : { openingBookValue, openingDate, remainingLifeMonths };
}

function readRow(cells: string[], fields: ImportField[], layout: Layout) {
  const values: Values = {};
  const problems: Problem[] = [];
  for (const field of fields) {
    const cell = cells[layout.mapping[field] ?? -1] ?? '';
    if (isBlank(field, cell)) continue;
    const foreign =
      layout.foreignMarks.length > 0 &&
      IMPORT_FIELDS[field].kind === 'amount' &&
      layout.foreignMarks.includes(splitCurrency(cell).currency);
    const read = foreign
      ? { fault: "is in another currency than the register's" }
      : readCell(field, cell, layout.notation);
    if ('fault' in read) problems.push({ field, message: faultMessage(field, cell, read.fault) });
    else values[field === 'usefulLifeYears' ? 'usefulLifeMonths' : field] = read.value;
  }
  return { values, problems };
}

/** An unquoted separator inside a value, as in 1,200.00, pushes every later cell into the wrong column. */
function shiftProblems({ cells }: SheetRow, { headers }: Sheet, usualLength: number): Problem[] {
  return problemIf(
    cells.length > Math.max(headers.length, usualLength) || cells.slice(headers.length).some(Boolean),
    'row',
    'The row has more cells than the header. Put quotation marks around any value that holds the separator.',
  );
}

const TOTAL = /^((grand|sub)[ -]?)?totals?\b|\btotals?:?$|^(sum|summe|gesamt)\b/i;

/** With numbered tags and a date for the whole file, a row of totals would otherwise pass for an asset. */
const totalProblems = ({ cells }: SheetRow, { purchaseDate, tag, name }: Mapping): Problem[] =>
  problemIf(
    TOTAL.test(cells.find(Boolean) ?? '') &&
      !cells[purchaseDate ?? -1] &&
      !(cells[tag ?? -1] && cells[name ?? -1]),
    'row',
    'This looks like a row of totals, not an asset.',
  );

export function readRows(sheet: Sheet, layout: Layout, books: Books) {
  const drafts: DraftRow[] = [];
  const errors: RowError[] = [];
  const fields = IMPORT_FIELD_NAMES.filter((field) => layout.mapping[field] !== undefined);
  const lengths = sheet.rows.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const usualLength = lengths[(lengths.length - 1) >> 1] ?? 0;
  const { tag: firstTag, ...wholeFile } = layout.wholeFile;

  sheet.rows.forEach((row, index) => {
    const notAnAsset = [...shiftProblems(row, sheet, usualLength), ...totalProblems(row, layout.mapping)];
    const { values, problems } = readRow(row.cells, fields, layout);
    const all: Values = { ...wholeFile, ...values };
    if (firstTag !== undefined) all.tag ??= numberedTag(String(firstTag), index);
    const opening = [notAnAsset, problems].find((found) => found.length > 0) ?? openingOf(all, books);
    if (Array.isArray(opening)) errors.push(rowErrorOf(row.number, opening));
    else {
      const {
        accumulatedDepreciation,
        openingBookValue,
        openingDate,
        remainingLifeMonths,
        status,
        currency,
        ...asset
      } = all;
      drafts.push({ row: row.number, ...asset, ...opening });
    }
  });
  return { drafts, errors };
}
