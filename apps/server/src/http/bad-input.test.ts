import { createAsset } from '@fam/domain/api/assets';
import { signOut } from '@fam/domain/api/auth';
import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import { importAssets } from '@fam/domain/api/exchange';
import { listAssets } from '@fam/domain/api/register';
import { reportSummary } from '@fam/domain/api/reports';
import { STATUS_OF_CODE } from '@fam/domain/refusal';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { ENDPOINTS } from '../routes';
import { verifyData } from '../storage/verify';
import { describeServer } from '../testing/engines';
import { fieldsOf, sampleOf, worldOf } from '../testing/samples';
import { encodeCursor } from './paging';

const WRONG_TYPES = [undefined, null, true, [], [null], { toString: 1 }];
const TEXTS = ['', 'a\0b', '\ud800', `'"; -- %_\\ <b>😀\r\n`, 'x'.repeat(10_001)];
const NUMBERS = [-1, 0, 0.5, 2 ** 31, 1e300];
const DECIMALS = ['-0', '1e9', '0.0001', '9'.repeat(13), '9'.repeat(40)];
const DAYS = ['0000-00-00', '2023-02-29', '1800-01-01', '2999-12-31', '9999-12-31'];
const CURSORS = [
  null,
  -1,
  1e300,
  'a\0b',
  [],
  ['a\0b', 'a\0b'],
  ['a', 1e300],
  [1e300, 'a\0b'],
  { seq: 'x' },
].map(encodeCursor);

/** Values near and past the edges of what the field's own schema describes. */
function awkwardValues(name: string, field: z.ZodType): unknown[] {
  const described = JSON.stringify(z.toJSONSchema(field, { io: 'input', unrepresentable: 'any' }));
  if (name === 'cursor') return [...TEXTS, ...CURSORS];
  if (described.includes('"date"')) return [...DAYS, 'a\0b', 1];
  if (described.includes('"uuid"')) return ['a\0b', '00000000-0000-0000-0000-000000000000', 1];
  if (described.includes('"enum"')) return ['a\0b', '__proto__', 1];
  if (described.includes('"array"')) return [TEXTS, NUMBERS, WRONG_TYPES, 'a'];
  if (/"(integer|number)"/.test(described)) return [...NUMBERS, ...DECIMALS];
  return [...TEXTS, ...(described.includes('"pattern"') ? DECIMALS : []), 1];
}

describeServer('bad input', (server) => {
  test.each(
    ENDPOINTS.filter((endpoint) => endpoint !== signOut).map(
      (endpoint) => [endpointKey(endpoint), endpoint] as [string, Endpoint],
    ),
  )('%s answers every awkward value without failing', async (_, endpoint) => {
    const company = await server.company();
    let sample = await sampleOf(endpoint, worldOf(company));
    async function probe(change: object, label: string) {
      const { status, body } = await company.admin.attempt(endpoint, { ...sample, ...change });
      expect(status, `${label}: ${body.message}`).toBeLessThan(500);
      if (status >= 400)
        expect([STATUS_OF_CODE[body.code], typeof body.message], label).toEqual([status, 'string']);
      // Changed settings, such as closed books, could refuse the next sample's own records.
      else if (endpoint.method !== 'GET' && !endpoint.path.startsWith('/organizations'))
        sample = await sampleOf(endpoint, worldOf(company));
    }

    for (const name of Object.keys(sample.params))
      for (const value of ['a\0b', "'", 'x'.repeat(500)])
        await probe({ params: { ...sample.params, [name]: value } }, name);
    for (const [name, field] of Object.entries(fieldsOf(endpoint.query)))
      for (const value of awkwardValues(name, field))
        await probe(
          { query: { ...sample.query, [name]: value } },
          `${name}=${JSON.stringify(value).slice(0, 60)}`,
        );
    for (const [name, field] of Object.entries(fieldsOf(endpoint.body)))
      for (const value of [...WRONG_TYPES, ...awkwardValues(name, field)])
        await probe(
          { body: { ...sample.body, [name]: value } },
          `${name}: ${JSON.stringify(value)?.slice(0, 60)}`,
        );
    if (endpoint.body) for (const body of [null, [], 'text', 7]) await probe({ body }, 'the body');
    await probe({}, 'the sample');
  });

  test('an import row with any awkward value is listed or saved', async () => {
    const { admin, assetBody } = await server.company();
    const { categoryId, locationId, departmentId, ...row } = assetBody();
    const fields = Object.entries({
      ...fieldsOf(createAsset.body),
      category: z.string(),
      location: z.string(),
      row: z.int(),
    });
    const rows = fields
      .flatMap(([name, field]) =>
        [...WRONG_TYPES, ...awkwardValues(name, field)].map((value) => ({ [name]: value })),
      )
      .map((change, index) => ({ ...row, row: index + 2, tag: `T-${index}`, ...change }));
    const { created, errors } = await admin.call(importAssets, { body: { rows } });
    expect(created).toBeGreaterThan(0);
    expect(created + errors.length).toBeGreaterThanOrEqual(rows.length);
  });

  test('the data is sound after all of that', async () => {
    expect((await verifyData(server.db)).faults).toEqual([]);
  });

  test('null for an optional field, and a JSON type with no body, mean nothing', async () => {
    const { admin, addAsset } = await server.company();
    const asset = await addAsset({ notes: null, salvageValue: null });
    expect(asset).toMatchObject({ notes: '', salvageValue: '0.00' });
    const json = { 'content-type': 'application/json' };
    expect((await admin.send('DELETE', `/assets/${asset.id}?version=1`, undefined, json)).status).toBe(204);
  });

  test('what is not JSON, or past a limit, is refused by name', async () => {
    const { admin } = await server.company();
    const post = async (type: string, body: string) => {
      const headers = { authorization: `Bearer ${admin.token}`, 'content-type': type };
      const response = await fetch(`${server.url}/assets`, { method: 'POST', headers, body });
      return [response.status, ((await response.json()) as any).message];
    };
    expect(await post('application/json', '{"tag":')).toEqual([400, expect.stringContaining('JSON')]);
    expect(await post('text/csv', 'a,b')).toEqual([400, expect.stringContaining('JSON')]);
    expect(await post('application/json', `"${'x'.repeat(1024 * 1024)}"`)).toEqual([
      413,
      expect.stringContaining('1 MB'),
    ]);
    expect((await admin.attempt(listAssets, { query: { limit: 1001 } })).body.message).toContain('1,000');
    expect((await admin.attempt(reportSummary, { query: { months: 241 } })).body.message).toContain('240');
    for (const path of ['/assets/%E0%A4%A', '/app/%00.js', '/app/..%2f..%2fpackage.json', '/nowhere'])
      expect([400, 404], path).toContain((await admin.get(path)).status);
  });
});
