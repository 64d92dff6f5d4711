import { TREND_RANGES, trendMonths, type TrendRange } from '@fam/domain/reports/dashboard';
import { useState } from 'react';
import { ErrorState } from '@/components/kit/ErrorState';
import { optionsOf } from '@/components/kit/options';
import { SectionCard } from '@/components/kit/SectionCard';
import { Segmented } from '@/components/kit/Segmented';
import { Skeleton } from '@/components/kit/Skeleton';
import { useOrganization } from '@/context/organization';
import { useSummary, type Viewpoint } from '@/hooks/useReports';
import { Figures } from '../Figures';
import { TrendChart } from './TrendChart';
import { TrendTable } from './TrendTable';

interface TrendCardProps {
  viewpoint: Viewpoint;
  asTable: boolean;
  onToggle: () => void;
}

export function TrendCard({ viewpoint, asTable, onToggle }: TrendCardProps) {
  const { today, organization } = useOrganization();
  const [range, setRange] = useState<TrendRange>('year');

  const months = trendMonths(range, viewpoint.asOf ?? today, organization.fiscalStartMonth);
  const { data: summary, error, isPrevious, refetch } = useSummary(viewpoint, months);

  return (
    <SectionCard
      title="Book value trend"
      icon="trending-up-outline"
      testID="trend"
      action={{
        label: asTable ? 'Chart' : 'Table',
        icon: asTable ? 'analytics-outline' : 'grid-outline',
        onPress: onToggle,
      }}
    >
      <Segmented
        label="Trend range"
        options={optionsOf(TREND_RANGES)}
        value={range}
        onChange={setRange}
        className="max-w-[420px]"
      />
      {summary ? (
        <Figures previous={isPrevious}>
          {asTable ? <TrendTable summary={summary} /> : <TrendChart summary={summary} />}
        </Figures>
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton className="h-80" />
      )}
    </SectionCard>
  );
}
