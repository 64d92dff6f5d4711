import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Database from 'better-sqlite3-multiple-ciphers';
import * as SecureStore from 'expo-secure-store';
import * as SQLite from 'expo-sqlite';
import { condemn, deleteCondemned, enter, noteUnsent, unsentOf } from './catalogue';
import { openStore } from './open-store';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

const folder = mkdtempSync(join(tmpdir(), 'fam-stores-'));
const bytesOf = (name: string) => readFileSync(join(folder, `${name}.db`), 'latin1');
let hasCipher = true;

// Real files, under SQLCipher's own format. Only the version pragma is SQLCipher's alone.
beforeAll(() => {
  jest.mocked(SQLite.deleteDatabaseAsync).mockImplementation(async (name) => rmSync(join(folder, name)));
  jest.mocked(SQLite.openDatabaseAsync).mockImplementation(async (name): Promise<any> => {
    const database = new Database(join(folder, name));
    database.pragma("cipher = 'sqlcipher'");
    return {
      execAsync: async (sql: string) => void database.exec(sql),
      getAllAsync: async (sql: string) =>
        sql === 'pragma cipher_version'
          ? hasCipher
            ? [{ cipher_version: '4' }]
            : []
          : database.prepare(sql).all(),
      closeAsync: async () => void database.close(),
    };
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

async function fill(name: string, userId: string) {
  await enter(name, userId);
  const store = await openStore(name);
  await store.exec("create table notes (text); insert into notes values ('Zanzibar')");
  await store.close();
}

test('each store is encrypted under a key of its own, and goes with that key at sign-out', async () => {
  await fill('ann-acme', 'ann');
  await fill('bob-acme', 'bob');
  expect(bytesOf('ann-acme')).not.toMatch(/Zanzibar|SQLite format/);
  expect(SecureStore.getItem('store-key.ann-acme')).toMatch(/^[0-9a-f]{64}$/);
  expect(SecureStore.getItem('store-key.ann-acme')).not.toBe(SecureStore.getItem('store-key.bob-acme'));

  condemn(({ userId }) => userId === 'ann');
  await deleteCondemned();
  expect(() => bytesOf('ann-acme')).toThrow('ENOENT');
  expect(SecureStore.getItem('store-key.ann-acme')).toBeNull();
  const kept = await openStore('bob-acme');
  expect(await kept.query('select text from notes')).toEqual([{ text: 'Zanzibar' }]);
  await kept.close();
});

test('a build without SQLCipher stores nothing', async () => {
  hasCipher = false;
  await expect(openStore('plain')).rejects.toThrow('cannot encrypt');
  hasCipher = true;
});

test('room is made by dropping the least used store, but never one with unsent changes', async () => {
  condemn(() => true);
  for (const name of ['a', 'b', 'c', 'd', 'e']) await fill(name, 'ann');
  noteUnsent('a', 2);
  await fill('f', 'ann');
  expect(bytesOf('a')).not.toBe('');
  expect(() => bytesOf('b')).toThrow('ENOENT');

  for (const name of ['c', 'd', 'e', 'f']) noteUnsent(name, 1);
  await expect(enter('g', 'ann')).rejects.toThrow('unsent changes');
  expect([unsentOf('ann'), unsentOf('bob')]).toEqual([6, 0]);
});
