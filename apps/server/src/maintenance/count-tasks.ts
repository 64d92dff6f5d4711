import { addDays, type Day } from '@fam/domain/day';
import { WAITING, weekEnd } from '@fam/domain/maintenance/due';
import { can } from '@fam/domain/roles';
import { sql } from 'kysely';
import type { Scope } from '../scope';

/**
 * The open tasks that the caller sees, by group. For all of an organization's they come from the daily
 * totals: the tasks due before a coming day are those that would be overdue on it.
 */
export async function countTasks({ db, org, member, books: { today } }: Scope) {
  const seesAll = can(member.role, 'allTasks');
  const open = db
    .selectFrom('tasks')
    .select(sql<number>`count(*)`.as('count'))
    .where('orgId', '=', org.id)
    .where('status', '=', 'open')
    .$if(!seesAll, (query) => query.where('assigneeId', '=', member.id));
  const dueBefore = (day: Day) =>
    seesAll
      ? sql`(select coalesce(sum(overdue), 0) from "taskDays" where "orgId" = ${org.id} and day <= ${day})`
      : sql`${open.where('dueDate', '<', day)}`;

  const counts = await db
    .selectNoFrom([
      dueBefore(today).as('overdue'),
      dueBefore(addDays(weekEnd(today), 1)).as('soon'),
      dueBefore(WAITING).as('dated'),
      open.where('dueDate', '=', WAITING).as('waiting'),
    ])
    .executeTakeFirstOrThrow();
  const [overdue, soon] = [Number(counts.overdue), Number(counts.soon)];
  return { overdue, thisWeek: soon - overdue, later: Number(counts.dated) - soon + Number(counts.waiting) };
}
