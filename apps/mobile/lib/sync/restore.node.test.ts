import { createAsset, editAsset, getAsset } from '@fam/domain/api/assets';
import { listAssets } from '@fam/domain/api/register';
import { useInstallation as installationPerTest } from '@fam/server/testing/installation';
import { foundCompany, runCommand, startProcess } from '@fam/server/testing/process';
import { expect, test } from 'vitest';
import { testDevice } from './testing/test-device';

const site = installationPerTest('sqlite');

test('after the server is restored, a device reloads its copy and keeps its outbox', async () => {
  const server = await startProcess(site.env);
  const { token, admin, addAsset, assetBody } = await foundCompany(server);
  const kept = await addAsset('KEPT');
  const { stdout: backup } = await runCommand(['backup'], site.env);
  const lost = await addAsset('LOST');

  const own = await testDevice(server.url, admin);
  await own.submit(editAsset, { params: { id: kept.id }, body: { version: 1, name: 'After the backup' } });
  await own.read(getAsset, { params: { id: lost.id } });
  await own.leave();
  await own.submit(createAsset, { body: assetBody('OFFLINE') });
  await own.submit(editAsset, { params: { id: lost.id }, body: { version: 1, name: 'Typed offline' } });

  await server.stop();
  expect(await runCommand(['restore', backup], site.env)).toMatchObject({ code: 0 });
  const restored = await startProcess(site.env);
  // Enough new changes that the old cursor would look current by its numbers alone.
  for (const tag of ['N-1', 'N-2', 'N-3'])
    await restored.client(token).call(createAsset, { body: assetBody(tag) });
  own.line.serverUrl = restored.url;
  await own.comeBack();
  await own.leave();

  const onServer = await restored.client(token).call(listAssets);
  expect(onServer.items.map(({ tag }) => tag)).toEqual(['KEPT', 'N-1', 'N-2', 'N-3', 'OFFLINE']);
  expect(await own.read(listAssets)).toEqual(onServer);
  await expect(own.read(getAsset, { params: { id: lost.id } })).rejects.toMatchObject({ code: 'offline' });
  expect(own.unsent()).toMatchObject([{ state: 'refused', lastError: { code: 'not_found' } }]);
  expect((await own.device.outbox.inputOf(own.unsent()[0]!)).body).toMatchObject({ name: 'Typed offline' });
});
