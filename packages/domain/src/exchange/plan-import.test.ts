import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { created } from '../assets/changes';
import { newAsset } from '../assets/inputs';
import { BOOKS, readFile } from '../csv/testing/read-file';
import { csvHeader, csvLines } from '../csv/write';
import { SEEDED } from '../testing/arbitraries';
import { ASSET_EXPORT_COLUMNS, assetExportCells } from './asset-export';
import { planImport } from './plan-import';

const place = (id: string, name: string, parentId: string | null = null, archived = false) => ({
  id,
  name,
  parentId,
  archived,
});
const LISTS = {
  categories: [{ id: 'it', name: 'IT', archived: false, defaultLifeMonths: 36 }],
  departments: [{ id: 'old', name: 'Typing pool', archived: true }],
  locations: [
    place('plant', 'Plant'),
    place('hall', 'Hall', 'plant'),
    place('store-1', 'Store', 'plant'),
    place('depot', 'Depot'),
    place('store-2', 'Store', 'depot'),
  ],
};

function plan(rows: object[], register = {}) {
  let ids = 0;
  const valid = { name: 'Saw', purchaseDate: '2020-01-15', cost: '900', usefulLifeMonths: 60 };
  return planImport(
    rows.map((row, index) => ({ tag: `T-${index}`, ...valid, ...row })),
    { books: BOOKS, lists: LISTS, takenTags: new Set(['taken']), newId: () => `new-${++ids}`, ...register },
  );
}

describe('an import plan', () => {
  it('takes a blank value for a missing one', () => {
    const { accepted, errors } = plan([{ salvageValue: '', condition: null, category: '' }, { cost: '' }]);
    expect(accepted).toMatchObject([
      { row: { salvageValue: '0.00', condition: 'good', category: 'Unassigned' } },
    ]);
    expect(errors).toEqual([{ row: 2, field: 'cost', message: 'Cost is required.' }]);
  });

  it('lets the first valid row of a tag win, and skips tags in the register', () => {
    const { accepted, errors } = plan([
      { tag: 'É', salvageValue: '901' },
      { tag: 'é' },
      { tag: 'E\u0301' },
      { tag: 'TAKEN' },
    ]);
    expect(accepted.map(({ row }) => row.row)).toEqual([2]);
    expect(errors.map(({ row, field }) => [row, field])).toEqual([
      [1, 'salvageValue'],
      [3, 'tag'],
      [4, 'tag'],
    ]);
  });

  it('takes a missing life only from a category that already exists', () => {
    const blank = { usefulLifeMonths: null };
    const { accepted, errors } = plan([
      { category: 'it', ...blank },
      { category: 'Vans' },
      { category: 'Vans', ...blank },
    ]);
    expect(accepted.map(({ asset }) => asset.usefulLifeMonths)).toEqual([36, 60]);
    expect(errors).toMatchObject([{ row: 3, field: 'usefulLifeMonths' }]);
  });

  it('finds a location by its path or by a name that only one has, and adds the rest', () => {
    const locations = ['plant > store', 'Hall', 'Depot › Yard › Bay 1', 'Depot>Yard', 'Store'];
    const { accepted, errors, addedPaths, added } = plan(locations.map((location) => ({ location })));
    const [yard, bay] = added.locations;
    expect(addedPaths).toEqual(['Depot › Yard', 'Depot › Yard › Bay 1']);
    expect([yard.parentId, bay.parentId]).toEqual(['depot', yard.id]);
    expect(accepted.map(({ asset }) => asset.locationId)).toEqual(['store-1', 'hall', bay.id, yard.id]);
    expect(errors).toMatchObject([{ row: 5, message: expect.stringContaining('Several locations') }]);
  });

  it('adds no name for a skipped row', () => {
    const rows = [{ category: 'Vans', department: 'typing POOL' }, { location: 'a>b>c>d>e>f>g>h>i>j>k' }];
    expect(plan(rows)).toMatchObject({
      errors: [{ field: 'department' }, { field: 'location' }],
      added: { categories: [], departments: [], locations: [] },
    });
  });

  it('respects closed books', () => {
    expect(plan([{}], { books: { ...BOOKS, closedThrough: '2020-12-31' } }).errors[0].message).toContain(
      'closed through',
    );
  });
});

describe('an asset export', () => {
  const id = '01900000-0000-7000-8000-000000000000';
  const made = { id, orgId: id, at: '2026-06-15T00:00:00.000Z' };
  const ids = { categoryId: id, locationId: id, departmentId: id };
  const anyText = fc
    .array(fc.constantFrom(...`'"=+-@,;|ü0aE5 `, '1,5', '="x"'), { minLength: 1, maxLength: 6 })
    .map((parts) => parts.join('').trim() || 'x');
  const anyFields = fc.record({
    tag: anyText,
    name: anyText,
    serial: fc.option(anyText),
    notes: fc.array(anyText, { maxLength: 3 }).map((lines) => lines.join('\n')),
    supplier: fc.option(anyText),
    cost: fc.integer({ min: 500, max: 10 ** 9 }).map((whole) => `${whole}.12`),
    salvageValue: fc.constantFrom('0', '1.500'),
    usefulLifeMonths: fc.integer({ min: 60, max: 600 }),
    inServiceDate: fc.constantFrom(null, '2020-03-04'),
    opening: fc.constantFrom(
      {},
      ...[null, 7].map((remainingLifeMonths) => ({
        openingDate: '2022-01-02',
        openingBookValue: '400.250',
        remainingLifeMonths,
      })),
    ),
  });

  it('imports back to the same fields', () => {
    const books = BOOKS;
    fc.assert(
      fc.property(anyFields, ({ opening, ...fields }) => {
        const asset = created(
          newAsset.parse({ ...ids, purchaseDate: '2020-01-02', ...fields, ...opening }),
          made,
          books,
        );
        const placement = { category: '=IT', location: 'Plant › Hall', department: '-' };
        const file =
          csvHeader(ASSET_EXPORT_COLUMNS) +
          csvLines(ASSET_EXPORT_COLUMNS, [assetExportCells(asset, placement, books)]);
        const { plan: reread, errors, reading } = readFile(file, { books });
        expect([errors, reading.decimal.question]).toEqual([[], undefined]);
        expect(reread.accepted[0].row).toMatchObject(placement);
        expect(created({ ...reread.accepted[0].asset, ...ids }, made, books)).toEqual(asset);
      }),
      SEEDED,
    );
  });
});
