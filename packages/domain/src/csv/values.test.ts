import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays, formatDay } from '../day';
import { groupDigits, toDecimal } from '../money';
import { SEEDED } from '../testing/arbitraries';
import { BOOKS, fileWith, readFile } from './testing/read-file';

const dates = (cells: string[], options = {}) => readFile(fileWith({ 'Purchase date': cells }), options);
const costs = (cells: string[], options = {}) => readFile(fileWith({ Cost: cells }), options);

describe('dates', () => {
  it.each([
    ['2024/1/5', '2024-01-05'],
    ['20240105', '2024-01-05'],
    ['2024-01-05T00:00:00Z', '2024-01-05'],
    ['1/25/2024 12:00:00 AM', '2024-01-25'],
    ['Friday, January 5th, 2024', '2024-01-05'],
    ['5. März 2024', '2024-03-05'],
    ['2024年1月5日', '2024-01-05'],
    ['04-Aug-00', '2000-08-04'],
    ['04-Aug-46', '1946-08-04'],
    ['15-Jun-26', '2026-06-15'],
    ['16-Jun-26', '1926-06-16'],
    ['05/05/2024', '2024-05-05'],
  ])('reads %s', (cell, day) => expect(dates([cell]).rows).toMatchObject([{ purchaseDate: day }]));

  it.each([
    ['', 'is required'],
    ['2023-02-29', 'not a real date'],
    ['Jan 2024', 'not a real date'],
    ['Jan-24', 'not a real date'],
    ['2024', 'not a real date'],
    ['45306', 'Format the column as dates'],
    ['2026-06-16', 'in the future'],
  ])('lists "%s"', (cell, cause) => expect(dates([cell]).errors[0].message).toContain(cause));

  it('lets a two-digit warranty year lie ahead', () => {
    expect(readFile(fileWith({ 'Warranty end': ['31-Dec-30'] })).rows[0].warrantyEnd).toBe('2030-12-31');
  });

  it('lists a stray order, but asks if any date could then be misread', () => {
    const mixed = ['25/01/2024', '26/01/2024', '01/27/2024'];
    expect(dates(mixed).errors).toMatchObject([
      { row: 4, message: expect.stringContaining('another order') },
    ]);
    expect(dates([...mixed, '01/02/2024']).reading.result).toBeNull();
  });

  it('asks whether a short year comes first', () => {
    expect(dates(['24-01-15']).reading.dateOrder.question).toContain('24 January 2015 or 15 January 2024');
    expect(dates(['24-01-15'], { dateOrder: 'ymd' }).rows[0].purchaseDate).toBe('2024-01-15');
  });

  it('are read right or asked about, never misread', () => {
    const anyDay = fc.integer({ min: 0, max: 30_000 }).map((back) => addDays(BOOKS.today, -back));
    const pattern = fc.constantFrom(
      'DD/MM/YYYY',
      'M/D/YYYY',
      'D.M.YY',
      'MM/DD/YY',
      'YY-MM-DD',
      'DD-MM-YY',
      'D-MMM-YY',
      'MMMM D, YYYY',
    );
    fc.assert(
      fc.property(fc.array(anyDay, { minLength: 1, maxLength: 4 }), pattern, (days, written) => {
        const { reading, rows } = dates(days.map((day) => formatDay(day, written)));
        expect(rows.map(({ purchaseDate }) => purchaseDate)).toEqual(reading.dateOrder.question ? [] : days);
      }),
      SEEDED,
    );
  });
});

