import { reportBreakdowns } from '@fam/domain/api/reports';
import { formatDay } from '@fam/domain/day';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import type { TabParams } from '@/app/navigation';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { IconButton } from '@/components/kit/IconButton';
import { Screen } from '@/components/kit/Screen';
import { Sheet } from '@/components/kit/Sheet';
import { useWide } from '@/components/kit/useWide';
import { AsOfChip } from '@/components/reports/AsOfChip';
import { Dashboard } from '@/components/reports/dashboard/Dashboard';
import { ReportList } from '@/components/reports/dashboard/ReportList';
import { ScopeChips } from '@/components/reports/ScopeChips';
import { Standing } from '@/components/reports/Standing';
import { SavedAt } from '@/components/sync/SavedAt';
import { useOrganization } from '@/context/organization';
import { useBreakdowns, useSummary, type Viewpoint } from '@/hooks/useReports';

const linkedViewpoint = reportBreakdowns.query.strip();

/** The date and scope are the route's params, so that they outlast a reload and travel in a link. */
export function ReportsScreen() {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Reports'>>();
  const linked = linkedViewpoint.safeParse(useRoute().params ?? {});
  return linked.success ? (
    <Reports viewpoint={linked.data} change={navigation.setParams} />
  ) : (
    <Screen title="Reports" width="wide">
      <EmptyState
        icon="help-outline"
        tone="neutral"
        title="This link cannot be shown"
        message={linked.error.issues[0]?.message}
        action={{ label: 'Show today’s figures', onPress: () => navigation.replaceParams({}) }}
      />
    </Screen>
  );
}

function Reports({ viewpoint, change }: { viewpoint: Viewpoint; change: (changed: Viewpoint) => void }) {
  const { organization, today } = useOrganization();
  const [listing, setListing] = useState(false);
  const wide = useWide();
  const summary = useSummary(viewpoint);
  const breakdowns = useBreakdowns(viewpoint);
  const refresh = () => Promise.all([summary.refetch(), breakdowns.refetch()]);
  // Figures saved on an earlier day are still the figures of that day.
  const asOf = viewpoint.asOf ?? (summary.isPrevious ? today : (summary.data?.asOf ?? today));

  const allReports = {
    icon: 'document-text-outline',
    label: 'All reports',
    onPress: () => setListing(true),
  } as const;

  if (summary.data?.firstPurchaseDate === null)
    return (
      <Screen title="Reports" subtitle={organization.name} width="wide" onRefresh={refresh}>
        <NoAssets />
      </Screen>
    );

  return (
    <Screen
      title="Reports"
      subtitle={`As of ${formatDay(asOf)}`}
      width="wide"
      onRefresh={refresh}
      actions={
        <>
          <AsOfChip asOf={viewpoint.asOf} onChange={(day) => change({ asOf: day })} />
          {wide ? <Button small {...allReports} /> : <IconButton {...allReports} />}
        </>
      }
    >
      <ScopeChips scope={viewpoint} onChange={change} />
      <SavedAt at={summary.savedAt} />
      <Standing day={asOf} />
      <Dashboard viewpoint={viewpoint} summary={summary} breakdowns={breakdowns} />
      {listing && (
        <Sheet title="All reports" subtitle="On screen, as PDF and as CSV" onClose={() => setListing(false)}>
          <ReportList viewpoint={viewpoint} onOpen={() => setListing(false)} />
        </Sheet>
      )}
    </Screen>
  );
}

function NoAssets() {
  const navigation = useNavigation();
  const { can } = useOrganization();
  return (
    <EmptyState
      icon="bar-chart-outline"
      title="Nothing to report yet"
      message={`Book value, its trend and the month-end reports appear here once ${can('manageAssets') ? 'you add' : 'a manager adds'} an asset. Past purchases fill in the history.`}
      action={
        can('manageAssets') && {
          label: 'Add an asset',
          icon: 'add',
          onPress: () => navigation.navigate('AssetForm'),
        }
      }
    >
      {can('administer') && (
        <Button
          variant="plain"
          label="Import a CSV file"
          onPress={() => navigation.navigate('ImportExport')}
        />
      )}
    </EmptyState>
  );
}
