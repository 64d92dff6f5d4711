import { existsSync, mkdirSync } from 'node:fs';
import { listBackups } from '../backups/catalogue';
import { takeBackup } from '../backups/take-backup';
import type { Database } from '../db/database';
import { readMeta, settleMeta } from '../db/meta';
import { appliedMigrations, migrate, pendingMigrations } from '../db/migrate';
import { MIGRATIONS } from '../db/migrations/all';
import { openPostgres } from '../db/postgres';
import { claimFolder, isUnreadable, openSqlite } from '../db/sqlite';
import { newId } from '../ids';
import { createKeyFile, deriveKey, readKey } from '../keys';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { databaseFile, restoringFile } from './files';

export interface Storage {
  database: Database;
  key: Buffer;
}

const keyCheckOf = (key: Buffer) => deriveKey(key, 'check').toString('hex');

const wrongKey = ({ keyFile }: Settings, what: string) =>
  new OperatorError(
    `The key in ${keyFile} does not open ${what}. Put the right key back, or point FAM_KEY_FILE at it.`,
  );

function openFile(settings: Settings, key: Buffer): Database {
  try {
    return openSqlite(databaseFile(settings), key);
  } catch (error) {
    throw isUnreadable(error)
      ? wrongKey(settings, `${databaseFile(settings)}, or that file is damaged`)
      : error;
  }
}

/** Runs `work`, and closes the database if it fails. */
async function orClose<T>(database: Database, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Opens the database and reads the key. `beforeFirstUse` runs where there is no data yet. */
async function connect(
  settings: Settings,
  beforeFirstUse: () => void,
): Promise<Storage & { applied: string[] }> {
  if (!settings.databaseUrl) {
    if (!existsSync(databaseFile(settings))) beforeFirstUse();
    const key = readKey(settings.keyFile);
    const database = openFile(settings, key);
    return orClose(database, async () => ({ database, key, applied: await appliedMigrations(database.db) }));
  }

  const database = openPostgres(settings.databaseUrl);
  return orClose(database, async () => {
    const applied = await appliedMigrations(database.db).catch((error: Error & { code?: string }) => {
      throw new OperatorError(`PostgreSQL at DATABASE_URL cannot be used: ${error.message || error.code}.`);
    });
    if (applied.length === 0) beforeFirstUse();
    const key = readKey(settings.keyFile);
    const check = applied.length > 0 ? await readMeta(database.db, 'keyCheck') : null;
    if (check !== null && check !== keyCheckOf(key))
      throw wrongKey(settings, 'this database and its backups');
    return { database, key, applied };
  });
}

/** For commands that work on existing data, beside a running server or not. Nothing is created or migrated. */
export async function openExisting(settings: Settings): Promise<Storage & { pending: string[] }> {
  const { applied, ...storage } = await connect(settings, () => {
    throw new OperatorError(
      `There is no register in ${settings.databaseUrl ? 'this database' : settings.dataDir} yet.`,
    );
  });
  return orClose(storage.database, async () => ({ ...storage, pending: pendingMigrations(applied) }));
}

function prepareFirstStart(settings: Settings, print: (line: string) => void): void {
  if (existsSync(restoringFile(settings)))
    throw new OperatorError(`A restore into ${settings.dataDir} was interrupted. Run it again.`);
  const hasBackups = listBackups(settings).length > 0;
  // Backups are data too: a new key beside them would hide the loss of the one that opens them.
  if (!hasBackups && !existsSync(settings.keyFile)) createKeyFile(settings.keyFile);
  readKey(settings.keyFile);
  if (hasBackups)
    print(
      `Starting an empty register, though ${settings.backupDir} has backups. "restore FILE" brings one back.`,
    );
  print(
    `The encryption key is in ${settings.keyFile}. Keep a copy elsewhere: backups are useless without it.`,
  );
}

/** For a server: creates the key and the database on first start, and backs up before it migrates. */
export async function openStorage(
  settings: Settings,
  print: (line: string) => void,
  migrations = MIGRATIONS,
): Promise<Storage> {
  if (!settings.databaseUrl) mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const release = settings.databaseUrl ? () => {} : claimFolder(settings.dataDir);
  const { applied, key, ...opened } = await connect(settings, () => prepareFirstStart(settings, print)).catch(
    (error) => {
      release();
      throw error;
    },
  );
  const database = { ...opened.database, close: () => opened.database.close().finally(release) };

  return orClose(database, async () => {
    if (pendingMigrations(applied, migrations).length > 0) {
      if (applied.length > 0)
        print(
          `Backed up before upgrading the data: ${await takeBackup(settings, { database, key }, 'upgrade')}`,
        );
      await migrate(database.db, migrations);
    }
    await settleMeta(database.db, 'epoch', newId());
    if ((await settleMeta(database.db, 'keyCheck', keyCheckOf(key))) !== keyCheckOf(key))
      throw wrongKey(settings, 'this database and its backups');
    return { database, key };
  });
}
