import type { ScreenTable } from '@/app/navigation';

export type AuditsParams = {
  AuditSession: { id: string };
};

export const auditsScreens: ScreenTable<AuditsParams> = {};
