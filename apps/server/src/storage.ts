import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './db/database';
import { settleMeta } from './db/meta';
import { migrate } from './db/migrate';
import { openPostgres } from './db/postgres';
import { openSqlite } from './db/sqlite';
import { newId } from './ids';
import { createKeyFile, readKey } from './keys';
import type { Settings } from './settings';

export interface Storage {
  database: Database;
  key: Buffer;
}

export async function openStorage(settings: Settings): Promise<Storage> {
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(settings.keyFile)) createKeyFile(settings.keyFile);
  const key = readKey(settings.keyFile);
  const database = settings.databaseUrl
    ? openPostgres(settings.databaseUrl)
    : openSqlite(join(settings.dataDir, 'register.db'), key);
  await migrate(database.db);
  await settleMeta(database.db, 'epoch', newId());
  return { database, key };
}
