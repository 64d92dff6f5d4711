import type { EventType, EventValues } from '@fam/domain/activity/events';
import type { Task } from '@fam/domain/maintenance/records';
import { findOwned } from '../db/owned';
import type { Write } from '../writes/write';

/** The plan or order behind a task, in the API's field names, with the names of the time. */
async function termsOf(write: Write, task: Task): Promise<EventValues> {
  const { title, dueDate, assigneeId, providerId, leadDays, intervalDays, intervalUsage, estCost } = task;
  const assignee = assigneeId && (await findOwned(write, 'members', assigneeId)).email;
  const provider = providerId && (await findOwned(write, 'providers', providerId)).name;
  const own = provider
    ? { description: title, providerId, provider, scheduledDate: dueDate, estCost }
    : { title, intervalDays, intervalUsage, nextDue: dueDate };
  return { ...own, assigneeId, assignee, leadDays };
}

/** Records an event on a task's asset that says which plan or order it is about. */
export function recordWork(
  write: Write,
  type: EventType,
  task: Task,
  values: EventValues = {},
  before?: EventValues,
) {
  const { id: taskId, planId, serviceOrderId, title, usageUnit } = task;
  const about = serviceOrderId
    ? { serviceOrderId, description: title }
    : { planId, title, ...(task.intervalUsage && { unit: usageUnit }) };
  const asset = { id: task.assetId, tag: task.assetTag };
  write.record({ type, asset, before, after: { taskId, ...about, ...values } });
}

export const recordScheduled = async (write: Write, task: Task) =>
  recordWork(
    write,
    task.kind === 'service' ? 'service.scheduled' : 'maintenance.planned',
    task,
    await termsOf(write, task),
  );

export const editedEvent = ({ kind }: Task): EventType => `${kind}.edited`;

/** An edit that changes nothing leaves no event. */
export async function recordEdited(write: Write, was: Task, is: Task): Promise<void> {
  const [before, after] = [await termsOf(write, was), await termsOf(write, is)];
  const changed = Object.keys(after).filter((name) => before[name] !== after[name]);
  const only = (values: EventValues) => Object.fromEntries(changed.map((name) => [name, values[name]]));
  if (changed.length > 0) recordWork(write, editedEvent(is), is, only(after), only(before));
}

export const recordCancelled = (write: Write, task: Task, values?: EventValues) =>
  recordWork(write, task.kind === 'service' ? 'service.cancelled' : 'maintenance.stopped', task, values);
