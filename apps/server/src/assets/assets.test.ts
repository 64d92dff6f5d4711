import * as api from '@fam/domain/api/assets';
import { ASSET_VERSION_HEADER } from '@fam/domain/api/endpoint';
import { beforeEach, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer('assets', (server) => {
  let company: Company;
  beforeEach(async () => void (company = await server.company()));

  const edit = (asset, fields, headers = {}) =>
    company.manager.attempt(
      api.editAsset,
      { params: asset, body: { version: asset.version, ...fields } },
      headers,
    );
  const eventsOf = (asset) =>
    server.db.selectFrom('events').selectAll().where('assetId', '=', asset.id).orderBy('seq').execute();
  const closeBooks = (closedThrough) =>
    server.db.updateTable('organizations').set({ closedThrough }).where('id', '=', company.org.id).execute();

  test("the value moves on at the organization's midnight", async () => {
    company = await server.company({ timeZone: 'America/New_York' });
    const asset = await company.addAsset();
    expect(asset).toMatchObject({ cost: '12000.00', version: 1, status: 'active' });
    server.setClock('2025-01-15T04:59:00Z');
    expect((await company.readAsset(asset.id)).bookValue).toBe('10166.67');
    server.setClock('2025-01-15T05:00:00Z');
    expect((await company.readAsset(asset.id)).bookValue).toBe('10000.00');
    expect((await company.readAsset(asset.id, '2024-02-15')).bookValue).toBe('11833.33');
  });

  test('a tag is taken whatever its case or Unicode form, but 00420 is not 420', async () => {
    for (const tag of ['Süd-1', '420', '00420']) await company.addAsset({ tag });
    const taken = await company.admin.attempt(api.createAsset, {
      body: company.assetBody({ tag: ' SU\u0308D-1 ' }),
    });
    expect(taken).toMatchObject({ status: 409, body: { code: 'duplicate', field: 'tag' } });
  });

  test.each([
    [{ cost: '10.001' }, 'cost', /more decimals/],
    [{ cost: '-1' }, 'cost', /negative/],
    [{ cost: 12000 }, 'cost', /decimal string/],
    [{ cost: '10000000000000' }, 'cost', /15 digits/],
    [{ salvageValue: '12000.01' }, 'salvageValue', /more than the cost/],
    [{ usefulLifeMonths: 601 }, 'usefulLifeMonths', /1 to 600/],
    [{ purchaseDate: '2023-02-29' }, 'purchaseDate', /real date/],
    [{ purchaseDate: '2999-01-01' }, 'purchaseDate', /future/],
    [{ tag: 'x'.repeat(33) }, 'tag', /32 characters/],
    [{ name: 'x'.repeat(201) }, 'name', /200 characters/],
    [{ notes: 'x'.repeat(10_001) }, 'notes', /10,000 characters/],
    [{ salvage: '5' }, 'salvage', /not a field/],
  ])('refuses bad input %#, naming the field and the cause', async (fields, field, message) => {
    const { status, body } = await company.admin.attempt(api.createAsset, {
      body: company.assetBody(fields),
    });
    expect({ status, code: body.code, field: body.field }).toEqual({ status: 400, code: 'invalid', field });
    expect(body.message).toMatch(message);
  });

  test("an edit keeps old and new values, and a stale one gets the server's copy", async () => {
    const asset = await company.addAsset();
    const first = await edit(asset, { name: 'Mill', cost: '12000' });
    expect(first.headers.get(ASSET_VERSION_HEADER)).toBe(`${asset.id} 1 2`);
    expect((await eventsOf(asset))[1]).toMatchObject({
      before: '{"name":"Lathe"}',
      after: '{"name":"Mill"}',
    });
    expect(await edit(asset, { name: 'Drill' })).toMatchObject({
      status: 409,
      body: { code: 'version_conflict', current: { name: 'Mill', version: 2 } },
    });
  });

  test('a purchase cannot move past a reading', async () => {
    const asset = await company.addAsset({ usageUnit: 'km' });
    await company.admin.call(api.logUsage, { params: asset, body: { date: '2024-06-01', reading: 5 } });
    expect((await edit(asset, { purchaseDate: '2024-06-02' })).body.field).toBe('purchaseDate');
    expect((await edit(asset, { purchaseDate: '2024-06-01' })).status).toBe(200);
  });

  test('of simultaneous edits one wins', async () => {
    const asset = await company.addAsset();
    const answers = await Promise.all(['a', 'b', 'c', 'd'].map((name) => edit(asset, { name })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
  });

  test('a replay has no second effect, and its key serves no other request', async () => {
    const asset = await company.addAsset();
    const key = { 'idempotency-key': 'once' };
    const [first, replay] = await Promise.all([
      edit(asset, { name: 'Mill' }, key),
      edit(asset, { name: 'Mill' }, key),
    ]);
    expect([first.status, replay.status, replay.body]).toEqual([200, 200, first.body]);
    expect(replay.headers.get(ASSET_VERSION_HEADER)).toBe(`${asset.id} 1 2`);
    expect(await eventsOf(asset)).toHaveLength(2);
    expect((await edit(asset, { name: 'Drill' }, key)).body.code).toBe('duplicate');
  });

  test('only an asset with no history is deleted, which frees its tag and keeps its events', async () => {
    const remove = (asset) =>
      company.manager.attempt(api.deleteAsset, { params: asset, query: { version: asset.version } });
    const asset = await company.addAsset({ tag: 'T-1' });
    expect((await remove(asset)).status).toBe(204);
    expect((await eventsOf(asset)).map(({ type }) => type)).toEqual(['asset.created', 'asset.deleted']);
    const { body: used } = await edit(await company.addAsset({ tag: 'T-1' }), { name: 'Mill' });
    expect((await remove(used)).body.code).toBe('wrong_state');
  });

  test('the database refuses to change an event', async () => {
    await expect(server.db.updateTable('events').set({ subject: 'x' }).execute()).rejects.toThrow(
      /cannot be edited/,
    );
    await expect(server.db.deleteFrom('events').execute()).rejects.toThrow(/cannot be edited/);
  });

  test('a revision leaves the past alone, and can be withdrawn', async () => {
    const { id } = await company.addAsset();
    const revision = await company.manager.call(api.reviseValue, {
      params: { id },
      body: {
        version: 1,
        effectiveDate: '2026-01-15',
        usefulLifeMonths: 96,
        salvageValue: '2000',
        reason: 'Overhauled',
      },
    });
    expect((await company.readAsset(id, '2024-12-31')).bookValue).toBe('10166.67');
    expect((await company.readAsset(id, '2029-01-15')).bookValue).toBe('5000.00');
    await company.manager.call(api.withdrawRevision, {
      params: { id, revisionId: revision.id },
      query: { version: 2 },
    });
    expect((await company.readAsset(id, '2029-01-15')).bookValue).toBe('2000.00');
  });

  test('closed books refuse what would move their figures, and nothing else', async () => {
    const asset = await company.addAsset();
    await closeBooks('2025-12-31');
    const refused = await edit(asset, { cost: '13000' });
    expect(refused).toMatchObject({ status: 409, body: { code: 'books_closed' } });
    expect(refused.body.message).toContain('2025-12-31');
    await expect(company.addAsset({ purchaseDate: '2025-12-31' })).rejects.toThrow(/books_closed/);
    await company.addAsset({ purchaseDate: '2026-01-01' });
    expect((await edit(asset, { name: 'Mill' })).status).toBe(200);
  });

  test('readings only rise, leave the version alone, and the latest can be voided', async () => {
    const { id } = await company.addAsset({ usageUnit: 'hours' });
    const log = (reading, date = '2025-03-01') =>
      company.technician.attempt(api.logUsage, { params: { id }, body: { date, reading } });
    const first = await log(100.5);
    const typo = await log('10500');
    expect((await log('105')).body).toMatchObject({ code: 'invalid', field: 'reading' });
    expect((await log('10600', '2025-02-28')).body.field).toBe('date');

    const voidEntry = (entry) =>
      company.manager.attempt(api.voidReading, {
        params: { id, entryId: entry.body.id },
        body: { reason: 'Typo' },
      });
    expect((await voidEntry(first)).status).toBe(409);
    expect((await voidEntry(typo)).body).toMatchObject({ lastUsageReading: '100.5', version: 1 });
    expect((await log('105')).status).toBe(201);
    const page = await company.viewer.call(api.listUsage, { params: { id }, query: { limit: 2 } });
    expect(page.items.map((entry) => [entry.reading, entry.voidReason])).toEqual([
      ['105', null],
      ['10500', 'Typo'],
    ]);
    const rest = await company.viewer.call(api.listUsage, {
      params: { id },
      query: { cursor: page.nextCursor },
    });
    expect(rest).toMatchObject({
      items: [{ reading: '100.5' }],
      nextCursor: null,
      first: { reading: '100.5' },
    });
  });

  test("an organization's total cost stops at 18 digits", async () => {
    await server.db
      .updateTable('organizations')
      .set({ lifetimeCost: '9'.repeat(17) + '0' })
      .where('id', '=', company.org.id)
      .execute();
    await company.addAsset({ cost: '0.09', salvageValue: '0' });
    await expect(company.addAsset({ cost: '0.01', salvageValue: '0' })).rejects.toThrow(/18 digits/);
  });
});
