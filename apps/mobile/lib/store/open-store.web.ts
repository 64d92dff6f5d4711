import { deleteDatabaseAsync } from 'expo-sqlite';
import type { Connection } from './database';
import { connect, fileOf } from './expo-connection';

const RETRY_MS = 100;

async function filesAreHeld(): Promise<boolean> {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const entry of folder.values())
      if (entry.kind === 'file') await (await entry.createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

let claim: Promise<void> | undefined;

/** SQLite's files can be open in one tab only. This resolves when it is this tab's turn, which lasts until it closes. */
export const claimStores = (): Promise<void> =>
  (claim ??= (async () => {
    if (!isSecureContext) throw new Error('A browser keeps data offline only for an https address.');
    await new Promise((granted, refused) => {
      navigator.locks.request('device-stores', () => new Promise(() => granted(undefined))).catch(refused);
    });
    // A closed page's worker lets go of the files a moment after the lock, and SQLite gets only one try at them.
    while (await filesAreHeld()) await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  })());

let asked = false;

/** Asks the browser not to clear the stores when the disk runs low. Firefox asks the user, so it waits for a reason. */
export function protectStores(): void {
  if (!asked) void navigator.storage.persist();
  asked = true;
}

/** A browser has no key store, so the data is as private as the browser's profile. */
export async function openStore(name: string): Promise<Connection> {
  const connection = await connect(name);
  // Each page is one slow call to the browser's file system.
  await connection.exec('pragma page_size = 32768');
  return connection;
}

export const deleteStore = (name: string) => deleteDatabaseAsync(fileOf(name));
