import { createAsset, deleteAsset, editAsset, getAsset } from '@fam/domain/api/assets';
import { requestCode, signOut, verifyCode } from '@fam/domain/api/auth';
import { listAssets } from '@fam/domain/api/register';
import { reportSummary } from '@fam/domain/api/reports';
import { readChanges } from '@fam/domain/api/sync';
import { toMinor, toMinorSum } from '@fam/domain/money';
import { describe, expect, test } from 'vitest';
import { useInstallation } from '../testing/installation';
import { allPages, foundCompany, runCommand, startProcess } from '../testing/process';

describe.skipIf(!process.env.TEST_POSTGRES_URL)('two servers on one PostgreSQL', () => {
  const site = useInstallation('postgres');
  const startBoth = () => Promise.all([startProcess(site.env), startProcess(site.env)]);

  test('share codes, limits, sessions and idempotency', async () => {
    const servers = await startBoth();
    const { token, assetBody } = await foundCompany(servers[0]);
    const email = 'second@example.com';
    const code = await servers[0].requestCode(email);
    const signedIn = await servers[1].client().call(verifyCode, { body: { email, code } });
    await servers[0].client(signedIn.token).call(signOut);
    expect((await servers[1].client(signedIn.token).attempt(signOut)).status).toBe(401);

    const asked = await Promise.all(
      [0, 1, 0, 1, 0, 1].map((which) => servers[which].client().attempt(requestCode, { body: { email } })),
    );
    expect(asked.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 429, 429]);

    const sent = await Promise.all(
      servers.map((server) =>
        server.client(token).attempt(createAsset, { body: assetBody('A-1') }, { 'idempotency-key': 'k' }),
      ),
    );
    expect(sent.map(({ status }) => status)).toEqual([201, 201]);
    expect(sent[1].body).toEqual(sent[0].body);
  });

  test('end with equal totals under fifty writers, and a copy that follows the feed misses nothing', async () => {
    const servers = await startBoth();
    const { token, assetBody } = await foundCompany(servers[0]);
    const clients = servers.map((server) => server.client(token));

    const copy = new Map<string, unknown>();
    let writing = true;
    const following = (async () => {
      for (let turn = 0, cursor, done = false; !done; turn++) {
        const last = !writing;
        const page = await clients[turn % 2].call(readChanges, { query: { cursor, limit: 20 } });
        for (const asset of page.assets) copy.set(asset.id, asset);
        for (const id of page.deletedAssetIds) copy.delete(id);
        cursor = page.cursor;
        done = last && !page.more;
      }
    })();

    await Promise.all(
      Array.from({ length: 50 }, async (_, writer) => {
        const [here, there] = writer % 2 ? clients : clients.toReversed();
        for (let step = 0; step < 4; step++) {
          const fields = {
            cost: `${5000 + writer * 7}.0${step}`,
            purchaseDate: `202${step}-03-${10 + (writer % 20)}`,
          };
          const asset = await here.call(createAsset, { body: assetBody(`W${writer}-${step}`, fields) });
          expect((await there.call(listAssets, { query: { q: asset.tag } })).items).toContainEqual(asset);
          if (step === 1) await there.call(deleteAsset, { params: asset, query: { version: 1 } });
          if (step === 2)
            await there.call(editAsset, { params: asset, body: { version: 1, usefulLifeMonths: 97 } });
        }
      }),
    );
    writing = false;
    await following;

    const assets = await allPages(clients[0], listAssets);
    expect(assets).toHaveLength(150);
    expect(copy).toEqual(new Map(assets.map((asset) => [asset.id, asset])));
    const total = BigInt(assets.reduce((sum, asset) => sum + toMinor(asset.bookValue, 'USD'), 0));
    const { categoryId } = await clients[1].call(getAsset, { params: assets[0] });
    for (const client of clients)
      for (const query of [{}, { categoryId }])
        expect(toMinorSum((await client.call(reportSummary, { query })).totalBookValue, 'USD')).toBe(total);
    expect(await runCommand(['verify'], site.env)).toMatchObject({ code: 0 });
  }, 120_000);
});
