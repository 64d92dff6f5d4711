import { listActivity } from '@fam/domain/api/activity';
import { createAsset } from '@fam/domain/api/assets';
import { requestDisposal } from '@fam/domain/api/disposals';
import * as api from '@fam/domain/api/organizations';
import { approveTransfer, requestTransfer } from '@fam/domain/api/transfers';
import { beforeEach, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer("an organization's settings", (server) => {
  let company: Company;
  beforeEach(async () => void (company = await server.company()));
  const edit = (body, params = company.org) => company.admin.attempt(api.editOrganization, { params, body });

  test('only what changed is logged', async () => {
    await edit({ name: 'Acme Works' });
    expect((await edit({ name: 'Acme Ltd', currency: 'usd', fiscalStartMonth: 4 })).body).toEqual({
      ...company.org,
      name: 'Acme Ltd',
      fiscalStartMonth: 4,
    });
    const { items } = await company.admin.call(listActivity);
    expect(items.map(({ before, after }) => [before, after]).slice(0, -1)).toEqual([
      [
        { name: 'Acme Works', fiscalStartMonth: 1 },
        { name: 'Acme Ltd', fiscalStartMonth: 4 },
      ],
    ]);
  });

  test('the currency can change until there is an asset', async () => {
    expect((await edit({ currency: 'JPY' })).status).toBe(200);
    expect((await company.addAsset()).cost).toBe('12000');
    expect(await edit({ currency: 'USD' })).toMatchObject({ status: 409, body: { field: 'currency' } });
  });

  test("the path names which of a user's organizations is meant", async () => {
    const second = await company.admin.call(api.createOrganization, {
      body: { name: 'Second', currency: 'EUR', fiscalStartMonth: 1 },
    });
    expect((await edit({ name: 'Renamed' }, second)).body).toMatchObject({ id: second.id, name: 'Renamed' });
    expect((await edit({ name: 'Renamed' }, (await server.company()).org)).status).toBe(404);
  });

  test("the books close only through a day that is past in the organization's time zone", async () => {
    server.setClock('2025-07-01T02:00:00Z');
    expect((await edit({ closedThrough: '2025-07-01' })).body.field).toBe('closedThrough');
    expect((await edit({ closedThrough: '2025-06-30' })).status).toBe(200);
    expect((await edit({ timeZone: 'America/New_York' })).status).toBe(400);
  });

  test('closed books refuse a change until the date moves back, which is logged', async () => {
    const backdate = () => company.admin.attempt(createAsset, { body: company.assetBody() });
    await edit({ closedThrough: '2024-12-31' });
    expect((await backdate()).body).toMatchObject({
      code: 'books_closed',
      message: expect.stringContaining('2024-12-31'),
    });
    await edit({ closedThrough: '2023-12-31' });
    expect((await backdate()).status).toBe(201);
    const { items } = await company.admin.call(listActivity, { query: { kind: 'organization' } });
    expect(items[0]).toMatchObject({
      before: { closedThrough: '2024-12-31' },
      after: { closedThrough: '2023-12-31' },
    });
  });

  test('the requests listed as blocked are those that closing then blocks', async () => {
    const depot = await company.addEntry('locations', { name: 'Depot' });
    const request = async (endpoint, fields) => {
      const { id, version } = await company.addAsset();
      return company.manager.call(endpoint, { body: { assetId: id, version, ...fields } });
    };
    const move = (effectiveDate) =>
      request(requestTransfer, { toLocationId: depot.id, reason: 'Needed', effectiveDate });
    const [inside, outside] = [await move('2024-12-31'), await move('2025-01-01')];
    const sale = await request(requestDisposal, { method: 'sale', date: '2024-06-01', recoveredAmount: '1' });

    const { items } = await company.admin.call(api.blockedRequests, {
      params: company.org,
      query: { closedThrough: '2024-12-31' },
    });
    expect(items).toMatchObject([
      { kind: 'disposal', id: sale.id, assetTag: sale.assetTag, date: '2024-06-01' },
      { kind: 'transfer', id: inside.id, assetId: inside.assetId, date: '2024-12-31' },
    ]);
    await edit({ closedThrough: '2024-12-31' });
    const approve = (params) => company.admin.attempt(approveTransfer, { params, body: {} });
    expect((await approve(inside)).body.code).toBe('books_closed');
    expect((await approve(outside)).status).toBe(200);
  });
});
