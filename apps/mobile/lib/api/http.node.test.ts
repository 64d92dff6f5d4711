import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { downloadAttachment } from '@fam/domain/api/attachments';
import { getReferences } from '@fam/domain/api/references';
import { expect, test, type TestContext } from 'vitest';
import { request } from './http';

async function serving({ onTestFinished }: TestContext, listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, token: 't', orgId: null };
}

const JSON_TYPE = { 'content-type': 'application/json' };

test.concurrent('a server that accepts and never answers counts as offline', async (context) => {
  await expect(request(await serving(context, () => {}), getReferences, {})).rejects.toMatchObject({
    code: 'offline',
  });
});

test.concurrent('a slow answer is waited for while the server is healthy', async (context) => {
  let finish = () => {};
  const credentials = await serving(context, ({ url }, response) => {
    if (url !== '/health')
      return (finish = () => void response.writeHead(200, JSON_TYPE).end('{"slow":true}'));
    response.writeHead(200, JSON_TYPE).end('{"status":"ok"}', () => setTimeout(finish, 100));
  });
  expect((await request(credentials, getReferences, {})).reply).toEqual({ slow: true });
});

test.concurrent(
  'a file that keeps moving is waited for, though the health check cannot get through',
  async (context) => {
    const credentials = await serving(context, ({ url }, response) => {
      if (url === '/health') return response.on('close', () => setTimeout(finish, 100));
      const trickle = setInterval(() => response.write('x'), 200);
      response.on('close', () => clearInterval(trickle));
      finish = () => void response.end('done');
    });
    let finish = () => {};
    const { reply } = await request(credentials, downloadAttachment, { params: { id: 'x' } });
    expect(Buffer.from(reply as Uint8Array).toString()).toMatch(/^x+done$/);
  },
);

test.concurrent.for([200, 403, 502])(
  "a proxy's or a hotel's page with status %i counts as offline",
  async (status, context) => {
    const credentials = await serving(context, (_, response) =>
      response.writeHead(status, { 'content-type': 'text/html' }).end('<p>Sign in'),
    );
    await expect(request(credentials, getReferences, {})).rejects.toMatchObject({ code: 'offline' });
  },
);

test.concurrent("a refused download gives the server's message", async (context) => {
  const refusal = { code: 'not_found', message: 'Gone — for good.' };
  const credentials = await serving(context, (_, response) =>
    response.writeHead(404, JSON_TYPE).end(JSON.stringify(refusal)),
  );
  await expect(request(credentials, downloadAttachment, { params: { id: 'x' } })).rejects.toMatchObject(
    refusal,
  );
});
