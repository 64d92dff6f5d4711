import { csvHeader, csvLines } from '../csv/write';
import { Sum, toDecimal } from '../money';
import type { Cell, CellType, Column, Figure, ReportTable, Row } from './table';

/** As a cell, except that money is in minor units. */
export type Value = Cell | bigint;

export interface ReportColumn<T> extends Column {
  value(item: T): Value;
}

/** What is known once every row has been seen. */
export interface Totals<T> {
  rowCount: number;
  sumOf(column: ReportColumn<T>): bigint;
}

export type RawFigure = Omit<Figure, 'value'> & { value: Value };

/** A report as a stream of items and the columns to read from them, so that its totals are those of its rows. */
export interface Report<T> {
  columns: ReportColumn<T>[];
  batches: AsyncIterable<Iterable<T>> | Iterable<Iterable<T>>;
  /** Loads what no summed column needs, for just the items that are written out. */
  complete?(items: T[]): Promise<void>;
  headline(totals: Totals<T>): RawFigure[];
  facts?: RawFigure[];
  /** Where these differ from the query's or the registry's, as for a report on one record. */
  heading?: Partial<Pick<ReportTable, 'period' | 'scope' | 'rowNoun'>>;
  /** The items of a group must be adjacent. */
  groups?: { keyOf(item: T): string; labelOf(key: string): string };
  linkOf?(item: T): Row['link'];
}

function cellOf(value: Value, type: CellType, currency: string): Cell {
  if (value === null || typeof value === 'string') return value;
  return type === 'money' ? toDecimal(value, currency) : Number(value);
}

const cellsOf = <T>(columns: ReportColumn<T>[], item: T, currency: string) =>
  columns.map((column) => cellOf(column.value(item), column.type, currency));

class Group<T> {
  rowCount = 0;
  private readonly sums: Sum[];
  private readonly largeSums: bigint[];

  constructor(
    readonly key: string,
    private readonly summed: ReportColumn<T>[],
  ) {
    this.sums = summed.map(() => new Sum());
    this.largeSums = summed.map(() => 0n);
  }

  add(item: T): void {
    this.rowCount++;
    for (let at = 0; at < this.summed.length; at++) {
      const value = this.summed[at]!.value(item);
      if (typeof value === 'number') this.sums[at]!.add(value);
      else if (typeof value === 'bigint') this.largeSums[at]! += value;
    }
  }

  sumOf(column: ReportColumn<T>): bigint {
    const at = this.summed.indexOf(column);
    return this.sums[at]!.total + this.largeSums[at]!;
  }
}

export type TableBody = Pick<
  ReportTable,
  'headline' | 'facts' | 'columns' | 'rows' | 'rowCount' | 'subtotals' | 'total'
>;

/** Adds up every item, and writes out those in the window as rows. */
export async function tabulate<T>(
  report: Report<T>,
  currency: string,
  window: { offset: number; limit: number },
): Promise<TableBody> {
  const { columns, groups: grouping } = report;
  const summed = columns.filter((column) => column.summed);
  const groups: Group<T>[] = [];
  const shown: T[] = [];
  let group: Group<T> | undefined;
  let rowCount = 0;
  for await (const batch of report.batches)
    for (const item of batch) {
      const key = grouping?.keyOf(item);
      if (group?.key !== (key ?? '')) groups.push((group = new Group(key ?? '', summed)));
      group.add(item);
      if (rowCount++ >= window.offset && shown.length < window.limit) shown.push(item);
    }
  await report.complete?.(shown);

  const sumOf = (column: ReportColumn<T>) => groups.reduce((sum, one) => sum + one.sumOf(column), 0n);
  const sumCells = (sum: typeof sumOf) =>
    columns.map((column) => (column.summed ? cellOf(sum(column), column.type, currency) : null));
  const figureOf = (raw: RawFigure) => ({ ...raw, value: cellOf(raw.value, raw.type, currency) });
  return {
    headline: report.headline({ rowCount, sumOf }).map(figureOf),
    facts: (report.facts ?? []).map(figureOf),
    columns: columns.map(({ value: _, ...column }) => column),
    rows: shown.map((item) => ({
      cells: cellsOf(columns, item, currency),
      group: grouping?.keyOf(item),
      link: report.linkOf?.(item),
    })),
    rowCount,
    subtotals: grouping
      ? groups.map((one) => ({
          key: one.key,
          label: grouping.labelOf(one.key),
          rowCount: one.rowCount,
          cells: sumCells((column) => one.sumOf(column)),
        }))
      : [],
    total: summed.length > 0 ? sumCells(sumOf) : null,
  };
}

/** The CSV, a batch at a time: one header, one line for each item, and no totals. */
export async function* csvOf<T>(
  report: Pick<Report<T>, 'columns' | 'batches' | 'complete'>,
  currency: string,
) {
  yield csvHeader(report.columns);
  for await (const batch of report.batches) {
    const items = [...batch];
    await report.complete?.(items);
    yield csvLines(
      report.columns,
      items.map((item) => cellsOf(report.columns, item, currency)),
    );
  }
}

type Traits = Pick<Column, 'role' | 'section' | 'summed'>;

/** Column makers for one kind of item. Money is summed unless it says otherwise. */
export function columnsFor<T>() {
  const maker =
    <V extends Value>(type: CellType, defaults: Traits = {}) =>
    (label: string, value: (item: T) => V, traits: Traits = {}): ReportColumn<T> => ({
      ...{ label, type, value },
      ...defaults,
      ...traits,
    });
  return {
    text: maker<string | null>('text'),
    date: maker<string | null>('date'),
    money: maker<number | bigint | null>('money', { summed: true }),
    count: maker<number | null>('count'),
    percent: maker<number | null>('percent'),
  };
}

/** A summed column's total as a headline figure. */
export const totalFigure = <T>(
  totals: Totals<T>,
  column: ReportColumn<T>,
  label = column.label,
): RawFigure => ({
  label,
  type: column.type,
  value: totals.sumOf(column),
});

export const countFigure = (label: string, value: number): RawFigure => ({ label, type: 'count', value });
