import { listActivity } from '@fam/domain/api/activity';
import { createAsset, editAsset } from '@fam/domain/api/assets';
import { addDays, dayIn } from '@fam/domain/day';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import type { Company } from '../testing/company';
import { describeServer } from '../testing/engines';
import { dayStart } from './day-start';

describeServer('the activity log', (server) => {
  let company: Company, first, second;

  beforeAll(async () => {
    server.setClock('2025-03-01T12:00:00Z');
    company = await server.company({ timeZone: 'America/New_York' });
    server.setClock('2025-03-10T03:59:00Z');
    first = await company.addAsset({ tag: 'FIRST' });
    server.setClock('2025-03-10T04:00:00Z');
    second = await company.manager.call(createAsset, { body: company.assetBody({ tag: 'SECOND' }) });
    server.setClock('2025-03-11T04:00:00Z');
    await company.manager.call(editAsset, { params: first, body: { version: 1, name: 'Big lathe' } });
    await (await server.company()).addAsset();
  });

  /** Reads one event at a time, so that every case tests the cursor too. */
  async function read(query, reader = company.auditor) {
    const lines: string[] = [];
    for (let cursor; cursor !== null;) {
      const page = await reader.call(listActivity, { query: { ...query, cursor, limit: 1 } });
      lines.push(...page.items.map(({ type, subject }) => `${type} ${subject}`));
      cursor = page.nextCursor;
    }
    return lines;
  }
  const [EDIT, SECOND, FIRST, FOUNDED] = [
    'asset.edited FIRST',
    'asset.created SECOND',
    'asset.created FIRST',
    'organization.created Acme Works',
  ];

  test("lists the organization's own events, newest first, with who and what changed", async () => {
    expect(await read({})).toEqual([EDIT, SECOND, FIRST, FOUNDED]);
    expect((await company.admin.call(listActivity)).items[0]).toMatchObject({
      assetId: first.id,
      actorEmail: company.manager.email,
      before: { name: 'Lathe' },
      after: { name: 'Big lathe' },
    });
  });

  test("filters by person, kind and the organization's days, alone or together", async () => {
    expect(await read({ actorId: company.manager.member.id })).toEqual([EDIT, SECOND]);
    expect(await read({ kind: 'organization,member' })).toEqual([FOUNDED]);
    expect(await read({ to: '2025-03-09' })).toEqual([FIRST, FOUNDED]);
    expect(await read({ from: '2025-03-10', to: '2025-03-10' })).toEqual([SECOND]);
    expect(await read({ from: '2025-03-01', kind: 'asset', actorId: company.admin.member.id })).toEqual([
      FIRST,
    ]);
    expect((await company.admin.attempt(listActivity, { query: { kind: 'gossip' } })).body.field).toBe(
      'kind',
    );
  });

  test("every role reads an asset's timeline, but not every role the whole log", async () => {
    for (const reader of [company.technician, company.viewer]) {
      expect(await read({ assetId: first.id }, reader)).toEqual([EDIT, FIRST]);
      expect((await reader.attempt(listActivity)).status).toBe(403);
    }
    const { admin: stranger } = await server.company();
    expect((await stranger.attempt(listActivity, { query: { assetId: second.id } })).status).toBe(404);
  });
});

test('a day starts at its first minute in any time zone', () => {
  expect(dayStart('2018-11-04', 'America/Sao_Paulo')).toBe('2018-11-04T03:00:00.000Z');
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  fc.assert(
    fc.property(fc.nat(8000), zones, (days, zone) => {
      const day = addDays('2012-01-01', days);
      const start = Date.parse(dayStart(day, zone));
      expect([dayIn(zone, new Date(start - 1)), dayIn(zone, new Date(start))]).toEqual([
        addDays(day, -1),
        day,
      ]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
