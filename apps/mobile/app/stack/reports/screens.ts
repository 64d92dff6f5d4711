import type { ReportQuery } from '@fam/domain/api/reports';
import type { ReportKind } from '@fam/domain/reports/registry';
import type { ScreenTable } from '@/app/navigation';
import { DocumentViewerScreen } from './DocumentViewerScreen';
import { ReportScreen } from './ReportScreen';

export type ReportsParams = {
  Report: { kind: ReportKind } & ReportQuery;
  /** Opened through `useDocuments`. */
  DocumentViewer: { request: string };
};

export const reportsScreens: ScreenTable<ReportsParams> = {
  Report: { component: ReportScreen, title: 'Report', path: 'reports/:kind', permission: 'readReports' },
  DocumentViewer: {
    component: DocumentViewerScreen,
    title: 'Document',
    path: 'document',
    options: { headerShown: false, animation: 'slide_from_bottom' },
  },
};
