import { deleteAsset, editAsset, withdrawRevision } from '@fam/domain/api/assets';
import { closeAudit, markAuditLine, openAudit } from '@fam/domain/api/audits';
import { createPlan, stopPlan } from '@fam/domain/api/plans';
import { completeTask } from '@fam/domain/api/tasks';
import { CONDITIONS } from '@fam/domain/assets/asset';
import { addDays } from '@fam/domain/day';
import { toDecimal } from '@fam/domain/money';
import fc from 'fast-check';
import type { TestServer } from '../../testing/server';
import { actionsOf } from './actions';

const KINDS = {
  ...{ buy: 6, correct: 3, revise: 4, withdraw: 1, remove: 1 },
  ...{ transfer: 5, dispose: 2, plan: 2, complete: 3, stop: 1, audit: 1 },
};

/** Mostly small, and now and then at the limit, so that a few of them add up past 2^53. */
const amount = fc.oneof(
  { weight: 1, arbitrary: fc.nat(9) },
  { weight: 6, arbitrary: fc.nat(50_000_000) },
  { weight: 1, arbitrary: fc.constant(999_999_999_999_999) },
);

const step = fc.record({
  kind: fc.oneof(
    ...Object.entries(KINDS).map(([kind, weight]) => ({ weight, arbitrary: fc.constant(kind) })),
  ),
  wait: fc.nat(40),
  ago: fc.nat(500),
  pick: fc.nat(1_000),
  other: fc.nat(1_000),
  amount,
  percent: fc.nat(100),
  life: fc.integer({ min: 1, max: 72 }),
});

export const histories = fc.noBias(fc.array(step, { minLength: 70, maxLength: 70 }));

const money = (minor: number) => toDecimal(minor, 'USD');
const part = (decimal: string, percent: number) =>
  money(Math.floor((Number(decimal.replace('.', '')) / 100) * percent));

/** Plays a history through the API on a moving clock, and keeps its own account of what happened. */
export async function playHistory(
  server: TestServer,
  steps,
  afterStep: (company, at: number) => Promise<void>,
) {
  const company = await server.company({ fiscalStartMonth: 4 });
  const { manager, admin } = company;
  const act = actionsOf(company);
  const hall = await company.addEntry('locations', { name: 'Hall', parentId: company.location.id });
  const locations = [company.location, hall, await company.addEntry('locations', { name: 'Depot' })];
  const departments = [company.department, await company.addEntry('departments', { name: 'Sales' })];
  const categories = [
    company.category,
    await company.addEntry('categories', { name: 'IT', defaultLifeMonths: 36 }),
  ];
  const ids: string[] = [];
  const account = { transfers: [], disposals: [], plans: [], audits: [] };
  let today = '2023-01-28';

  async function play({ kind, ago, pick, other, amount, percent, life }) {
    const oneOf = (list, at = other) => list[at % list.length];
    const terms = {
      cost: money(amount),
      salvageValue: part(money(amount), percent % 30),
      usefulLifeMonths: life,
      purchaseDate: addDays(today, -ago * (1 + (pick % 5))),
      inServiceDate: pick % 7 === 0 ? addDays(today, 45) : null,
      categoryId: oneOf(categories, pick).id,
      condition: oneOf(CONDITIONS),
    };
    if (kind === 'buy' || ids.length === 0) {
      const place = { locationId: oneOf(locations).id, departmentId: oneOf(departments).id };
      return ids.push((await company.addAsset({ ...terms, ...place })).id);
    }
    const asset = await company.readAsset(oneOf(ids, pick));
    const { version } = asset;
    const day = addDays(today, -(ago % 90));
    const plan = account.plans.filter(({ stopped }) => !stopped).at(-1 - (other % 2));

    if (kind === 'correct') await manager.call(editAsset, { params: asset, body: { version, ...terms } });
    if (kind === 'revise') {
      const bookValue = other % 2 ? part(asset.cost, percent) : null;
      await act.revise(asset, {
        effectiveDate: day,
        usefulLifeMonths: life + 24,
        salvageValue: '0',
        bookValue,
      });
    }
    if (kind === 'withdraw' && asset.revisions.length > 0)
      await manager.call(withdrawRevision, {
        params: { id: asset.id, revisionId: asset.revisions.at(-1).id },
        query: { version },
      });
    if (kind === 'remove') {
      await manager.call(deleteAsset, { params: await company.readAsset(ids.at(-1)), query: { version: 1 } });
      ids.pop();
    }
    if (kind === 'transfer')
      account.transfers.push(
        await act.transfer(asset, {
          toLocationId: oneOf(locations).id,
          toDeptId: oneOf(departments, percent).id,
          effectiveDate: day,
        }),
      );
    if (kind === 'dispose')
      account.disposals.push(await act.dispose(asset, { date: day, recoveredAmount: money(amount) }));
    if (kind === 'plan')
      account.plans.push(
        await manager.call(createPlan, {
          body: { assetId: asset.id, title: 'Oil', intervalDays: life, nextDue: today },
        }),
      );
    if (kind === 'complete' && plan) {
      const task = await server.db
        .selectFrom('tasks')
        .select('id')
        .where('planId', '=', plan.id)
        .where('status', '=', 'open')
        .executeTakeFirst();
      if (task)
        await manager.call(completeTask, {
          params: task,
          body: { cost: money(amount), date: addDays(today, -(ago % 35)) },
        });
    }
    if (kind === 'stop' && plan) {
      plan.stopped = true;
      await manager.call(stopPlan, { params: plan, body: {} });
    }
    if (kind === 'audit') {
      const audit = await admin.call(openAudit, { body: { name: 'Count', locationIds: [asset.locationId] } });
      await admin.attempt(markAuditLine, { params: audit, body: { assetId: asset.id, result: 'found' } });
      await admin.call(closeAudit, { params: audit, body: {} });
      account.audits.push({ id: audit.id, closedOn: today });
    }
  }

  for (const [at, step] of steps.entries()) {
    today = addDays(today, step.wait);
    server.setClock(`${today}T12:00:00Z`);
    // A step that the rules refuse changes nothing, which is also worth having in a history.
    await play(step).catch((error) => {
      if (!/: (400|409) /.test(error.message)) throw error;
    });
    await afterStep(company, at);
  }

  const stored = (table) =>
    server.db.selectFrom(table).selectAll().where('orgId', '=', company.org.id).execute();
  return {
    ...{ company, today, locations, departments, categories, ...account },
    assets: await Promise.all(ids.map((id) => company.readAsset(id))),
    tasks: await stored('tasks'),
    auditLines: await stored('auditLines'),
  };
}
