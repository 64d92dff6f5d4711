import { chmodSync, copyFileSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { writeMeta } from '../db/meta';
import { appliedMigrations, pendingMigrations } from '../db/migrate';
import { claimFolder, connectSqlite, isUnreadable, sqliteDamage } from '../db/sqlite';
import { kyselyOver } from '../db/sqlite-statements';
import { newId } from '../ids';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { databaseFile, putInPlace, restoringFile } from '../storage/files';
import type { Storage } from '../storage/open';
import { stampOf } from './catalogue';

// A SQLite backup is a database file under the same key, in which every page carries its own check.

async function withSoundCopy(file: string, key: Buffer, work?: (db: Db) => Promise<void>): Promise<void> {
  let connection;
  try {
    connection = connectSqlite(file, key, { fileMustExist: true });
    const db = kyselyOver(connection);
    if ((await appliedMigrations(db)).length === 0)
      throw new OperatorError('The file is not a backup of a register.');
    const damage = await sqliteDamage(db);
    if (damage) throw new OperatorError(`The backup is damaged: ${damage}.`);
    await work?.(db);
  } catch (error) {
    if (!isUnreadable(error)) throw error;
    throw new OperatorError(
      'The backup cannot be read: it was made with another key, is damaged, or is not from SQLite.',
    );
  } finally {
    connection?.close();
  }
}

export async function copySqlite({ database, key }: Storage, file: string): Promise<void> {
  await sql`vacuum into ${file}`.execute(database.db);
  chmodSync(file, 0o600);
  await withSoundCopy(file, key);
}

/** Moves the database's files into a folder of their own, which is returned; null where there were none. */
function setAside(settings: Settings): string | null {
  const files = ['', '-wal', '-shm'].map((suffix) => databaseFile(settings) + suffix).filter(existsSync);
  if (files.length === 0) return null;
  const folder = join(settings.dataDir, `replaced-${stampOf(new Date())}`);
  mkdirSync(folder);
  for (const file of files) renameSync(file, join(folder, basename(file)));
  return folder;
}

/** Returns where the data that it replaced is kept, if there was any. */
export async function restoreSqlite(settings: Settings, key: Buffer, backup: string): Promise<string | null> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const release = claimFolder(settings.dataDir);
  const copy = restoringFile(settings);
  try {
    try {
      copyFileSync(backup, copy);
      chmodSync(copy, 0o600);
      await withSoundCopy(copy, key, async (db) => {
        pendingMigrations(await appliedMigrations(db));
        await writeMeta(db, 'epoch', newId());
      });
    } catch (error) {
      rmSync(copy, { force: true });
      throw error;
    }
    const replaced = setAside(settings);
    putInPlace(copy, databaseFile(settings));
    return replaced;
  } finally {
    release();
  }
}
