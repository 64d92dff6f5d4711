import { createRequire } from 'node:module';
import { join } from 'node:path';
import type BetterSqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { deriveKey } from '../keys';
import { OperatorError } from '../operator-error';
import type { Database, Db } from './database';
import { kyselyOver } from './sqlite-statements';

// The package's own types cannot be reached through its exports; its API is that of better-sqlite3.
const Sqlite = createRequire(import.meta.url)('better-sqlite3-multiple-ciphers') as typeof BetterSqlite;

export type SqliteConnection = BetterSqlite.Database;

const PAGE_CACHE_KIB = 64 * 1024;
const CHECKPOINT_MS = 2_000;
const MOST_LOG_PAGES = 50_000;

/** Opens an encrypted file. A wrong key or a damaged file throws here. */
export function connectSqlite(file: string, key: Buffer, options?: BetterSqlite.Options): SqliteConnection {
  const connection = new Sqlite(file, options);
  try {
    connection.pragma('cipher = aegis');
    connection.pragma(`key = 'raw:${deriveKey(key, 'database').toString('hex')}'`);
    // Temporary files would not be encrypted.
    connection.pragma('temp_store = memory');
    connection.pragma('synchronous = full');
    return connection;
  } catch (error) {
    connection.close();
    throw error;
  }
}

function databaseOver(connection: SqliteConnection, connectReader: () => SqliteConnection): Database {
  const db = kyselyOver(connection);
  return {
    db,
    async openSnapshot() {
      // Holding the connection keeps a transaction in progress out of an in-memory copy.
      const reader = kyselyOver(await db.connection().execute(async () => connectReader()));
      await sql`begin`.execute(reader);
      await reader.selectFrom('meta').select('name').execute();
      return { db: reader, close: () => reader.destroy() };
    },
    async close() {
      await db.destroy();
      connection.close();
    },
  };
}

/** Moves the log into the file between requests, so that no large write waits for that before it answers. */
function keepCheckpointing(connection: SqliteConnection): void {
  connection.pragma(`wal_autocheckpoint = ${MOST_LOG_PAGES}`);
  const timer = setInterval(() => {
    if (!connection.open) return clearInterval(timer);
    try {
      if (!connection.inTransaction) connection.pragma('wal_checkpoint(passive)');
    } catch {
      // On a full disk the log keeps the pages, and the next write reports the cause.
    }
  }, CHECKPOINT_MS).unref();
}

export function openSqlite(file: string, key: Buffer): Database {
  const connection = connectSqlite(file, key);
  connection.pragma('journal_mode = wal');
  connection.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  keepCheckpointing(connection);
  return databaseOver(connection, () => connectSqlite(file, key, { readonly: true }));
}

export function openMemoryDatabase(): Database {
  const connection = new Sqlite(':memory:');
  return databaseOver(connection, () => new Sqlite(connection.serialize()));
}

/** A wrong key and a damaged page look alike: both fail the cipher's check. */
export const isUnreadable = (error: unknown) =>
  error instanceof Sqlite.SqliteError && /^SQLITE_(NOTADB|CORRUPT)/.test(error.code);

/** Reads every page and index, and returns the first fault found, or null. */
export async function sqliteDamage(db: Db): Promise<string | null> {
  try {
    const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(db);
    if (rows[0]?.integrity_check !== 'ok') return rows[0]?.integrity_check ?? 'it cannot be checked';
    const [orphan] = (await sql<{ table: string }>`pragma foreign_key_check`.execute(db)).rows;
    return orphan ? `a row of ${orphan.table} refers to a missing record` : null;
  } catch (error) {
    if (isUnreadable(error)) return 'a page fails its check';
    throw error;
  }
}

/**
 * Takes a data folder for this process alone, and returns the function that gives it back. The lock is
 * SQLite's own on an empty file, so the operating system frees it when a process is killed.
 */
export function claimFolder(folder: string): () => void {
  const lock = new Sqlite(join(folder, 'in-use.lock'), { timeout: 1_000 });
  try {
    lock.pragma('journal_mode = memory');
    lock.exec('begin exclusive');
    return () => void lock.close();
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new OperatorError(`A server is running on the data in ${folder}. Stop it first.`);
  }
}
