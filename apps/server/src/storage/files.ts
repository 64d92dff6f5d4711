import { closeSync, fsyncSync, openSync, renameSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { Settings } from '../settings';

export const databaseFile = ({ dataDir }: Settings) => join(dataDir, 'register.db');

/** Where a restore puts the backup together before it takes the database's place. */
export const restoringFile = ({ dataDir }: Settings) => join(dataDir, 'restoring.db');

function flush(path: string, flags: string): void {
  const handle = openSync(path, flags);
  try {
    fsyncSync(handle);
  } finally {
    closeSync(handle);
  }
}

/** Gives a finished file its name, in a way that survives a power cut. */
export function putInPlace(finished: string, destination: string): void {
  flush(finished, 'r+');
  renameSync(finished, destination);
  // Windows cannot open a folder.
  if (process.platform !== 'win32') flush(dirname(destination), 'r');
}
