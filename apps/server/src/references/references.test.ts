import { openAudit } from '@fam/domain/api/audits';
import * as api from '@fam/domain/api/references';
import { approveTransfer, rejectTransfer, requestTransfer } from '@fam/domain/api/transfers';
import { booksOf } from '@fam/domain/people/records';
import { LISTS } from '@fam/domain/references/records';
import { beforeEach, expect, test } from 'vitest';
import { membershipsOf } from '../auth/account';
import { closeBooks } from '../testing/books';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';
import { prepareUseCheck } from './usage';

const OWN_FIELDS = {
  locations: { parentId: null },
  departments: {},
  categories: { defaultLifeMonths: 36 },
  providers: { contact: 'Ann, 555 0100', services: ['Welding', 'Lifts'] },
};

describeServer('reference lists', (server) => {
  let company: Company;
  beforeEach(async () => void (company = await server.company()));

  const addLocation = (name: string, parent?) =>
    company.admin.call(api.createLocation, { body: { name, parentId: parent?.id } });
  const editLocation = (params, body) => company.admin.attempt(api.editLocation, { params, body });
  const remove = async (list: string, params) =>
    (await company.admin.attempt(api.LIST_ENDPOINTS[list].remove, { params })).body;
  const transfer = (asset, fields) =>
    company.technician.call(requestTransfer, {
      body: {
        assetId: asset.id,
        version: asset.version,
        reason: 'Needed',
        effectiveDate: '2025-03-01',
        ...fields,
      },
    });

  test.each(LISTS)('%s are added, renamed and deleted, each with its event', async (list) => {
    const { admin, manager, viewer } = company;
    const endpoints = api.LIST_ENDPOINTS[list];
    const body = { name: ' Köln ', ...OWN_FIELDS[list] };
    expect((await manager.attempt(endpoints.create, { body })).status).toBe(403);
    const entry = await admin.call(endpoints.create, { body });
    expect(entry).toMatchObject({ ...OWN_FIELDS[list], name: 'Köln', archived: false });
    expect((await viewer.call(api.getReferences))[list]).toContainEqual(entry);

    const twin = await admin.attempt(endpoints.create, { body: { ...body, name: 'KO\u0308LN' } });
    expect(twin).toMatchObject({ status: 409, body: { code: 'duplicate', field: 'name' } });

    await admin.call(endpoints.edit, { params: entry, body });
    await admin.call(endpoints.edit, { params: entry, body: { name: 'KÖLN' } });
    expect((await viewer.call(endpoints.list)).items).toContainEqual({ ...entry, name: 'KÖLN' });

    expect(await remove(list, entry)).toEqual({ outcome: 'deleted' });
    expect((await viewer.call(endpoints.list)).items.map(({ id }) => id)).not.toContain(entry.id);
    const events = await server.db
      .selectFrom('events')
      .select('type')
      .where('orgId', '=', company.org.id)
      .where('kind', '=', 'list')
      .orderBy('seq')
      .execute();
    expect(events.map(({ type }) => type)).toEqual(['list.created', 'list.edited', 'list.deleted']);
  });

  test('an entry in use is archived, takes no new assets, and can be restored', async () => {
    const { admin, location, department, category } = company;
    await company.addAsset();
    for (const [list, entry] of Object.entries({
      locations: location,
      departments: department,
      categories: category,
    }))
      expect(await remove(list, entry)).toEqual({ outcome: 'archived' });
    await expect(company.addAsset()).rejects.toThrow('archived');
    await expect(addLocation('plant')).rejects.toThrow('Restore it');

    const body = { archived: false };
    await admin.call(api.editLocation, { params: location, body });
    await admin.call(api.editDepartment, { params: department, body });
    await admin.call(api.editCategory, { params: category, body });
    expect(await company.addAsset()).toMatchObject({ locationId: location.id });
  });

  test.each([
    ['departments', 'departmentId'],
    ['categories', 'categoryId'],
  ] as const)('an asset added while one of the %s is being removed counts as use', async (list, column) => {
    const { services } = server;
    const [{ member, org }] = await membershipsOf(server.db, company.admin.member.userId);
    const scope = { services, db: server.db, org, member, books: booksOf(org, services.now()) };
    const isInUse = await prepareUseCheck(scope, list, company.assetBody()[column]);
    expect(await isInUse(scope)).toBe(false);
    await company.addAsset();
    expect(await isInUse(scope)).toBe(true);
  });

  test('history counts as use', async () => {
    const [yard, shed] = [await addLocation('Yard'), await addLocation('Shed')];
    const asset = await company.addAsset();
    await company.manager.call(rejectTransfer, {
      params: await transfer(asset, { toLocationId: shed.id }),
      body: {},
    });
    const move = await transfer(await company.readAsset(asset.id), { toLocationId: yard.id });
    await company.manager.call(approveTransfer, { params: move, body: {} });
    expect(await remove('locations', shed)).toEqual({ outcome: 'archived' });
    expect(await remove('locations', company.location)).toEqual({ outcome: 'archived' });
  });

  test('an audit of an empty location counts as use', async () => {
    await company.auditor.call(openAudit, {
      body: { name: 'Spot check', locationIds: [company.location.id] },
    });
    expect(await remove('locations', company.location)).toEqual({ outcome: 'archived' });
  });

  test('a name repeats only under another parent, and a move cannot make a cycle', async () => {
    const hall = await addLocation('Hall', company.location);
    const room = await addLocation('Hall', hall);
    expect((await editLocation(room, { parentId: company.location.id })).body.code).toBe('duplicate');
    for (const parent of [company.location, room])
      expect(await editLocation(company.location, { parentId: parent.id })).toMatchObject({
        status: 400,
        body: { field: 'parentId' },
      });
    expect((await editLocation(room, { parentId: null })).body).toMatchObject({
      parentId: null,
      name: 'Hall',
    });
  });

  test('two simultaneous moves cannot make a cycle between them', async () => {
    const [a, b] = [await addLocation('A'), await addLocation('B')];
    const answers = await Promise.all([
      editLocation(a, { parentId: b.id }),
      editLocation(b, { parentId: a.id }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test('the depth limit holds for a new location and for a moved branch', async () => {
    const levels = [company.location];
    while (levels.length < 10) levels.push(await addLocation('Inner', levels.at(-1)));
    await expect(addLocation('Too deep', levels[9])).rejects.toThrow('at most 10 levels');
    const branch = await addLocation('Branch');
    await addLocation('Leaf', branch);
    expect((await editLocation(branch, { parentId: levels[8].id })).body.message).toContain('10 levels');
    expect((await editLocation(branch, { parentId: levels[7].id })).status).toBe(200);
  });

  test('a current location is never inside an archived one', async () => {
    const room = await addLocation('Room', company.location);
    await company.addAsset({ locationId: room.id });
    expect((await remove('locations', company.location)).message).toContain('still contains Room');
    expect(await remove('locations', room)).toEqual({ outcome: 'archived' });
    expect(await remove('locations', company.location)).toEqual({ outcome: 'archived' });
    expect((await editLocation(room, { archived: false })).body.message).toBe(
      'Plant is archived. Restore it first.',
    );
  });

  test('closed books hold a location in place only if it had assets by then', async () => {
    const [site, yard, shed] = [
      await addLocation('Site'),
      await addLocation('Yard'),
      await addLocation('Shed'),
    ];
    const bay = await addLocation('Bay', shed);
    await company.addAsset({ locationId: bay.id });
    const move = await transfer(await company.addAsset(), { toLocationId: yard.id });
    await company.manager.call(approveTransfer, { params: move, body: {} });

    await closeBooks(server, company, '2024-12-31');
    const moveToSite = async (location) => (await editLocation(location, { parentId: site.id })).body;
    expect((await moveToSite(shed)).code).toBe('books_closed');
    expect((await moveToSite(company.location)).code).toBe('books_closed');
    expect((await moveToSite(yard)).parentId).toBe(site.id);
    await closeBooks(server, company, '2025-03-01');
    expect((await editLocation(yard, { parentId: null })).body.code).toBe('books_closed');
    expect((await editLocation(yard, { name: 'North yard' })).status).toBe(200);
  });

  test("another organization's location cannot be a parent", async () => {
    const other = await server.company();
    const body = { name: 'Annex', parentId: other.location.id };
    expect((await company.admin.attempt(api.createLocation, { body })).status).toBe(404);
    expect((await editLocation(company.location, body)).status).toBe(404);
  });
});
