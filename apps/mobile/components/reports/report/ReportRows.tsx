import type { ReportQuery } from '@fam/domain/api/reports';
import {
  countRows,
  rowLines,
  shownColumns,
  subtotalGrid,
  subtotalsTitle,
  totalLines,
} from '@fam/domain/reports/grid';
import type { ReportKind } from '@fam/domain/reports/registry';
import { formatCell, type ReportTable } from '@fam/domain/reports/table';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ErrorState } from '@/components/kit/ErrorState';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { useReportPage } from '@/hooks/useReports';
import { Figures } from '../Figures';
import { GridView } from './GridView';

interface ReportRowsProps {
  kind: ReportKind;
  query: ReportQuery;
  /** The first page. */
  table: ReportTable;
  /** Scrolls the screen to a part of it. */
  reveal: (part: View) => void;
}

/** A report's subtotals, then one page of its rows, so that the screen is as light on any page as on the first. */
export function ReportRows({ kind, query, table, reveal }: ReportRowsProps) {
  const { currency, subtotals, rowCount } = table;
  const wide = useWide();
  const top = useRef<View>(null);
  // The cursors that led from the first page to this one.
  const [trail, setTrail] = useState<string[]>([]);
  const { data, error, isPrevious, refetch } = useReportPage(kind, query, trail.at(-1));
  const page = trail.length === 0 ? table : data;
  const skipped = trail.length * table.rows.length;
  const next = !isPrevious && page?.nextCursor;

  const turn = (cursors: string[]) => {
    setTrail(cursors);
    if (top.current) reveal(top.current);
  };
  const range = [skipped + 1, Math.min(skipped + table.rows.length, rowCount)]
    .map((position) => formatCell(position, 'count'))
    .join('–');
  const pager = (table.nextCursor !== null || trail.length > 0) && (
    <View className="flex-row items-center justify-end gap-2">
      <Text variant="caption" numeric>
        {range}
      </Text>
      <IconButton
        icon="chevron-back"
        label="Previous rows"
        disabled={trail.length === 0}
        onPress={() => turn(trail.slice(0, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next rows"
        disabled={!isPrevious && !next}
        onPress={() => next && turn([...trail, next])}
      />
    </View>
  );

  return (
    <>
      {subtotals.length > 1 && (
        <View className="gap-3">
          <Text variant="heading" level={2}>
            {subtotalsTitle(table)}
          </Text>
          <GridView label="Subtotals" grid={subtotalGrid(table)} currency={currency} />
        </View>
      )}
      <View ref={top} collapsable={false} className="gap-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <View className="flex-row items-baseline gap-3">
            <Text variant="heading" level={2}>
              {countRows(table)}
            </Text>
            {wide && table.columns.some(({ type }) => type === 'money') && (
              <Text variant="caption">Amounts in {currency}</Text>
            )}
          </View>
          {pager}
        </View>
        {page ? (
          <Figures previous={isPrevious && trail.length > 0}>
            <GridView
              key={wide ? 'table' : skipped}
              label="Rows"
              grid={{ columns: shownColumns(page), lines: rowLines(page, skipped) }}
              currency={currency}
              sizedFor={totalLines(page)}
            />
            {pager}
          </Figures>
        ) : (
          error && <ErrorState error={error} onRetry={refetch} />
        )}
      </View>
    </>
  );
}
