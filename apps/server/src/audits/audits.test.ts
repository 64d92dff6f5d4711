import { editAsset } from '@fam/domain/api/assets';
import * as api from '@fam/domain/api/audits';
import { approveDisposal, requestDisposal } from '@fam/domain/api/disposals';
import { REPORT_ENDPOINTS } from '@fam/domain/api/reports';
import { beforeEach, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer('audits', (server) => {
  let company: Company;
  let assets: any[];
  beforeEach(async () => {
    company = await server.company();
    assets = [];
    for (const name of ['Lathe', 'Fräse', '100% saw']) assets.push(await company.addAsset({ name }));
  });

  const open = (locationIds = [company.location.id]) =>
    company.auditor.call(api.openAudit, { body: { name: 'Year-end count', locationIds } });
  const mark = (audit, body) => company.auditor.call(api.markAuditLine, { params: audit, body });
  const close = (audit) => company.auditor.call(api.closeAudit, { params: audit, body: {} });
  const linesOf = async (audit, query = {}) =>
    (await company.auditor.call(api.listAuditLines, { params: audit, query })).items;
  const resultsOf = async (audit) => (await linesOf(audit)).map(({ tag, result }) => `${tag} ${result}`);
  const rename = (asset, fields) =>
    company.manager.call(editAsset, { params: asset, body: { version: asset.version, ...fields } });
  const askDisposal = ({ id, version }) =>
    company.manager.call(requestDisposal, {
      body: { assetId: id, version, method: 'sale', date: '2025-05-20', recoveredAmount: '1' },
    });
  const dispose = async (asset) =>
    company.admin.call(approveDisposal, { params: await askDisposal(asset), body: {} });
  const eventsOf = async ({ id }) =>
    (
      await server.db.selectFrom('events').select('type').where('assetId', '=', id).orderBy('seq').execute()
    ).map(({ type }) => type);

  test('in a room of three, four scans of one, one of a second and a stranger give 67%', async () => {
    const audit = await open();
    for (const tag of ['A-0001', 'a-0001', 'A-0001', 'A-0001', 'A-0002', 'X-9'])
      await mark(audit, { tag, result: 'found' });
    const renaming = { params: audit, body: { name: 'Room count' } };
    await company.auditor.call(api.renameAudit, renaming);
    expect(await close(audit)).toMatchObject({
      name: 'Room count',
      status: 'closed',
      reportFileId: audit.id,
      counts: { found: 2, missing: 1, unexpected: 1, unchecked: 0 },
      foundRate: 2 / 3,
    });
    expect(await resultsOf(audit)).toEqual([
      'A-0001 found',
      'A-0002 found',
      'A-0003 missing',
      'X-9 unexpected',
    ]);
    expect((await company.auditor.attempt(api.renameAudit, renaming)).status).toBe(409);
  });

  test('expects the active assets of a location and those inside it, and lists pending ones apart', async () => {
    const room = await company.addEntry('locations', { name: 'Room 1', parentId: company.location.id });
    const depot = await company.addEntry('locations', { name: 'Depot' });
    await company.addAsset({ tag: 'IN', locationId: room.id });
    await company.addAsset({ tag: 'OUT', locationId: depot.id });
    await askDisposal(assets[1]);
    await dispose(assets[2]);
    const audit = await open([company.location.id, room.id]);
    expect(await linesOf(audit)).toMatchObject([
      { tag: 'A-0001', result: 'unchecked' },
      { tag: 'A-0002', result: 'not_counted', assetStatus: 'pending_disposal' },
      { tag: 'IN', result: 'unchecked', location: 'Plant › Room 1' },
    ]);
    expect((await close(audit)).counts).toMatchObject({ missing: 2, not_counted: 1 });
    expect((await company.readAsset(assets[1].id)).missingSince).toBeNull();
  });

  test('pages, filters and searches its lines', async () => {
    const audit = await open();
    await mark(audit, { assetId: assets[0].id, result: 'missing' });
    const first = await company.manager.call(api.listAuditLines, { params: audit, query: { limit: 2 } });
    const tagsOf = async (query) => (await linesOf(audit, query)).map(({ tag }) => tag);
    expect(await tagsOf({ cursor: first.nextCursor })).toEqual(['A-0003']);
    expect(await tagsOf({ result: 'missing' })).toEqual(['A-0001']);
    expect(await tagsOf({ q: 'FRASE a-0' })).toEqual(['A-0002']);
    expect(await tagsOf({ q: '%' })).toEqual(['A-0003']);
  });

  test('lists audits from the latest, a page at a time', async () => {
    const [older, newer] = [await open(), await open()];
    await mark(older, { tag: 'A-0001', result: 'found' });
    const first = await company.manager.call(api.listAudits, { query: { limit: 1 } });
    const second = await company.manager.call(api.listAudits, { query: { cursor: first.nextCursor } });
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([newer.id, older.id]);
  });

  test('finds a line by its old tag or its new one', async () => {
    const audit = await open();
    await rename(assets[0], { tag: 'NEW' });
    const byOld = await mark(audit, { tag: 'A-0001', result: 'found' });
    expect(await mark(audit, { tag: 'new', result: 'found' })).toEqual(byOld);
  });

  test('an unexpected asset stays where it is registered, and a mistaken one can be taken back', async () => {
    const depot = await company.addEntry('locations', { name: 'Depot' });
    const audit = await open([depot.id]);
    expect(await mark(audit, { tag: 'A-0001', result: 'found' })).toMatchObject({
      assetId: assets[0].id,
      location: 'Plant',
    });
    await mark(audit, { tag: 'TYPO', result: 'found' });
    await mark(audit, { tag: 'typo', result: 'unchecked' });
    expect(await close(audit)).toMatchObject({ counts: { unexpected: 1 }, foundRate: null });
    expect(await resultsOf(audit)).toEqual(['A-0001 unexpected']);
    expect(await company.readAsset(assets[0].id)).toEqual(assets[0]);
  });

  test('closing writes conditions, and flags the missing until a later audit finds them', async () => {
    server.setClock('2026-03-01T12:00:00Z');
    const first = await open();
    await mark(first, { assetId: assets[0].id, condition: 'poor', note: 'Rust' });
    await mark(first, { assetId: assets[2].id, condition: 'broken' });
    expect((await company.readAsset(assets[0].id)).condition).toBe('good');
    await dispose(assets[2]);
    await close(first);
    expect(await Promise.all(assets.map(({ id }) => company.readAsset(id)))).toMatchObject([
      { condition: 'poor', missingSince: null, version: 2 },
      { missingSince: '2026-03-01', version: 1 },
      { condition: 'good', status: 'disposed' },
    ]);
    expect(await eventsOf(assets[0])).toEqual(['asset.created', 'audit.found', 'condition.recorded']);

    server.setClock('2026-03-05T12:00:00Z');
    await close(await open());
    expect((await company.readAsset(assets[1].id)).missingSince).toBe('2026-03-01');
    const third = await open();
    await mark(third, { tag: 'A-0002', result: 'found' });
    await close(third);
    expect((await company.readAsset(assets[1].id)).missingSince).toBeNull();
  });

  test('two simultaneous closes leave one winner, and a later mark is refused', async () => {
    const audit = await open();
    const closes = await Promise.all(
      [company.auditor, company.admin].map((who) => who.attempt(api.closeAudit, { params: audit, body: {} })),
    );
    expect(closes.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await eventsOf(assets[0])).toEqual(['asset.created', 'audit.missing']);
    const late = await company.auditor.attempt(api.markAuditLine, {
      params: audit,
      body: { tag: 'A-0001', result: 'found' },
    });
    expect(late).toMatchObject({
      status: 409,
      body: { code: 'wrong_state', message: 'The audit "Year-end count" is already closed.' },
    });
  });

  test('the report of a closed audit stays as it was', async () => {
    const audit = await open();
    await mark(audit, { tag: 'A-0001', condition: 'fair', note: '=loose belt' });
    await close(audit);
    const query = { auditId: audit.id };
    const csv = await company.viewer.call(REPORT_ENDPOINTS.audit.csv, { query });
    expect(csv).toContain("A-0001,Lathe,Plant,Found,Active,Fair,'=loose belt");
    await rename(await company.readAsset(assets[0].id), { tag: 'NEW', name: 'Other' });
    expect(await company.viewer.call(REPORT_ENDPOINTS.audit.csv, { query })).toBe(csv);
    expect(await company.viewer.call(REPORT_ENDPOINTS.audit.table, { query })).toMatchObject({
      headline: [
        { label: 'Found-rate', value: 1 / 3 },
        { value: 1 },
        { value: 2 },
        { value: 0 },
        { value: 0 },
      ],
      subtotals: [
        { label: 'Missing', rowCount: 2 },
        { label: 'Found', rowCount: 1 },
      ],
    });
  });
});
