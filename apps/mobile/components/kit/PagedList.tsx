import { memo, type ReactElement, type ReactNode, useCallback } from 'react';
import { FlatList, InteractionManager, type ListRenderItemInfo, Platform, View } from 'react-native';
import { messageOf } from '@/lib/errors';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { PageFrame, type PageProps, PageTitle, useContentStyle, usePullToRefresh } from './page';
import { SkeletonCards } from './Skeleton';

// Without a deadline a browser draws further rows only when it is idle, which a busy one may never be.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

interface PagedListProps<Item> extends PageProps {
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement | null;
  keyOf: (item: Item) => string;
  /** Search, filters and notices, between the title and the rows. */
  header?: ReactNode;
  empty: ReactElement;
  isLoading?: boolean;
  isLoadingMore?: boolean;
  error?: unknown;
  /** Serves pull to refresh and "Try again". */
  onRefresh?: () => unknown;
  onEndReached?: () => unknown;
  /** Points between rows. */
  gap?: number;
}

interface RowProps<Item> extends Pick<PagedListProps<Item>, 'renderItem' | 'gap'> {
  item: Item;
  index: number;
}

const Row = <Item,>({ item, index, renderItem, gap }: RowProps<Item>) => (
  <View style={{ paddingBottom: gap }}>{renderItem(item, index)}</View>
);

// In a browser the list asks for every row in its window again at each step of a scroll.
const KeptRow = memo(Row) as typeof Row;

/** A whole page that is one virtualized list, with its loading, empty and error states. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const {
    items,
    renderItem,
    keyOf,
    header,
    empty,
    isLoading,
    isLoadingMore,
    error,
    onRefresh,
    onEndReached,
    gap = 12,
    ...page
  } = props;
  const contentStyle = useContentStyle(page);
  const refreshControl = usePullToRefresh(onRefresh);
  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <KeptRow item={item} index={index} renderItem={renderItem} gap={gap} />
    ),
    [renderItem, gap],
  );
  const failedMidway =
    error && items?.length ? (
      <Notice
        tone="warning"
        message={messageOf(error)}
        action={onRefresh && { label: 'Try again', onPress: () => void onRefresh() }}
      />
    ) : null;

  return (
    <PageFrame {...page}>
      <FlatList
        tabIndex={0}
        data={items}
        renderItem={renderRow}
        keyExtractor={keyOf}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        // In a browser any scroll counts as a drag, and would take the focus from the search field.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onEndReached={() => void onEndReached?.()}
        onEndReachedThreshold={2}
        initialNumToRender={7}
        windowSize={5}
        maxToRenderPerBatch={4}
        ListHeaderComponent={
          <View className="gap-3 pb-4">
            <PageTitle {...page} />
            {header}
          </View>
        }
        ListEmptyComponent={
          isLoading ? <SkeletonCards /> : error ? <ErrorState error={error} onRetry={onRefresh} /> : empty
        }
        ListFooterComponent={isLoadingMore ? <SkeletonCards count={1} /> : failedMidway}
      />
    </PageFrame>
  );
}
