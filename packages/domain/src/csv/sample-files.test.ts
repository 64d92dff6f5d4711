import { describe, expect, it } from 'vitest';
import { fixture, readFile } from './testing/read-file';

describe('the sample files', () => {
  it('ten-rows-two-bad.csv gives eight assets and lists two rows', () => {
    const { rows, plan, errors } = readFile(fixture('ten-rows-two-bad.csv'));
    expect(rows.map(({ tag }) => tag)).toEqual([
      'FL-01',
      'FL-02',
      'PC-01',
      'PC-03',
      'MC-01',
      'MC-02',
      '00420',
      '420',
    ]);
    expect(plan.totalCost).toBe('81850.49');
    expect(errors).toEqual([
      { row: 5, field: 'cost', column: 'Cost', message: 'Cost "twelve" is not a number.' },
      { row: 8, field: 'tag', column: 'Tag', message: 'Tag "pc-01" repeats row 4.' },
    ]);
    expect(plan.addedPaths).toEqual(['Depot', 'Head office', 'Plant']);
  });

  it('semicolons-title-bom.csv is read below its title, day first, with decimal commas', () => {
    const { rows, errors, reading } = readFile(fixture('semicolons-title-bom.csv'));
    expect(rows).toMatchObject([
      { row: 4, tag: 'K-1', name: 'Fräse', location: 'Köln', purchaseDate: '2024-04-03', cost: '1234.56' },
      { row: 6, tag: 'K-2', category: 'Unassigned', purchaseDate: '2023-12-31', cost: '98000.00' },
    ]);
    expect(errors).toMatchObject([
      { row: 7, column: 'Purchase Date', message: 'Purchase date "31.02.2024" is not a real date.' },
      { row: 8, column: 'Cost', message: 'Cost "12abc" is not a number.' },
    ]);
    expect(reading).toMatchObject({
      dateOrder: { way: 'dmy' },
      decimal: { way: 'comma' },
      otherCurrency: '€',
    });
  });

  it('windows-1252.csv names the encoding, and reads the same once it is chosen', () => {
    expect(() => readFile(fixture('windows-1252.csv'))).toThrow('text encoding is not UTF-8');
    expect(readFile(fixture('windows-1252.csv'), { encoding: 'windows-1252' })).toEqual(
      readFile(fixture('semicolons-title-bom.csv')),
    );
  });

  it('ambiguous-dates.csv asks for the date order and guesses nothing', () => {
    const file = fixture('ambiguous-dates.csv');
    const { reading } = readFile(file);
    expect(reading.result).toBeNull();
    expect(reading.dateOrder.question).toContain(
      '"03/04/2024" in row 2 could be 3 April 2024 or 4 March 2024',
    );
    const datesIn = (dateOrder) => readFile(file, { dateOrder }).rows.map(({ purchaseDate }) => purchaseDate);
    expect(datesIn('dmy')).toEqual(['2024-04-03', '2023-12-11']);
    expect(datesIn('mdy')).toEqual(['2024-03-04', '2023-11-12']);
  });

  it('text-stays-text.csv keeps every text as typed', () => {
    expect(readFile(fixture('text-stays-text.csv')).rows).toMatchObject([
      { row: 2, tag: '1E5', name: 'Pump, 3" Süd', cost: '7450.00', notes: 'two\nlines' },
      { row: 3, tag: '000123', name: '=SUM(A1:A9)', notes: '<b>not bold</b>' },
    ]);
  });
});
