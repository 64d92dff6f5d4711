import { tmpdir } from 'node:os';
import { listAudits } from '@fam/domain/api/audits';
import { listDisposals } from '@fam/domain/api/disposals';
import { listLocations } from '@fam/domain/api/references';
import { listAssets } from '@fam/domain/api/register';
import { countTasks, listTasks } from '@fam/domain/api/tasks';
import { listTransfers } from '@fam/domain/api/transfers';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inProcessCall } from '../../http/client';
import { createDemoServer } from '../demo-server';

let server: Awaited<ReturnType<typeof createDemoServer>>;
beforeAll(async () => void (server = await createDemoServer('0', tmpdir(), () => {})));
afterAll(() => server.close());

const as = (role: string) => inProcessCall(server.app, `demo-${role}`);
const kinds = (items: any[], field: string) => [...new Set(items.map((item) => item[field]))].sort();

test('the register has a few hundred assets, in every status and condition', async () => {
  const { items } = await as('viewer')(listAssets, { query: { limit: 1000 } });
  expect(items.length).toBeGreaterThan(250);
  expect(kinds(items, 'status')).toEqual([
    'active',
    'disposed',
    'in_service',
    'pending_disposal',
    'pending_transfer',
  ]);
  expect(kinds(items, 'condition')).toEqual(['broken', 'fair', 'good', 'new', 'poor']);
  expect(items.filter((asset) => asset.missingSince)).toHaveLength(1);
  expect(items.filter((asset) => asset.revisions.length > 0)).toHaveLength(3);
});

test('the import puts assets in the rooms of the three sites, and adds no location', async () => {
  const { items } = await as('viewer')(listLocations, {});
  expect(items.filter(({ parentId }) => parentId === null)).toHaveLength(3);
});

test('there is work in every group, and the technician has only part of it', async () => {
  const [all, own] = [await as('manager')(countTasks, {}), await as('technician')(countTasks, {})];
  for (const group of ['overdue', 'thisWeek', 'later']) expect(own[group]).toBeGreaterThan(0);
  expect(all.overdue).toBeGreaterThan(own.overdue);
  const { items } = await as('manager')(listTasks, {});
  expect(kinds(items, 'kind')).toEqual(['maintenance', 'service']);
  expect(items.some((task) => task.dueDate === null)).toBe(true);
});

test('requests and audits are both settled and waiting', async () => {
  const statuses = async (endpoint) => kinds(((await as('admin')(endpoint, {})) as any).items, 'status');
  expect(await statuses(listTransfers)).toEqual(['approved', 'pending', 'rejected']);
  expect(await statuses(listDisposals)).toEqual(['approved', 'pending']);
  expect(await statuses(listAudits)).toEqual(['closed', 'open']);
});

test('its history runs forward over two years, in few enough writes to start quickly', async () => {
  const events = await server.services.database.db.selectFrom('events').select('at').orderBy('seq').execute();
  const times = events.map(({ at }) => Date.parse(at));
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(Date.now() - times[0]).toBeGreaterThan(730 * 86_400_000);
  expect(times.at(-1)).toBeLessThan(Date.now());
  expect(events.length).toBeLessThan(900);
});
