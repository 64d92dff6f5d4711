import { deleteAsset, editAsset, getAsset } from '@fam/domain/api/assets';
import { createPlan } from '@fam/domain/api/plans';
import { listAlertTasks } from '@fam/domain/api/tasks';
import { listAssets } from '@fam/domain/api/register';
import { expect, test, vi } from 'vitest';
import { oneServer } from './testing/one-server';
import { type TestDevice, testDevice } from './testing/test-device';

const server = oneServer();

const assetsFetched = ({ line }: TestDevice) => line.log.flatMap(({ reply }) => reply?.assets ?? []);

test('a copy that is cut off resumes where it stopped, and is marked as a part until then', async () => {
  const company = await server.company();
  for (let n = 0; n < 9; n++) await company.addAsset();
  const own = await testDevice(server.url, company.viewer, 2);
  const stop = own.device.state.subscribe(() => (own.line.online = assetsFetched(own).length < 4));
  await own.device.sync();
  stop();
  await own.restart();
  expect(await own.page(listAssets, {})).toMatchObject({ asOf: 0, reply: { items: { length: 4 } } });

  await own.comeBack();
  expect(assetsFetched(own)).toHaveLength(9);
  own.line.online = false;
  expect((await own.read(listAssets)).items).toHaveLength(9);
});

test('a sync after one change moves one record, and a deletion reaches the copy', async () => {
  const company = await server.company();
  const [kept, gone] = [await company.addAsset(), await company.addAsset(), await company.addAsset()];
  const own = await testDevice(server.url, company.viewer);
  await own.device.sync();
  own.line.log = [];
  await company.manager.call(editAsset, { params: { id: kept.id }, body: { version: 1, name: 'Mill' } });
  await own.device.sync();
  expect(own.line.log).toMatchObject([{ reply: { assets: [{ name: 'Mill' }], references: null } }]);

  await company.manager.call(deleteAsset, { params: { id: gone.id }, query: { version: 1 } });
  await own.leave();
  await own.restart();
  expect((await own.read(listAssets)).items.map(({ id }) => id)).not.toContain(gone.id);
});

test('lists follow a few changes one by one, and are told to fetch again after an import', async () => {
  const company = await server.company();
  const own = await testDevice(server.url, company.viewer, 100);
  await own.device.sync();
  own.onLostTrack.mockClear();
  const { id } = await company.addAsset();
  await own.device.sync();
  expect(own.device.known.changes.keysSince('asset', 0)).toEqual([id]);
  expect(own.onLostTrack).not.toHaveBeenCalled();

  const terms = { name: 'Chair', purchaseDate: '2024-01-15', cost: '90', usefulLifeMonths: 60 };
  const rows = Array.from({ length: 450 }, (_, n) => ({ row: n + 2, tag: `C-${n}`, ...terms }));
  await company.admin.send('POST', '/import/assets', { rows });
  await own.device.sync();
  expect(own.onLostTrack).toHaveBeenCalledOnce();
});

test("a replay after a lost reply does not hide another user's later change", async () => {
  const company = await server.company();
  const { id } = await company.addAsset();
  const own = await testDevice(server.url, company.manager);
  await own.device.sync();
  own.line.faults.push('lose reply');
  await own.submit(editAsset, { params: { id }, body: { version: 1, name: 'Mine' } });
  await company.admin.call(editAsset, { params: { id }, body: { version: 2, name: 'Later' } });
  await own.device.pull();
  await own.leave();
  await vi.waitFor(() => expect(own.unsent()).toEqual([]));
  expect(await own.read(getAsset, { params: { id } })).toEqual(await company.readAsset(id));
});

test("a write made while the clock ran a day ahead does not hide another user's later change", async () => {
  const company = await server.company();
  const { id } = await company.addAsset();
  const own = await testDevice(server.url, company.manager);
  await own.device.sync();
  await own.submit(editAsset, { params: { id }, body: { version: 1, name: 'Mine' } });
  await own.read(getAsset, { params: { id } });
  await own.device.answers.flush();
  await own.device.known.database.query('update outbox set sentAt = sentAt + 86400000');
  await own.device.known.database.query('update answers set asOf = asOf + 86400000');
  await own.restart();
  await company.admin.call(editAsset, { params: { id }, body: { version: 2, name: 'Later' } });
  await own.leave();
  expect(await own.read(getAsset, { params: { id } })).toEqual(await company.readAsset(id));
});

test("offline alerts are those of the member's own and unassigned tasks that are still to come", async () => {
  const company = await server.company();
  const { id: assetId } = await company.addAsset();
  const plan = (title: string, nextDue: string, assigneeId: string | null) =>
    company.manager.call(createPlan, {
      body: { assetId, title, nextDue, assigneeId, intervalDays: 30, leadDays: 3 },
    });
  await plan('Overdue', '2025-01-01', null);
  await plan('Own', '2025-03-01', company.manager.member.id);
  await plan('Unassigned', '2025-04-01', null);
  await plan("A colleague's", '2025-03-01', company.technician.member.id);
  const own = await testDevice(server.url, company.manager);
  await own.leave();
  const { items } = await own.read(listAlertTasks, { query: { from: '2025-02-01' } });
  expect(items.map(({ title }) => title)).toEqual(['Own', 'Unassigned']);
});
