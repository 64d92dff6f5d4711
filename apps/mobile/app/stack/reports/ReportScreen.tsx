import type { ReportQuery } from '@fam/domain/api/reports';
import { subjectOf } from '@fam/domain/reports/grid';
import { REPORT_KINDS, type ReportKind, REPORTS } from '@fam/domain/reports/registry';
import { formatPeriod } from '@fam/domain/reports/table';
import { useLayoutEffect } from 'react';
import type { ScreenProps } from '@/app/navigation';
import { EmptyState } from '@/components/kit/EmptyState';
import { ErrorState } from '@/components/kit/ErrorState';
import { Screen } from '@/components/kit/Screen';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { Figures } from '@/components/reports/Figures';
import { FileButtons } from '@/components/reports/report/FileButtons';
import { Headline } from '@/components/reports/report/Headline';
import { QueryControls } from '@/components/reports/report/QueryControls';
import { ReportRows } from '@/components/reports/report/ReportRows';
import { useReveal } from '@/components/reports/report/useReveal';
import { Standing } from '@/components/reports/Standing';
import { SavedAt } from '@/components/sync/SavedAt';
import { useReportPage } from '@/hooks/useReports';

/** The date, period and scope are the route's params, so a browser's address names the report exactly. */
export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { kind, ...query } = route.params;
  const known = REPORT_KINDS.includes(kind);
  useLayoutEffect(() => {
    if (known) navigation.setOptions({ title: REPORTS[kind].title });
  }, [navigation, kind, known]);

  return known ? (
    <Report key={kind} kind={kind} query={query} onChange={navigation.setParams} />
  ) : (
    <EmptyState
      icon="help-outline"
      title="There is no such report"
      message="Choose one on the Reports tab."
    />
  );
}

interface ReportProps {
  kind: ReportKind;
  query: ReportQuery;
  onChange: (change: ReportQuery) => void;
}

function Report({ kind, query, onChange }: ReportProps) {
  const { data: table, error, isPrevious, savedAt, refetch } = useReportPage(kind, query);
  const { title, description, takes } = REPORTS[kind];
  const dated = takes === 'asOf' || takes === 'period';
  const { scroller, reveal } = useReveal();

  return (
    <Screen
      ref={scroller}
      title={title}
      subtitle={table ? (dated ? formatPeriod(table.period) : subjectOf(table)) : description}
      width="wide"
      actions={table && <FileButtons kind={kind} query={query} table={table} />}
      onRefresh={refetch}
    >
      <QueryControls kind={kind} query={query} onChange={onChange} />
      <SavedAt at={savedAt} />
      {table ? (
        <Figures previous={isPrevious}>
          {dated && <Standing day={table.period.to} />}
          <Headline table={table} />
          {table.rowCount > 0 ? (
            <ReportRows key={JSON.stringify(query)} kind={kind} query={query} table={table} reveal={reveal} />
          ) : (
            <EmptyState
              icon="file-tray-outline"
              tone="neutral"
              title="Nothing to list"
              message={
                dated
                  ? `Try another ${takes === 'period' ? 'period' : 'date'}${table.scope.length > 0 ? ' or a wider scope' : ''}.`
                  : undefined
              }
            />
          )}
        </Figures>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}
