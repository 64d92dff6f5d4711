import { z } from 'zod';
import { condition } from '../assets/inputs';
import { meterValue } from '../assets/usage';
import * as field from '../fields';

const assigneeId = field.id('Assignee').nullable();
const leadDays = field.wholeNumber('Lead days', 0, 365);

/** A device names what it creates, so that it can act on the task before the server has answered. */
const creation = {
  id: field.id().optional(),
  taskId: field.id('Task').optional(),
  assetId: field.id('Asset'),
};

export const planFields = z.strictObject({
  title: field.requiredText('Title'),
  intervalDays: field.wholeNumber('Interval', 1, 3_660).nullable(),
  intervalUsage: meterValue('Interval')
    .refine((interval) => interval !== '0', 'Interval must be more than 0.')
    .nullable(),
  nextDue: field.day('Due date'),
  assigneeId,
  leadDays,
});

export const newPlan = planFields.extend({
  ...creation,
  intervalDays: planFields.shape.intervalDays.default(null),
  intervalUsage: planFields.shape.intervalUsage.default(null),
  assigneeId: assigneeId.default(null),
  leadDays: leadDays.default(0),
});

export const planEdit = planFields.partial();

export const orderFields = z.strictObject({
  providerId: field.id('Provider'),
  scheduledDate: field.day('Scheduled date'),
  description: field.requiredText('Description'),
  estCost: field.amount('Estimated cost'),
  assigneeId,
  leadDays,
});

export const newOrder = orderFields.extend({
  ...creation,
  assigneeId: assigneeId.default(null),
  leadDays: leadDays.default(0),
});

export const orderEdit = orderFields.partial();

const taskFields = z.strictObject({
  title: planFields.shape.title,
  dueDate: planFields.shape.nextDue,
  assigneeId,
  leadDays,
});

export const newTask = taskFields.extend({
  id: creation.id,
  assetId: creation.assetId,
  assigneeId: assigneeId.default(null),
  leadDays: leadDays.default(0),
});

export const taskEdit = taskFields.partial();

const workDone = {
  date: field.day('Completion date').optional().describe("Default: the organization's today."),
  conditionAfter: condition.nullable().default(null),
  notes: field.notes().default(''),
};

export const completion = z.strictObject({
  ...workDone,
  cost: field.amount('Cost').nullable().default(null).describe('Required for a service task.'),
  nextTaskId: field.id('Next task').optional(),
});

export const orderCompletion = z.strictObject({ ...workDone, actualCost: field.amount('Actual cost') });

export type NewPlan = z.output<typeof newPlan>;
export type PlanEdit = z.output<typeof planEdit>;
export type NewOrder = z.output<typeof newOrder>;
export type OrderEdit = z.output<typeof orderEdit>;
export type NewTask = z.output<typeof newTask>;
export type TaskEdit = z.output<typeof taskEdit>;
export type Completion = z.output<typeof completion>;
export type OrderCompletion = z.output<typeof orderCompletion>;
