import { dueOrder } from '@fam/domain/maintenance/due';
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

/** How many tasks are due on each day. Those waiting for a reading count under `WAITING`. */
export const countTasksByDay = (database: Database, exceptIds: string[]) =>
  database.query<{ dueDate: string; count: number }>(
    `select substr(place, 1, 10) as dueDate, count(*) as count from tasks
     where substr(place, 12) not in (select value from json_each(?)) group by 1`,
    [JSON.stringify(exceptIds)],
  );
