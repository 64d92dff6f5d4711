import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { toDecimal } from '../money';
import { csvHeader, csvLines, unescapeFormula } from './write';

const COLUMNS = [
  { label: 'Name', type: 'text' },
  { label: 'Gain or loss', type: 'money' },
  { label: 'Date', type: 'date' },
] as const;

const awkwardText = fc.oneof(
  fc.string({ unit: fc.constantFrom(...'\'=+-@\t\r\n",; aé旋'), maxLength: 6 }),
  fc.string({ unit: 'grapheme', maxLength: 12 }),
);
const rows = fc.array(
  fc.tuple(
    awkwardText,
    fc.bigInt(-(10n ** 18n), 10n ** 18n).map((minor) => toDecimal(minor, 'USD')),
    fc.constant('2025-02-28'),
  ),
);
const read = (csv: string) =>
  Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data.slice(0, -1);

describe('writing CSV', () => {
  it('starts with a byte-order mark and leaves negative amounts as numbers', () => {
    const csv =
      csvHeader(COLUMNS) +
      csvLines(COLUMNS, [
        ['=SUM(A1)', '-400.00', null],
        ['a, "b"', '0.00', '2025-01-31'],
      ]);
    expect(csv).toBe(`\ufeffName,Gain or loss,Date\r\n'=SUM(A1),-400.00,\r\n"a, ""b""",0.00,2025-01-31\r\n`);
  });

  it('reads back to the same cells, however the rows are batched', () => {
    fc.assert(
      fc.property(rows, rows, (first, second) => {
        const lines = read(csvLines(COLUMNS, first) + csvLines(COLUMNS, second));
        expect(lines.map(([text, ...rest]) => [unescapeFormula(text), ...rest])).toEqual([
          ...first,
          ...second,
        ]);
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  it('never starts a text cell as a formula starts', () => {
    fc.assert(
      fc.property(rows, (cells) => {
        for (const [text] of read(csvLines(COLUMNS, cells))) expect(text).not.toMatch(/^[=+\-@\t\r]/);
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  it('leaves an apostrophe alone where it guards nothing', () => {
    expect(unescapeFormula("'67 Mustang")).toBe("'67 Mustang");
  });
});
