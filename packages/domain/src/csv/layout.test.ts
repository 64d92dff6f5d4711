import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { SEEDED } from '../testing/arbitraries';
import { UnreadableFile } from './decode';
import { fileWith, fixture, readFile } from './testing/read-file';

const HEADER = 'Tag,Name,Purchase date,Cost,Useful life months';

describe('the layout of a file', () => {
  it('makes no difference to what is read', () => {
    const clean = fixture('text-stays-text.csv').toString();
    const [header, ...body] = Papa.parse<string[]>(clean.trim()).data;
    const withoutRowNumbers = (file: string) => readFile(file).rows.map(({ row, ...asset }) => asset);
    const layout = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|', ', ', '; '),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      bom: fc.constantFrom('', '\ufeff'),
      above: fc.subarray([['Assets; 2025, final'], ['Name', 'Acme Ltd'], ['']]),
      spell: fc.constantFrom<(name: string) => string>(
        String,
        (name) => ` ${name.toUpperCase()} `,
        (name) => name.replaceAll(' ', '_'),
      ),
      order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6], { minLength: 7 }),
      gaps: fc.boolean(),
    });
    fc.assert(
      fc.property(layout, ({ bom, above, spell, order, gaps, ...format }) => {
        const table = [[...header.map(spell), 'Colour'], ...body.map((cells) => [...cells, 'red'])]
          .map((cells) => order.map((index) => cells[index]))
          .flatMap((cells) => (gaps ? [cells, cells.map(() => '')] : [cells]));
        const file = bom + Papa.unparse([...above, ...table], { ...format, quotes: true });
        expect(withoutRowNumbers(file)).toEqual(withoutRowNumbers(clean));
      }),
      SEEDED,
    );
  });

  it('numbers rows as a spreadsheet shows them', () => {
    const file = `sep=,\nTitle\n\n${HEADER}\nA,"two\nlines",2020-01-15,1,12\n\n${HEADER}\nB,Saw,2020-01-15,x,12`;
    expect(readFile(file)).toMatchObject({ rows: [{ row: 4 }], errors: [{ row: 7, field: 'cost' }] });
  });

  it('lists a row that an unquoted separator has shifted', () => {
    const file = `${HEADER},Notes\nA,Saw,2020-01-15,1,200,12,\nB,Saw,2020-01-15,900,12,`;
    expect(readFile(file)).toMatchObject({
      rows: [{ tag: 'B' }],
      errors: [{ row: 2, message: expect.stringContaining('more cells than the header') }],
    });
  });

  it('never takes a row of totals for an asset', () => {
    const values = { tag: 'FA-1', purchaseDate: '2020-01-15', usefulLifeMonths: '60' };
    expect(readFile('Name,Cost\nSaw,900\nVan,100\nGrand total,1000', { values })).toMatchObject({
      plan: { totalCost: '1000.00' },
      errors: [{ row: 4, message: expect.stringContaining('row of totals') }],
    });
    expect(readFile(`${HEADER}\nTotal-1,Total station,2020-01-15,900,12`).rows).toHaveLength(1);
  });

  it('keeps the first row of a file that has no header', () => {
    const mapping = { tag: 0, name: 1, purchaseDate: 2, cost: 3, usefulLifeMonths: 4 };
    expect(readFile('A,Saw,2020-01-15,900,12\nB,Saw,2020-01-15,900,12', { mapping }).rows).toHaveLength(2);
  });

  it.each(
    [
      ['', 'The file is empty'],
      [HEADER, 'no rows below it'],
      ['just some words\nand more', 'has no columns'],
      [`${HEADER}\nA,"Saw,2020-01-15,1,12\nB,Saw,2020-01-15,1,12`, 'Row 2 has a quotation mark'],
      [HEADER + '\nA,Saw,2020-01-15,1,12'.repeat(5_001), 'has 5,001 rows'],
      ['x'.repeat(10 * 2 ** 20 + 1), 'limit of 10 MB'],
      [Buffer.from('PK\x03\x04rest'), 'workbook'],
      [Buffer.from(`\ufeff${HEADER}`, 'utf16le'), 'encoding'],
      [Buffer.from(HEADER, 'utf16le'), 'UTF-16'],
    ].map(([file, cause]) => ({ file, cause })),
  )('refuses a file with the cause: $cause', ({ file, cause }) => {
    expect(() => readFile(file)).toThrow(cause);
  });

  it('answers any text with a reading or a named cause', () => {
    const pieces = fc.constantFrom(
      HEADER,
      ',',
      ';',
      '"',
      '\n',
      ' ',
      '1',
      '.',
      '-',
      '2020-01-15',
      '$',
      'e9',
      '\0',
      'é',
    );
    fc.assert(
      fc.property(fc.array(pieces, { maxLength: 60, size: 'max' }), (parts) => {
        try {
          const { rows, errors, reading } = readFile(`${HEADER}\n${parts.join('')}`);
          expect(rows.length + errors.length > 0).toBe(reading.result !== null);
        } catch (error) {
          expect(error).toBeInstanceOf(UnreadableFile);
        }
      }),
      SEEDED,
    );
  });
});

