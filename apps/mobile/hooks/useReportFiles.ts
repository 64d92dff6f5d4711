import type { Scope } from '@fam/domain/api/register';
import { queryFor, REPORT_ENDPOINTS, type ReportQuery } from '@fam/domain/api/reports';
import { formatDay } from '@fam/domain/day';
import { tablesHtml } from '@fam/domain/documents/table-html';
import type { Period } from '@fam/domain/reports/periods';
import { type ReportKind, REPORTS } from '@fam/domain/reports/registry';
import { useOrganization } from '@/context/organization';
import { call } from '@/lib/api/call';
import { useDocuments } from './useDocuments';
import { useDownload } from './useDownload';

const MONTH_END_PACK = ['depreciation', 'additions', 'disposals', 'transfers', 'register'] as const;

const printedTable = (kind: ReportKind, query: ReportQuery) =>
  call(REPORT_ENDPOINTS[kind].table, { query: { ...queryFor(kind, query), rows: 'print' } });

/** Reports as files. `subject`, such as an asset's tag, tells one file from another of its kind. */
export function useReportFiles() {
  const { organization, today } = useOrganization();
  const { openDocument } = useDocuments();
  const { download, busy } = useDownload();

  function fileStem(kind: ReportKind, query: ReportQuery, subject?: string) {
    const { from, to, asOf } = queryFor(kind, query);
    return [REPORTS[kind].title, from && `${from} to`, to ?? asOf ?? today, subject]
      .filter(Boolean)
      .join(' ');
  }

  return {
    openPdf: (kind: ReportKind, query: ReportQuery, subject?: string) =>
      openDocument({
        title: REPORTS[kind].title,
        fileName: `${fileStem(kind, query, subject)}.pdf`,
        load: async () => tablesHtml([await printedTable(kind, query)], organization.timeZone),
      }),

    saveCsv: (kind: ReportKind, query: ReportQuery, subject?: string) =>
      download(
        REPORT_ENDPOINTS[kind].csv,
        { query: queryFor(kind, query) },
        `${fileStem(kind, query, subject)}.csv`,
      ),
    savingCsv: busy,

    /** Everything an auditor asks for about one month, in one PDF. */
    openMonthEndPack(month: Period, scope: Scope) {
      const title = `Month-end pack · ${formatDay(month.to, 'MMMM YYYY')}`;
      const table = (kind: ReportKind) => printedTable(kind, { ...scope, ...month, asOf: month.to });
      openDocument({
        title,
        fileName: `Month-end pack ${month.to}.pdf`,
        load: async () =>
          tablesHtml(
            await Promise.all([table('roll-forward'), ...MONTH_END_PACK.map(table)]),
            organization.timeZone,
            title,
          ),
      });
    },
  };
}
