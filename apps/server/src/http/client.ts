import { type Endpoint, type InputOf, pathOf, type ReplyOf } from '@fam/domain/api/endpoint';
import type { FastifyInstance } from 'fastify';

/** Calls an endpoint as one user. A refusal throws. */
export type Call = <E extends Endpoint>(endpoint: E, input: InputOf<E>) => Promise<ReplyOf<E>>;

export function urlOf(
  endpoint: Endpoint,
  { params, query = {} }: { params?: Record<string, string>; query?: object },
) {
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const search = new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)]));
  return pathOf(endpoint, params) + (given.length > 0 ? `?${search}` : '');
}

/** Goes through the real routes, without a socket. */
export const inProcessCall =
  (app: FastifyInstance, token: string): Call =>
  async (endpoint, input) => {
    const url = urlOf(endpoint, input as Parameters<typeof urlOf>[1]);
    const response = await app.inject({
      method: endpoint.method,
      url,
      headers: { authorization: `Bearer ${token}` },
      payload: input.body as object | undefined,
    });
    if (response.statusCode >= 400) throw new Error(`${endpoint.method} ${url}: ${response.body}`);
    return endpoint.reply ? response.json() : (undefined as never);
  };
