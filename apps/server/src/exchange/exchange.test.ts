import { reviseValue } from '@fam/domain/api/assets';
import * as api from '@fam/domain/api/exchange';
import { getReferences } from '@fam/domain/api/references';
import { listAssets } from '@fam/domain/api/register';
import { reportSummary } from '@fam/domain/api/reports';
import { fixture, readFile } from '@fam/domain/csv/testing/read-file';
import { beforeEach, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';

describeServer('import and export', (server) => {
  let company: Company;
  beforeEach(async () => void (company = await server.company()));

  const valid = { name: 'Saw', purchaseDate: '2020-01-15', cost: '900', usefulLifeMonths: 60 };
  const numbered = (count: number) =>
    Array.from({ length: count }, (_, index) => ({ ...valid, tag: `T-${index}` }));
  const importInto = (into: Company, rows) => into.admin.call(api.importAssets, { body: { rows } });
  const assetsOf = async ({ admin }: Company) => (await admin.call(listAssets)).items;
  const eventCount = async (type) =>
    (
      await server.db
        .selectFrom('events')
        .select('id')
        .where('orgId', '=', company.org.id)
        .where('type', '=', type)
        .execute()
    ).length;

  test('saves the valid rows, each with its event, and adds the new names', async () => {
    const { rows } = readFile(fixture('ten-rows-two-bad.csv'));
    expect(await importInto(company, rows)).toEqual({ created: 8, totalCost: '81850.49', errors: [] });
    expect(await company.admin.call(reportSummary)).toMatchObject({ assetCount: 8, totalCost: '81850.49' });
    expect(await eventCount('asset.created')).toBe(8);
    const { locations } = await company.admin.call(getReferences);
    expect(locations.map(({ name }) => name)).toEqual(['Depot', 'Head office', 'Plant']);
  });

  test('lists each bad row and saves the rest', async () => {
    await company.addAsset({ tag: 'Taken' });
    const { created, errors } = await importInto(company, [
      { ...valid, row: 12, tag: 'TAKEN' },
      { ...valid, row: 13, tag: 'A', cost: 900 },
      {
        ...valid,
        row: 14,
        tag: 'A',
        usefulLifeMonths: undefined,
        category: 'machinery',
        location: 'Plant > Hall > Bay',
      },
      { ...valid, row: 15, tag: 'B', colour: 'red' },
      { ...valid, row: 16, tag: 'C\0' },
      null,
    ]);
    expect(created).toBe(1);
    expect(errors.map(({ row, field }) => [row, field])).toEqual([
      [12, 'tag'],
      [13, 'cost'],
      [15, 'colour'],
      [16, 'tag'],
      [6, 'row'],
    ]);
    expect(await company.admin.call(api.findTakenTags, { body: { tags: ['a', 'B'] } })).toEqual({
      taken: ['A'],
    });
  });

  test('two simultaneous imports of one file create each asset once', async () => {
    const replies = await Promise.all([importInto(company, numbered(20)), importInto(company, numbered(20))]);
    expect(replies.map(({ created }) => created).sort()).toEqual([0, 20]);
  });

  test('takes 5,000 rows and exports them all, and refuses one more', async () => {
    const tooMany = await company.admin.attempt(api.importAssets, { body: { rows: numbered(5_001) } });
    expect(tooMany).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('at most 5,000 rows') },
    });
    expect((await importInto(company, numbered(5_000))).created).toBe(5_000);
    expect((await company.admin.call(api.exportAssets)).trim().split('\r\n')).toHaveLength(5_001);
  });

  test('saves nothing when the whole is refused', async () => {
    const rows = numbered(1_001).map((row) => ({ ...row, cost: '9999999999999.99', location: 'Vault' }));
    expect((await company.admin.attempt(api.importAssets, { body: { rows } })).body.message).toContain(
      '18 digits',
    );
    expect(await assetsOf(company)).toEqual([]);
    expect((await company.admin.call(getReferences)).locations).toHaveLength(1);
  });

  test('an asset export imports back to the same fields', async () => {
    await importInto(company, [
      ...readFile(fixture('text-stays-text.csv')).rows,
      {
        ...valid,
        tag: '-1',
        location: 'Plant > Hall 2',
        inServiceDate: '2020-03-01',
        openingDate: '2025-12-31',
        openingBookValue: '300',
        remainingLifeMonths: 30,
        serial: '+0042',
        supplier: '@acme',
        invoiceRef: "'=1",
        warrantyEnd: '2030-01-01',
        custodian: 'Zoë',
        usageUnit: 'km',
        condition: 'poor',
      },
    ]);
    const file = await company.admin.call(api.exportAssets);
    expect(file).toMatch(/^\ufeffTag,Name,/);
    expect(file).toContain("000123,'=SUM(A1:A9),");

    const other = await server.company();
    expect(await importInto(other, readFile(file).rows)).toMatchObject({ created: 3, errors: [] });
    expect(await other.admin.call(api.exportAssets)).toBe(file);
    expect(await assetsOf(other)).toMatchObject([
      {
        tag: '-1',
        serial: '+0042',
        invoiceRef: "'=1",
        revisions: [{ bookValue: '300.00', usefulLifeMonths: 99 }],
      },
      { tag: '000123', name: '=SUM(A1:A9)', notes: '<b>not bold</b>' },
      { tag: '1E5', name: 'Pump, 3" Süd', notes: 'two\nlines', cost: '7450.00' },
    ]);
  });

  test('a revised asset keeps its book value through an export and an import', async () => {
    const asset = await company.addAsset();
    const revision = {
      effectiveDate: '2025-02-20',
      usefulLifeMonths: 97,
      salvageValue: '500',
      reason: 'Overhaul',
    };
    await company.admin.call(reviseValue, { params: asset, body: { version: 1, ...revision } });
    const other = await server.company();
    await importInto(other, readFile(await company.admin.call(api.exportAssets)).rows);
    const [copy] = await assetsOf(other);
    for (const day of ['2025-02-20', '2028-07-01', '2040-01-01'])
      expect((await other.readAsset(copy.id, day)).bookValue).toBe(
        (await company.readAsset(asset.id, day)).bookValue,
      );
  });
});
