import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createServer } from '../server';
import { readSettings } from '../settings';
import { openStorage } from '../storage/open';
import { clientOf } from './client';
import { createCompany } from './company';
import { createDatabase } from './postgres';

export type Engine = 'sqlite' | 'postgres';

const WEB_DIR = fileURLToPath(new URL('../../../../dist/web', import.meta.url));

/** The settings of a new installation, in a temporary folder. */
export async function newInstallation(engine: Engine = 'sqlite') {
  const folder = mkdtempSync(join(tmpdir(), 'fam-test-'));
  const env: Record<string, string> = {
    PORT: '0',
    HOST: '127.0.0.1',
    LOG_LEVEL: 'error',
    FAM_DATA_DIR: join(folder, 'data'),
    FAM_KEY_FILE: join(folder, 'key'),
  };
  if (engine === 'postgres')
    Object.assign(env, {
      DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL!),
      FAM_STORAGE_ENCRYPTED: 'true',
    });
  return { folder, env, remove: () => rmSync(folder, { recursive: true, force: true }) };
}

/** The real server in this process, on a free loopback port, with a clock that a test can set. */
export async function startTestServer({
  engine = 'sqlite' as Engine,
  env = {} as Record<string, string>,
} = {}) {
  const installation = await newInstallation(engine);
  const settings = readSettings({ ...installation.env, ...env });
  const printed: string[] = [];
  const print = (line: string) => void printed.push(line);
  let offset = 0;
  const now = () => new Date(Date.now() + offset);
  const server = await createServer(
    { ...(await openStorage(settings, print)), settings, now, print, demo: false },
    WEB_DIR,
  );
  const url = await server.listen();

  return {
    url,
    app: server.app,
    services: server.services,
    db: server.services.database.db,
    /** Console lines, sign-in codes among them. */
    printed,
    /** The clock runs on from this instant; with none, it returns to the real time. */
    setClock: (instant?: string | Date) =>
      void (offset = instant ? new Date(instant).getTime() - Date.now() : 0),
    client: (token?: string, headers?: Record<string, string>) => clientOf(url, token, headers),
    /** A new organization with one member per role and one entry in each reference list. */
    company: (organization = {}) => createCompany(server.services, url, organization),
    async close() {
      server.app.server.closeAllConnections();
      await server.close();
      installation.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
