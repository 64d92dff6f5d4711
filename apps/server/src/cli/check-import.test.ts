import { fileURLToPath } from 'node:url';
import { describe, expect, it } from 'vitest';
import { readImportFile } from './check-import';

const fixture = (name: string) =>
  fileURLToPath(new URL(`../../../../packages/domain/src/csv/fixtures/${name}`, import.meta.url));

describe('check-import', () => {
  it('gives rows and errors in the shapes of the import route', async () => {
    const { rows, errors } = await readImportFile(fixture('ten-rows-two-bad.csv'), {});
    expect(rows[0]).toEqual({
      row: 2,
      tag: 'FL-01',
      name: 'Forklift',
      category: 'Vehicles',
      location: 'Depot',
      department: 'Operations',
      purchaseDate: '2024-01-15',
      cost: '12000.00',
      salvageValue: '2000.00',
      usefulLifeMonths: 60,
      condition: 'good',
      usageUnit: 'none',
      notes: '',
    });
    expect(errors).toMatchObject([
      { row: 5, field: 'cost' },
      { row: 8, field: 'tag' },
    ]);
  });

  it('follows its options', async () => {
    const options = {
      map: ['serial=tag', 'tag='],
      default: ['tag=N-7', 'notes=a=b'],
      dateOrder: 'mdy',
      currency: 'jpy',
    } as const;
    expect((await readImportFile(fixture('ambiguous-dates.csv'), options)).rows[1]).toMatchObject({
      tag: 'N-8',
      serial: 'A-2',
      notes: 'a=b',
      purchaseDate: '2023-11-12',
      cost: '450',
    });
    expect(
      (await readImportFile(fixture('windows-1252.csv'), { encoding: 'windows-1252' })).rows[0].name,
    ).toBe('Fräse');
  });

  it.each([
    ['ambiguous-dates.csv', {}, /"03\/04\/2024" in row 2 .* --date-order/],
    ['windows-1252.csv', {}, /encoding is not UTF-8.* --encoding/],
    ['windows-1252.csv', { encoding: 'klingon' }, /not the name of a text encoding/],
    ['text-stays-text.csv', { map: ['cost=Price'] }, /no column "Price"/],
    ['text-stays-text.csv', { default: ['colour=red'] }, /The fields are tag, name/],
    ['text-stays-text.csv', { currency: 'ABC' }, /not an ISO 4217/],
    ['absent.csv', {}, /Cannot read/],
  ])('stops on %s with %j, naming the cause', (name, options, cause) =>
    expect(readImportFile(fixture(name), options)).rejects.toThrow(cause),
  );
});
