import { createAsset, deleteAsset, editAsset, getAsset, listUsage, logUsage } from '@fam/domain/api/assets';
import { getReferences } from '@fam/domain/api/references';
import { assetTotals, listAssets } from '@fam/domain/api/register';
import { reportSummary } from '@fam/domain/api/reports';
import { LIST_ASSETS, LIST_CASES, LIST_REFERENCES } from '@fam/domain/testing/list-cases';
import { afterEach, expect, test, vi } from 'vitest';
import { oneServer } from './testing/one-server';
import { testDevice } from './testing/test-device';

const server = oneServer();
afterEach(() => void vi.useRealTimers());

const tagsOf = ({ items }) => items.map(({ tag }) => tag);

test('the shared list cases hold for unsent assets, and for the copy', async () => {
  const company = await server.company();
  for (const list of ['locations', 'departments', 'categories'] as const)
    for (const entry of LIST_REFERENCES[list]) await company.addEntry(list, { ...entry, nameKey: entry.id });
  const author = await testDevice(server.url, company.manager);
  await author.leave();
  for (const body of LIST_ASSETS) {
    await author.submit(createAsset, { body });
    await new Promise((resolve) => setTimeout(resolve, 2));
  }
  for (const { query, tags } of LIST_CASES) {
    expect(tagsOf(await author.read(listAssets, { query })), JSON.stringify(query)).toEqual(tags);
    const { sort: _, ...filter } = query;
    expect((await author.read(assetTotals, { query: filter })).count).toBe(tags.length);
  }

  await author.comeBack();
  const reader = await testDevice(server.url, company.technician, 3);
  await reader.leave();
  for (const { query, tags } of LIST_CASES) {
    expect(
      tagsOf(await reader.read(listAssets, { query: { ...query, limit: 2 } })),
      JSON.stringify(query),
    ).toEqual(tags);
    const { sort: _, ...filter } = query;
    expect(await reader.read(assetTotals, { query: filter })).toEqual(
      await company.technician.call(assetTotals, { query: filter }),
    );
  }
  expect(await reader.read(getReferences)).toEqual(await company.technician.call(getReferences));
});

test('a list begun by the server goes on from the copy when the line drops', async () => {
  const company = await server.company();
  for (const tag of 'ABCDE') await company.addAsset({ tag });
  const own = await testDevice(server.url, company.viewer);
  await own.device.sync();
  const first: any = (await own.page(listAssets, { query: { limit: 2 } })).reply;
  own.line.online = false;
  const second = await own.page(
    listAssets,
    { query: { limit: 2, cursor: first.nextCursor } },
    first.items.at(-1),
  );
  expect(tagsOf(second.reply as any)).toEqual(['C', 'D']);
  expect(second.saved).toBe(true);
});

test('unsent changes move, add and drop rows of a list, and count in its totals', async () => {
  const company = await server.company();
  const [a, b, c] = [
    await company.addAsset({ name: 'Anvil' }),
    await company.addAsset({ name: 'Bench' }),
    await company.addAsset({ name: 'Crane' }),
  ];
  const own = await testDevice(server.url, company.manager);
  await own.leave();
  await own.submit(editAsset, { params: { id: a.id }, body: { version: 1, name: 'Winch', cost: '20000' } });
  await own.submit(deleteAsset, { params: { id: b.id }, query: { version: 1 } });
  await own.submit(createAsset, { body: company.assetBody({ tag: 'N-1', name: 'Drill' }) });

  const query = { sort: 'name', limit: 1 };
  expect(tagsOf(await own.read(listAssets, { query }))).toEqual([c.tag, 'N-1', a.tag]);
  expect(tagsOf(await own.read(listAssets, { query: { q: 'winch' } }))).toEqual([a.tag]);
  expect(tagsOf(await own.read(listAssets, { query: { q: 'anvil' } }))).toEqual([]);
  expect(await own.read(getAsset, { params: { id: b.id } })).toBeUndefined();
  const totals = await own.read(assetTotals);
  await own.comeBack();
  expect(totals).toEqual(await company.manager.call(assetTotals));
});

test('a book value moves on with the date while offline', async () => {
  const company = await server.company();
  const { id } = await company.addAsset({ purchaseDate: '2024-01-15', usefulLifeMonths: 600 });
  const own = await testDevice(server.url, company.viewer);
  await own.leave();
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2049-01-15T00:00:01Z') });
  expect((await own.device.known.asset(id))?.bookValue).toBe('7000.00');
});

test('other reads keep what they last loaded, across a restart, and say when that was', async () => {
  const company = await server.company();
  const { id } = await company.addAsset({ usageUnit: 'km' });
  const own = await testDevice(server.url, company.manager);
  const loaded = await own.page(reportSummary, {});
  await own.leave();
  await own.restart();
  expect(await own.page(reportSummary, {})).toEqual({ ...loaded, saved: true });
  await expect(own.page(reportSummary, { query: { months: 6 } })).rejects.toMatchObject({ code: 'offline' });

  await expect(own.read(listUsage, { params: { id } })).rejects.toMatchObject({ code: 'offline' });
  await own.submit(logUsage, { params: { id }, body: { date: '2025-01-01', reading: 5 } });
  expect((await own.read(listUsage, { params: { id } })).items).toMatchObject([{ reading: '5' }]);
  expect((await own.page(listUsage, { params: { id } })).asOf).toBe(0);
});
