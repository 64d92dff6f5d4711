import type { Summary } from '@fam/domain/api/reports';
import { formatDay } from '@fam/domain/day';
import { countChange, moneyChange, rateChange } from '@fam/domain/reports/dashboard';
import type { ReportKind } from '@fam/domain/reports/registry';
import { formatCell } from '@fam/domain/reports/table';
import { useNavigation } from '@react-navigation/native';
import { Grid } from '@/components/kit/Grid';
import { StatCard } from '@/components/kit/StatCard';
import { useOrganization } from '@/context/organization';
import type { Viewpoint } from '@/hooks/useReports';

/** Characters of an amount that stay readable in half a phone's width. */
const FITS_HALF = 18;

/** The six indicators. Each opens the records that add up to it. */
export function Indicators({ summary, viewpoint }: { summary: Summary; viewpoint: Viewpoint }) {
  const navigation = useNavigation();
  const { money, books } = useOrganization();
  const { yearEarlier: before, asOf } = summary;
  const open = (kind: ReportKind) => () => navigation.navigate('Report', { kind, ...viewpoint });
  const openAssets = () =>
    navigation.navigate('AssetSelection', { title: 'Assets held', ...viewpoint, asOf });

  // A year before the first purchase there was no register to compare with.
  const comparable = summary.firstPurchaseDate !== null && summary.firstPurchaseDate <= before.asOf;
  const since = (change: string | null) =>
    comparable && change ? `${change} vs ${formatDay(before.asOf, 'MMM ’YY')}` : undefined;
  const amount = (name: 'totalBookValue' | 'totalCost' | 'maintenanceCost12m') => ({
    value: money(summary[name]),
    caption: since(moneyChange(summary[name], before[name], books.currency)),
  });
  const count = (name: 'assetCount' | 'overdueTasks') => ({
    value: formatCell(summary[name], 'count'),
    caption: since(countChange(summary[name], before[name])),
  });

  return (
    <Grid columns={money(summary.totalCost).length > FITS_HALF ? 1 : 2} wideColumns={3}>
      <StatCard
        label="Book value"
        icon="wallet-outline"
        {...amount('totalBookValue')}
        onPress={open('register')}
      />
      <StatCard
        label="Total cost"
        icon="pricetag-outline"
        {...amount('totalCost')}
        onPress={open('register')}
      />
      <StatCard label="Assets" icon="cube-outline" {...count('assetCount')} onPress={openAssets} />
      <StatCard
        label="Overdue tasks"
        icon="alarm-outline"
        tone={summary.overdueTasks > 0 ? 'danger' : undefined}
        {...count('overdueTasks')}
        onPress={open('overdue-tasks')}
      />
      <StatCard
        label={'Maintenance, 12\u00a0months'}
        icon="construct-outline"
        {...amount('maintenanceCost12m')}
        onPress={open('maintenance-cost')}
      />
      <StatCard
        label="Audit found-rate"
        icon="checkmark-done-outline"
        value={formatCell(summary.auditFoundRate, 'percent')}
        caption={
          summary.auditFoundRate === null
            ? 'No audit in 12 months'
            : (since(rateChange(summary.auditFoundRate, before.auditFoundRate)) ?? 'Last 12 months')
        }
        onPress={open('found-rate')}
      />
    </Grid>
  );
}
