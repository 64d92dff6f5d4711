import { createAsset, deleteAsset, editAsset, logUsage, recordCondition } from '@fam/domain/api/assets';
import { assetTotals, listAssets } from '@fam/domain/api/register';
import { requestTransfer } from '@fam/domain/api/transfers';
import type { Company } from '@fam/server/testing/company';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { heldBack } from '../outbox/item';
import { withVersion } from '../outbox/versions';
import { writeFor } from '../outbox/writes/registry';
import { oneServer } from './testing/one-server';
import { type Fault, type TestDevice, testDevice } from './testing/test-device';

const server = oneServer();

const WRITES = [
  'create',
  'rename',
  'rename',
  'rename',
  'reading',
  'condition',
  'transfer',
  'delete',
] as const;
const MISHAPS = [
  'offline',
  'offline',
  'online',
  'drop request',
  'lose reply',
  'lose reply',
  'restart',
  'kill',
  'sync',
] as const;

const steps = fc.array(
  fc.record({
    who: fc.nat(1),
    what: fc.oneof(
      { weight: 3, arbitrary: fc.constantFrom(...WRITES) },
      { weight: 2, arbitrary: fc.constantFrom(...MISHAPS) },
    ),
    pick: fc.nat(3),
  }),
  { minLength: 15, maxLength: 35, size: 'max' },
);

/** A write as a form would make it from what the device shows. Its marker ends up in one event on the server. */
async function writeOf(
  company: Company,
  yard: string,
  own: TestDevice,
  what: string,
  pick: number,
  n: number,
) {
  const marker = `mark-${n}-`;
  const { items } = (await own.device.known.read(listAssets, {}))!;
  const asset = items[pick % items.length];
  if (what === 'create' || !asset)
    return {
      marker,
      endpoint: createAsset,
      input: { body: company.assetBody({ tag: `T${pick}`, name: marker }) },
    };
  const { id, version } = asset;
  const params = { id };
  const today = own.device.known.books.today;
  return {
    rename: { marker, endpoint: editAsset, input: { params, body: { version, name: marker } } },
    reading: {
      marker,
      endpoint: logUsage,
      input: { params, body: { date: today, reading: n, unit: 'km', notes: marker } },
    },
    condition: {
      marker,
      endpoint: recordCondition,
      input: { params, body: { condition: n % 2 ? 'fair' : 'poor', note: marker } },
    },
    transfer: {
      marker,
      endpoint: requestTransfer,
      input: { body: { assetId: id, version, toLocationId: yard, reason: marker, effectiveDate: today } },
    },
    delete: { marker: undefined, endpoint: deleteAsset, input: { params, query: { version } } },
  }[what]!;
}

async function play(script: { who: number; what: string; pick: number }[], users: ('admin' | 'manager')[]) {
  const company = await server.company();
  const yard = await company.addEntry('locations', { name: 'Yard' });
  await company.addAsset();
  await company.addAsset();
  const devices = await Promise.all(users.map((role) => testDevice(server.url, company[role])));
  for (const own of devices) await own.device.sync();

  const accepted: string[] = [];
  const thrown: { marker?: string; code: string }[] = [];
  for (const [n, { who, what, pick }] of script.entries()) {
    const own = devices[who % devices.length]!;
    if (what === 'offline' || what === 'online') own.line.online = what === 'online';
    else if (what === 'drop request' || what === 'lose reply') own.line.faults.push(what as Fault);
    else if (what === 'sync') await own.device.sync();
    else if (what === 'restart' || what === 'kill') {
      if (what === 'kill')
        await Promise.race([own.device.flush(), new Promise((resolve) => setTimeout(resolve, 1))]);
      await own.restart();
    } else {
      const { marker, endpoint, input } = await writeOf(company, yard.id, own, what, pick, n);
      await own.submit(endpoint, input).then(
        () => marker && accepted.push(marker),
        ({ code }) => thrown.push({ marker, code }),
      );
    }
  }
  for (const own of devices) await own.comeBack();

  async function timesLanded(marker: string) {
    const events = await server.db
      .selectFrom('events')
      .select('after')
      .where('orgId', '=', company.org.id)
      .execute();
    return events.filter(({ after }) => after?.includes(marker)).length;
  }
  return { company, devices, accepted, thrown, timesLanded };
}

test('each write lands exactly once or is shown to the user, and both devices end equal to the server', async () => {
  const seen = { landed: 0, shown: 0, repeated: 0 };
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { company, devices, accepted, thrown, timesLanded } = await play(script, ['admin', 'manager']);

      let shown = '';
      for (const own of devices) {
        const held = heldBack(own.unsent());
        expect(own.unsent().filter((item) => item.state === 'waiting' && !held.has(item))).toEqual([]);
        for (const item of own.unsent())
          shown += JSON.stringify((await own.device.outbox.inputOf(item)).body);
        const keys = own.line.log.flatMap(({ key }) => key ?? []);
        seen.repeated += keys.length - new Set(keys).size;
      }
      for (const marker of accepted) {
        expect(await timesLanded(marker), marker).toBe(shown.includes(marker) ? 0 : 1);
        seen[shown.includes(marker) ? 'shown' : 'landed']++;
      }
      for (const { marker } of thrown) if (marker) expect(await timesLanded(marker), marker).toBe(0);

      // The users re-apply what conflicted, and discard the rest.
      for (const own of devices)
        for (let item; (item = own.unsent()[0]); await own.device.flush()) {
          const theirs: any = item.lastError?.current;
          if (!theirs) await own.device.discard(item);
          else
            await own.submit(
              writeFor(item.op).endpoint,
              withVersion(await own.device.outbox.inputOf(item), theirs.version),
              item,
            );
        }
      for (const marker of accepted) expect(await timesLanded(marker)).toBeLessThan(2);

      for (const own of devices) {
        await own.leave();
        expect(await own.read(listAssets, { query: { sort: 'name' } })).toEqual(
          await company.viewer.call(listAssets, { query: { sort: 'name' } }),
        );
        expect(await own.read(assetTotals)).toEqual(await company.viewer.call(assetTotals));
        await own.remove();
      }
    }),
    { seed: 3, numRuns: Number(process.env.SYNC_RUNS ?? 20) },
  );
  expect(Math.min(...Object.values(seen)), JSON.stringify(seen)).toBeGreaterThan(5);
}, 600_000);

test("a device's own writes never conflict with each other", async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      const { devices, thrown } = await play(script, ['admin']);
      const codes = [...thrown, ...devices[0]!.unsent().flatMap(({ lastError }) => lastError ?? [])].map(
        ({ code }) => code,
      );
      expect(codes).not.toContain('version_conflict');
      await devices[0]!.remove();
    }),
    { seed: 4, numRuns: Number(process.env.SYNC_RUNS ?? 20) / 2 },
  );
}, 600_000);
