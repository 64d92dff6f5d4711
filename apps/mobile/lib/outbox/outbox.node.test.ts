import { createAsset, editAsset, getAsset, logUsage, reviseValue } from '@fam/domain/api/assets';
import { createLocation } from '@fam/domain/api/references';
import { v7 } from 'uuid';
import { afterEach, expect, test, vi } from 'vitest';
import { oneServer } from '../sync/testing/one-server';
import { testDevice } from '../sync/testing/test-device';

const server = oneServer();
afterEach(() => void vi.useRealTimers());

async function setUp() {
  const company = await server.company();
  const [asset, other] = [await company.addAsset({ usageUnit: 'km' }), await company.addAsset()];
  const own = await testDevice(server.url, company.admin);
  await own.leave();
  const edit = (id: string, fields: object, version = 1) =>
    own.submit(editAsset, { params: { id }, body: { version, ...fields } });
  return { company, asset, other, own, edit };
}

test('online, a refusal goes to the waiting form and nothing stays queued', async () => {
  const { company, asset, own } = await setUp();
  await own.comeBack();
  const marks: number[] = [];
  own.device.state.subscribe(({ unsent }) => marks.push(unsent.length));
  await expect(
    own.submit(createAsset, { body: company.assetBody({ tag: asset.tag }) }),
  ).rejects.toMatchObject({ code: 'duplicate', field: 'tag' });
  expect(await own.submit(createAsset, { body: company.assetBody() })).toMatchObject({
    status: 'saved',
    reply: { version: 1 },
  });
  expect(own.unsent()).toEqual([]);
  expect(Math.max(...marks)).toBe(0);
});

test("offline, the domain's rules and the tags on the device refuse at once", async () => {
  const { company, asset, own, edit } = await setUp();
  const reading = (value: number) =>
    own.submit(logUsage, { params: { id: asset.id }, body: { date: '2025-01-01', reading: value } });
  await reading(100);
  await expect(reading(99)).rejects.toMatchObject({ field: 'reading' });
  await expect(edit(asset.id, { salvageValue: '99999' })).rejects.toMatchObject({ field: 'salvageValue' });
  await expect(edit(asset.id, { name: '' })).rejects.toMatchObject({ code: 'invalid', field: 'name' });
  await expect(
    own.submit(createAsset, { body: company.assetBody({ tag: asset.tag.toLowerCase() }) }),
  ).rejects.toMatchObject({ code: 'duplicate', field: 'tag' });
  expect(own.unsent()).toHaveLength(1);
});

test('a form opened before an own write was answered still saves', async () => {
  const { company, asset, own, edit } = await setUp();
  await edit(asset.id, { name: 'First' });
  await own.comeBack();
  await edit(asset.id, { serial: 'S-1' });
  expect(await company.readAsset(asset.id)).toMatchObject({ name: 'First', serial: 'S-1', version: 3 });
});

test("a conflict holds back only that asset's later writes, and the server's copy shows until it is settled", async () => {
  const { company, asset, other, own, edit } = await setUp();
  await edit(asset.id, { name: 'Mine' });
  await own.submit(logUsage, { params: { id: asset.id }, body: { date: '2025-01-01', reading: 7 } });
  await edit(other.id, { name: 'Unrelated' });
  await company.manager.call(editAsset, { params: { id: asset.id }, body: { version: 1, name: 'Theirs' } });
  await own.comeBack();
  await own.restart();

  const [conflict] = own.unsent();
  expect(own.unsent()).toMatchObject([
    { state: 'refused', lastError: { code: 'version_conflict', current: { name: 'Theirs', version: 2 } } },
    { state: 'waiting', attempts: 0 },
  ]);
  expect((await company.readAsset(other.id)).name).toBe('Unrelated');
  expect(await own.read(getAsset, { params: { id: asset.id } })).toMatchObject({
    name: 'Theirs',
    lastUsageReading: '7',
  });

  await own.submit(editAsset, { params: { id: asset.id }, body: { version: 2, name: 'Mine' } }, conflict);
  await own.device.flush();
  expect(await company.readAsset(asset.id)).toMatchObject({ name: 'Mine', lastUsageReading: '7' });
  expect(own.unsent()).toEqual([]);
});

test('a refused new record holds back what refers to it, and fixing it lets all through', async () => {
  const { company, own, edit } = await setUp();
  const [locationId, id] = [v7(), v7()];
  await own.submit(createLocation, { body: { id: locationId, name: 'Yard' } });
  await own.submit(createAsset, { body: company.assetBody({ id, locationId }) });
  await edit(id, { name: 'Renamed' });
  await own.submit(reviseValue, {
    params: { id },
    body: {
      version: 1,
      effectiveDate: '2025-01-15',
      usefulLifeMonths: 120,
      salvageValue: '0',
      reason: 'Overhauled',
    },
  });
  const shown = await own.read(getAsset, { params: { id } });
  await company.admin.call(createLocation, { body: { name: 'yard' } });
  await own.comeBack();
  expect(own.unsent().map(({ state }) => state)).toEqual(['refused', 'waiting', 'waiting', 'waiting']);
  expect(await own.read(getAsset, { params: { id } })).toEqual(shown);

  await own.submit(createLocation, { body: { id: locationId, name: 'North yard' } }, own.unsent()[0]);
  await own.device.flush();
  const { version, createdAt, updatedAt, ...fields } = shown;
  expect(await company.readAsset(id)).toMatchObject({ ...fields, name: 'Renamed', locationId });
});

test('discarding a refused new asset takes its later changes with it, and no others', async () => {
  const { company, other, own, edit } = await setUp();
  const id = v7();
  await own.submit(createAsset, { body: company.assetBody({ id, tag: 'T-1' }) });
  await edit(id, { name: 'Renamed' });
  await company.addAsset({ tag: 'T-1' });
  await own.comeBack();
  own.line.online = false;
  await edit(other.id, { name: 'Kept' });
  await own.device.discard(own.unsent()[0]!);
  expect(own.unsent().map(({ effect }) => effect.touches)).toEqual([[other.id]]);
});

test('a failed write is tried again after ever longer pauses, and counts its attempts', async () => {
  const { asset, own, edit } = await setUp();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  await edit(asset.id, { name: 'Later' });
  const attempts: number[] = [];
  for (const seconds of [0, 1, 1, 1, 4, 7, 1]) {
    await vi.advanceTimersByTimeAsync(seconds * 1000);
    attempts.push(own.unsent()[0]!.attempts);
  }
  expect(attempts).toEqual([1, 2, 2, 3, 4, 4, 5]);
  await own.restart();
  expect(own.unsent()).toMatchObject([{ attempts: 5, lastError: { code: 'offline' } }]);
});
