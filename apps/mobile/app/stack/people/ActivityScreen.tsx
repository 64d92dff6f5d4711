import { type ActivityFilter, listActivity } from '@fam/domain/api/activity';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityFilters } from '@/components/activity/ActivityFilters';
import { EventRow } from '@/components/activity/EventRow';
import { EmptyState } from '@/components/kit/EmptyState';
import { PagedList } from '@/components/kit/PagedList';
import { SavedAt } from '@/components/sync/SavedAt';
import { usePagedRead } from '@/hooks/usePagedRead';

export function ActivityScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<ActivityFilter>({});
  const { items, isLoading, isLoadingMore, error, refetch, loadMore, savedAt } = usePagedRead(listActivity, {
    query: filter,
  });

  return (
    <PagedList
      title="Activity log"
      subtitle="Every change, newest first. Nobody can edit it."
      width="narrow"
      header={
        <>
          <ActivityFilters filter={filter} onChange={setFilter} />
          <SavedAt at={savedAt} />
        </>
      }
      items={items}
      keyOf={({ id }) => id}
      gap={0}
      renderItem={(event, index) => {
        const id = event.type === 'asset.deleted' ? null : event.assetId;
        return (
          <EventRow
            event={event}
            showSubject
            threaded={index < items.length - 1}
            onOpen={id ? () => navigation.navigate('AssetDetail', { id }) : undefined}
          />
        );
      }}
      empty={
        <EmptyState
          icon="time-outline"
          title="Nothing matches"
          message="Try another person, kind or period."
          action={{ label: 'Clear filters', onPress: () => setFilter({}) }}
        />
      }
      isLoading={isLoading}
      isLoadingMore={isLoadingMore}
      error={error}
      onRefresh={refetch}
      onEndReached={loadMore}
    />
  );
}
