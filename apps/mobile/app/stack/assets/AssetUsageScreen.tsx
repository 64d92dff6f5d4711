import type { Asset } from '@fam/domain/assets/asset';
import type { ScreenProps } from '@/app/navigation';
import { AssetLoader } from '@/components/assets/AssetLoader';
import { useAssetActions } from '@/components/assets/detail/useAssetActions';
import { ReadingRow } from '@/components/assets/usage/ReadingRow';
import { UsageOverview } from '@/components/assets/usage/UsageOverview';
import { Card } from '@/components/kit/Card';
import { EmptyState } from '@/components/kit/EmptyState';
import { PagedList } from '@/components/kit/PagedList';
import { SavedAt } from '@/components/sync/SavedAt';
import { useUsageLog } from '@/hooks/useAssetHistory';

function UsageList({ asset }: { asset: Asset }) {
  const log = useUsageLog(asset);
  const { logUsage, sheet } = useAssetActions(asset);
  return (
    <>
      <PagedList
        title="Usage log"
        subtitle={`${asset.tag} · ${asset.name}`}
        add={logUsage && { label: 'Log usage', onPress: logUsage }}
        header={
          <>
            <SavedAt at={log.savedAt} />
            {log.latestId !== undefined && (
              <Card className="gap-3">
                <UsageOverview asset={asset} log={log} />
              </Card>
            )}
          </>
        }
        items={log.items}
        renderItem={(entry) => (
          <Card className="py-3">
            <ReadingRow asset={asset} entry={entry} latest={entry.id === log.latestId} />
          </Card>
        )}
        keyOf={({ id }) => id}
        gap={8}
        isLoading={log.isLoading}
        isLoadingMore={log.isLoadingMore}
        error={log.error}
        onRefresh={log.refetch}
        onEndReached={log.loadMore}
        empty={
          <EmptyState
            icon="speedometer-outline"
            tone="neutral"
            title="No readings yet"
            message="Log what the meter shows to start the log."
          />
        }
      />
      {sheet}
    </>
  );
}

export const AssetUsageScreen = ({ route: { params } }: ScreenProps<'AssetUsage'>) => (
  <AssetLoader id={params.id} title="Usage log">
    {(asset) => <UsageList asset={asset} />}
  </AssetLoader>
);
