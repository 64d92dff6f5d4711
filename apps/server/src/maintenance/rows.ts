import { toThousandths } from '@fam/domain/assets/usage';
import { alertDays } from '@fam/domain/maintenance/alerts';
import { WAITING } from '@fam/domain/maintenance/due';
import type { Plan, ServiceOrder, Task } from '@fam/domain/maintenance/records';
import { toMinor } from '@fam/domain/money';
import type { Tables } from '../db/database';

// A plan stands as its latest task does, and an order as its only one. Their records and rows follow from the task.

export function planOf(task: Task): Plan {
  const { planId, assetId, title, intervalDays, intervalUsage, assigneeId, leadDays } = task;
  if (planId === null) throw new Error(`Task ${task.id} belongs to no plan.`);
  const active = task.status !== 'cancelled';
  const open = active ? { nextDue: task.dueDate, taskId: task.id } : { nextDue: null, taskId: null };
  return { id: planId, assetId, title, intervalDays, intervalUsage, assigneeId, leadDays, active, ...open };
}

export function orderOf(task: Task): ServiceOrder {
  const {
    serviceOrderId: id,
    assetId,
    providerId,
    dueDate,
    estCost,
    orderStatus,
    assigneeId,
    leadDays,
  } = task;
  if (!id || !providerId || !dueDate || !estCost || !orderStatus)
    throw new Error(`Task ${task.id} belongs to no service order.`);
  return {
    id,
    assetId,
    providerId,
    scheduledDate: dueDate,
    description: task.title,
    estCost,
    actualCost: task.cost,
    assigneeId,
    leadDays,
    status: orderStatus,
    taskId: task.id,
  };
}

export function planRow(task: Task, orgId: string): Tables['plans'] {
  const { taskId, active, intervalUsage, ...plan } = planOf(task);
  return {
    ...plan,
    orgId,
    active: active ? 1 : 0,
    intervalUsage: intervalUsage === null ? null : toThousandths(intervalUsage),
  };
}

export function orderRow(task: Task, orgId: string, currency: string): Tables['serviceOrders'] {
  const { taskId, leadDays, estCost, actualCost, ...order } = orderOf(task);
  return {
    ...order,
    orgId,
    estCost: toMinor(estCost, currency),
    actualCost: actualCost === null ? null : toMinor(actualCost, currency),
  };
}

export function taskRow(task: Task, orgId: string, seq: number, currency: string): Tables['tasks'] {
  const {
    assetTag,
    assetName,
    usageUnit,
    intervalDays,
    intervalUsage,
    orderStatus,
    providerId,
    estCost,
    ...own
  } = task;
  return {
    ...own,
    orgId,
    seq,
    dueDate: task.dueDate ?? WAITING,
    threshold: task.threshold === null ? null : toThousandths(task.threshold),
    leadDay: alertDays(task).at(-2) ?? null,
    cost: task.cost === null ? null : toMinor(task.cost, currency),
  };
}
