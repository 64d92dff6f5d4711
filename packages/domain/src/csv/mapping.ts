import { LIMITS } from '../limits';
import {
  columnsNaming,
  IMPORT_FIELD_NAMES,
  IMPORT_FIELDS,
  type ImportField,
  isLifeWithoutUnit,
  type Mapping,
  type MappingChoices,
} from './columns';
import { splitUnit } from './numbers';
import type { Sheet } from './sheet';

/** One value for every row whose cell is missing or blank. For the tag, the first of a numbered series. */
export type WholeFileValues = Partial<Record<ImportField, string>>;

export interface ColumnChoices {
  mapping?: MappingChoices;
  values?: WholeFileValues;
}

/** Something about a field that the user must decide before any row can be read. */
export interface Gap {
  field: ImportField;
  message: string;
  /** Set where the question is whether this column holds months or years. */
  lifeColumn?: number;
}

const quoted = (field: ImportField) => `"${IMPORT_FIELDS[field].label}"`;

/** A bare "Useful life" is in months only if its cells say so, or are too long a life to be years. */
function isSurelyMonths({ rows }: Sheet, column: number): boolean {
  const bare = rows
    .map(({ cells }) => splitUnit(cells[column] ?? ''))
    .filter(({ number, months }) => /\d/.test(number) && !months)
    .map(({ number }) => parseFloat(number));
  const wholeYears = bare.filter((life) => life % 12 === 0).length >= bare.length * 0.75;
  return bare.length === 0 || (wholeYears && bare.some((life) => life * 12 > LIMITS.lifeMonths));
}

/** The user's choices, completed from the headers, and what is still to be decided. */
export function mapColumns(sheet: Sheet, { mapping: chosen = {}, values = {} }: ColumnChoices) {
  const mapping: Mapping = {};
  const gaps: Gap[] = [];
  const isFree = (column: number) => !Object.values(chosen).includes(column);
  const has = (field: ImportField) => mapping[field] !== undefined || Boolean(values[field]);
  const isSuggested = (field: ImportField) => chosen[field] === undefined;
  const drop = (field: ImportField) => isSuggested(field) && delete mapping[field];

  for (const field of IMPORT_FIELD_NAMES) {
    const columns = isSuggested(field) ? columnsNaming(field, sheet.headers).filter(isFree) : [chosen[field]];
    if (columns.length > 1)
      gaps.push({ field, message: `Several columns could be ${quoted(field)}. Choose one.` });
    else if (columns[0] != null) mapping[field] = columns[0];
  }

  // Of two columns that say the same thing, the one that the user chose stands, or else the more exact one.
  for (const [exact, other] of [
    ['usefulLifeMonths', 'usefulLifeYears'],
    ['openingBookValue', 'accumulatedDepreciation'],
  ] as const) {
    if (mapping[exact] === undefined || mapping[other] === undefined) continue;
    if (!drop(other) && !drop(exact))
      gaps.push({ field: other, message: `Use ${quoted(exact)} or ${quoted(other)}, not both.` });
  }
  const hasOpening = has('openingBookValue') || has('accumulatedDepreciation');
  if (!hasOpening) drop('openingDate');
  // Many ledgers keep just the date that depreciation starts from.
  if (!has('purchaseDate') && isSuggested('purchaseDate') && isSuggested('inServiceDate')) {
    mapping.purchaseDate = mapping.inServiceDate;
    delete mapping.inServiceDate;
  }

  const lifeColumn = sheet.headers.findIndex((header, index) => isLifeWithoutUnit(header) && isFree(index));
  const lifeIsOpen = (['usefulLifeMonths', 'usefulLifeYears'] as const).every(
    (field) => isSuggested(field) && mapping[field] === undefined,
  );
  if (lifeColumn >= 0 && lifeIsOpen) {
    const message = `Is the column "${sheet.headers[lifeColumn]}" in months or in years?`;
    if (isSurelyMonths(sheet, lifeColumn)) mapping.usefulLifeMonths = lifeColumn;
    else gaps.push({ field: 'usefulLifeMonths', message, lifeColumn });
  }

  const needed: ImportField[] = ['tag', 'name', 'purchaseDate', 'cost'];
  if (!has('usefulLifeYears') && !has('category')) needed.push('usefulLifeMonths');
  if (hasOpening) needed.push('openingDate');
  for (const field of needed) {
    if (has(field) || gaps.some((gap) => gap.field === field)) continue;
    const otherwise =
      field === 'tag' ? 'a first tag to number the rows from' : 'one value for the whole file';
    gaps.push({ field, message: `No column gives ${quoted(field)}. Choose its column, or ${otherwise}.` });
  }
  return { mapping, gaps };
}
