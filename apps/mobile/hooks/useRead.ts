import type { Endpoint, InputOf, ReplyOf } from '@fam/domain/api/endpoint';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/errors';
import type { Input } from '@/lib/api/http';
import { readKey } from '@/lib/api/query-client';
import { viewFor } from '@/lib/sync/views/registry';
import { useOnScreen } from './useOnScreen';
import { type AnsweredPage, fetchPage, savedAtOf, useOverlay, withdraws } from './useOverlay';

export interface ReadOptions {
  enabled?: boolean;
  /** Keep showing the last answer while a changed input loads, as search-as-you-type needs. */
  keepPrevious?: boolean;
}

export interface ReadState {
  /** Why there is nothing to show, or no further page. */
  error: ApiError | null;
  /** Nothing to show yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** With `keepPrevious`: this answers the input before. */
  isPrevious: boolean;
  /** When the device saved this answer, in milliseconds; null when it is fresh from the server. */
  savedAt: number | null;
  refetch: () => Promise<unknown>;
}

export interface Read<T> extends ReadState {
  data: T | undefined;
}

const GONE = new ApiError({ code: 'not_found', message: 'This record has been deleted.' });

/** One answer from the server or, offline, from the device, with unsent changes laid over it. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): Read<ReplyOf<E>> {
  const queryKey = readKey('read', endpoint, input as Input);
  const query = useQuery<AnsweredPage, ApiError>({
    queryKey,
    meta: { isOnScreen: useOnScreen(queryKey) },
    queryFn: ({ client, signal }) =>
      fetchPage(endpoint, input as Input, {
        signal,
        meanwhile: client.getQueryData(queryKey)
          ? undefined
          : (page) => client.setQueryData(queryKey, page, { updatedAt: 0 }),
      }),
    ...(viewFor(endpoint)?.unchanging && { staleTime: ({ state }) => (state.data?.reply ? 'static' : 0) }),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const page = withdraws(query.error) ? undefined : query.data;
  const data = useOverlay(endpoint, page) as ReplyOf<E> | undefined;
  return {
    data,
    error: data ? null : page ? GONE : query.error,
    isLoading: query.isLoading,
    // A getter, so that the rows which read references are not all redrawn twice by each refresh.
    get isFetching() {
      return query.isFetching;
    },
    isPrevious: query.isPlaceholderData,
    savedAt: page ? savedAtOf([page], query.isRefetchError) : null,
    refetch: query.refetch,
  };
}
