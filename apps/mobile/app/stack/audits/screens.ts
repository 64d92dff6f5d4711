import type { ScreenTable } from '@/app/navigation';
import { AuditSessionScreen } from './AuditSessionScreen';

export type AuditsParams = {
  AuditSession: { id: string };
};

export const auditsScreens: ScreenTable<AuditsParams> = {
  AuditSession: {
    component: AuditSessionScreen,
    title: 'Audit',
    path: 'audits/:id',
    permission: 'readAudits',
  },
};
