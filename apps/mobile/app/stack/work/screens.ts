import type { ScreenTable } from '@/app/navigation';
import { PlanFormScreen } from './PlanFormScreen';
import { ServiceOrderFormScreen } from './ServiceOrderFormScreen';
import { TaskScreen } from './TaskScreen';

export type WorkParams = {
  Task: { id: string };
  PlanForm: { assetId: string; planId?: string };
  ServiceOrderForm: { assetId: string; orderId?: string };
};

export const workScreens: ScreenTable<WorkParams> = {
  Task: { component: TaskScreen, title: 'Task', path: 'tasks/:id', permission: 'doTasks' },
  PlanForm: {
    component: PlanFormScreen,
    title: 'Maintenance plan',
    path: 'assets/:assetId/plan',
    permission: 'manageAssets',
  },
  ServiceOrderForm: {
    component: ServiceOrderFormScreen,
    title: 'Service order',
    path: 'assets/:assetId/service',
    permission: 'manageAssets',
  },
};
