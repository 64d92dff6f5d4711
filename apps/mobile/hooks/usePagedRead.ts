import type { Endpoint, InputOf, Page, ReplyOf } from '@fam/domain/api/endpoint';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ApiError } from '@/lib/api/errors';
import type { Input } from '@/lib/api/http';
import { keepFirstPage, readKey } from '@/lib/api/query-client';
import { viewFor } from '@/lib/sync/views/registry';
import { useOnScreen } from './useOnScreen';
import { type AnsweredPage, fetchPage, savedAtOf, useOverlay, withdraws } from './useOverlay';
import type { ReadOptions, ReadState } from './useRead';

type ItemOf<E> = ReplyOf<E> extends Page<infer Item> ? Item : never;

interface PagedRead<Item, FirstPage = unknown> extends ReadState {
  items: Item[];
  /** For what a reply holds beside its items. */
  firstPage: FirstPage | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Safe to call at any time, as from `onEndReached`. */
  loadMore: () => void;
}

interface Position {
  cursor?: string;
  after?: unknown;
}

const NO_ITEMS: never[] = [];

/** `useRead` for an endpoint that pages by cursor. `refetch` starts again from the first page. */
export function usePagedRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): PagedRead<ItemOf<E>, ReplyOf<E>> {
  const asked = input as Input;
  const queryKey = readKey('pages', endpoint, asked);
  const query = useInfiniteQuery<
    AnsweredPage,
    ApiError,
    InfiniteData<AnsweredPage>,
    typeof queryKey,
    Position
  >({
    queryKey,
    queryFn: ({ client, pageParam: { cursor, after }, signal }) =>
      fetchPage(
        endpoint,
        { ...asked, query: { ...asked.query, cursor } },
        {
          signal,
          after,
          meanwhile: client.getQueryData(queryKey)
            ? undefined
            : (page) => client.setQueryData(queryKey, { pages: [page], pageParams: [{}] }, { updatedAt: 0 }),
        },
      ),
    meta: { isOnScreen: useOnScreen(queryKey), followed: viewFor(endpoint)?.isFollowed?.(asked.query ?? {}) },
    initialPageParam: {},
    getNextPageParam({ reply }) {
      const page = reply as Partial<Page<unknown>> | null;
      return page?.nextCursor ? { cursor: page.nextCursor, after: page.items?.at(-1) } : undefined;
    },
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const answer = withdraws(query.error) ? undefined : query.data;
  const reply = useOverlay(endpoint, answer) as Page<ItemOf<E>> | undefined;
  return {
    items: reply?.items ?? NO_ITEMS,
    firstPage: reply as ReplyOf<E> | undefined,
    error: !reply || query.isFetchNextPageError ? query.error : null,
    isLoading: query.isLoading,
    isFetching: query.isFetching,
    isPrevious: query.isPlaceholderData,
    savedAt: answer ? savedAtOf(answer.pages, query.isRefetchError) : null,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refetch: () => {
      keepFirstPage(queryKey);
      return query.refetch();
    },
  };
}
