import type { Scope } from '@fam/domain/api/register';
import {
  queryFor,
  REPORT_ENDPOINTS,
  reportBreakdowns,
  type ReportQuery,
  reportSummary,
} from '@fam/domain/api/reports';
import type { Day } from '@fam/domain/day';
import type { ReportKind } from '@fam/domain/reports/registry';
import { useRead } from './useRead';

/** What governs the Reports tab. Today is left unsaid, so that tomorrow the device still finds what it saved. */
export type Viewpoint = Scope & { asOf?: Day };

export const useSummary = (viewpoint: Viewpoint, months: number | 'all' = 12) =>
  useRead(reportSummary, { query: { ...viewpoint, months } }, { keepPrevious: true });

export const useBreakdowns = (viewpoint: Viewpoint) =>
  useRead(reportBreakdowns, { query: viewpoint }, { keepPrevious: true });

/** One page of a report's rows, with the subtotals and total of them all. */
export const useReportPage = (kind: ReportKind, query: ReportQuery, cursor?: string) =>
  useRead(
    REPORT_ENDPOINTS[kind].table,
    { query: { ...queryFor(kind, query), cursor } },
    { keepPrevious: true },
  );
