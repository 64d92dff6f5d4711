import { removeLocation } from '@fam/domain/api/references';
import * as api from '@fam/domain/api/transfers';
import { beforeEach, expect, test } from 'vitest';
import { closeBooks } from '../testing/books';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer('transfers', (server) => {
  let company: Company;
  let asset;
  let yard;
  beforeEach(async () => {
    company = await server.company();
    asset = await company.addAsset();
    yard = await company.addEntry('locations', { name: 'Yard' });
  });

  const request = async (fields = {}, by = company.technician) => {
    const { version } = await company.readAsset(asset.id);
    const body = {
      assetId: asset.id,
      version,
      toLocationId: yard.id,
      reason: 'Needed there',
      effectiveDate: '2025-03-01',
    };
    return by.attempt(api.requestTransfer, { body: { ...body, ...fields } });
  };
  const approve = ({ body: params }, by = company.manager) =>
    by.attempt(api.approveTransfer, { params, body: {} });
  const reject = ({ body: params }, by = company.manager) =>
    by.attempt(api.rejectTransfer, { params, body: {} });

  test('its requester can change a pending transfer, under the same rules', async () => {
    const requested = await request();
    const edit = (body, by = company.technician) =>
      by.attempt(api.editTransfer, { params: requested.body, body });
    expect((await edit({ reason: 'Mine now' }, company.manager)).status).toBe(403);
    expect((await edit({ toLocationId: null })).body.message).toContain('changes nothing');
    expect((await edit({ effectiveDate: '2025-04-01' })).body).toEqual({
      ...requested.body,
      effectiveDate: '2025-04-01',
      version: 2,
    });
    const unseen = { params: requested.body, body: { version: 1 } };
    expect(await company.manager.attempt(api.approveTransfer, unseen)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('changed in the meantime') },
    });
    expect((await approve(requested)).body).toMatchObject({ toLocationId: yard.id, movedOn: '2025-04-01' });
    expect((await edit({ reason: 'Too late' })).status).toBe(409);
  });

  test('the asset moves on approval, keeps its department, and both members are on record', async () => {
    const requested = await request();
    expect(requested).toMatchObject({
      status: 201,
      body: { status: 'pending', toDeptId: company.department.id },
    });
    expect(await company.readAsset(asset.id)).toMatchObject({
      status: 'pending_transfer',
      locationId: company.location.id,
    });

    expect((await approve(requested)).body).toMatchObject({
      status: 'approved',
      requestedBy: company.technician.member.id,
      decidedBy: company.manager.member.id,
      movedOn: '2025-03-01',
    });
    expect(await company.readAsset(asset.id)).toMatchObject({
      status: 'active',
      locationId: yard.id,
      departmentId: company.department.id,
      version: 3,
    });
    const { items } = (await company.viewer.get(`/activity?assetId=${asset.id}`)).body;
    expect(items.slice(0, 2)).toMatchObject([
      {
        type: 'transfer.approved',
        actorEmail: company.manager.email,
        before: { location: 'Plant' },
        after: { location: 'Yard' },
      },
      { type: 'transfer.requested', actorEmail: company.technician.email },
    ]);
  });

  test('a transfer that names only a department keeps the location', async () => {
    const sales = await company.addEntry('departments', { name: 'Sales' });
    await approve(await request({ toLocationId: undefined, toDeptId: sales.id }));
    expect(await company.readAsset(asset.id)).toMatchObject({
      locationId: company.location.id,
      departmentId: sales.id,
    });
  });

  test('a rejection moves nothing, is final, and frees the asset', async () => {
    const requested = await request();
    expect((await request()).body).toMatchObject({
      code: 'wrong_state',
      message: expect.stringContaining('transfer waiting'),
    });
    expect((await reject(requested)).body).toMatchObject({ status: 'rejected', movedOn: null });
    expect((await approve(requested)).body.message).toBe('This request was already rejected.');
    expect(await company.readAsset(asset.id)).toMatchObject({
      status: 'active',
      locationId: company.location.id,
      movedOn: null,
    });
    expect((await request()).status).toBe(201);
  });

  test('a request that changes nothing, predates the purchase or is stale is refused', async () => {
    for (const toLocationId of [undefined, company.location.id])
      expect(await request({ toLocationId })).toMatchObject({ status: 400, body: { field: 'toLocationId' } });
    expect((await request({ effectiveDate: '2024-01-14' })).body.field).toBe('effectiveDate');
    expect((await request({ version: 7 })).body).toMatchObject({
      code: 'version_conflict',
      current: { id: asset.id },
    });
    expect((await request({}, company.auditor)).status).toBe(403);
  });

  test('history dates a move no later than its approval and no earlier than the previous move', async () => {
    server.setClock('2025-06-20T12:00:00Z');
    expect((await approve(await request({ effectiveDate: '2025-09-01' }))).body.movedOn).toBe('2025-06-20');
    const back = await request({ toLocationId: company.location.id, effectiveDate: '2025-02-01' });
    expect((await approve(back)).body).toMatchObject({ effectiveDate: '2025-02-01', movedOn: '2025-06-20' });
  });

  test('nobody approves their own request, except the sole admin', async () => {
    const managers = await request({}, company.manager);
    expect(await approve(managers)).toMatchObject({
      status: 403,
      body: { message: expect.stringContaining('another manager') },
    });
    expect((await approve(managers, company.technician)).status).toBe(403);
    expect((await reject(managers)).status).toBe(200);

    expect((await approve(await request({}, company.admin), company.admin)).status).toBe(200);
    const second = await company.addMember('admin', 'second');
    const admins = await request({ toLocationId: company.location.id }, company.admin);
    expect((await approve(admins, company.admin)).status).toBe(403);
    expect((await approve(admins, second)).status).toBe(200);
  });

  test('closed books refuse a move dated inside them, on request and on approval', async () => {
    const requested = await request();
    await closeBooks(server, company, '2025-03-01');
    expect((await approve(requested)).body).toMatchObject({
      code: 'books_closed',
      message: expect.stringContaining('2025-03-01'),
    });
    expect((await reject(requested)).status).toBe(200);
    expect((await request()).body).toMatchObject({ code: 'books_closed', field: 'effectiveDate' });
    expect((await approve(await request({ effectiveDate: '2025-03-02' }))).status).toBe(200);
  });

  test('nothing moves to a location that was archived while the request waited', async () => {
    const requested = await request();
    await company.admin.call(removeLocation, { params: yard });
    expect((await approve(requested)).body.message).toContain('"Yard" is archived');
    expect((await reject(requested)).status).toBe(200);
    expect((await request()).body.field).toBe('toLocationId');
  });

  test('simultaneous requests, and simultaneous decisions, leave one winner', async () => {
    const requests = await Promise.all([request({ version: 1 }), request({ version: 1 }, company.admin)]);
    expect(requests.map(({ status }) => status).sort()).toEqual([201, 409]);
    const winner = requests.find(({ status }) => status === 201);
    const decisions = await Promise.all([approve(winner), approve(winner, company.admin), reject(winner)]);
    expect(decisions.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const { status } = decisions.find((answer) => answer.status === 200).body;
    expect(decisions.find((answer) => answer.status === 409).body.message).toBe(
      `This request was already ${status}.`,
    );
    expect(await company.readAsset(asset.id)).toMatchObject({
      version: 3,
      locationId: status === 'approved' ? yard.id : company.location.id,
    });
  });

  test('lists filter by status and asset, and page from the latest', async () => {
    const rejected = [(await reject(await request())).body, (await reject(await request())).body];
    const first = asset;
    asset = await company.addAsset();
    const pending = (await request()).body;
    const list = (query) => company.viewer.call(api.listTransfers, { query });

    expect((await list({ status: 'pending' })).items).toEqual([pending]);
    const page = await list({ assetId: first.id, limit: 1 });
    expect(page.items).toEqual([rejected[1]]);
    expect(await list({ assetId: first.id, cursor: page.nextCursor })).toEqual({
      items: [rejected[0]],
      nextCursor: null,
    });
    const stranger = (await server.company()).admin;
    expect((await stranger.call(api.listTransfers)).items).toEqual([]);
    expect((await stranger.attempt(api.listTransfers, { query: { assetId: asset.id } })).status).toBe(404);
  });
});
