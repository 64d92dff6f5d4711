import {
  getAsset,
  listUsage,
  logUsage,
  recordCondition,
  reviseValue,
  voidReading,
  withdrawRevision,
} from '@fam/domain/api/assets';
import { addAttachment, getThumbnail, listAttachments, removeAttachment } from '@fam/domain/api/attachments';
import { getAudit, listAuditLines, listAudits, markAuditLine, openAudit } from '@fam/domain/api/audits';
import { listDisposals, requestDisposal } from '@fam/domain/api/disposals';
import type { Endpoint } from '@fam/domain/api/endpoint';
import { createPlan, editPlan, stopPlan } from '@fam/domain/api/plans';
import {
  createCategory,
  createProvider,
  editCategory,
  getReferences,
  removeLocation,
} from '@fam/domain/api/references';
import { cancelOrder, createOrder, editOrder, startOrder } from '@fam/domain/api/service-orders';
import { completeTask, countTasks, listTasks, serviceHistory } from '@fam/domain/api/tasks';
import { listTransfers, requestTransfer } from '@fam/domain/api/transfers';
import { v7 } from 'uuid';
import { expect, test } from 'vitest';
import { oneServer } from '../../sync/testing/one-server';
import { testDevice } from '../../sync/testing/test-device';

// What the device shows for an unsent write must be what the server makes of it.

const server = oneServer();

const STAMPED_BY_SERVER = /^(version|(created|updated|requested|started|completed|seen)At)$/;
const JPEG = Buffer.from([
  0xff,
  0xd8,
  0xff,
  0xe0,
  0,
  16,
  ...Buffer.from('JFIF'),
  ...Array(40).fill(0),
]).toString('base64');

async function setUp() {
  const company = await server.company();
  const asset = await company.addAsset({ usageUnit: 'hours' });
  const own = await testDevice(server.url, company.admin);
  const params = { id: asset.id };

  /** Makes the writes offline, then sends them, and compares each read before and after. */
  async function expectForeseen(
    writes: [Endpoint, any][],
    reads: [Endpoint, any][],
    ignored = STAMPED_BY_SERVER,
  ) {
    for (const [endpoint, input] of reads) await own.read(endpoint, input).catch(() => undefined);
    await own.leave();
    for (const [endpoint, input] of writes) await own.submit(endpoint, input);
    const comparable = (reply: unknown) =>
      JSON.parse(JSON.stringify(reply, (key, value) => (ignored.test(key) ? undefined : value)));
    const foreseen = [];
    for (const [endpoint, input] of reads) foreseen.push(comparable(await own.read(endpoint, input)));
    await own.comeBack();
    expect(own.unsent()).toEqual([]);
    for (const [endpoint, input] of reads)
      expect(comparable(await company.admin.call(endpoint, input)), endpoint.path).toEqual(foreseen.shift());
  }
  return { company, asset, params, own, expectForeseen };
}

test('revisions, conditions and readings', async () => {
  const { params, expectForeseen } = await setUp();
  const revision = (id: string, effectiveDate: string) => ({
    params,
    body: {
      id,
      version: 1,
      effectiveDate,
      usefulLifeMonths: 100,
      salvageValue: '500',
      bookValue: '7000',
      reason: 'Review',
    },
  });
  const [revisionId, entryId] = [v7(), v7()];
  await expectForeseen(
    [
      [reviseValue, revision(v7(), '2025-02-01')],
      [reviseValue, revision(revisionId, '2025-03-01')],
      [withdrawRevision, { params: { ...params, revisionId }, query: { version: 1 } }],
      [recordCondition, { params, body: { condition: 'poor' } }],
      [logUsage, { params, body: { date: '2025-01-01', reading: '10.5' } }],
      [logUsage, { params, body: { id: entryId, date: '2025-01-02', reading: 9000 } }],
      [voidReading, { params: { ...params, entryId }, body: { reason: 'Typo' } }],
      [logUsage, { params, body: { date: '2025-01-02', reading: 90 } }],
    ],
    [
      [getAsset, { params }],
      [listUsage, { params }],
    ],
  );
});

test('photos', async () => {
  const { params, expectForeseen } = await setUp();
  const [first, second] = [v7(), v7()];
  const photo = (id: string) => ({ params, body: { id, name: 'Side.jpg', data: JPEG, thumbnail: JPEG } });
  await expectForeseen(
    [
      [addAttachment, photo(first)],
      [addAttachment, photo(second)],
      [removeAttachment, { params: { ...params, attachmentId: first } }],
    ],
    [
      [getAsset, { params }],
      [listAttachments, { params }],
    ],
  );
  const third = v7();
  await expectForeseen([[addAttachment, photo(third)]], [[getThumbnail, { params: { id: third } }]], /^id$/);
});

