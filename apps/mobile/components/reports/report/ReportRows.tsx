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
import type { ReportTable } from '@fam/domain/reports/table';

import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { useReportPage } from '@/hooks/useReports';
import { messageOf } from '@/lib/errors';
import { type DrawLines, GridView } from './GridView';

interface ReportRowsProps {
  kind: ReportKind;
  query: ReportQuery;
  /** The first page. */
  table: ReportTable;
}

/** A report's subtotals, then its rows a page at a time. */
export function ReportRows({ kind, query, table }: ReportRowsProps) {
  const { currency, subtotals, nextCursor } = table;
  const wide = useWide();
  return (
    <>
      {subtotals.length > 1 && (
        <>
          <Text variant="heading" level={2} className="-mb-1">
            {subtotalsTitle(table)}
          </Text>
          <GridView label="Subtotals" grid={subtotalGrid(table)} currency={currency} />
        </>
      )}
      <View className="-mb-1 flex-row items-baseline justify-between">
        <Text variant="heading" level={2}>
          {countRows(table)}
        </Text>
        {wide && table.columns.some(({ type }) => type === 'money') && (
          <Text variant="caption">Amounts in {currency}</Text>
        )}
      </View>
      <GridView
        label="Rows"
        grid={{ columns: shownColumns(table), lines: rowLines(table) }}
        currency={currency}
        sizedFor={totalLines(table)}
        more={
          nextCursor
            ? (draw) => (
                <NextPage kind={kind} query={query} table={table} shown={table.rows.length} draw={draw} />
              )
            : undefined
        }
      />
    </>
  );
}

interface NextPageProps extends ReportRowsProps {
  shown: number;
  draw: DrawLines;
}

/** The page after `table`, once it is asked for. Each page reads from the cursor of the one before, so a refresh keeps them in step. */
function NextPage({ kind, query, table, shown, draw }: NextPageProps) {
  const wide = useWide();
  const [asked, setAsked] = useState(false);
  const {
    data: page,
    error,
    isFetching,
    refetch,
  } = useReportPage(kind, query, table.nextCursor ?? undefined, asked);

  if (asked && page)
    return (
      <>
        {draw(rowLines(page, table.rows.at(-1)?.group))}
        {page.nextCursor ? (
          <NextPage kind={kind} query={query} table={page} shown={shown + page.rows.length} draw={draw} />
        ) : null}
      </>
    );
  return (
    <View role={wide ? 'row' : undefined} className="border-t border-line">
      <View role={wide ? 'cell' : undefined} className="items-center gap-2 p-3">
        <Text variant="caption" tone={error ? 'danger' : undefined}>
          {error ? messageOf(error) : `${shown.toLocaleString('en-US')} of ${countRows(table)}`}
        </Text>
        <Button
          small
          variant="secondary"
          label={error ? 'Try again' : 'Show more'}
          loading={isFetching}
          onPress={() => (error ? void refetch() : setAsked(true))}
        />
      </View>
    </View>
  );
}
