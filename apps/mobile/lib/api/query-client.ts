import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import type { Input } from './http';

export const queryClient = new QueryClient({
  // Reads answer from the device when offline, so react-query must neither pause nor retry them.
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});

export const readKey = (kind: 'read' | 'pages', endpoint: Endpoint, input: Input) =>
  [kind, endpointKey(endpoint), input] as const;

/** A list scrolled past this many pages is patched in place rather than fetched again. */
const PAGES_REFETCHED = 4;

export const isLongList = ({ queryKey, state }: Pick<Query, 'queryKey' | 'state'>) =>
  queryKey[0] === 'pages' &&
  ((state.data as InfiniteData<unknown> | undefined)?.pages.length ?? 0) > PAGES_REFETCHED;

export const keepFirstPage = (queryKey: readonly unknown[]) =>
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );

/** Fetches again what is on screen, and marks the rest as stale. Downloaded files do not change. */
export function refreshReads(): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ type: 'inactive', predicate: isLongList }))
    keepFirstPage(query.queryKey);
  return queryClient.invalidateQueries({
    predicate: (query) => ['read', 'pages'].includes(String(query.queryKey[0])) && !isLongList(query),
  });
}
