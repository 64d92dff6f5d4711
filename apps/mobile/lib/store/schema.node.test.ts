import { editAsset } from '@fam/domain/api/assets';
import { expect, test } from 'vitest';
import { loadItems, loadPayload } from '../outbox/outbox-table';
import { oneServer } from '../sync/testing/one-server';
import { connectFile } from '../sync/testing/sqlite';
import { testDevice } from '../sync/testing/test-device';
import { migrate, MIGRATIONS } from './schema';

const server = oneServer();

async function storeWithOneWrite() {
  const company = await server.company();
  const { id } = await company.addAsset();
  const own = await testDevice(server.url, company.manager);
  await own.leave();
  await own.submit(editAsset, { params: { id }, body: { version: 1, name: 'Typed' } });
  await own.device.close();
  return own;
}

test('a later release migrates the store once and finds the outbox whole, and an earlier one then leaves it alone', async () => {
  const { path } = await storeWithOneWrite();
  const later = [...MIGRATIONS, 'alter table outbox add column note text'];
  await (await migrate(connectFile(path), later)).close();
  await expect(migrate(connectFile(path))).rejects.toThrow('newer release');

  const database = await migrate(connectFile(path), later);
  const [item] = await loadItems(database);
  expect((await loadPayload(database, item!.id)).body).toEqual({ version: 1, name: 'Typed' });
  await database.close();
});

test('a migration that fails changes nothing', async () => {
  const own = await storeWithOneWrite();
  const connection = connectFile(own.path);
  await expect(migrate(connection, [...MIGRATIONS, 'drop table outbox; select nonsense'])).rejects.toThrow(
    'nonsense',
  );
  await connection.close();
  await own.restart();
  expect(own.unsent()).toHaveLength(1);
});

test('with a full disk, a write is refused to its form and nothing of it is queued', async () => {
  const own = await storeWithOneWrite();
  await own.restart();
  const [{ effect }] = own.unsent();
  await own.device.known.database.query('pragma max_page_count = 1');
  const write = { params: { id: effect.touches[0] }, body: { version: 1, notes: 'x'.repeat(10_000) } };
  await expect(own.submit(editAsset, write)).rejects.toMatchObject({
    code: 'device',
    message: expect.stringContaining('full'),
  });
  expect(own.unsent()).toHaveLength(1);
});
