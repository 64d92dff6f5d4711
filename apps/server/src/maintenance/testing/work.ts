import { logUsage } from '@fam/domain/api/assets';
import { createPlan } from '@fam/domain/api/plans';
import { createProvider } from '@fam/domain/api/references';
import { createOrder } from '@fam/domain/api/service-orders';
import { completeTask, getTask, listTasks } from '@fam/domain/api/tasks';
import type { Company } from '../../testing/company';
import type { TestServer } from '../../testing/server';

export const TODAY = '2026-10-20';

/** A company with one metered asset, at noon UTC on `TODAY`, and short ways to give it work. */
export async function workshop(server: TestServer, organization = {}) {
  server.setClock(`${TODAY}T12:00:00Z`);
  const company: Company = await server.company(organization);
  const { manager, admin } = company;
  const asset = await company.addAsset({ usageUnit: 'hours' });
  const provider = await admin.call(createProvider, { body: { name: 'Fixit' } });
  const planBody = (fields = {}) => ({
    assetId: asset.id,
    title: 'Change oil',
    intervalDays: 30,
    nextDue: TODAY,
    leadDays: 3,
    ...fields,
  });
  const orderBody = (fields = {}) => ({
    assetId: asset.id,
    providerId: provider.id,
    scheduledDate: TODAY,
    description: 'Overhaul',
    estCost: '500',
    ...fields,
  });

  return {
    ...company,
    asset,
    provider,
    planBody,
    orderBody,
    plan: (fields = {}) => manager.call(createPlan, { body: planBody(fields) }),
    order: (fields = {}) => manager.call(createOrder, { body: orderBody(fields) }),
    task: (id: string) => manager.call(getTask, { params: { id } }),
    complete: (id: string, body = {}) => manager.call(completeTask, { params: { id }, body }),
    openTasks: async (query = {}) => (await manager.call(listTasks, { query })).items,
    read: (reading: number, date = TODAY) =>
      manager.call(logUsage, { params: asset, body: { date, reading } }),
    async events() {
      const rows = await server.db
        .selectFrom('events')
        .selectAll()
        .where('assetId', '=', asset.id)
        .orderBy('seq')
        .execute();
      return rows.slice(1).map((row) => ({
        ...row,
        before: JSON.parse(row.before ?? 'null'),
        after: JSON.parse(row.after ?? 'null'),
      }));
    },
  };
}

export type Workshop = Awaited<ReturnType<typeof workshop>>;
