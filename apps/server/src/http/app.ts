import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { LIMITS } from '@fam/domain/limits';
import { Refusal } from '@fam/domain/refusal';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import manifest from '../../../../package.json' with { type: 'json' };
import { newId } from '../ids';
import { ROUTES } from '../routes';
import type { Services } from '../services';
import { sendError } from './errors';
import { protect } from './protection';
import { validatorCompiler } from './validation';
import { serveWebApp } from './web-app';

export async function buildApp(services: Services, webDir: string): Promise<FastifyInstance> {
  const { logLevel, trustProxy, tlsCert, tlsKey } = services.settings;
  const app: FastifyInstance = Fastify({
    logger: { level: logLevel, stream: process.stderr },
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: newId,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: 300_000,
    trustProxy: trustProxy === true ? (_, hop) => hop === 0 : trustProxy,
    frameworkErrors: sendError,
    ...(tlsCert && tlsKey && { https: { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) } }),
  });

  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by their endpoint, and the tests check them against its schema.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) =>
    sendError(new Refusal('not_found', 'There is no such route. /openapi.json lists them.'), request, reply),
  );

  // Clients often name JSON on every call, also on one with no body, which Fastify would refuse.
  app.addHook('onRequest', async ({ headers }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
  });

  // The route's pattern is logged, never its URL, headers or body, which hold tokens and users' text.
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    const entry = { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) };
    log[method === 'GET' && statusCode < 400 ? 'debug' : 'info'](entry, 'request');
  });

  await protect(app, services);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Fixed Asset Management',
        version: manifest.version,
        description:
          'The optional headers are `X-Org-Id`, which chooses the organization, and `Idempotency-Key` on writes. Later releases may add fields to replies.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  for (const route of ROUTES) route(app, services);
  await serveWebApp(app, webDir);
  return app;
}
