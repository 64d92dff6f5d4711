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

const SHORT_LIST_PAGES = 4;

const isLongList = ({ queryKey, state }: Query) =>
  queryKey[0] === 'pages' &&
  ((state.data as InfiniteData<unknown> | undefined)?.pages.length ?? 0) > SHORT_LIST_PAGES;

/** A long list that the change feed follows is patched in place rather than fetched again, page by page. */
const isPatched = (query: Query) => isLongList(query) && query.meta?.followed === true;

export const keepFirstPage = (queryKey: readonly unknown[]) =>
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
  );

const isRead = ({ queryKey }: Query) => queryKey[0] === 'read' || queryKey[0] === 'pages';

function askedAt({ state }: Query): number {
  const data = state.data as { asOf?: number; pages?: { asOf: number }[] } | undefined;
  return data?.asOf ?? data?.pages?.[0]?.asOf ?? 0;
}

/** Fetches again what is on screen and marks the rest as stale, if it was asked for before a moment. */
export function refreshReads(before = Infinity): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ type: 'inactive', predicate: isLongList }))
    keepFirstPage(query.queryKey);
  const isBehind = (query: Query) =>
    before === Infinity || (askedAt(query) < before && query.state.fetchStatus === 'idle');
  return queryClient.invalidateQueries({
    predicate: (query) => isRead(query) && !isPatched(query) && isBehind(query),
  });
}

export const refreshPatchedLists = () => queryClient.invalidateQueries({ predicate: isPatched });

/** For a change of user or organization: nothing that one read may show to the next. */
export const forgetReads = () => queryClient.clear();
