import { counted } from '../text';
import type { Cell, Column, ReportTable, Row } from './table';

// A report's table as the lines that its screen and its PDF both draw.

/** A column with its place among a line's cells, which outlasts hiding and splitting columns. */
export type GridColumn = Column & { at: number };

/** A row's record, or the category that a subtotal stands for. */
export type Link = NonNullable<Row['link']> | { to: 'category'; id: string };

export type Line =
  | { kind: 'row'; cells: Cell[]; link?: Link }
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
 * One page of rows, which follows `skipped` others. Each group stands under its heading, and has its
 * subtotal on the page where it ends.
 */
export function rowLines(table: ReportTable, skipped = 0): Line[] {
  // A lone group's subtotal would repeat the total, and with nothing summed it would be blank.
  const closed = table.subtotals.length > 1 && table.total !== null;
  let rows = 0;
  const groups = new Map(
    table.subtotals.map((group) => [group.key, { ...group, end: (rows += group.rowCount) }]),
  );

  const lines = table.rows.flatMap(({ cells, group: key, link }, at): Line[] => {
    const row: Line = { kind: 'row', cells, link };
    const group = key === undefined ? undefined : groups.get(key);
    if (!group) return [row];
    const heading: Line = { kind: 'heading', label: group.label, cells: [] };
    const subtotal: Line = { kind: 'subtotal', label: `Subtotal, ${group.label}`, cells: group.cells };
    return [
      ...(key === table.rows[at - 1]?.group ? [] : [heading]),
      row,
      ...(closed && skipped + at + 1 === group.end ? [subtotal] : []),
    ];
  });
  return table.nextCursor === null ? [...lines, ...totalLines(table)] : lines;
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
      ...table.subtotals.map(({ key, cells, label, rowCount }): Line => ({
        kind: 'row',
        cells: [...cells, label, rowCount],
        link: table.groupedBy === 'Category' ? { to: 'category', id: key } : undefined,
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
