import { deleteAsset, editAsset } from '@fam/domain/api/assets';
import { assetTotals, listAssets, locationTotals } from '@fam/domain/api/register';
import { createLocation, editLocation } from '@fam/domain/api/references';
import { SORTS } from '@fam/domain/register/keys';
import { LIST_ASSETS, LIST_CASES, LIST_REFERENCES } from '@fam/domain/testing/list-cases';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';
import { importMany } from './testing/import-many';
import { allPages } from './testing/pages';

describeServer('the asset list', (server) => {
  describe('on the shared cases', () => {
    let company: Company;
    beforeAll(async () => {
      company = await server.company();
      for (const list of ['locations', 'departments', 'categories'] as const)
        for (const entry of LIST_REFERENCES[list])
          await company.addEntry(list, { ...entry, nameKey: entry.id });
      for (const [n, asset] of LIST_ASSETS.entries()) {
        server.setClock(`2025-01-01T10:0${n}:00Z`);
        await company.addAsset(asset);
      }
    });

    test.each(LIST_CASES)('$query', async ({ query, tags }) => {
      const listed = await allPages(company.technician, listAssets, { ...query, limit: 2 });
      expect(listed.map(({ tag }) => tag)).toEqual(tags);
      const { sort: _, ...filter } = query;
      expect((await company.technician.call(assetTotals, { query: filter })).count).toBe(tags.length);
    });

    test('a location totals its descendants too', async () => {
      server.setClock('2025-01-01T12:00:00Z');
      const { items } = await company.viewer.call(locationTotals);
      const totalsOf = ({ id }) => items.find(({ locationId }) => locationId === id);
      expect(LIST_REFERENCES.locations.map(totalsOf)).toMatchObject([
        { assetCount: 5, bookValue: '5616.66' },
        { assetCount: 3, bookValue: '2250.00' },
        { assetCount: 2, bookValue: '2250.00' },
        { assetCount: 2, bookValue: '2120.00' },
      ]);
    });

    test("another organization's list is empty, and cannot be filtered by this one's records", async () => {
      const { viewer } = await server.company();
      expect((await viewer.call(listAssets, { query: { q: 'drill' } })).items).toEqual([]);
      const refused = await viewer.attempt(listAssets, { query: { categoryId: company.category.id } });
      expect(refused).toMatchObject({ status: 404, body: { field: 'categoryId' } });
    });

    test('a cursor serves only its own sort', async () => {
      const { nextCursor } = await company.viewer.call(listAssets, { query: { sort: 'name', limit: 1 } });
      for (const cursor of [nextCursor, 'nonsense'])
        expect(await company.viewer.attempt(listAssets, { query: { sort: 'cost', cursor } })).toMatchObject({
          status: 400,
          body: { field: 'cursor' },
        });
    });
  });

  test('finds matches that lie far down the order, whichever kind of condition picks them', async () => {
    const company = await server.company();
    await importMany(company, 300);
    const tagsOf = async (query) =>
      (await allPages(company.viewer, listAssets, { ...query, limit: 1 })).map(({ tag }) => tag);
    expect(await tagsOf({ q: 'thing 299' })).toEqual(['T-00299']);
    expect(await tagsOf({ q: '00 2 9' })).toEqual(
      Array.from({ length: 300 }, (_, n) => `T-${String(n).padStart(5, '0')}`).filter(
        (tag) => tag.includes('2') && tag.includes('9'),
      ),
    );
    expect(await tagsOf({ tag: 't-00298', sort: 'cost' })).toEqual(['T-00298']);
    expect(await tagsOf({ q: 'ø' })).toEqual([]);
  });

  test('shows each write at once', async () => {
    const company = await server.company();
    const search = async (q) =>
      (await company.viewer.call(listAssets, { query: { q } })).items.map(({ tag }) => tag);
    expect(await search('lathe')).toEqual([]);
    const [kept, mistaken] = [await company.addAsset(), await company.addAsset()];
    expect(await search('lathe')).toEqual([kept.tag, mistaken.tag]);
    await company.manager.call(editAsset, { params: kept, body: { version: 1, name: 'Press' } });
    expect([await search('lathe'), await search('press')]).toEqual([[mistaken.tag], [kept.tag]]);
    await company.manager.call(deleteAsset, { params: mistaken, query: { version: 1 } });
    expect(await search('lathe')).toEqual([]);
  });

  test('follows a location that is moved in the tree', async () => {
    const company = await server.company();
    const site = await company.admin.call(createLocation, { body: { name: 'Site' } });
    await company.addAsset();
    const count = async () =>
      (await company.viewer.call(assetTotals, { query: { locationId: site.id } })).count;
    expect(await count()).toBe(0);
    await company.admin.call(editLocation, { params: company.location, body: { parentId: site.id } });
    expect(await count()).toBe(1);
  });

  test.each(SORTS)(
    'by %s, neither skips nor repeats an asset while others come, change and go',
    async (sort) => {
      const company = await server.company();
      const assets = [];
      for (let n = 0; n < 12; n++)
        assets.push(await company.addAsset({ name: `Lathe ${n % 3}`, cost: `${5000 + (n % 4)}` }));
      const untouched = new Set(assets.map(({ id }) => id));
      const seen: string[] = [];
      for (let cursor; cursor !== null;) {
        const page = await company.viewer.call(listAssets, { query: { sort, q: 'lathe', limit: 4, cursor } });
        seen.push(...page.items.map(({ id }) => id));
        cursor = page.nextCursor;
        // The row that the cursor was made from is deleted, and the one before it changes.
        const [changed, last] = page.items.slice(-2).filter(({ version }) => version === 1);
        if (!last || !untouched.delete(last.id) || !untouched.delete(changed.id)) continue;
        await Promise.all([
          company.manager.call(deleteAsset, { params: last, query: { version: 1 } }),
          company.manager.call(editAsset, { params: changed, body: { version: 1, notes: 'Seen' } }),
          company.addAsset({ name: 'Lathe 1', cost: '5001' }),
        ]);
      }
      expect(seen.filter((id) => untouched.has(id)).sort()).toEqual([...untouched].sort());
    },
  );
});
