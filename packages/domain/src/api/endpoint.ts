import { z } from 'zod';
import { queryNumber, text } from '../fields';
import { LIMITS } from '../limits';
import type { Permission } from '../roles';

/** One route of the API, declared once for the server, its OpenAPI document and the app. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  /** Each `:name` is a record's id. */
  path: string;
  summary: string;
  /** Anyone, any signed-in user, or a member whose role has this permission. */
  access: 'public' | 'user' | Permission;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Absent for a download, and for 204 No Content. */
  reply?: z.ZodType;
  /** The media type of a download. */
  download?: string;
  /** Answers 201. */
  creates?: true;
  /** Bytes of JSON, where the usual limit does not apply. */
  bodyLimit?: number;
}

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;

/** Names an endpoint in caches and in the device's outbox: `PATCH /assets/:id`. */
export const endpointKey = ({ method, path }: Endpoint) => `${method} ${path}`;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type QueryOf<E> = E extends { query: infer S extends z.ZodType } ? z.output<S> : undefined;
export type BodyOf<E> = E extends { body: infer S extends z.ZodType } ? z.output<S> : undefined;
export type ReplyOf<E> = E extends { reply: infer S extends z.ZodType } ? z.output<S> : void;

/** What a caller supplies: `params`, `query` and `body`, each only where the endpoint has it. */
export type InputOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [never]
  ? { params?: undefined }
  : { params: ParamsOf<E> }) &
  (E extends { query: infer S extends z.ZodType } ? { query?: z.input<S> } : { query?: undefined }) &
  (E extends { body: infer S extends z.ZodType } ? { body: z.input<S> } : { body?: undefined });

export const pathOf = ({ path }: Endpoint, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));

export const pageQuery = {
  cursor: text('Cursor', 4_000).optional(),
  limit: queryNumber('Limit', 1, LIMITS.pageSize).default(LIMITS.defaultPageSize),
};

export const pageOf = <S extends z.ZodType>(item: S) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

/** The body of an action that needs no input. */
export const noFields = z.strictObject({});

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
  current: z.unknown().optional(),
});

/**
 * A write that moved one asset's version says so in this reply header, as `ID FROM TO`, on a replay too.
 * A device then moves its queued writes from FROM to TO, so that its own changes never conflict.
 */
export const ASSET_VERSION_HEADER = 'asset-version';