test('transfer and disposal requests', async () => {
  const { company, asset, params, expectForeseen } = await setUp();
  const [yard, other] = [await company.addEntry('locations', { name: 'Yard' }), await company.addAsset()];
  await expectForeseen(
    [
      [
        requestTransfer,
        {
          body: {
            assetId: asset.id,
            version: 1,
            toLocationId: yard.id,
            reason: 'Space',
            effectiveDate: '2025-01-01',
          },
        },
      ],
      [
        requestDisposal,
        {
          body: {
            assetId: other.id,
            version: 1,
            method: 'sale',
            date: '2025-05-20',
            recoveredAmount: '9000',
          },
        },
      ],
    ],
    [
      [getAsset, { params }],
      [getAsset, { params: { id: other.id } }],
      [listTransfers, { query: { status: 'pending' } }],
      [listDisposals, { query: { assetId: other.id } }],
    ],
  );
});

test('reference lists', async () => {
  const { company, expectForeseen } = await setUp();
  await expectForeseen(
    [
      [createCategory, { body: { name: 'Computers', defaultLifeMonths: 36 } }],
      [editCategory, { params: { id: company.category.id }, body: { name: 'Apparatus' } }],
      [createProvider, { body: { name: 'Fixit', services: ['Repairs'] } }],
      [removeLocation, { params: { id: company.location.id } }],
    ],
    [[getReferences, {}]],
  );
});

test('plans, orders and their tasks', async () => {
  const { company, asset, params, expectForeseen } = await setUp();
  const provider = await company.admin.call(createProvider, { body: { name: 'Fixit' } });
  const [byDays, byUsage, stopped, order, cancelled, running] = [1, 2, 3, 4, 5, 6].map(() => ({
    id: v7(),
    taskId: v7(),
    assetId: asset.id,
  }));
  const plan = { title: 'Oil', nextDue: '2025-06-01' };
  const service = {
    providerId: provider.id,
    scheduledDate: '2025-07-01',
    description: 'Overhaul',
    estCost: '300',
  };
  const action = ({ id }: any, body = {}) => ({ params: { id }, body });
  await expectForeseen(
    [
      [createPlan, { body: { ...byDays, ...plan, intervalDays: 30 } }],
      [createPlan, { body: { ...byUsage, ...plan, intervalUsage: 250 } }],
      [createPlan, { body: { ...stopped, ...plan, intervalDays: 7 } }],
      [editPlan, action(byDays, { title: 'Oil and filter', intervalDays: 60 })],
      [stopPlan, action(stopped)],
      [completeTask, action({ id: byDays!.taskId }, { date: '2025-06-02', cost: '12' })],
      [completeTask, action({ id: byUsage!.taskId }, { date: '2025-06-03' })],
      [logUsage, { params, body: { date: '2025-06-04', reading: 250 } }],
      ...[order, cancelled, running].map(
        (ids) => [createOrder, { body: { ...ids, ...service } }] as [Endpoint, any],
      ),
      [startOrder, action(cancelled)],
      [cancelOrder, action(cancelled)],
      [startOrder, action(order)],
      [completeTask, action({ id: order!.taskId }, { cost: '280', conditionAfter: 'fair' })],
      [editOrder, action(running, { estCost: '310' })],
      [startOrder, action(running)],
    ],
    [
      [getAsset, { params }],
      [listTasks, { query: { limit: 50 } }],
      [countTasks, {}],
    ],
  );
  const [task] = (await company.admin.call(listTasks)).items;
  const own = await testDevice(server.url, company.admin);
  await own.read(serviceHistory, { params });
  await own.leave();
  await own.submit(completeTask, action(task, { cost: '5' }));
  expect((await own.read(serviceHistory, { params })).items.map(({ id }) => id)).toContain(task.id);
});

test('an audit opened and marked offline', async () => {
  const { company, asset, expectForeseen } = await setUp();
  const yard = await company.addEntry('locations', { name: 'Yard' });
  const [missed, stray] = [
    await company.addAsset(),
    await company.addAsset({ locationId: yard.id }),
    await company.addAsset(),
  ];
  const params = { id: v7() };
  const mark = (body: object): [Endpoint, any] => [markAuditLine, { params, body }];
  const lineIdsToo = new RegExp(`${STAMPED_BY_SERVER.source}|^id$`);
  await expectForeseen(
    [
      [openAudit, { body: { ...params, name: 'Spring', locationIds: [company.location.id] } }],
      mark({ tag: asset.tag.toLowerCase(), result: 'found' }),
      mark({ assetId: asset.id, condition: 'fair', note: 'Dented' }),
      mark({ assetId: missed.id, result: 'missing' }),
      mark({ tag: stray.tag, result: 'found' }),
      mark({ tag: 'X-9', result: 'found' }),
      mark({ tag: 'X-9', result: 'found' }),
    ],
    [
      [getAudit, { params }],
      [listAudits, {}],
      [listAuditLines, { params }],
      [listAuditLines, { params, query: { result: 'unchecked' } }],
    ],
    lineIdsToo,
  );
  await expectForeseen(
    [mark({ tag: 'X-9', result: 'unchecked' }), mark({ assetId: missed.id, result: 'found' })],
    [
      [getAudit, { params }],
      [listAuditLines, { params }],
      [listAuditLines, { params, query: { result: 'found', q: 'lathe' } }],
    ],
  );
});
