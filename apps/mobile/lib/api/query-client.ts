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

const isOnScreen = ({ observers }: Query) =>
  observers.some(({ options }) => (options.meta?.isOnScreen as (() => boolean) | undefined)?.() ?? true);

/** Marks answers as stale, and fetches those on screen. One on its way is restarted too, or it would pass for fresh. */
function refresh(predicate: (query: Query) => boolean): Promise<void> {
  void queryClient.invalidateQueries({ predicate, refetchType: 'none' });
  return queryClient.refetchQueries({
    type: 'active',
    predicate: (query) => predicate(query) && (isOnScreen(query) || query.state.fetchStatus !== 'idle'),
  });
}

/** Fetches an answer that went stale while its screen was hidden. */
export const catchUp = (queryKey: readonly unknown[]) =>
  queryClient.refetchQueries({
    queryKey,
    exact: true,
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.isInvalidated,
  });

/** Refreshes every answer that was asked for before a moment. */
export function refreshReads(before = Infinity): Promise<void> {
  for (const query of queryClient.getQueryCache().findAll({ type: 'inactive', predicate: isLongList }))
    keepFirstPage(query.queryKey);
  const isBehind = (query: Query) =>
    before === Infinity || (askedAt(query) < before && query.state.fetchStatus === 'idle');
  return refresh((query) => isRead(query) && !isPatched(query) && isBehind(query));
}

export const refreshPatchedLists = () => refresh(isPatched);

/** For a change of user or organization: nothing that one read may show to the next. */
export const forgetReads = () => queryClient.clear();
