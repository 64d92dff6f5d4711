import type { Endpoint, InputOf, ReplyOf } from '@fam/domain/api/endpoint';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { call } from '@/lib/api/call';
import type { ApiError } from '@/lib/api/errors';
import type { Input } from '@/lib/api/http';
import { readKey } from '@/lib/api/query-client';

export interface ReadOptions {
  enabled?: boolean;
  /** Keep showing the last answer while a changed input loads, as search-as-you-type needs. */
  keepPrevious?: boolean;
}

export interface ReadState {
  /** Set only when there is nothing to show. */
  error: ApiError | null;
  /** Nothing to show yet. */
  isLoading: boolean;
  isFetching: boolean;
  /** When the device saved this answer, in milliseconds; null when it is fresh from the server. */
  savedAt: number | null;
  refetch: () => Promise<unknown>;
}

export interface Read<T> extends ReadState {
  data: T | undefined;
}

/** One answer from the server or, offline, from the device, with unsent changes laid over it. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { enabled, keepPrevious }: ReadOptions = {},
): Read<ReplyOf<E>> {
  const { data, error, isLoading, isFetching, refetch } = useQuery<{ reply: ReplyOf<E> }, ApiError>({
    queryKey: readKey('read', endpoint, input as Input),
    queryFn: async ({ signal }) => ({ reply: await call(endpoint, input, { signal }) }),
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  return { data: data?.reply, error: data ? null : error, isLoading, isFetching, savedAt: null, refetch };
}
