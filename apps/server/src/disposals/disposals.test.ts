import * as assets from '@fam/domain/api/assets';
import * as attachments from '@fam/domain/api/attachments';
import * as api from '@fam/domain/api/disposals';
import type { Endpoint } from '@fam/domain/api/endpoint';
import * as plans from '@fam/domain/api/plans';
import { createProvider, removeProvider } from '@fam/domain/api/references';
import * as orders from '@fam/domain/api/service-orders';
import * as tasks from '@fam/domain/api/tasks';
import { requestTransfer } from '@fam/domain/api/transfers';
import { beforeEach, expect, test } from 'vitest';
import { closeBooks } from '../testing/books';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer('disposals', (server) => {
  let company: Company;
  let asset;
  beforeEach(async () => {
    company = await server.company();
    asset = await company.addAsset();
  });

  const SALE = { method: 'sale', date: '2025-05-20', recoveredAmount: '9000' };
  const request = async (fields = {}, by = company.manager) => {
    const { version } = await company.readAsset(asset.id);
    return by.attempt(api.requestDisposal, { body: { assetId: asset.id, version, ...SALE, ...fields } });
  };
  const approve = ({ body: params }, by = company.admin) =>
    by.attempt(api.approveDisposal, { params, body: {} });
  const reject = ({ body: params }) => company.admin.attempt(api.rejectDisposal, { params, body: {} });
  const revision = { effectiveDate: '2025-03-01', usefulLifeMonths: 48, salvageValue: '0', reason: 'Worn' };

  test('its requester can change a pending disposal, and the outcome follows', async () => {
    const requested = await request({ counterparty: 'Dealer' });
    const edit = (body, by = company.manager) =>
      by.attempt(api.editDisposal, { params: requested.body, body });
    expect((await edit({ recoveredAmount: '1' }, company.admin)).status).toBe(403);
    expect((await edit({ method: 'scrap' })).body.field).toBe('complianceRef');
    await edit({ date: '2025-01-15', recoveredAmount: '10500' });
    expect((await approve(requested)).body).toMatchObject({
      counterparty: 'Dealer',
      bookValueAtDisposal: '10000.00',
      gainLoss: '500.00',
    });
  });

  test('a sale dated 05-20 and approved on 06-20 uses the value of 05-20', async () => {
    server.setClock('2025-05-21T12:00:00Z');
    const requested = await request({ counterparty: 'Dealer' });
    server.setClock('2025-06-20T12:00:00Z');
    expect(await company.readAsset(asset.id)).toMatchObject({
      status: 'pending_disposal',
      bookValue: '9166.67',
    });

    const outcome = { bookValueAtDisposal: '9333.33', gainLoss: '-333.33' };
    const { body: approved } = await approve(requested);
    expect(approved).toMatchObject({ ...outcome, status: 'approved', recoveredAmount: '9000.00' });
    expect((await company.viewer.call(api.listDisposals, { query: { assetId: asset.id } })).items).toEqual([
      approved,
    ]);
    server.setClock();
    expect(await company.readAsset(asset.id)).toMatchObject({
      ...outcome,
      status: 'disposed',
      disposalDate: '2025-05-20',
      bookValue: '9333.33',
    });
  });

  test.each(['scrap', 'recycling'])(
    '%s needs a compliance reference, and may recover nothing',
    async (method) => {
      for (const complianceRef of [undefined, '  '])
        expect(await request({ method, complianceRef })).toMatchObject({
          status: 400,
          body: { field: 'complianceRef' },
        });
      expect((await request({ method, complianceRef: 'WEEE-7', recoveredAmount: '0' })).body.gainLoss).toBe(
        '-9333.33',
      );
    },
  );

  test('the date and the amount are checked', async () => {
    await company.manager.call(assets.reviseValue, { params: asset, body: { ...revision, version: 1 } });
    for (const date of ['2024-01-14', '2025-02-28', '2999-01-01'])
      expect(await request({ date })).toMatchObject({ status: 400, body: { field: 'date' } });
    for (const recoveredAmount of ['-1', '0.001'])
      expect((await request({ recoveredAmount })).body.field).toBe('recoveredAmount');
    expect((await request({}, company.technician)).status).toBe(403);
    expect((await request({ date: '2025-03-01', recoveredAmount: '10000' })).body.gainLoss).toBe('166.67');
  });

  test('values are frozen while a disposal is pending, and free again after a rejection', async () => {
    const requested = await request();
    const correct = (version) =>
      company.manager.attempt(assets.editAsset, { params: asset, body: { version, cost: '13000' } });
    expect((await correct(2)).body.code).toBe('wrong_state');
    expect((await approve(requested, company.manager)).status).toBe(403);
    await reject(requested);
    expect((await correct(3)).body).toMatchObject({ status: 'active', cost: '13000.00', disposalDate: null });
  });

  test('closed books refuse a disposal dated inside them, on request and on approval', async () => {
    const requested = await request();
    await closeBooks(server, company, '2025-05-20');
    expect((await approve(requested)).body.code).toBe('books_closed');
    expect((await reject(requested)).status).toBe(200);
    expect((await request()).body).toMatchObject({ code: 'books_closed', field: 'date' });
    expect((await approve(await request({ date: '2025-05-21' }))).status).toBe(200);
  });

  test('a disposal and a transfer at once leave one pending, and two approvals one winner', async () => {
    const yard = await company.addEntry('locations', { name: 'Yard' });
    const move = {
      assetId: asset.id,
      version: 1,
      toLocationId: yard.id,
      reason: 'Needed',
      effectiveDate: '2025-03-01',
    };
    const requests = await Promise.all([
      company.manager.attempt(api.requestDisposal, { body: { assetId: asset.id, version: 1, ...SALE } }),
      company.technician.attempt(requestTransfer, { body: move }),
    ]);
    expect(requests.map(({ status }) => status).sort()).toEqual([201, 409]);

    asset = await company.addAsset();
    const requested = await request();
    const second = await company.addMember('manager', 'second');
    const decisions = await Promise.all([approve(requested), approve(requested, second)]);
    expect(decisions.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(decisions.find(({ status }) => status === 409).body.message).toBe(
      'This request was already approved.',
    );
    const ledger = await server.db
      .selectFrom('ledger')
      .select('disposedCost')
      .where('orgId', '=', company.org.id)
      .where('dayOfMonth', '>', 0)
      .execute();
    expect(ledger.reduce((sum, day) => sum + Number(day.disposedCost), 0)).toBe(1_200_000);
  });

  test('approval ends the open work, and the asset is then read-only on every route', async () => {
    const { admin } = company;
    const [assetId, params] = [asset.id, { id: asset.id }];
    const provider = await admin.call(createProvider, { body: { name: 'Fixit' } });
    const bodies = {
      plan: { assetId, title: 'Oil', intervalDays: 30, nextDue: '2025-07-01' },
      order: {
        assetId,
        providerId: provider.id,
        scheduledDate: '2025-07-01',
        description: 'Belt',
        estCost: '50',
      },
      reading: { date: '2025-01-01', reading: '10', unit: 'hours' },
      file: { name: 'a.pdf', data: Buffer.from('%PDF-1.7\n').toString('base64') },
    };
    const plan = await admin.call(plans.createPlan, { body: bodies.plan });
    const order = await admin.call(orders.createOrder, { body: bodies.order });
    const reading = await admin.call(assets.logUsage, { params, body: bodies.reading });
    const file = await admin.call(attachments.addAttachment, { params, body: bodies.file });
    const revised = await admin.call(assets.reviseValue, { params, body: { ...revision, version: 2 } });
    await approve(await request());

    const work = await server.db.selectFrom('tasks').selectAll().where('assetId', '=', assetId).execute();
    expect(work.map(({ status }) => status)).toEqual(['cancelled', 'cancelled']);
    expect((await admin.call(orders.getOrder, { params: order })).status).toBe('cancelled');

    const disposed = await company.readAsset(assetId);
    const { version } = disposed;
    const move = { toLocationId: company.location.id, reason: 'Back', effectiveDate: '2025-07-01' };
    const writes: [Endpoint, object][] = [
      [assets.editAsset, { params, body: { version, name: 'Renamed' } }],
      [assets.deleteAsset, { params, query: { version } }],
      [assets.reviseValue, { params, body: { ...revision, version } }],
      [assets.withdrawRevision, { params: { ...params, revisionId: revised.id }, query: { version } }],
      [assets.recordCondition, { params, body: { condition: 'poor' } }],
      [assets.logUsage, { params, body: bodies.reading }],
      [assets.voidReading, { params: { ...params, entryId: reading.id }, body: { reason: 'Typo' } }],
      [attachments.addAttachment, { params, body: bodies.file }],
      [attachments.removeAttachment, { params: { ...params, attachmentId: file.id } }],
      [requestTransfer, { body: { assetId, version, ...move } }],
      [api.requestDisposal, { body: { assetId, version, ...SALE } }],
      [plans.createPlan, { body: bodies.plan }],
      [plans.editPlan, { params: plan, body: { title: 'Grease' } }],
      [orders.createOrder, { body: bodies.order }],
      [orders.editOrder, { params: order, body: { description: 'Chain' } }],
      [orders.startOrder, { params: order, body: {} }],
      [orders.completeOrder, { params: order, body: { actualCost: '5' } }],
      [tasks.completeTask, { params: work[0], body: { cost: '5' } }],
    ];
    for (const [endpoint, input] of writes)
      expect((await admin.attempt(endpoint, input)).body.code, `${endpoint.method} ${endpoint.path}`).toBe(
        'wrong_state',
      );
    expect(await company.readAsset(assetId)).toEqual(disposed);
    expect(await admin.call(removeProvider, { params: provider })).toEqual({ outcome: 'archived' });

    // A later route under /assets/:id must join the list above.
    const { paths } = (await admin.get('/openapi.json')).body;
    const served = Object.entries(paths)
      .filter(([path]) => path.startsWith('/assets/{id}'))
      .flatMap(([, methods]) => Object.keys(methods).filter((method) => method !== 'get'));
    expect(writes.filter(([{ path }]) => path.startsWith('/assets/:id'))).toHaveLength(served.length);
  });
});
