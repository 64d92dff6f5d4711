import type { Endpoint, InputOf, Page, ReplyOf } from '@fam/domain/api/endpoint';
import { type InfiniteData, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { send } from '@/lib/api/call';
import type { ApiError } from '@/lib/api/errors';
import type { Input } from '@/lib/api/http';
import { keepFirstPage, readKey } from '@/lib/api/query-client';
import type { ReadOptions, ReadState } from './useRead';

export type ItemOf<E> = ReplyOf<E> extends Page<infer Item> ? Item : never;

export interface PagedRead<Item, FirstPage = unknown> extends ReadState {
  items: Item[];
  /** For what a reply holds beside its items. */
  firstPage: FirstPage | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Safe to call at any time, as from `onEndReached`. */
  loadMore: () => void;
}

/** `useRead` for an endpoint that pages by cursor. `refetch` starts again from the first page. */
export function usePagedRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): PagedRead<ItemOf<E>, ReplyOf<E>> {
  type P = Page<ItemOf<E>>;
  const queryKey = readKey('pages', endpoint, input as Input);
  const query = useInfiniteQuery<P, ApiError, InfiniteData<P>, typeof queryKey, string | undefined>({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await send(endpoint, { params: input.params, query: { ...input.query, cursor } }, { signal }))
        .reply as P,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const { data } = query;
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    firstPage: data?.pages[0] as ReplyOf<E> | undefined,
    error: data ? null : query.error,
    isLoading: query.isLoading,
    isFetching: query.isFetching,
    savedAt: null,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: () => {
      keepFirstPage(queryKey);
      return query.refetch();
    },
  };
}
