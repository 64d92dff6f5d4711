import { randomUUID } from 'node:crypto';
import { parseSort, searchText, sortKeysOf, SORTS } from '@fam/domain/register/keys';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { keepContaining } from '../sieves';
import { AssetRows } from './asset-rows';
import { inSlices } from './slices';
import { SortedRows } from './sorted-rows';
import { BLOCK_ROWS } from './text-column';

// More rows than a block holds, so that growth, block edges and merges are all crossed.
const COUNT = BLOCK_ROWS * 2 + 77;
const word = fc.string({ unit: fc.constantFrom(...'abAé旋😀ｚ -'), minLength: 1, maxLength: 5 });

const assets = fc
  .sample(fc.record({ name: word, serial: word, cost: fc.nat(40), month: fc.integer({ min: 1, max: 9 }) }), {
    seed: 3,
    numRuns: COUNT,
  })
  .map(({ name, serial, cost, month }, n) => ({
    id: randomUUID(),
    tag: `${serial.trim()}${(n * 7919) % COUNT}`,
    ...{ name, serial, cost: String(cost), purchaseDate: `2020-0${month}-01` },
    updatedAt: new Date(n >> 2).toISOString(),
  }));

const put = (rows: AssetRows, asset: (typeof assets)[number]) =>
  rows.put({
    ...asset,
    ...{
      categoryId: 'c',
      locationId: 'l',
      departmentId: 'd',
      status: 'active',
      condition: 'good',
      formerPlaces: [],
    },
    terms: {
      ...asset,
      cost: Number(asset.cost),
      salvageValue: 0,
      usefulLifeMonths: 12,
      inServiceDate: null,
      disposalDate: null,
      revisions: [],
    },
  });

function filled() {
  const rows = new AssetRows();
  for (const asset of assets) put(rows, asset);
  return rows;
}

const compare = (a, b) => (typeof a === 'number' ? a - b : Buffer.compare(Buffer.from(a), Buffer.from(b)));

describe('the columns of the index', () => {
  it('give back each id and its labels', () => {
    const rows = filled();
    expect(assets.map((_, row) => ({ id: rows.ids.get(row), ...rows.labelsOf(row) }))).toEqual(
      assets.map(({ id, tag, name, serial }) => ({ id, tag, name, serial })),
    );
    expect(assets.every(({ id }, row) => rows.ids.rowOf(id) === row)).toBe(true);
    expect(rows.ids.rowOf(randomUUID())).toBe(-1);
  });

  it('keep the earlier row of a changed asset for views taken before the change', () => {
    const rows = filled();
    put(rows, { ...assets[5], name: 'Renamed' });
    expect([rows.assets.of.live[5], rows.deadCount]).toEqual([0, 1]);
    expect(rows.labelsOf(rows.ids.rowOf(assets[5].id)).name).toBe('Renamed');
    expect([rows.labelsOf(5).name, rows.ids.originOf(COUNT)]).toEqual([assets[5].name, 5]);
  });

  it.each(['a', 'ab', '旋😀', '1a', '00', 'z-'])(
    'find "%s" where plain search does, and never across two rows',
    async (text) => {
      const marks = Uint8Array.from(assets, (_, row) => Number(row % 5 !== 0));
      const { searchTexts } = filled();
      await inSlices(COUNT, (from, to) => searchTexts.keepLikely(text)(marks, from, to));
      keepContaining(searchTexts, text)(marks, 0, COUNT);
      expect([...marks]).toEqual(
        assets.map((asset, row) => Number(row % 5 !== 0 && searchText(asset).includes(text))),
      );
    },
  );

  it.each(SORTS)('page by %s in the order of a plain sort', async (sort) => {
    const { key, descending } = parseSort(sort);
    const rows = new AssetRows();
    const sorted = new SortedRows(rows, key);
    for (const [n, asset] of assets.entries()) {
      put(rows, asset);
      if (n % 3001 < 3 || n === COUNT - 1) await sorted.cover(rows.length);
    }
    const keys = assets.map((asset) => sortKeysOf(asset, 'JPY'));
    const expected = [...assets.keys()].sort(
      (a, b) => compare(keys[a][key], keys[b][key]) || compare(keys[a].tag, keys[b].tag),
    );

    const marks = new Uint8Array(COUNT).fill(1);
    const paged = [];
    while (paged.length < COUNT)
      paged.push(
        ...sorted.take(marks, 997, {
          descending,
          after: paged.length ? sorted.positionOf(paged.at(-1)) : undefined,
        }),
      );
    expect(paged).toEqual(descending ? expected.reverse() : expected);
  });
});
