import { once } from 'node:events';
import { request } from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { createAsset, editAsset, logUsage } from '@fam/domain/api/assets';
import { importAssets } from '@fam/domain/api/exchange';
import { listAssets } from '@fam/domain/api/register';
import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';
import { describeEachEngine } from '../testing/engines';
import { useInstallation } from '../testing/installation';
import { query } from '../testing/postgres';
import { allPages, foundCompany, runCommand, startProcess } from '../testing/process';
import { startTestServer } from '../testing/server';

const IMPORT_SIZE = 150;

describeEachEngine('a killed server', (engine) => {
  const site = useInstallation(engine);

  test('twenty kills during writes and imports lose nothing acknowledged and leave no half import', async () => {
    let server = await startProcess(site.env);
    const { token, assetBody } = await foundCompany(server);
    const acknowledged = new Map<string, object>();
    const imports = new Map<string, boolean>();
    let count = 0;

    async function oneAsset(client) {
      const asset = await client.call(createAsset, { body: assetBody(`W-${count++}`, { usageUnit: 'km' }) });
      acknowledged.set(asset.tag, {});
      await client.call(editAsset, { params: asset, body: { version: 1, cost: '9999.99' } });
      acknowledged.set(asset.tag, { cost: '9999.99' });
      await client.call(logUsage, { params: asset, body: { date: '2025-01-01', reading: '5' } });
      acknowledged.set(asset.tag, { cost: '9999.99', lastUsageReading: '5' });
    }
    async function oneImport(client) {
      const name = `Import ${count++}`;
      const terms = { name, purchaseDate: '2023-05-31', cost: '1000.01', usefulLifeMonths: 36 };
      const rows = Array.from({ length: IMPORT_SIZE }, (_, row) => ({
        row: row + 2,
        tag: `${name}-${row}`,
        ...terms,
      }));
      imports.set(name, false);
      await client.call(importAssets, { body: { rows } });
      imports.set(name, true);
    }

    for (let round = 0; round < 20; round++) {
      const client = server.client(token);
      const before = acknowledged.size;
      const writers = [oneAsset, oneAsset, oneImport].map(async (write) => {
        for (;;) await write(client);
      });
      const ended = Promise.allSettled(writers);
      await vi.waitFor(() => expect(acknowledged.size).toBeGreaterThan(before), {
        timeout: 20_000,
        interval: 5,
      });
      await setTimeout((round * 37) % 120);
      await server.stop('SIGKILL');
      // Each writer stopped at the lost connection, not at a refusal.
      for (const { reason } of (await ended) as PromiseRejectedResult[])
        expect(reason).toBeInstanceOf(TypeError);
      server = await startProcess(site.env);
    }

    const assets = await allPages(server.client(token), listAssets);
    const byTag = new Map(assets.map((asset) => [asset.tag, asset]));
    for (const [tag, fields] of acknowledged) expect(byTag.get(tag)).toMatchObject({ tag, ...fields });
    for (const [name, answered] of imports)
      expect(answered ? [IMPORT_SIZE] : [0, IMPORT_SIZE]).toContain(
        assets.filter((asset) => asset.name === name).length,
      );
    expect([...imports.values()]).toContain(true);
    expect(await runCommand(['verify'], site.env)).toMatchObject({ code: 0 });
  }, 240_000);
});

describe('a server that is asked to stop', () => {
  const site = useInstallation();

  test('finishes the request in progress', async () => {
    const server = await startProcess(site.env);
    const { token, assetBody } = await foundCompany(server);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    };
    const slow = request(`${server.url}/assets`, { method: 'POST', headers, agent: false });
    await once(slow, 'continue');
    const stopped = server.stop();
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), { timeout: 10_000 });
    slow.end(JSON.stringify(assetBody('A-1')));
    const [response] = await once(slow, 'response');
    expect(response.resume().statusCode).toBe(201);
    expect(await stopped).toBe(0);
  });
});

test('a full database refuses a write whole, and takes it once there is room', async () => {
  const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  const { admin, assetBody } = await server.company();
  const body = assetBody({ notes: 'x'.repeat(10_000) });
  // SQLite gives the same error at this limit as on a full disk.
  await sql`pragma max_page_count = 1`.execute(server.db);
  expect(await admin.attempt(createAsset, { body })).toMatchObject({
    status: 503,
    body: { code: 'unavailable', message: expect.stringContaining('disk is full') },
  });
  expect((await admin.call(listAssets)).items).toEqual([]);
  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect((await admin.attempt(createAsset, { body })).status).toBe(201);
  await server.close();
});

describe.skipIf(!process.env.TEST_POSTGRES_URL)('a lost PostgreSQL connection', () => {
  const site = useInstallation('postgres');

  test('gives a clear error, and the server recovers without a restart', async () => {
    const server = await startProcess(site.env);
    const { admin, assetBody } = await foundCompany(server);
    const name = site.env.DATABASE_URL.split('/').at(-1);
    const control = (statement: string) => query(process.env.TEST_POSTGRES_URL!, statement);
    await control(`alter database ${name} allow_connections false`);
    await control(`select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`);
    for (const answer of [
      await admin.get('/health'),
      await admin.attempt(createAsset, { body: assetBody('A-1') }),
    ])
      expect(answer).toMatchObject({
        status: 503,
        body: { message: expect.stringContaining('cannot reach its database') },
      });

    await control(`alter database ${name} allow_connections true`);
    expect((await admin.attempt(createAsset, { body: assetBody('A-1') })).status).toBe(201);
  });
});
