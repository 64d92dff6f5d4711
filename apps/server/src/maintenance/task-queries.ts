import { fromThousandths } from '@fam/domain/assets/usage';
import { maySee, WAITING } from '@fam/domain/maintenance/due';
import type { Task } from '@fam/domain/maintenance/records';
import { endedProblems } from '@fam/domain/maintenance/rules';
import { toDecimal } from '@fam/domain/money';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import type { InferResult } from 'kysely';
import type { Db } from '../db/database';
import { findOwned } from '../db/owned';
import type { Scope } from '../scope';

/** An organization's tasks, with what each carries from its asset, plan and order. */
export const selectTasks = (db: Db, orgId: string) =>
  db
    .selectFrom('tasks')
    // Left joins keep both planners starting from the tasks, whose indexes give the order.
    .leftJoin('assets', 'assets.id', 'tasks.assetId')
    .leftJoin('plans', 'plans.id', 'tasks.planId')
    .leftJoin('serviceOrders', 'serviceOrders.id', 'tasks.serviceOrderId')
    .selectAll('tasks')
    .select((row) => [
      row.ref('assets.tag').$notNull().as('assetTag'),
      row.ref('assets.name').$notNull().as('assetName'),
      row.ref('assets.usageUnit').$notNull().as('usageUnit'),
      'plans.intervalDays',
      'plans.intervalUsage',
      'serviceOrders.status as orderStatus',
      'serviceOrders.providerId',
      'serviceOrders.estCost',
    ])
    .where('tasks.orgId', '=', orgId);

export type TaskQuery = ReturnType<typeof selectTasks>;

export const selectOpenTasks = ({ db, org }: Scope) =>
  selectTasks(db, org.id).where('tasks.status', '=', 'open');

export const taskOf = (
  { orgId, seq, leadDay, ...row }: InferResult<TaskQuery>[number],
  currency: string,
): Task => ({
  ...row,
  dueDate: row.dueDate === WAITING ? null : row.dueDate,
  threshold: row.threshold === null ? null : fromThousandths(row.threshold),
  intervalUsage: row.intervalUsage === null ? null : fromThousandths(row.intervalUsage),
  estCost: row.estCost === null ? null : toDecimal(row.estCost, currency),
  cost: row.cost === null ? null : toDecimal(row.cost, currency),
});

export const readTasks = async ({ books }: Scope, query: TaskQuery): Promise<Task[]> =>
  (await query.execute()).map((row) => taskOf(row, books.currency));

/** Every route that names one task or order comes through here, so a technician reaches only their own. */
async function loadOne(scope: Scope, column: 'tasks.id' | 'tasks.serviceOrderId', id: string, noun: string) {
  const [task] = await readTasks(scope, selectTasks(scope.db, scope.org.id).where(column, '=', id));
  if (!task) throw new Refusal('not_found', `This ${noun} does not exist.`);
  if (!maySee(scope.member, task)) throw new Refusal('forbidden', `This ${noun} is not assigned to you.`);
  return task;
}

export const loadTask = (scope: Scope, id: string) => loadOne(scope, 'tasks.id', id, 'task');

export const loadOrderTask = (scope: Scope, orderId: string) =>
  loadOne(scope, 'tasks.serviceOrderId', orderId, 'service order');

export async function loadOpenOrderTask(scope: Scope, orderId: string): Promise<Task> {
  const task = await loadOrderTask(scope, orderId);
  refuseAny(endedProblems(task));
  return task;
}

export async function loadPlanTask(scope: Scope, planId: string): Promise<Task> {
  const { title, assetId } = await findOwned(scope, 'plans', planId);
  const task = (await openTasksOn(scope, assetId)).find((task) => task.planId === planId);
  if (!task) throw new Refusal('wrong_state', `The plan "${title}" has been stopped.`);
  return task;
}

export const openTasksOn = (scope: Scope, assetId: string) =>
  readTasks(scope, selectOpenTasks(scope).where('tasks.assetId', '=', assetId));
