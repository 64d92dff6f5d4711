import { foundRateOf } from '@fam/domain/audits/records';
import type { Day } from '@fam/domain/day';
import { Sum, toDecimal } from '@fam/domain/money';
import { twelveMonthsEnding, yearBefore } from '@fam/domain/reports/periods';
import type { Scope } from '../scope';
import { type AssetTest, closedAudits, completedTasks, overdueTasks } from './work-records';

export async function workIndicators(caller: Scope, day: Day, inScope: AssetTest) {
  let overdue = 0;
  const cost = new Sum();
  for await (const batch of overdueTasks(caller, day, inScope)) overdue += batch.length;
  for await (const batch of completedTasks(caller, yearBefore(day), day, inScope))
    for (const task of batch) cost.add(task.cost ?? 0);
  const audits = await closedAudits(caller, twelveMonthsEnding(day));
  const total = (result: 'found' | 'missing') => audits.reduce((sum, audit) => sum + audit[result], 0);
  return {
    overdueTasks: overdue,
    maintenanceCost12m: toDecimal(cost.total, caller.books.currency),
    auditFoundRate: foundRateOf({ found: total('found'), missing: total('missing') }),
  };
}
