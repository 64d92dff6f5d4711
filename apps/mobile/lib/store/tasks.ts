import type { Day } from '@fam/domain/day';
import { dueOrder, WAITING } from '@fam/domain/maintenance/due';
import type { Task } from '@fam/domain/maintenance/records';
import type { Database, SqlValue } from './database';

export const taskRow = (task: Task) => ({
  id: task.id,
  place: dueOrder(task),
  assetId: task.assetId,
  sourceId: task.planId ?? task.serviceOrderId,
  doc: JSON.stringify(task),
});

/** Renaming an asset does not resend its tasks, so their copies of its fields are brought up to date here. */
const select = (database: Database, rest: string, values: SqlValue[]) =>
  database.docs<Task>(
    `select coalesce((
       select json_set(tasks.doc, '$.assetTag', assets.doc ->> 'tag', '$.assetName', assets.doc ->> 'name',
                       '$.usageUnit', assets.doc ->> 'usageUnit')
       from assets where assets.id = tasks.assetId
     ), tasks.doc) as doc from tasks where ${rest}`,
    values,
  );

/** By a task's own id, its asset's, or that of its plan or service order. */
export const findTasks = (database: Database, column: 'id' | 'assetId' | 'sourceId', id: string) =>
  select(database, `${column} = ? order by place`, [id]);

export const selectTasks = (
  database: Database,
  assetId: string | undefined,
  after: Task | undefined,
  limit: number,
) =>
  select(database, `place > ? ${assetId ? 'and assetId = ?' : ''} order by place limit ?`, [
    after ? dueOrder(after) : '',
    ...(assetId ? [assetId] : []),
    limit,
  ]);

/** Far more than a phone can schedule alerts for. */
const ALERT_CANDIDATES = 500;

/** Among a member's own and the unassigned tasks: those with the soonest alerts, and usage tasks that have fallen due. */
export async function selectAlertTasks(database: Database, memberId: string, from: Day): Promise<Task[]> {
  const firstOf = (condition: string, order: string, ...values: SqlValue[]) =>
    select(
      database,
      `place < ? and coalesce(tasks.doc ->> 'assigneeId', ?) = ? and ${condition} order by ${order} limit ?`,
      [WAITING, memberId, memberId, ...values, ALERT_CANDIDATES],
    );
  const leadDay = `date(substr(place, 1, 10), -(tasks.doc ->> 'leadDays') || ' days')`;
  const tasks = [
    ...(await firstOf('place >= ?', 'place', from)),
    ...(await firstOf(`${leadDay} >= ?`, leadDay, from)),
    ...(await firstOf(`tasks.doc ->> 'threshold' is not null`, 'place desc')),
  ];
  return [...new Map(tasks.map((task) => [task.id, task])).values()];
}

/** How many tasks are due on each day. Those waiting for a reading count under `WAITING`. */
export const countTasksByDay = (database: Database, exceptIds: string[]) =>
  database.query<{ dueDate: string; count: number }>(
    `select substr(place, 1, 10) as dueDate, count(*) as count from tasks
     where substr(place, 12) not in (select value from json_each(?)) group by 1`,
    [JSON.stringify(exceptIds)],
  );
