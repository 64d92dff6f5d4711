import { z } from 'zod';
import { CONDITIONS, USAGE_UNITS } from '../assets/asset';

export const TASK_KINDS = ['maintenance', 'service'] as const;
export const TASK_STATUSES = ['open', 'done', 'cancelled'] as const;
export const ORDER_STATUSES = ['scheduled', 'in_progress', 'completed', 'cancelled'] as const;

export type TaskKind = (typeof TASK_KINDS)[number];
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const planRecord = z.object({
  id: z.string(),
  assetId: z.string(),
  title: z.string(),
  intervalDays: z.number().nullable(),
  intervalUsage: z.string().nullable(),
  nextDue: z.string().nullable().describe('Null while its task waits for a reading, and once stopped.'),
  assigneeId: z.string().nullable(),
  leadDays: z.number(),
  active: z.boolean(),
  taskId: z.string().nullable().describe('Its one open task; null once stopped.'),
});

export const serviceOrderRecord = z.object({
  id: z.string(),
  assetId: z.string(),
  providerId: z.string(),
  scheduledDate: z.string(),
  description: z.string(),
  estCost: z.string(),
  actualCost: z.string().nullable(),
  assigneeId: z.string().nullable(),
  leadDays: z.number(),
  status: z.enum(ORDER_STATUSES),
  taskId: z.string(),
});

/** A task carries what it needs from its asset, plan and order, so that it can be read and completed offline. */
export const taskRecord = z.object({
  id: z.string(),
  kind: z.enum(TASK_KINDS),
  title: z.string().describe("The plan's title, or the order's description."),
  status: z.enum(TASK_STATUSES),
  dueDate: z.string().nullable().describe('Null while the task waits for its threshold.'),
  threshold: z.string().nullable().describe('The reading at which a usage task falls due.'),
  leadDays: z.number(),
  assigneeId: z.string().nullable(),
  assetId: z.string(),
  assetTag: z.string(),
  assetName: z.string(),
  usageUnit: z.enum(USAGE_UNITS),
  planId: z.string().nullable(),
  intervalDays: z.number().nullable(),
  intervalUsage: z.string().nullable(),
  serviceOrderId: z.string().nullable(),
  orderStatus: z.enum(ORDER_STATUSES).nullable(),
  providerId: z.string().nullable(),
  estCost: z.string().nullable(),
  endedOn: z.string().nullable().describe("The organization's day on which it was completed or cancelled."),
  completedAt: z.string().nullable().describe('When the server recorded the completion.'),
  completedBy: z.string().nullable(),
  cost: z.string().nullable(),
  conditionAfter: z.enum(CONDITIONS).nullable(),
  notes: z.string(),
});

/** A line of an asset's service history, which everyone who may read the asset may read. */
export const workDoneRecord = taskRecord.pick({
  id: true,
  kind: true,
  title: true,
  providerId: true,
  endedOn: true,
  completedBy: true,
  cost: true,
  conditionAfter: true,
  notes: true,
});

export type Plan = z.output<typeof planRecord>;
export type ServiceOrder = z.output<typeof serviceOrderRecord>;
export type Task = z.output<typeof taskRecord>;
