import type { Condition } from '@fam/domain/assets/asset';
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
    status: 'scheduled' | 'in_progress' | 'completed' | 'cancelled';
  };
  tasks: OnAsset & {
    seq: number;
    planId: string | null;
    serviceOrderId: string | null;
    kind: 'maintenance' | 'service';
    title: string;
    dueDate: string | null;
    status: 'open' | 'done' | 'cancelled';
    /** The organization's day on which it was completed or cancelled. */
    endedOn: string | null;
    completedAt: string | null;
    cost: Minor | null;
    conditionAfter: Condition | null;
    notes: string;
  };
}
