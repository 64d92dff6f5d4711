import type { ScreenTable } from '@/app/navigation';

export type ReportsParams = {
  Report: { kind: string } & Record<string, string | undefined>;
  DocumentViewer: undefined;
};

export const reportsScreens: ScreenTable<ReportsParams> = {};
