import type { Day } from '@fam/domain/day';
import { type Dated, taskMovements } from '@fam/domain/maintenance/movements';
import { sql } from 'kysely';
import type { Db, Tables } from '../db/database';
import { insertRows } from '../db/engine';
import type { Scope } from '../scope';

/** Moves the daily totals from what these tasks were to what they are. */
export async function postTaskDays(
  { db, org, books }: Pick<Scope, 'db' | 'org' | 'books'>,
  before: readonly Dated[],
  after: readonly Dated[],
): Promise<void> {
  const days = new Map<Day, Tables['taskDays']>();
  const add = (tasks: readonly Dated[], sign: 1 | -1) => {
    for (const { day, overdue, cost } of tasks.flatMap((task) => taskMovements(task, books.currency))) {
      const sums = days.get(day) ?? { orgId: org.id, day, overdue: 0, cost: 0n };
      sums.overdue += sign * overdue;
      sums.cost += BigInt(sign * cost);
      days.set(day, sums);
    }
  };
  add(before, -1);
  add(after, 1);
  const moved = [...days.values()].filter(({ overdue, cost }) => overdue !== 0 || cost !== 0n);
  await insertRows(db, 'taskDays', moved, { key: ['orgId', 'day'], then: 'add' });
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
