import type { Condition } from '@fam/domain/assets/asset';
import type { OrderStatus, TaskKind, TaskStatus } from '@fam/domain/maintenance/records';
import type { Minor } from '@fam/domain/money';

interface OnAsset {
  id: string;
  orgId: string;
  assetId: string;
  assigneeId: string | null;
}

export interface WorkTables {
  plans: OnAsset & {
    title: string;
    intervalDays: number | null;
    /** Thousandths. */
    intervalUsage: number | null;
    nextDue: string | null;
    leadDays: number;
    active: 0 | 1;
  };
  serviceOrders: OnAsset & {
    providerId: string;
    scheduledDate: string;
    description: string;
    estCost: Minor;
    actualCost: Minor | null;
    status: OrderStatus;
  };
  tasks: OnAsset & {
    seq: number;
    planId: string | null;
    serviceOrderId: string | null;
    kind: TaskKind;
    title: string;
    /** `WAITING` until a reading reaches the threshold, so that one index orders all open tasks. */
    dueDate: string;
    /** Thousandths. */
    threshold: number | null;
    leadDays: number;
    /** The due date less the lead days, while the task is open and has both. */
    leadDay: string | null;
    status: TaskStatus;
    /** The organization's day on which it was completed or cancelled. */
    endedOn: string | null;
    completedAt: string | null;
    completedBy: string | null;
    cost: Minor | null;
    conditionAfter: Condition | null;
    notes: string;
  };
  /** The tasks' movements summed by day, so that report indicators cost the same at any size. */
  taskDays: { orgId: string; day: string; overdue: number; cost: number | string };
}
