import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fitColumns, widthsOf } from './fit-columns';
import { type Grid, rowLines, subtotalGrid } from './grid';
import type { ReportTable } from './table';

const rows = ['a', 'a', 'a', 'b', 'c', 'c'].map((group, index) => ({ group, cells: [`T-${index}`, '1.00'] }));
const table = {
  columns: [
    { label: 'Tag', type: 'text', role: 'title' },
    { label: 'Cost', type: 'money', summed: true },
  ],
  rows,
  rowCount: 6,
  rowNoun: { one: 'asset', many: 'assets' },
  groupedBy: 'Category',
  nextCursor: null,
  subtotals: Object.entries({ a: 3, b: 1, c: 2 }).map(([key, rowCount]) => ({
    key,
    label: key.toUpperCase(),
    rowCount,
    cells: [null, `${rowCount}.00`],
  })),
  total: [null, '6.00'],
} as ReportTable;

describe('the lines of a report', () => {
  it('puts each group between its heading and its subtotal', () => {
    expect(rowLines(table).map((line) => (line.kind === 'row' ? line.cells[0] : line.label))).toEqual([
      'A',
      'T-0',
      'T-1',
      'T-2',
      'Subtotal, A',
      'B',
      'T-3',
      'Subtotal, B',
      'C',
      'T-4',
      'T-5',
      'Subtotal, C',
      'Total',
    ]);
  });

  it.each([1, 2, 3, 4, 5])(
    'reads the same when a page ends after row %i, but for a repeated heading',
    (end) => {
      const first = rowLines({ ...table, rows: rows.slice(0, end), nextCursor: 'next' });
      const second = rowLines({ ...table, rows: rows.slice(end) }, end);
      expect(second[0]).toMatchObject({ kind: 'heading', label: rows[end].group.toUpperCase() });
      const continued = rows[end].group === rows[end - 1].group;
      expect([...first, ...second.slice(continued ? 1 : 0)]).toEqual(rowLines(table));
    },
  );

  it('gives the subtotals as a table with the same total', () => {
    const { columns, lines } = subtotalGrid(table);
    expect(lines.map(({ cells }) => columns.map(({ at }) => cells[at]))).toEqual([
      ['A', 3, '3.00'],
      ['B', 1, '1.00'],
      ['C', 2, '2.00'],
      [null, 6, '6.00'],
    ]);
  });
});

describe('fitting columns', () => {
  const gridOf = (amounts: bigint[], sections: string[] = []): Grid => ({
    columns: [
      { label: 'Category', type: 'text', at: 0 },
      ...amounts.map((_, index) => ({
        label: 'Sum',
        type: 'money' as const,
        section: sections[index],
        at: index + 1,
      })),
    ],
    lines: [{ kind: 'row', cells: ['A long name '.repeat(16), ...amounts.map(String)] }],
  });

  it('shows every column once, each with room for its widest figure', () => {
    const amounts = fc.array(fc.bigInt(-(10n ** 18n), 10n ** 18n), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(amounts, fc.integer({ min: 30, max: 120 }), (values, room) => {
        const grid = gridOf(values);
        const bands = fitColumns(grid, room);
        expect(bands.flatMap((band) => band.slice(1).map(({ at }) => at))).toEqual(
          values.map((_, index) => index + 1),
        );
        for (const column of bands.flat())
          expect(column.share * room + 1e-9).toBeGreaterThanOrEqual(
            widthsOf({ ...grid, columns: [column] }).least,
          );
      }),
      { seed: 5 },
    );
  });

  it('cuts between sections and repeats the first column', () => {
    const grid = gridOf(Array(5).fill(10n ** 9n), ['cost', 'cost', 'charge', 'charge', 'charge']);
    expect(fitColumns(grid, 50).map((band) => band.map(({ at }) => at))).toEqual([
      [0, 1, 2],
      [0, 3, 4, 5],
    ]);
  });
});
