import type { Day } from '@fam/domain/day';
import { type Dated, taskMovements } from '@fam/domain/maintenance/movements';
import { Sum } from '@fam/domain/money';
import { sql } from 'kysely';
import type { Db, Tables } from '../db/database';
import { insertRows } from '../db/bulk';
import type { Scope } from '../scope';

/** Task movements summed by day: what one write changes in the daily totals, or all of them recomputed. */
export class TaskDayChange {
  private readonly days = new Map<Day, { overdue: number; cost: Sum }>();

  constructor(private readonly org: Pick<Tables['organizations'], 'id' | 'currency'>) {}

  add(tasks: readonly Dated[], sign: 1 | -1 = 1): void {
    for (const { day, overdue, cost } of tasks.flatMap((task) => taskMovements(task, this.org.currency))) {
      const sums = this.days.get(day) ?? { overdue: 0, cost: new Sum() };
      sums.overdue += sign * overdue;
      sums.cost.add(sign * cost);
      this.days.set(day, sums);
    }
  }

  /** The days on which anything moves. */
  rows(): Tables['taskDays'][] {
    return [...this.days]
      .map(([day, { overdue, cost }]) => ({ orgId: this.org.id, day, overdue, cost: cost.plain }))
      .filter(({ overdue, cost }) => overdue !== 0 || cost !== 0);
  }
}

/** Moves the daily totals from what these tasks were to what they are. */
export async function postTaskDays(
  { db, org }: Pick<Scope, 'db' | 'org'>,
  before: readonly Dated[],
  after: readonly Dated[],
): Promise<void> {
  const change = new TaskDayChange(org);
  change.add(before, -1);
  change.add(after);
  await insertRows(db, 'taskDays', change.rows(), { key: ['orgId', 'day'], then: 'add' });
}

/** How many tasks were overdue on `to`, and the cost of those completed from `from` to `to`, both included. */
export async function taskTotals(db: Db, orgId: string, from: Day, to: Day) {
  const { overdue, cost } = await db
    .selectFrom('taskDays')
    .select([
      sql<string>`cast(coalesce(sum(overdue), 0) as text)`.as('overdue'),
      sql<string>`cast(coalesce(sum(cost) filter (where day >= ${from}), 0) as text)`.as('cost'),
    ])
    .where('orgId', '=', orgId)
    .where('day', '<=', to)
    .executeTakeFirstOrThrow();
  return { overdue: Number(overdue), cost: BigInt(cost) };
}
