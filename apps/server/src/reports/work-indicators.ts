import type { Scope as ReportScope } from '@fam/domain/api/register';
import { foundRateOf } from '@fam/domain/audits/records';
import { type Day, pack } from '@fam/domain/day';
import { Sum, toDecimal } from '@fam/domain/money';
import { twelveMonthsEnding } from '@fam/domain/reports/periods';
import { taskTotals } from '../maintenance/task-totals';
import { type Register, selectOrigins } from '../register/selection';
import type { Scope } from '../scope';
import { workHistoryOf } from './work-history';
import { closedAudits, openTasksDueBefore } from './work-records';

interface WorkTotals {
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

/** Adds up the same tasks and audit lines as the reports behind the indicators list. */
export async function scopedWork(
  caller: Scope,
  register: Register,
  scope: ReportScope,
  day: Day,
): Promise<WorkTotals> {
  const period = twelveMonthsEnding(day);
  const [from, to] = [pack(period.from), pack(day)];
  const inScope = await selectOrigins(register, scope, day);
  const history = await workHistoryOf(caller, register.rows);
  const counts = { overdue: 0, found: 0, missing: 0 };
  const cost = new Sum();

  for await (const batch of openTasksDueBefore(caller, day))
    for (const { assetId } of batch) if (inScope[register.rows.originOf(assetId)] === 1) counts.overdue++;
  for await (const { length, of: tasks } of history.tasksEndedSince(caller, period.from))
    for (let at = 0; at < length; at++) {
      if (inScope[tasks.asset[at]!] !== 1) continue;
      const ended = tasks.ended[at]!;
      if (ended > to) counts.overdue += Number(tasks.due[at]! < to);
      else if (ended >= from) cost.add(tasks.cost[at]!);
    }
  for (const audit of await closedAudits(caller, period)) {
    const { length, of: lines } = await history.linesOf(caller, audit.id);
    for (let at = 0; at < length; at++)
      if (inScope[lines.asset[at]!] === 1) counts[lines.found[at] === 1 ? 'found' : 'missing']++;
  }
  return { ...counts, cost: cost.total };
}

export const workIndicators = (totals: WorkTotals, currency: string) => ({
  overdueTasks: totals.overdue,
  maintenanceCost12m: toDecimal(totals.cost, currency),
  auditFoundRate: foundRateOf(totals),
});