describe('amounts', () => {
  it.each([
    ['$ 1,234.50', '1234.50'],
    ['USD 1234.5', '1234.50'],
    ['1\u202f234,50 €', '1234.50'],
    ["CHF 1'234.50", '1234.50'],
    ['Rs. 12,34,567.00', '1234567.00'],
    ['1.234.567', '1234567.00'],
    ['1234,-', '1234.00'],
    ['0,500', '0.50'],
    ['.5', '0.50'],
    ['１２００', '1200.00'],
    ['2.00000E+03', '2000.00'],
    ['9999999999999.99', '9999999999999.99'],
  ])('reads %s', (cell, cost) => expect(costs([cell]).rows).toMatchObject([{ cost }]));

  it.each([
    ['-', 'is required'],
    ['n/a', 'not a number'],
    ['#REF!', 'not a number'],
    ['12k', 'not a number'],
    ['about 12', 'not a number'],
    ['12%', 'not a number'],
    ['1,23,4', 'not a number'],
    ['10-20', 'not a number'],
    ['($400.00)', 'cannot be negative'],
    ['400.00-', 'cannot be negative'],
    ['1499.999', 'more decimals than USD'],
    ['1.23457E+11', 'shortened by a spreadsheet'],
  ])('lists "%s"', (cell, cause) => expect(costs([cell]).errors[0].message).toContain(cause));

  it('asks what 1,234 means, unless another cell tells', () => {
    expect(costs(['1,234']).reading.decimal.question).toContain('could be 1234 or 1.234');
    expect(costs(['1,234'], { decimal: 'point' }).rows[0].cost).toBe('1234.00');
    expect(costs(['1,234', '9.50']).rows[0].cost).toBe('1234.00');
  });

  it('lists the other currencies of a file that mixes them', () => {
    expect(costs(['$5.00', '€5.00', 'USD 5.00']).errors).toMatchObject([{ row: 3 }]);
    expect(readFile(fileWith({ Currency: ['usd', 'EUR', ''] })).errors).toMatchObject([{ row: 3 }]);
  });

  it('are read right or asked about, never misread', () => {
    const anyCents = fc.oneof(
      fc.integer({ min: 0, max: 10 ** 14 }),
      fc.nat(999).map((n) => n * 100_000),
    );
    const style = fc.record({
      marks: fc.constantFrom([',', '.'], ['.', ','], [' ', ','], ['', '.'], ['', ','], ["'", '.']),
      wrap: fc.constantFrom('#', '$#', '# €', 'USD #'),
      trim: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.array(anyCents, { minLength: 1, maxLength: 4 }),
        style,
        (cents, { marks, wrap, trim }) => {
          const amounts = cents.map((amount) => toDecimal(amount, 'USD'));
          const write = (amount: string) =>
            groupDigits(trim ? amount.replace(/\.00$/, '') : amount).replace(
              /[,.]/g,
              (mark) => marks[mark === ',' ? 0 : 1],
            );
          const { reading, rows } = costs(amounts.map((amount) => wrap.replace('#', write(amount))));
          expect(rows.map(({ cost }) => cost)).toEqual(reading.decimal.question ? [] : amounts);
        },
      ),
      SEEDED,
    );
  });
});

describe('a life', () => {
  it('takes either decimal mark, and must come to whole months', () => {
    const { rows, errors } = readFile(
      fileWith({ 'Life (years)': ['5.0', '2,5', '3.33', '1.3'], Cost: Array(4).fill('1,50') }),
    );
    expect(rows.map(({ usefulLifeMonths }) => usefulLifeMonths)).toEqual([60, 30, 40]);
    expect(errors).toMatchObject([{ row: 5, column: 'Life (years)' }]);
  });
});

describe('text', () => {
  it('is never stored garbled', () => {
    const { rows, errors } = readFile(fileWith({ Name: ['Fr\ufffdse', 'Saw\0', 'Saw'] }));
    expect(rows).toHaveLength(1);
    expect(errors.map(({ message }) => message.includes('not text'))).toEqual([true, true]);
  });

  it("loses a spreadsheet's wrapping, and nothing else", () => {
    const { rows } = readFile(fileWith({ Tag: ['="007"', "'=1", "'quoted'"] }));
    expect(rows.map(({ tag }) => tag)).toEqual(['007', '=1', "'quoted'"]);
  });

  it('lists an unknown condition, and an asset that is gone', () => {
    const { errors } = readFile(
      fileWith({ Condition: ['Shiny', 'GOOD', 'Fair'], Status: ['', 'Sold', 'In use'] }),
    );
    expect(errors.map(({ field }) => field)).toEqual(['condition', 'status']);
  });
});
