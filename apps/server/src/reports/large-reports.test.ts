import { editAsset } from '@fam/domain/api/assets';
import { listAssets } from '@fam/domain/api/register';
import { REPORT_ENDPOINTS } from '@fam/domain/api/reports';
import { LIMITS } from '@fam/domain/limits';
import Fastify from 'fastify';
import { beforeAll, expect, test } from 'vitest';
import { importMany } from '../register/testing/import-many';
import { allPages } from '../register/testing/pages';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';
import { sendCsv } from './respond';
import { csvRecords } from './testing/actions';

const { table, csv } = REPORT_ENDPOINTS.register;

describeServer('a register of several batches', (server) => {
  let company: Company;
  beforeAll(async () => {
    company = await server.company();
    await importMany(company, LIMITS.pdfRows);
  });

  test('is paged by category and tag, with the subtotals of all pages', async () => {
    const rows = await allPages(company.viewer, table, { limit: 999 });
    const order = rows.map(({ cells: [tag, , , category] }) => `${category} ${tag}`);
    expect([new Set(order).size, order]).toEqual([LIMITS.pdfRows, [...order].sort()]);
    const { subtotals } = await company.viewer.call(table, { query: { limit: 1 } });
    expect(subtotals.map(({ label, rowCount }) => [label, rowCount])).toEqual([
      ['Kind 0', 1667],
      ['Kind 1', 1667],
      ['Kind 2', 1666],
    ]);
  });

  test('finds matches that lie far down the order, by sifting', async () => {
    const listed = await allPages(company.viewer, listAssets, { q: 'thing t-049', sort: 'cost', limit: 30 });
    expect(listed.map(({ tag }) => tag)).toEqual(Array.from({ length: 100 }, (_, n) => `T-0${4900 + n}`));
  });

  test('is printed whole up to the limit, and as subtotals alone past it', async () => {
    const print = () => company.viewer.call(table, { query: { rows: 'print' } });
    expect((await print()).rows).toHaveLength(LIMITS.pdfRows);
    await company.addAsset({ tag: 'Z' });
    expect(await print()).toMatchObject({ rows: [], rowCount: LIMITS.pdfRows + 1, subtotals: { length: 4 } });
  });

  test('gives a CSV of the moment it began, whatever is written meanwhile', async () => {
    const before = await company.viewer.call(csv);
    const [last] = (await company.viewer.call(listAssets, { query: { sort: '-tag', limit: 1 } })).items;
    const { app } = server;
    const headers = { authorization: `Bearer ${company.viewer.token}` };
    const stream = (await app.inject({ url: csv.path, headers, payloadAsStream: true })).stream();
    await company.manager.call(editAsset, { params: last, body: { version: last.version, name: 'Changed' } });
    const after = await company.viewer.call(csv);
    expect(Buffer.concat(await stream.toArray()).toString()).toBe(before);
    expect(csvRecords(after).filter(({ Name }) => Name === 'Changed')).toHaveLength(1);
  });

  test('gives each snapshot back, also when the client leaves early', async () => {
    const url = `${server.url}${REPORT_ENDPOINTS.disposals.csv.path}`;
    // More than PostgreSQL's pool of snapshots holds.
    for (let n = 0; n < 12; n++) {
      const leave = new AbortController();
      await fetch(url, {
        headers: { authorization: `Bearer ${company.viewer.token}` },
        signal: leave.signal,
      });
      leave.abort();
      expect((await company.viewer.get('/reports/asset-sheet.csv')).status).toBe(400);
    }
  });
});

test('a CSV that fails on the way cannot be taken for a whole one', async () => {
  let fail;
  async function* parts() {
    yield 'Tag\r\nA-1\r\n';
    await new Promise((_, reject) => (fail = reject));
  }
  const app = Fastify().get('/', async (_, reply) => sendCsv(reply, 'register.csv', parts()));
  const response = await fetch(await app.listen({ port: 0, host: '127.0.0.1' }));
  fail(new Error('The database went away.'));
  await expect(response.text()).rejects.toThrow();
  await app.close();
});
