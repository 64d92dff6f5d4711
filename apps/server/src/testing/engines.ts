import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { type Engine, startTestServer, type TestServer } from './server';

/** Declares a suite once for SQLite and once for PostgreSQL. */
export function describeEachEngine(title: string, suite: (engine: Engine) => void) {
  describe(`${title} (SQLite)`, () => suite('sqlite'));
  describe.skipIf(!process.env.TEST_POSTGRES_URL)(`${title} (PostgreSQL)`, () => suite('postgres'));
}

/** The same, with a running server. Its fields are there once the tests start. */
export function describeServer(title: string, suite: (server: TestServer, engine: Engine) => void, env = {}) {
  describeEachEngine(title, (engine) => {
    const server = {} as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer({ engine, env })));
    afterEach(() => server.setClock());
    afterAll(() => server.close());
    suite(server, engine);
  });
}
