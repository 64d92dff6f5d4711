import type { ScreenProps } from '@/app/navigation';
import { EventRow } from '@/components/activity/EventRow';
import { EmptyState } from '@/components/kit/EmptyState';
import { PagedList } from '@/components/kit/PagedList';
import { SavedAt } from '@/components/sync/SavedAt';
import { useAsset } from '@/hooks/useAsset';
import { useTimeline } from '@/hooks/useAssetHistory';

export function AssetTimelineScreen({ route: { params } }: ScreenProps<'AssetTimeline'>) {
  const asset = useAsset(params.id).data;
  const timeline = useTimeline(params.id);
  return (
    <PagedList
      title="Timeline"
      subtitle={asset && `${asset.tag} · ${asset.name}`}
      header={<SavedAt at={timeline.savedAt} />}
      items={timeline.items}
      renderItem={(event) => <EventRow event={event} threaded={event !== timeline.items.at(-1)} />}
      keyOf={({ id }) => id}
      gap={0}
      width="narrow"
      isLoading={timeline.isLoading}
      isLoadingMore={timeline.isLoadingMore}
      error={timeline.error}
      onRefresh={timeline.refetch}
      onEndReached={timeline.loadMore}
      empty={
        <EmptyState
          icon="time-outline"
          tone="neutral"
          title="No events"
          message="They appear here once the server has them."
        />
      }
    />
  );
}
