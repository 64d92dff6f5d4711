import { statSync } from 'node:fs';
import { counted } from '@fam/domain/text';
import { backUpIfDue } from '../backups/daily';
import { restorePostgres } from '../backups/postgres-backup';
import { restoreSqlite } from '../backups/sqlite-backup';
import { takeBackup } from '../backups/take-backup';
import { openPostgres } from '../db/postgres';
import { readKey } from '../keys';
import { OperatorError } from '../operator-error';
import { refuseUnsafeStorage } from '../safe-settings';
import { readSettings, type Settings } from '../settings';
import { openExisting } from '../storage/open';
import { verifyData } from '../storage/verify';

function safeSettings(): Settings {
  const settings = readSettings(process.env);
  refuseUnsafeStorage(settings);
  return settings;
}

export async function backup({ ifDue = false }): Promise<void> {
  const settings = safeSettings();
  const storage = await openExisting(settings);
  try {
    const path = await (ifDue ? backUpIfDue(settings, storage) : takeBackup(settings, storage, 'manual'));
    console.log(path ?? 'No backup is due.');
  } finally {
    await storage.database.close();
  }
}

async function restoreInto(settings: Settings, key: Buffer, file: string): Promise<string | null> {
  if (!settings.databaseUrl) return restoreSqlite(settings, key, file);
  const storage = { database: openPostgres(settings.databaseUrl), key };
  try {
    return await restorePostgres(settings.databaseUrl, storage, file, () =>
      takeBackup(settings, storage, 'replaced'),
    );
  } finally {
    await storage.database.close();
  }
}

export async function restore(file: string): Promise<void> {
  const settings = safeSettings();
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file ${file}.`);
  const replaced = await restoreInto(settings, readKey(settings.keyFile), file);
  if (replaced) console.log(`The data that was there is kept in ${replaced}`);
  console.log(`Restored ${file}`);
}

export async function verify(): Promise<void> {
  const { database, pending } = await openExisting(safeSettings());
  try {
    if (pending.length > 0)
      throw new OperatorError('The data is from an earlier release. Start the server once to upgrade it.');
    const snapshot = await database.openSnapshot();
    const { organizations, assets, faults } = await verifyData(snapshot.db).finally(snapshot.close);
    if (faults.length > 0) throw new OperatorError(`Verification failed: ${faults.join('; ')}.`);
    console.log(
      `OK: the database is sound, and the ledger equals ${counted(assets, 'asset')} in ${counted(organizations, 'organization')}.`,
    );
  } finally {
    await database.close();
  }
}