describe('columns', () => {
  it('are known by their usual headers', () => {
    const file =
      'Asset #,Description,Date acquired,Original cost (USD),Life (yrs),Dept,Vendor,S/N\n7,Van,2020-01-15,900,2.5,Ops,Acme,0042';
    expect(readFile(file).rows).toMatchObject([
      {
        tag: '7',
        name: 'Van',
        cost: '900.00',
        usefulLifeMonths: 30,
        department: 'Ops',
        supplier: 'Acme',
        serial: '0042',
      },
    ]);
  });

  it('are asked for when missing or doubled', () => {
    const { reading } = readFile('Name,Cost,Cost (USD),Purchase date\nSaw,1,2,2020-01-15');
    expect(reading.gaps.map(({ field }) => field)).toEqual(['cost', 'tag', 'usefulLifeMonths']);
    expect(reading.result).toBeNull();
  });

  it('give way to whole-file values and numbered tags', () => {
    const values = { tag: 'FA-0099', usefulLifeYears: '10', location: 'Plant' };
    expect(
      readFile('Name,Cost,Purchase date\nSaw,1,2020-01-15\nVan,2,2020-01-15', { values }).rows,
    ).toMatchObject([
      { tag: 'FA-0099', usefulLifeMonths: 120, location: 'Plant' },
      { tag: 'FA-0100', salvageValue: '0.00', condition: 'good', department: 'Unassigned' },
    ]);
  });

  it('refuse a whole-file value that has two readings', () => {
    const { reading } = readFile(fileWith({ Name: ['Saw'] }), { values: { warrantyEnd: '03/04/2030' } });
    expect(reading.gaps).toMatchObject([
      { field: 'warrantyEnd', message: expect.stringContaining('two ways') },
    ]);
  });

  it('ask whether a bare life is in months or years, unless the values tell', () => {
    const livesOf = (lives: string[]) =>
      readFile(fileWith({ 'Useful life': lives })).rows.map((row) => row.usefulLifeMonths);
    expect(readFile(fileWith({ 'Useful life': ['5', '7'] })).reading.gaps).toMatchObject([{ lifeColumn: 4 }]);
    expect(livesOf(['5', '7', '99'])).toEqual([]);
    expect(livesOf(['36', '120'])).toEqual([36, 120]);
    expect(livesOf(['5 years', '18 months'])).toEqual([60, 18]);
  });

  it('turn accumulated depreciation, with its date, into an opening balance', () => {
    const file = fileWith({
      'Accum. depreciation at 31 Dec 2023': ['9000', '(9,000.00)', '', '12000.01', '0'],
      'Purchase date': ['2020-01-15', '2020-01-15', '2020-01-15', '2020-01-15', '2024-03-01'],
    });
    expect(readFile(file).reading.gaps).toMatchObject([{ field: 'openingDate' }]);
    const { rows, errors } = readFile(file, { values: { openingDate: '2023-12-31' } });
    expect(rows.map((row) => [row.openingDate, row.openingBookValue])).toEqual([
      ['2023-12-31', '3000.00'],
      ['2023-12-31', '3000.00'],
      [null, null],
      [null, null],
    ]);
    expect(errors).toMatchObject([
      { row: 5, message: 'Accumulated depreciation cannot be more than the cost.' },
    ]);
  });

  it('ask for the remaining life of an opening balance that has outlived its own', () => {
    const columns = { 'Accumulated depreciation': ['9000'], 'As of': ['2025-12-31'] };
    expect(readFile(fileWith(columns)).errors).toMatchObject([{ field: 'remainingLifeMonths' }]);
    expect(readFile(fileWith({ ...columns, 'Remaining life (months)': ['6'] })).errors).toEqual([]);
  });
});
