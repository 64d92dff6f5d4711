import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';
import { secureStorage } from '../secure-storage';
import type { Connection } from './database';
import { connect, fileOf } from './expo-connection';

const keyName = (name: string) => `store-key.${name}`;

/** Resolves once this copy of the app may use the stores. A phone runs only one. */
export const claimStores = (): Promise<void> => Promise.resolve();

/** A phone never clears an app's documents by itself. */
export function protectStores(): void {}

/** Opens a store encrypted by SQLCipher, under a random key that only this device's secure storage holds. */
export async function openStore(name: string): Promise<Connection> {
  let key = secureStorage.getItem(keyName(name));
  if (!key) {
    // A file without its key came with a backup from another phone, and cannot be read by anyone.
    await deleteDatabaseAsync(fileOf(name)).catch(() => undefined);
    key = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
    secureStorage.setItem(keyName(name), key);
  }
  const connection = await connect(name);
  await connection.exec(`pragma key = "x'${key}'"`);
  // Plain SQLite ignores the key without a word, as in Expo Go.
  if ((await connection.query('pragma cipher_version')).length === 0) {
    await connection.close();
    throw new Error('This build of the app cannot encrypt its data.');
  }
  return connection;
}

export async function deleteStore(name: string): Promise<void> {
  // It throws for a file that is not there.
  await deleteDatabaseAsync(fileOf(name)).catch(() => undefined);
  secureStorage.removeItem(keyName(name));
}
