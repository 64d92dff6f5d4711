import type { ScreenTable } from '@/app/navigation';

export type WorkParams = {
  Task: { id: string };
  PlanForm: { assetId: string; planId?: string };
  ServiceOrderForm: { assetId: string };
};

export const workScreens: ScreenTable<WorkParams> = {};
