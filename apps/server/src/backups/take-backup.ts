import { mkdirSync, rmSync } from 'node:fs';
import { readMeta, writeMeta } from '../db/meta';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { putInPlace } from '../storage/files';
import type { Storage } from '../storage/open';
import { backupPath, type Occasion } from './catalogue';
import { dumpPostgres } from './postgres-backup';
import { copySqlite } from './sqlite-backup';

/** Writes an encrypted backup, reads it back whole, and only then gives it its name. Returns its path. */
export async function takeBackup(settings: Settings, storage: Storage, occasion: Occasion): Promise<string> {
  const { db } = storage.database;
  const at = new Date();
  // What a restore replaces may be broken, or not a register at all.
  const path = backupPath(
    settings,
    at,
    occasion,
    occasion === 'replaced' ? null : await readMeta(db, 'epoch'),
  );
  const partial = `${path}.partial`;
  try {
    mkdirSync(settings.backupDir, { recursive: true, mode: 0o700 });
    try {
      if (settings.databaseUrl) await dumpPostgres(settings.databaseUrl, storage, partial);
      else await copySqlite(storage, partial);
      putInPlace(partial, path);
    } finally {
      rmSync(partial, { force: true });
    }
  } catch (error) {
    throw new OperatorError(`No backup was made in ${settings.backupDir}: ${(error as Error).message}`);
  }

  if (occasion !== 'replaced') {
    await writeMeta(db, 'lastGoodBackup', at.toISOString());
    await db.deleteFrom('meta').where('name', '=', 'backupFailure').execute();
  }
  return path;
}
