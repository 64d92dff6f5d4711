import type { Day } from '@fam/domain/day';
import {
  ALERT_WINDOW,
  alertsReach,
  alertWindow,
  FALLEN_DUE_WINDOW,
  fallenDue,
} from '@fam/domain/maintenance/alerts';
import { WAITING } from '@fam/domain/maintenance/due';
import type { Task } from '@fam/domain/maintenance/records';
import type { Scope } from '../scope';
import { readTasks, selectOpenTasks, type TaskQuery } from './task-queries';

// PostgreSQL follows an index past `is null` only when the order names that column too.
const ordered = (query: TaskQuery, day: 'tasks.dueDate' | 'tasks.leadDay', direction: 'asc' | 'desc') =>
  query.orderBy('tasks.assigneeId', direction).orderBy(day, direction).orderBy('tasks.id', direction);

/** The soonest alerts lie among the soonest due dates and the soonest lead days, and an index gives each. */
export async function alertTasks(scope: Scope, from: Day): Promise<Task[]> {
  const found = new Map<string, Task>();
  for (const assigneeId of [scope.member.id, null]) {
    if (!alertsReach(scope.member, { assigneeId })) continue;
    const open = selectOpenTasks(scope).where('tasks.assigneeId', assigneeId ? '=' : 'is', assigneeId);
    const dated = open.where('tasks.dueDate', '<', WAITING);
    const queries = [
      ordered(dated.where('tasks.dueDate', '>=', from), 'tasks.dueDate', 'asc').limit(ALERT_WINDOW),
      ordered(open.where('tasks.leadDay', '>=', from), 'tasks.leadDay', 'asc').limit(ALERT_WINDOW),
      ordered(dated.where('tasks.threshold', 'is not', null), 'tasks.dueDate', 'desc').limit(
        FALLEN_DUE_WINDOW,
      ),
    ];
    for (const query of queries) for (const task of await readTasks(scope, query)) found.set(task.id, task);
  }
  const tasks = [...found.values()];
  return [...new Set([...alertWindow(tasks, from).map(({ task }) => task), ...fallenDue(tasks)])];
}
