import helmet from '@fastify/helmet';
import { health } from '@fam/domain/api/operations';
import { Refusal } from '@fam/domain/refusal';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { isLoopback } from '../network';
import type { Services } from '../services';

const WINDOW_MS = 60_000;

/** Counts sign-in calls by client address, in the database so that several servers share the count. */
async function limitSignIns(
  { database, settings, now }: Services,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { db } = database;
  const time = now().getTime();
  const windowStart = time - (time % WINDOW_MS);
  await db.deleteFrom('rateLimits').where('windowStart', '<', windowStart).execute();
  const { hits } = await db
    .insertInto('rateLimits')
    .values({ key: request.ip.slice(0, 64), windowStart, hits: 1 })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ hits: sql`"rateLimits".hits + 1` }))
    .returning('hits')
    .executeTakeFirstOrThrow();
  if (hits <= settings.signInRate) return;
  reply.header('retry-after', Math.ceil((windowStart + WINDOW_MS - time) / 1000));
  throw new Refusal('rate_limited', 'Too many sign-in attempts from this network. Try again in a minute.');
}

/** Security headers, no caching of API replies, and the limit on calls that need no token. */
export async function protect(app: FastifyInstance, services: Services): Promise<void> {
  const { tlsCert, trustProxy } = services.settings;
  const local = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        workerSrc: ["'self'", 'blob:'],
        imgSrc: local,
        fontSrc: local,
        frameSrc: local,
        connectSrc: local,
        objectSrc: ['blob:'],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    strictTransportSecurity: Boolean(tlsCert ?? trustProxy) && { includeSubDomains: false },
  });

  app.addHook('onRequest', async (request, reply) => {
    const { endpoint } = request.routeOptions.config;
    // A load balancer's health check comes without the proxy's headers, and carries nothing.
    if (request.protocol !== 'https' && !isLoopback(request.ip) && endpoint !== health)
      throw new Refusal('forbidden', 'This server answers other machines only over HTTPS.');
    if (!endpoint) return;
    reply.header('cache-control', 'no-store');
    const fromThisMachine = !trustProxy && isLoopback(request.ip);
    if (endpoint.access === 'public' && endpoint.method === 'POST' && !fromThisMachine)
      await limitSignIns(services, request, reply);
  });
}
