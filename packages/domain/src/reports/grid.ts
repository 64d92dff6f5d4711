import { counted } from '../text';
import type { Cell, Column, ReportTable, Row } from './table';

// A report's table as the lines that its screen and its PDF both draw.

/** A column with its place among a line's cells, which outlasts hiding and splitting columns. */
export type GridColumn = Column & { at: number };

export type Line =
  | { kind: 'row'; cells: Cell[]; link?: Row['link'] }
  | { kind: 'heading' | 'subtotal' | 'total'; label: string; cells: Cell[] };

export interface Grid {
  columns: GridColumn[];
  lines: Line[];
}

export const shownColumns = ({ columns }: ReportTable): GridColumn[] =>
  columns.map((column, at) => ({ ...column, at })).filter(({ role }) => role !== 'csv');

export const totalLines = ({ total }: ReportTable): Line[] =>
  total ? [{ kind: 'total', label: 'Total', cells: total }] : [];

/**
 * One page of rows, each group between its heading and its subtotal. A group that the page cuts short
 * is closed by the next page, which is told of it through `openGroup`.
 */
export function rowLines(table: ReportTable, openGroup?: string): Line[] {
  const subtotals = new Map(table.subtotals.map((subtotal) => [subtotal.key, subtotal]));
  // A lone group's subtotal would repeat the total, and with nothing summed it would be blank.
  const closed = subtotals.size > 1 && table.total !== null;
  const lines: Line[] = [];
  let open = openGroup === undefined ? undefined : subtotals.get(openGroup);
  const close = () =>
    open && closed && lines.push({ kind: 'subtotal', label: `Subtotal, ${open.label}`, cells: open.cells });

  for (const { cells, group, link } of table.rows) {
    const subtotal = group === undefined ? undefined : subtotals.get(group);
    if (subtotal !== open) {
      close();
      if (subtotal) lines.push({ kind: 'heading', label: subtotal.label, cells: [] });
      open = subtotal;
    }
    lines.push({ kind: 'row', cells, link });
  }
  if (table.nextCursor !== null) return lines;
  close();
  return [...lines, ...totalLines(table)];
}

/** The subtotals alone, as a table of their own that ends in the same total. */
export function subtotalGrid(table: ReportTable): Grid {
  const named = table.columns.length;
  const summed = shownColumns(table).filter((column) => column.summed);
  return {
    columns: [
      { label: table.groupedBy ?? '', type: 'text', role: 'title', at: named },
      {
        label: table.rowNoun.many.replace(/./, (first) => first.toUpperCase()),
        type: 'count',
        role: summed.length > 0 ? 'subtitle' : 'figure',
        at: named + 1,
      },
      ...summed,
    ],
    lines: [
      ...table.subtotals.map(({ cells, label, rowCount }): Line => ({
        kind: 'row',
        cells: [...cells, label, rowCount],
      })),
      ...totalLines(table).map((line) => ({ ...line, cells: [...line.cells, null, table.rowCount] })),
    ],
  };
}

/** How many columns, from the left, a subtotal's label can run across. */
export function labelSpan(columns: readonly GridColumn[], { cells }: Line): number {
  const firstFilled = columns.findIndex(({ at }, index) => index > 0 && cells[at] != null);
  return firstFilled === -1 ? columns.length : firstFilled;
}

export const countRows = ({ rowCount, rowNoun }: ReportTable) => counted(rowCount, rowNoun.one, rowNoun.many);

export const subtotalsTitle = ({ groupedBy }: ReportTable) =>
  groupedBy ? `By ${groupedBy.toLowerCase()}` : 'Total';

export const rowsLeftOut = ({ rows, rowCount }: ReportTable) => rows.length < rowCount;

/** What a report is narrowed to, without the words for their kinds: `Plant, Vehicles`. */
export const subjectOf = ({ scope }: ReportTable) =>
  scope.map((part) => part.replace(/^[^:]*: /, '')).join(', ');
