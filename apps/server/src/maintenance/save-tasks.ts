import type { Task } from '@fam/domain/maintenance/records';
import { insertRows } from '../db/bulk';
import type { Write } from '../writes/write';
import { orderRow, planRow, taskRow } from './rows';
import { postTaskDays } from './task-totals';

// Every change to a task goes through here, which keeps its plan or order, its seq and the daily totals right.
// New rows are plainly inserted, never replaced, since their ids may come from the caller.

const REPLACE = { key: ['id'], then: 'replace' } as const;
type Mode = typeof REPLACE | undefined;

async function store(write: Write, tasks: readonly Task[], parents: Mode, own: Mode): Promise<void> {
  const { db, org, books } = write;
  const plans = tasks.filter(({ planId }) => planId).map((task) => planRow(task, org.id));
  const orders = tasks
    .filter(({ serviceOrderId }) => serviceOrderId)
    .map((task) => orderRow(task, org.id, books.currency));
  const rows = tasks.map((task) => taskRow(task, org.id, write.nextSeq(), books.currency));
  await insertRows(db, 'plans', plans, parents);
  await insertRows(db, 'serviceOrders', orders, parents);
  await insertRows(db, 'tasks', rows, own);
}

/** Stores new tasks, with the new plan or order that each may begin. */
export async function addFirstTasks(write: Write, tasks: readonly Task[]): Promise<void> {
  await store(write, tasks, undefined, undefined);
  await postTaskDays(write, [], tasks);
}

/** Stores later tasks of plans whose previous ones have ended. */
export async function addNextTasks(write: Write, tasks: readonly Task[]): Promise<void> {
  await store(write, tasks, REPLACE, undefined);
  await postTaskDays(write, [], tasks);
}

/** Stores changed tasks. The caller records the events. */
export async function saveTasks(
  write: Write,
  before: readonly Task[],
  after: readonly Task[],
): Promise<void> {
  await store(write, after, REPLACE, REPLACE);
  await postTaskDays(write, before, after);
}
