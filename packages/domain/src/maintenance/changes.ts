import type { Asset } from '../assets/asset';
import { fromThousandths, toThousandths } from '../assets/usage';
import type { Books } from '../books';
import { addDays, type Day } from '../day';
import { canonical } from '../money';
import type { Completion, NewOrder, NewPlan, NewTask, OrderEdit, PlanEdit, TaskEdit } from './inputs';
import type { Task } from './records';

// What each action makes of a task. The server stores the result; a device shows it until the server answers.

type Subject = Pick<Asset, 'id' | 'tag' | 'name' | 'usageUnit'>;

const OPEN = {
  status: 'open',
  threshold: null,
  endedOn: null,
  completedAt: null,
  completedBy: null,
  cost: null,
  conditionAfter: null,
  notes: '',
} as const;

const orKept = <T>(edited: T | undefined, kept: T): T => (edited === undefined ? kept : edited);

/** A task that belongs to no plan or order. */
export const singleTask = (asset: Subject, task: Omit<NewTask, 'assetId'> & { id: string }): Task => ({
  ...OPEN,
  id: task.id,
  assetId: asset.id,
  assetTag: asset.tag,
  assetName: asset.name,
  usageUnit: asset.usageUnit,
  kind: 'maintenance',
  title: task.title,
  dueDate: task.dueDate,
  leadDays: task.leadDays,
  assigneeId: task.assigneeId,
  planId: null,
  intervalDays: null,
  intervalUsage: null,
  serviceOrderId: null,
  orderStatus: null,
  providerId: null,
  estCost: null,
});

export const firstPlanTask = (asset: Subject, plan: NewPlan & { id: string; taskId: string }): Task => ({
  ...singleTask(asset, { ...plan, id: plan.taskId, dueDate: plan.nextDue }),
  planId: plan.id,
  intervalDays: plan.intervalDays,
  intervalUsage: plan.intervalUsage,
});

export const orderTask = (
  asset: Subject,
  order: NewOrder & { id: string; taskId: string },
  currency: string,
): Task => ({
  ...singleTask(asset, {
    ...order,
    id: order.taskId,
    title: order.description,
    dueDate: order.scheduledDate,
  }),
  kind: 'service',
  serviceOrderId: order.id,
  orderStatus: 'scheduled',
  providerId: order.providerId,
  estCost: canonical(order.estCost, currency),
});

/** A usage task falls due on the day a reading reaches its threshold, and waits again if that reading is voided. */
export function atReading(task: Task, lastReading: string | null, today: Day): Task {
  if (task.threshold === null || task.intervalUsage === null) return task;
  const last = toThousandths(lastReading ?? '0');
  // The reading that the threshold counted from may itself have been voided.
  const threshold = Math.min(toThousandths(task.threshold), last + toThousandths(task.intervalUsage));
  return {
    ...task,
    threshold: fromThousandths(threshold),
    dueDate: last >= threshold ? (task.dueDate ?? today) : null,
  };
}

/** The task that follows a plan's completed one, or null for any other. `reading` is the meter on that day. */
export function nextTask(done: Task, id: string, completedOn: Day, reading: string | null): Task | null {
  if (done.intervalDays !== null)
    return { ...done, ...OPEN, id, dueDate: addDays(completedOn, done.intervalDays) };
  if (done.intervalUsage === null) return null;
  const threshold = fromThousandths(toThousandths(reading ?? '0') + toThousandths(done.intervalUsage));
  return { ...done, ...OPEN, id, dueDate: null, threshold };
}

export const completed = (task: Task, input: Completion, by: string, books: Books): Task => ({
  ...task,
  status: 'done',
  orderStatus: task.orderStatus && 'completed',
  endedOn: input.date ?? books.today,
  completedBy: by,
  cost: input.cost === null ? null : canonical(input.cost, books.currency),
  conditionAfter: input.conditionAfter,
  notes: input.notes,
});

export const started = (task: Task): Task => ({ ...task, orderStatus: 'in_progress' });

/** The asset once `task` is completed or cancelled: active again if that service had started. */
export const withServiceEnded = (asset: Asset, task: Task): Asset =>
  task.orderStatus === 'in_progress' ? { ...asset, status: 'active' } : asset;

export const cancelled = (task: Task, today: Day): Task => ({
  ...task,
  status: 'cancelled',
  orderStatus: task.orderStatus && 'cancelled',
  endedOn: today,
});

/** A new due date replaces a threshold. */
export function withTaskEdit(task: Task, edit: TaskEdit): Task {
  const dueDate = edit.dueDate ?? task.dueDate;
  return {
    ...task,
    title: edit.title ?? task.title,
    leadDays: edit.leadDays ?? task.leadDays,
    assigneeId: orKept(edit.assigneeId, task.assigneeId),
    dueDate,
    threshold: dueDate === task.dueDate ? task.threshold : null,
  };
}

/** Naming one kind of interval replaces the other. */
export function withPlanEdit(task: Task, edit: PlanEdit): Task {
  const edited = withTaskEdit(task, { ...edit, dueDate: edit.nextDue });
  const intervalDays = orKept(edit.intervalDays, edit.intervalUsage ? null : task.intervalDays);
  const intervalUsage = orKept(edit.intervalUsage, edit.intervalDays ? null : task.intervalUsage);
  const threshold =
    edited.threshold && task.intervalUsage && intervalUsage
      ? fromThousandths(
          toThousandths(edited.threshold) - toThousandths(task.intervalUsage) + toThousandths(intervalUsage),
        )
      : null;
  return { ...edited, intervalDays, intervalUsage, threshold };
}

export const withOrderEdit = (task: Task, edit: OrderEdit, currency: string): Task => ({
  ...withTaskEdit(task, { ...edit, title: edit.description, dueDate: edit.scheduledDate }),
  providerId: edit.providerId ?? task.providerId,
  estCost: edit.estCost === undefined ? task.estCost : canonical(edit.estCost, currency),
});
