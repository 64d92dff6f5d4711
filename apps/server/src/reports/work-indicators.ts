import { foundRateOf } from '@fam/domain/audits/records';
import type { Day } from '@fam/domain/day';
import { Sum, toDecimal } from '@fam/domain/money';
import { twelveMonthsEnding } from '@fam/domain/reports/periods';
import { taskTotals } from '../maintenance/task-totals';
import type { Scope } from '../scope';
import { closedAudits, completedTasks, countedAssets, overdueTasks } from './work-records';

export interface WorkTotals {
  overdue: number;
  cost: bigint;
  found: number;
  missing: number;
}

/** From the daily totals of tasks and each audit's own counts, so the same at any size. */
export async function wholeWork(caller: Scope, day: Day): Promise<WorkTotals> {
  const period = twelveMonthsEnding(day);
  const [tasks, audits] = await Promise.all([
    taskTotals(caller.db, caller.org.id, period.from, day),
    closedAudits(caller, period),
  ]);
  const total = (result: 'found' | 'missing') => audits.reduce((sum, audit) => sum + audit[result], 0);
  return { ...tasks, found: total('found'), missing: total('missing') };
}

export async function scopedWork(
  caller: Scope,
  day: Day,
  inScope: (assetId: string) => boolean,
): Promise<WorkTotals> {
  const period = twelveMonthsEnding(day);
  const counts = { overdue: 0, found: 0, missing: 0 };
  const cost = new Sum();
  for await (const batch of overdueTasks(caller, day))
    for (const { assetId } of batch) if (inScope(assetId)) counts.overdue++;
  for await (const batch of completedTasks(caller, period))
    for (const task of batch) if (inScope(task.assetId)) cost.add(task.cost ?? 0);
  for (const audit of await closedAudits(caller, period))
    for await (const batch of countedAssets(caller, audit.id))
      for (const { assetId, result } of batch) if (inScope(assetId)) counts[result]++;
  return { ...counts, cost: cost.total };
}

export const workIndicators = (totals: WorkTotals, currency: string) => ({
  overdueTasks: totals.overdue,
  maintenanceCost12m: toDecimal(totals.cost, currency),
  auditFoundRate: foundRateOf(totals),
});
