import { startTestServer, type TestServer } from '@fam/server/testing/server';
import { afterAll, afterEach, beforeAll } from 'vitest';

/** A real server for the file's tests. Its fields are there once they start. */
export function oneServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterEach(() => server.setClock());
  afterAll(() => server.close());
  return server;
}
