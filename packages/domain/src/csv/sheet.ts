import Papa from 'papaparse';
import { LIMITS } from '../limits';
import { fieldOfHeader, headerKey, isLifeWithoutUnit } from './columns';
import { UnreadableFile } from './decode';

export interface SheetRow {
  /** As a spreadsheet shows it: from 1, empty rows included, a cell of several lines counting once. */
  number: number;
  cells: string[];
}

/** The table in a file, without the title above it and the empty rows within. */
export interface Sheet {
  headers: string[];
  /** Null where the first row already holds an asset. */
  headerRow: number | null;
  rows: SheetRow[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROWS = 100;

function parse(text: string, separator: string, preview = 0) {
  // papaparse takes a quote that follows a space for text, and would split `a, "b, c"` in three.
  const quotedCell = new RegExp(`(^|[${separator}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(quotedCell, '$1$2'), {
    delimiter: separator,
    newline: '\n',
    preview,
  });
  const rows: SheetRow[] = [];
  data.forEach((cells, index) => {
    if (cells.some((cell) => cell.trim() !== ''))
      rows.push({ number: index + 1, cells: cells.map((cell) => cell.trim()) });
  });
  return { rows, brokenQuoteRow: errors[0] && (errors[0].row ?? 0) + 1 };
}

const filledCount = ({ cells }: SheetRow) => cells.filter(Boolean).length;

/** The header is the first row that names the most fields or, where none names two, that spans most of the table. */
function findHeader(rows: SheetRow[], chosenHeaders: Set<string>) {
  const isKnown = (cell: string) =>
    fieldOfHeader(cell) !== undefined || isLifeWithoutUnit(cell) || chosenHeaders.has(headerKey(cell));
  const known = rows.map(({ cells }) => cells.filter((cell) => cell && isKnown(cell)).length);
  const mostKnown = Math.max(0, ...known);
  const widths = rows.map(filledCount).sort((a, b) => a - b);
  const width = widths[widths.length >> 1] ?? 0;
  const header =
    mostKnown >= 2 ? rows[known.indexOf(mostKnown)] : rows.find((row) => filledCount(row) > width * 0.7);
  return { header, known: mostKnown >= 2 ? mostKnown : 0, width };
}

/** A spreadsheet's letters for a column: A, B, ... AA. */
export const columnLetters = (index: number): string =>
  (index >= 26 ? columnLetters(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));

const unreadable = (message: string) => new UnreadableFile('content', message);

/** `chosenHeaders` are names that the user says the header holds, beside those known here. */
export function readSheet(fileText: string, chosenHeaders: readonly string[] = []): Sheet {
  // Excel obeys a first line such as `sep=;` and does not show it as a row.
  const text = fileText
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/^"?sep=."?\n/i, '');
  if (text.startsWith('\0') || text[1] === '\0')
    throw new UnreadableFile('encoding', 'The file is not text in this encoding. It may be UTF-16.');

  const chosen = new Set(chosenHeaders.map(headerKey));
  const [best] = SEPARATORS.map((separator) => ({
    separator,
    ...findHeader(parse(text, separator, HEADER_SEARCH_ROWS).rows, chosen),
  })).sort((a, b) => b.known - a.known || b.width - a.width);
  if (!best?.header) throw unreadable('The file is empty.');
  if (best.known === 0 && best.width < 2)
    throw unreadable(
      'The file has no columns. Save it as CSV, with commas, semicolons or tabs between them.',
    );

  const { header } = best;
  const { rows, brokenQuoteRow } = parse(text, best.separator);
  if (brokenQuoteRow)
    throw unreadable(
      `Row ${brokenQuoteRow} has a quotation mark out of place, so the rows after it cannot be told apart. Remove it, or save the file again from a spreadsheet.`,
    );

  // No column is named with a bare number or date.
  const headless = best.known === 0 && header.cells.some((cell) => /^\d+([./,-]\d+)+$/.test(cell));
  const repeatsHeader = ({ cells }: SheetRow) => header.cells.every((cell, index) => cell === cells[index]);
  const below = rows.filter((row) =>
    headless ? row.number >= header.number : row.number > header.number && !repeatsHeader(row),
  );
  if (below.length === 0) throw unreadable('The file has a header but no rows below it.');
  if (below.length > LIMITS.importRows)
    throw unreadable(
      `The file has ${below.length.toLocaleString('en-US')} rows, and an import takes at most ${LIMITS.importRows.toLocaleString('en-US')}. Split it into smaller files.`,
    );
  return {
    headers: header.cells.map((cell, index) => (cell && !headless ? cell : `Column ${columnLetters(index)}`)),
    headerRow: headless ? null : header.number,
    rows: below,
  };
}
