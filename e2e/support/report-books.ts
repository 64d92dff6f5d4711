import { reviseValue } from '@fam/domain/api/assets';
import { closeAudit, markAuditLine, openAudit } from '@fam/domain/api/audits';
import { approveDisposal, requestDisposal } from '@fam/domain/api/disposals';
import { importAssets } from '@fam/domain/api/exchange';
import { createPlan } from '@fam/domain/api/plans';
import { completeTask, listTasks } from '@fam/domain/api/tasks';
import { approveTransfer, requestTransfer } from '@fam/domain/api/transfers';
import type { Company } from '@fam/server/testing/company';

/**
 * Four assets whose 2025 was worked out apart from the product: book value 40,591.67 to 24,121.05.
 * A is sold in May 2025, B is bought in March, D is written down in June, and C moves in January 2026.
 */
export async function seedYear(
  company: Company,
  names = { a: 'Lathe', b: 'Drill', c: 'Desk', d: 'Truck', depot: 'Depot' },
) {
  const { admin, manager } = company;
  const vehicles = await company.addEntry('categories', { name: 'Vehicles', defaultLifeMonths: 120 });
  const depot = await company.addEntry('locations', { name: names.depot });
  const add = (
    tag: string,
    name: string,
    cost: string,
    salvageValue: string,
    usefulLifeMonths: number,
    purchaseDate: string,
    more = {},
  ) => company.addAsset({ tag, name, cost, salvageValue, usefulLifeMonths, purchaseDate, ...more });
  const a = await add('A-1', names.a, '12000', '2000', 60, '2024-01-15');
  const b = await add('B-1', names.b, '6000', '0', 60, '2025-03-10', { condition: 'poor' });
  const c = await add('C-1', names.c, '3600', '0', 36, '2023-06-01');
  const d = await add('D-1', names.d, '50000', '5000', 120, '2020-03-31', {
    categoryId: vehicles.id,
    locationId: depot.id,
  });

  const sale = await manager.call(requestDisposal, {
    body: { assetId: a.id, version: a.version, method: 'sale', date: '2025-05-20', recoveredAmount: '9000' },
  });
  await admin.call(approveDisposal, { params: { id: sale.id }, body: {} });
  await manager.call(reviseValue, {
    params: { id: d.id },
    body: {
      version: d.version,
      effectiveDate: '2025-06-30',
      usefulLifeMonths: 120,
      salvageValue: '5000',
      bookValue: '20000',
      reason: 'Flood',
    },
  });
  const move = await manager.call(requestTransfer, {
    body: {
      assetId: c.id,
      version: c.version,
      toLocationId: depot.id,
      reason: names.a,
      effectiveDate: '2026-01-10',
    },
  });
  await admin.call(approveTransfer, { params: { id: move.id }, body: {} });
  return { a, b, c, d, vehicles, depot };
}

export type Year = Awaited<ReturnType<typeof seedYear>>;

/** One overdue task, one completed today for 150.25, and an audit of the depot that finds one asset of two. */
export async function seedWork({ admin }: Company, { b, d, depot }: Year) {
  for (const [asset, title] of [
    [b, 'Oil change'],
    [d, 'Brake check'],
  ] as const)
    await admin.call(createPlan, {
      body: { assetId: asset.id, title, intervalDays: 90, nextDue: '2026-01-05' },
    });
  const { items } = await admin.call(listTasks, { query: { assetId: b.id } });
  await admin.call(completeTask, { params: { id: items[0].id }, body: { cost: '150.25' } });
  const audit = await admin.call(openAudit, { body: { name: 'Depot count', locationIds: [depot.id] } });
  await admin.call(markAuditLine, { params: { id: audit.id }, body: { assetId: d.id, result: 'found' } });
  await admin.call(closeAudit, { params: { id: audit.id }, body: {} });
  return audit;
}

/** Assets N-0001 onwards, in two categories, that never lose value. */
export async function seedMany({ admin }: Company, count: number, cost = '100') {
  const rows = Array.from({ length: count }, (_, index) => ({
    row: index + 2,
    tag: `N-${String(index + 1).padStart(4, '0')}`,
    name: `Plot ${index + 1}`,
    category: index < count / 2 ? 'Fields' : 'Woods',
    purchaseDate: '2020-01-01',
    cost,
    salvageValue: cost,
    usefulLifeMonths: 12,
  }));
  const { errors } = await admin.call(importAssets, { body: { rows } });
  if (errors.length > 0) throw new Error(errors[0].message);
}
