import { REPORT_ENDPOINTS, reportBreakdowns, reportSummary, rollForward } from '@fam/domain/api/reports';
import { beforeAll, describe, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';
import { actionsOf, csvRecords, headlineOf, totalOf } from './testing/actions';

const YEAR = { from: '2025-01-01', to: '2025-12-31' };

describeServer('reports', (server) => {
  let company: Company;
  const table = (kind, query = {}) => company.viewer.call(REPORT_ENDPOINTS[kind].table, { query });
  const csv = async (kind, query = {}) =>
    csvRecords(await company.viewer.call(REPORT_ENDPOINTS[kind].csv, { query }));
  const summary = (query = {}) => company.viewer.call(reportSummary, { query });

  describe('of a year with a sale, a purchase, a write-down and later changes', () => {
    let d, depot;
    beforeAll(async () => {
      server.setClock('2026-03-01T12:00:00Z');
      company = await server.company();
      const act = actionsOf(company);
      depot = await company.addEntry('locations', { name: 'Depot' });
      const add = (tag, cost, salvageValue, usefulLifeMonths, purchaseDate, more = {}) =>
        company.addAsset({ tag, cost, salvageValue, usefulLifeMonths, purchaseDate, ...more });
      const a = await add('A', '12000', '2000', 60, '2024-01-15');
      await add('B', '6000', '0', 60, '2025-03-10', { condition: 'poor' });
      const c = await add('C', '3600', '0', 36, '2023-06-01');
      d = await add('D', '50000', '5000', 120, '2020-03-31', { name: '=Press, "big"' });
      await act.dispose(a, { date: '2025-05-20', recoveredAmount: '9000' });
      await act.dispose(c, { date: '2026-02-10', method: 'scrap', complianceRef: 'W-1' });
      await act.revise(d, {
        effectiveDate: '2025-06-30',
        usefulLifeMonths: 120,
        salvageValue: '5000',
        bookValue: '20000',
      });
      await act.transfer(d, { toLocationId: depot.id, effectiveDate: '2026-01-10' });
    });

    test('the roll-forward comes out as computed by hand in fractions', async () => {
      expect((await company.viewer.call(rollForward, { query: YEAR })).total).toEqual({
        ...{
          openingCost: '65600.00',
          additions: '6000.00',
          disposedCost: '12000.00',
          closingCost: '59600.00',
        },
        ...{ openingDepreciation: '25008.33', charge: '6762.29', adjustments: '6375.00' },
        ...{ disposedDepreciation: '2666.67', closingDepreciation: '35478.95' },
        ...{ openingBookValue: '40591.67', closingBookValue: '24121.05' },
      });
      expect(await csv('roll-forward', YEAR)).toMatchObject([
        { Category: 'Machinery', 'Closing book value': '24121.05' },
      ]);
    });

    test('disposals show the loss as a negative number, with both people', async () => {
      expect(await csv('disposals', YEAR)).toMatchObject([
        {
          ...{ Tag: 'A', 'Book value': '9333.33', Proceeds: '9000.00', 'Gain or loss': '-333.33' },
          ...{ 'Requested by': company.manager.email, 'Approved by': company.admin.email },
        },
      ]);
    });

    test('a January transfer does not rewrite December', async () => {
      const inDepot = { locationId: depot.id };
      expect(await csv('register', { ...inDepot, asOf: '2026-01-09' })).toEqual([]);
      expect(await csv('register', { ...inDepot, asOf: '2026-01-10' })).toMatchObject([
        { Tag: 'D', Name: `'=Press, "big"`, Location: 'Depot' },
      ]);
      expect((await csv('register', { asOf: YEAR.to })).map((line) => line.Location)).toEqual([
        'Plant',
        'Plant',
        'Plant',
      ]);
      const { trend } = await summary({ ...inDepot, asOf: '2026-01-31', months: 2 });
      expect(trend.map(({ cost }) => cost)).toEqual(['0.00', '50000.00']);
      expect(await csv('transfers', YEAR)).toEqual([]);
      expect(await csv('transfers', { to: '2026-01-10' })).toMatchObject([
        {
          Tag: 'D',
          Date: '2026-01-10',
          'From location': 'Plant',
          'To location': 'Depot',
          'Book value': '18421.05',
        },
      ]);
    });

    test('"all" starts in the month of the first purchase', async () => {
      const { trend, firstPurchaseDate } = await summary({ asOf: YEAR.to, months: 'all' });
      expect([firstPurchaseDate, trend[0].date, trend.length]).toEqual(['2020-03-31', '2020-03-31', 70]);
    });

    test('assets are banded by age and flagged for attention', async () => {
      const counts = (shares) => shares.map(({ assetCount }) => assetCount);
      const on = (asOf) => company.viewer.call(reportBreakdowns, { query: { asOf } });
      expect(counts((await on(YEAR.to)).byAge)).toEqual([1, 1, 0, 1, 0]);
      expect(counts((await on('2025-05-31')).attention)).toEqual([0, 0, 1]);
      expect(counts((await on('2025-06-01')).attention)).toEqual([0, 1, 1]);
      expect(counts((await on('2030-03-10')).attention)).toEqual([1, 1, 0]);
    });

    test("an asset's sheet has a schedule that ends at its salvage value", async () => {
      const sheet = await table('asset-sheet', { assetId: d.id });
      expect(headlineOf(sheet).Cost).toBe('50000.00');
      expect(totalOf(sheet)).toMatchObject({ Charge: '38625.00', Adjustments: '6375.00' });
      expect(sheet.rows.at(-1).cells.at(-1)).toBe('5000.00');
      expect(sheet.facts.map(({ label }) => label)).toContain('Revised on 30 Jun 2025');
      expect(await csv('asset-sheet', { assetId: d.id, by: 'month' })).toHaveLength(121);
    });

    test('a table names its scope and period, and a future date is a projection', async () => {
      expect(await table('register', { locationId: depot.id, asOf: '2999-01-01' })).toMatchObject({
        ...{ organization: 'Acme Works', currency: 'USD', scope: ['Location: Depot'] },
        ...{ period: { from: null, to: '2999-01-01' }, projected: true },
      });
    });

    test.each([
      ['/reports/roll-forward?from=2025-02-01&to=2025-01-31', 'from'],
      ['/reports/depreciation.csv?from=2000-01-01&to=2025-01-31', 'from'],
      ['/reports/summary?months=241', 'months'],
      ['/reports/register.csv?asOf=2025-02-30', 'asOf'],
      ['/reports/asset-sheet/table', 'assetId'],
    ])('%s is refused, naming %s', async (path, field) => {
      expect(await company.viewer.get(path)).toMatchObject({ status: 400, body: { field } });
    });

    test.each(['1800-01-01', '2999-12-31'])('the summary reaches to %s', async (asOf) => {
      const [whole, scoped] = [
        await summary({ asOf, months: 240 }),
        await summary({ asOf, months: 240, categoryId: company.category.id }),
      ];
      expect(whole).toEqual(scoped);
      expect(whole.totalBookValue).toBe(asOf < '2000' ? '0.00' : '5000.00');
    });
  });

  test('an empty organization has zeros, no first purchase and no found-rate', async () => {
    company = await server.company({ currency: 'JPY' });
    expect(await summary()).toMatchObject({
      assetCount: 0,
      totalCost: '0',
      firstPurchaseDate: null,
      auditFoundRate: null,
    });
    expect(await table('register')).toMatchObject({ rows: [], rowCount: 0, subtotals: [], nextCursor: null });
  });

  test('sums stay exact past 2^53', async () => {
    company = await server.company();
    const largest = '9999999999999.99';
    for (let n = 0; n < 11; n++) await company.addAsset({ cost: largest, salvageValue: largest });
    const total = '109999999999999.89';
    expect((await summary()).totalBookValue).toBe(total);
    expect((await summary({ locationId: company.location.id })).totalBookValue).toBe(total);
    expect(totalOf(await table('register'))['Book value']).toBe(total);
    expect(totalOf(await table('roll-forward'))['Closing cost']).toBe(total);
  });
});
