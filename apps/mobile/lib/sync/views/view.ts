import type { Endpoint, Page, ParamsOf, QueryOf, ReplyOf } from '@fam/domain/api/endpoint';
import type { Kind, Records } from '../../outbox/changes';
import type { Known } from '../known';

export interface Dated<Reply = unknown> {
  reply: Reply;
  /** It holds what the server had at this moment. Zero marks an answer that may be only a part. */
  asOf: number;
}

export interface Asked<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
}

/** How one read behaves on the device. An endpoint without a view shows offline what it last loaded. */
export interface View<E extends Endpoint = Endpoint> {
  endpoint: E;
  /** The server's answer never changes, so it is asked once. */
  unchanging?: true;
  /** Whether the change feed and `overlay` together keep this list right, with no need to fetch it again. */
  isFollowed?(query: object): boolean;
  /** Answers from the copy, or gives undefined. `after` is the last item of the page before. */
  local?(asked: Asked<E>, known: Known, after: never): Promise<ReplyOf<E> | undefined>;
  /** Joins an answer's pages into one reply, with this device's changes in it. Undefined: the record is gone. */
  overlay?(pages: Dated<ReplyOf<E> | null>[], asked: Asked<E>, known: Known): ReplyOf<E> | undefined;
}

export const view = <E extends Endpoint>(endpoint: E, behaviour: Omit<View<E>, 'endpoint'>) =>
  ({ endpoint, ...behaviour }) as unknown as View;

/** The overlay of an endpoint that reads one record by its id. */
export const recordOverlay =
  <K extends Kind>(kind: K) =>
  ([page]: Dated<object | null>[], { params }: { params: { id: string } }, { changes }: Known) =>
    changes.over(kind, params.id, (page?.reply ?? undefined) as Records[K] | undefined, page?.asOf ?? 0);

/** The cursor of a page from the copy. The next page must come from there too. */
export const LOCAL_CURSOR = 'device';

/** A page from a query that asked for one item more than the limit. */
export const localPage = <T>(items: T[], limit: number): Page<T> => ({
  items: items.slice(0, limit),
  nextCursor: items.length > limit ? LOCAL_CURSOR : null,
});
