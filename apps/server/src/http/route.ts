import {
  ASSET_VERSION_HEADER,
  type BodyOf,
  type Endpoint,
  errorReply,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@fam/domain/api/endpoint';
import * as field from '@fam/domain/fields';
import type { Permission } from '@fam/domain/roles';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, authorize, type SignedInUser } from '../auth/guard';
import type { Scope } from '../scope';
import type { Services } from '../services';
import { commitWrite } from '../writes/commit';
import { attemptOf } from '../writes/idempotency';
import { giveWayToWrites } from '../writes/turns';
import type { Write } from '../writes/write';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** Adds something to the server: usually one endpoint, through the functions below. */
export type Route = ((app: FastifyInstance, services: Services) => void) & { endpoint?: Endpoint };

/** A request's parts, already checked against the endpoint's schemas. */
export interface Input<E extends Endpoint> {
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
  reply: FastifyReply;
}

/** A download answers with bytes or a stream, and sets its own headers. */
type Answer<E> = Promise<E extends { download: string } ? Buffer | NodeJS.ReadableStream : ReplyOf<E>>;

function schemaOf(endpoint: Endpoint, status: number) {
  const names = [...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const download = endpoint.download && { content: { [endpoint.download]: { schema: z.string() } } };
  return {
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1] ?? ''],
    security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
    ...(names.length > 0 && {
      params: z.object(Object.fromEntries(names.map((name) => [name, field.id()]))),
    }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { [status]: download || (endpoint.reply ?? z.null()), default: errorReply },
  };
}

/** `admit` runs before the body is read, so a caller without access costs nothing and learns nothing. */
function route<E extends Endpoint, Caller>(
  endpoint: E,
  admit: (services: Services, request: FastifyRequest) => Promise<Caller>,
  handle: (caller: Caller, input: Input<E>) => Promise<unknown>,
): Route {
  const status = endpoint.creates ? 201 : endpoint.reply || endpoint.download ? 200 : 204;
  const callers = new WeakMap<FastifyRequest, Caller>();
  const register: Route = (app, services) =>
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      config: { endpoint },
      bodyLimit: endpoint.bodyLimit,
      schema: schemaOf(endpoint, status),
      onRequest: async (request) => void callers.set(request, await admit(services, request)),
      async handler(request, reply) {
        const { params, query, body } = request;
        const answer = await handle(
          callers.get(request) as Caller,
          { params, query, body, request, reply } as Input<E>,
        );
        if (endpoint.download && !reply.hasHeader('content-type')) reply.type(endpoint.download);
        return reply.code(status).send(answer);
      },
    });
  return Object.assign(register, { endpoint });
}

export const publicRoute = <E extends Endpoint & { access: 'public' }>(
  endpoint: E,
  handle: (services: Services, input: Input<E>) => Answer<E>,
) => route(endpoint, async (services) => services, handle);

/** For a signed-in user, member of an organization or not. */
export const userRoute = <E extends Endpoint & { access: 'user' }>(
  endpoint: E,
  handle: (caller: { services: Services; user: SignedInUser }, input: Input<E>) => Answer<E>,
) =>
  route(
    endpoint,
    async (services, request) => ({ services, user: await authenticate(services, request) }),
    handle,
  );

export const readRoute = <E extends Endpoint & { access: Permission }>(
  endpoint: E,
  handle: (scope: Scope, input: Input<E>) => Answer<E>,
) =>
  route(
    endpoint,
    async (services, request) => {
      const scope = await authorize(services, request, endpoint.access);
      if (endpoint.method === 'GET') await giveWayToWrites(scope.org.id);
      return scope;
    },
    handle,
  );

/** Runs `handle` in the write path. It must use `write.db` alone, and wait for nothing else. */
export const writeRoute = <E extends Endpoint & { access: Permission }>(
  endpoint: E,
  handle: (write: Write, input: Input<E>) => Answer<E>,
) =>
  readRoute(
    endpoint,
    (scope, input) => answerWrite(scope, input, (write) => handle(write, input)) as Answer<E>,
  );

/** The write path for a route that has slow work to do before or after it, such as sending mail. */
export async function answerWrite<T>(
  { services, member }: Scope,
  { request, reply }: Pick<Input<Endpoint>, 'request' | 'reply'>,
  work: (write: Write) => Promise<T>,
): Promise<T> {
  const attempt = attemptOf(request, member.userId ?? member.id, member.orgId);
  const outcome = await commitWrite(services, member, work, attempt);
  if (outcome.assetVersion) reply.header(ASSET_VERSION_HEADER, outcome.assetVersion);
  return outcome.reply;
}
