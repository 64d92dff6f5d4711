import type { Breakdowns, Summary } from '@fam/domain/api/reports';
import { useState } from 'react';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { ErrorState } from '@/components/kit/ErrorState';
import { Grid } from '@/components/kit/Grid';
import { Skeleton, SkeletonCards } from '@/components/kit/Skeleton';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import type { Read } from '@/hooks/useRead';
import type { Viewpoint } from '@/hooks/useReports';
import { Figures } from '../Figures';
import { AttentionCard } from './AttentionCard';
import { BreakdownCards } from './BreakdownCards';
import { Indicators } from './Indicators';
import { MonthEndCard } from './MonthEndCard';
import { ReportList } from './ReportList';
import { TrendCard } from './TrendCard';

interface DashboardProps {
  viewpoint: Viewpoint;
  summary: Read<Summary>;
  breakdowns: Read<Breakdowns>;
}

export function Dashboard({ viewpoint, summary, breakdowns }: DashboardProps) {
  const wide = useWide();
  // The table's seven columns need the whole width.
  const [asTable, setAsTable] = useState(false);
  if (summary.error)
    return (
      <ErrorState title="The figures could not be loaded" error={summary.error} onRetry={summary.refetch} />
    );

  return (
    <>
      {summary.data ? (
        <Figures previous={summary.isPrevious}>
          <Indicators summary={summary.data} viewpoint={viewpoint} />
        </Figures>
      ) : (
        <View role="progressbar" aria-label="Loading">
          <Grid columns={2} wideColumns={3}>
            {Array.from({ length: 6 }, (_, index) => (
              <Skeleton key={index} className="h-[102px] rounded-2xl" />
            ))}
          </Grid>
        </View>
      )}
      <View className={cn('gap-4', wide && 'flex-row flex-wrap')}>
        <View className={cn(wide && (asTable ? 'w-full' : 'min-w-[520px] flex-[2]'))}>
          <TrendCard viewpoint={viewpoint} asTable={asTable} onToggle={() => setAsTable(!asTable)} />
        </View>
        <View className={cn('gap-4', wide && 'min-w-[300px] flex-1')}>
          <MonthEndCard viewpoint={viewpoint} />
          {breakdowns.data && (
            <Figures previous={breakdowns.isPrevious}>
              <AttentionCard attention={breakdowns.data.attention} />
            </Figures>
          )}
        </View>
      </View>
      {breakdowns.data ? (
        <Figures previous={breakdowns.isPrevious}>
          <BreakdownCards breakdowns={breakdowns.data} by="value" />
          <BreakdownCards breakdowns={breakdowns.data} by="count" />
        </Figures>
      ) : breakdowns.error ? (
        <ErrorState
          title="The breakdowns could not be loaded"
          error={breakdowns.error}
          onRetry={breakdowns.refetch}
        />
      ) : (
        <SkeletonCards count={2} />
      )}
      <View className="pt-2">
        <Text variant="heading" level={2}>
          All reports
        </Text>
        <Text variant="caption">On screen, as PDF and as CSV</Text>
      </View>
      <ReportList viewpoint={viewpoint} />
    </>
  );
}
