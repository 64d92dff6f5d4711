import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@fam/domain/refusal';
import type { FastifyInstance } from 'fastify';

/** Serves the web build under `/app/`. A path that is not a file is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const hidden = { schema: { hide: true } };
  app.get('/', hidden, (_, reply) => reply.redirect('/app/'));
  app.get('/app', hidden, (_, reply) => reply.redirect('/app/'));
  await app.register(fastifyStatic, { root: folder, serve: false, preCompressed: true, cacheControl: false });

  app.get<{ Params: { '*': string } }>('/app/*', hidden, (request, reply) => {
    const path = request.params['*'];
    const file = /\.\w+$/.test(path) ? path : 'index.html';
    if (!existsSync(join(folder, file))) throw new Refusal('not_found', 'The web build has no such file.');
    const namedByContent = /[.-][0-9a-f]{32}\./.test(file);
    return reply
      .header('cache-control', namedByContent ? 'max-age=31536000, immutable' : 'no-cache')
      .sendFile(file);
  });
}
