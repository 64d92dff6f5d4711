import { assetTotals, listAssets } from '@fam/domain/api/register';
import { REPORT_ENDPOINTS, reportBreakdowns, reportSummary, rollForward } from '@fam/domain/api/reports';
import { addDays, addMonths, monthEnd, monthStart } from '@fam/domain/day';
import { termsOf } from '@fam/domain/assets/asset';
import { MOVEMENT_KINDS } from '@fam/domain/value/movements';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { exactSum } from '../db/engine';
import { allPages } from '../register/testing/pages';
import { describeServer } from '../testing/engines';
import { LedgerChange } from '../writes/ledger';
import { csvRecords, headlineOf, totalOf } from './testing/actions';
import * as expected from './testing/expected';
import { histories, playHistory } from './testing/history';

const { sumOf } = expected;
const SEEDS = Array.from({ length: Number(process.env.TIE_OUT_HISTORIES ?? 2) }, (_, at) => at + 1);

describeServer('figures over a random history', (server) => {
  describe.each(SEEDS)('seed %i', (seed) => {
    let history, viewer, viewpoints;
    const table = (kind, query) => viewer.call(REPORT_ENDPOINTS[kind].table, { query });

    beforeAll(async () => {
      // Reading between the writes makes the index catch up many times, as it does in use.
      history = await playHistory(
        server,
        fc.sample(histories, { seed, numRuns: 1 })[0],
        async (company, at) => {
          if (at % 4 === 0)
            await company.viewer.call(reportSummary, { query: { categoryId: company.category.id } });
        },
      );
      const { company, today, locations, departments, categories, transfers, disposals } = history;
      viewer = company.viewer;
      const scopes = [
        {},
        { locationId: locations[0].id },
        { departmentId: departments[1].id, categoryId: categories[0].id },
      ];
      const days = [
        today,
        addDays(transfers.at(-1).movedOn, -1),
        disposals.at(-1).date,
        monthEnd(addMonths(today, -14)),
        addDays(today, 200),
      ];
      viewpoints = scopes.flatMap((scope) => days.map((day) => ({ scope, day })));
    });

    test('the indicators and every point of the trend are the sums over assets, tasks and audits', async () => {
      for (const { scope, day } of viewpoints) {
        const summary = await viewer.call(reportSummary, { query: { ...scope, asOf: day, months: 24 } });
        expect(summary).toMatchObject(expected.indicators(history, scope, day));
        expect(summary.yearEarlier).toMatchObject(
          expected.indicators(history, scope, summary.yearEarlier.asOf),
        );
        expect([summary.trend.length, summary.trend.at(-1).date, summary.projection[0].date]).toEqual([
          24,
          day,
          monthEnd(addDays(day, 1)),
        ]);
        for (const point of [...summary.trend, ...summary.projection]) {
          const month = expected.rollForward(history, scope, {
            from: monthStart(point.date),
            to: point.date,
          });
          const { closingBookValue: bookValue, closingCost: cost, additions, adjustments } = month;
          expect(point).toMatchObject({ bookValue, cost, additions, adjustments });
          expect(sumOf([bookValue, point.charge, adjustments, point.disposals])).toBe(
            sumOf([month.openingBookValue, additions]),
          );
        }
      }
    });

    test('each breakdown and the register add up to the indicators', async () => {
      for (const { scope, day } of viewpoints) {
        const query = { ...scope, asOf: day };
        const whole = expected.indicators(history, scope, day);
        const { asOf: _, attention: __, ...breakdowns } = await viewer.call(reportBreakdowns, { query });
        for (const shares of Object.values<any>(breakdowns)) {
          expect(sumOf(shares.map((share) => share.totalBookValue))).toBe(whole.totalBookValue);
          expect(shares.reduce((sum, share) => sum + share.assetCount, 0)).toBe(whole.assetCount);
        }
        const register = await table('register', query);
        expect(totalOf(register)).toMatchObject({
          Cost: whole.totalCost,
          'Book value': whole.totalBookValue,
        });
        expect(sumOf(register.subtotals.map(({ cells }) => cells.at(-1)))).toBe(whole.totalBookValue);
        const lines = csvRecords(await viewer.call(REPORT_ENDPOINTS.register.csv, { query }));
        expect([lines.length, sumOf(lines.map((line) => line['Book value']))]).toEqual([
          whole.assetCount,
          whole.totalBookValue,
        ]);
      }
    });

    test('each bar and each line that needs attention opens the assets that add up to it', async () => {
      for (const { scope, day } of [viewpoints[0], viewpoints[6]]) {
        const { asOf: _, ...breakdowns } = await viewer.call(reportBreakdowns, {
          query: { ...scope, asOf: day },
        });
        for (const { filter, assetCount, totalCost, totalBookValue } of Object.values<any>(
          breakdowns,
        ).flat()) {
          const assets = await allPages(viewer, listAssets, filter);
          expect([assets.length, sumOf(assets.map(({ bookValue }) => bookValue))]).toEqual([
            assetCount,
            totalBookValue,
          ]);
          expect(await viewer.call(assetTotals, { query: filter })).toEqual({
            count: assetCount,
            heldCount: assetCount,
            totalCost,
            totalBookValue,
          });
        }
      }
    });

    test('the records behind the task and audit indicators add up to them', async () => {
      for (const { scope, day } of viewpoints) {
        const query = { ...scope, asOf: day };
        const whole = expected.indicators(history, scope, day);
        expect((await table('overdue-tasks', query)).rowCount).toBe(whole.overdueTasks);
        expect(totalOf(await table('maintenance-cost', query)).Cost).toBe(whole.maintenanceCost12m);
        expect(headlineOf(await table('found-rate', query))['Found-rate']).toBe(whole.auditFoundRate);
      }
    });

    test('the roll-forward ties to the assets, and to the additions, depreciation and disposals', async () => {
      for (const { scope, day } of viewpoints) {
        const query = { ...scope, from: addDays(day, -400), to: day };
        const { rows, total } = await viewer.call(rollForward, { query });
        expect(total).toMatchObject(expected.rollForward(history, scope, query));
        for (const row of rows)
          expect(row).toMatchObject(
            expected.rollForward(history, { ...scope, categoryId: row.categoryId }, query),
          );
        expect(totalOf(await table('additions', query)).Cost).toBe(total.additions);
        expect(totalOf(await table('depreciation', query))).toMatchObject({
          Charge: total.charge,
          Adjustments: total.adjustments,
        });
        expect(totalOf(await table('disposals', query))).toMatchObject({
          Cost: total.disposedCost,
          'Accumulated depreciation': total.disposedDepreciation,
        });
      }
    });

    test('the stored ledger is the sum of the movements of the assets as they now are', async () => {
      const recomputed = new LedgerChange();
      for (const asset of history.assets) recomputed.add(termsOf(asset, 'USD'));
      const stored = await server.db
        .selectFrom('ledger')
        .select(['orgId', 'day', ...MOVEMENT_KINDS.map((kind) => exactSum(kind).as(kind))])
        .where('orgId', '=', history.company.org.id)
        .groupBy(['orgId', 'day'])
        .orderBy('day')
        .execute();
      const lines = (days) =>
        days.map((day) => [day.day, ...MOVEMENT_KINDS.map((kind) => day[kind])].join()).sort();
      expect(lines(stored).filter((line) => !/^[\d-]+(,0)+$/.test(line))).toEqual(
        lines(recomputed.rows(history.company.org.id)),
      );
    });

    test('each period of the whole organization opens where the one before closed', async () => {
      let before = { closingCost: '0.00', closingDepreciation: '0.00' };
      for (let from = '2015-01-01'; from < '2029'; from = addDays(from, 333)) {
        const { total } = await viewer.call(rollForward, { query: { from, to: addDays(from, 332) } });
        expect(total).toMatchObject({
          openingCost: before.closingCost,
          openingDepreciation: before.closingDepreciation,
        });
        before = total;
      }
    });
  });
});
