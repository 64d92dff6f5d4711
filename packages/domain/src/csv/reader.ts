import type { Books } from '../books';
import type { RowError } from '../exchange/import-row';
import { faultMessage, type Notation, readCell } from './cells';
import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type Mapping } from './columns';
import type { DateOrder } from './dates';
import { type ColumnChoices, type Gap, mapColumns, type WholeFileValues } from './mapping';
import {
  currencyMarks,
  dateOrderQuestion,
  dateOrdersOf,
  decimalMarkQuestion,
  isMarkOf,
  settleDateOrder,
  settleDecimalMark,
} from './notation';
import type { DecimalMark } from './numbers';
import { type DraftRow, readRows, type Values } from './rows';
import type { Sheet } from './sheet';

export interface ReadingChoices extends ColumnChoices {
  dateOrder?: DateOrder;
  decimal?: DecimalMark;
}

/** How the file is read. `way` is null where it makes no difference, and while the `question` is open. */
export interface Convention<Way> {
  way: Way | null;
  question?: string;
}

export interface Reading {
  mapping: Mapping;
  gaps: Gap[];
  dateOrder: Convention<DateOrder>;
  /** The orders that the file's dates could be in. */
  dateOrders: DateOrder[];
  decimal: Convention<DecimalMark>;
  /** The one sign or code on the file's amounts, where it is not that of the register's currency. */
  otherCurrency: string | null;
  /** Null until every gap and question is answered: nothing is guessed. */
  result: { drafts: DraftRow[]; errors: RowError[] } | null;
}

/** These are typed apart from the file, so each is read on its own, and must have just one reading. */
function readWholeFileValues(texts: WholeFileValues, books: Books) {
  const wholeFile: Values = {};
  const gaps: Gap[] = [];
  for (const field of IMPORT_FIELD_NAMES) {
    const text = texts[field]?.trim();
    if (!text) continue;
    const reads = [
      readCell(field, text, { ...books, dateOrder: 'dmy', decimal: 'point' }),
      readCell(field, text, { ...books, dateOrder: 'mdy', decimal: 'comma' }),
    ];
    const [value, other] = new Set(reads.flatMap((read) => ('value' in read ? [read.value] : [])));
    const plainly = IMPORT_FIELDS[field].kind === 'date' ? 'as YYYY-MM-DD' : 'like 1200.50';
    const fault =
      reads.find((read) => 'fault' in read)?.fault ?? `could be read two ways. Write it ${plainly}`;
    if (value === undefined || other !== undefined)
      gaps.push({ field, message: faultMessage(field, text, fault) });
    else wholeFile[field === 'usefulLifeYears' ? 'usefulLifeMonths' : field] = value;
  }
  return { wholeFile, gaps };
}

/** Turns a sheet into rows for `planImport`, as far as its headers, its values and the user's choices allow. */
export function readAssets(sheet: Sheet, choices: ReadingChoices, books: Books): Reading {
  const { mapping, gaps: columnGaps } = mapColumns(sheet, choices);
  const { wholeFile, gaps: valueGaps } = readWholeFileValues(choices.values ?? {}, books);
  const gaps = [...columnGaps, ...valueGaps];
  const dates = choices.dateOrder ? { way: choices.dateOrder } : settleDateOrder(sheet, mapping, books.today);
  const numbers = choices.decimal ? { way: choices.decimal } : settleDecimalMark(sheet, mapping);

  const marks = currencyMarks(sheet, mapping);
  const foreign = marks.filter((mark) => !isMarkOf(books.currency, mark));
  const notation: Notation = {
    ...books,
    dateOrder: dates.way ?? 'dmy',
    decimal: numbers.way ?? 'point',
  };
  const layout = { mapping, notation, wholeFile, foreignMarks: marks.length > 1 ? foreign : [] };
  return {
    mapping,
    gaps,
    dateOrder: { way: dates.way, question: dates.doubt && dateOrderQuestion(dates.doubt) },
    dateOrders: dateOrdersOf(sheet, mapping),
    decimal: { way: numbers.way, question: numbers.doubt && decimalMarkQuestion(numbers.doubt) },
    otherCurrency: (marks.length === 1 && foreign[0]) || null,
    result: gaps.length > 0 || dates.doubt || numbers.doubt ? null : readRows(sheet, layout, books),
  };
}

/** Row errors in file order, each with the header of the column that it is about. */
export function withColumns(errors: readonly RowError[], { headers }: Sheet, mapping: Mapping) {
  const columns: Record<string, number | undefined> = {
    ...mapping,
    usefulLifeMonths: mapping.usefulLifeMonths ?? mapping.usefulLifeYears,
    openingBookValue: mapping.openingBookValue ?? mapping.accumulatedDepreciation,
  };
  return errors
    .map((error) => ({ ...error, column: headers[columns[error.field] ?? -1] ?? null }))
    .sort((a, b) => a.row - b.row);
}

export type ListedError = ReturnType<typeof withColumns>[number];
