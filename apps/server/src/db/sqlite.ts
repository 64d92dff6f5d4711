import { createRequire } from 'node:module';
import type BetterSqlite from 'better-sqlite3';
import { Kysely, sql, SqliteDialect } from 'kysely';
import { deriveKey } from '../keys';
import type { Database, Db } from './database';

// The package's own types cannot be reached through its exports; its API is that of better-sqlite3.
const Sqlite = createRequire(import.meta.url)('better-sqlite3-multiple-ciphers') as typeof BetterSqlite;

export type SqliteConnection = BetterSqlite.Database;

const CACHED_STATEMENTS = 500;
const PAGE_CACHE_KIB = 64 * 1024;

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

export function kyselyOver(connection: SqliteConnection): Db {
  const statements = new Map<string, BetterSqlite.Statement>();
  const prepare = (text: string) => {
    const statement = statements.get(text) ?? connection.prepare(text);
    if (statements.size >= CACHED_STATEMENTS) statements.clear();
    statements.set(text, statement);
    return statement;
  };
  const database = {
    prepare,
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  return new Kysely({ dialect: new SqliteDialect({ database }) });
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

export function openSqlite(file: string, key: Buffer): Database {
  const connection = connectSqlite(file, key);
  connection.pragma('journal_mode = wal');
  connection.pragma(`journal_size_limit = ${64 * 1024 * 1024}`);
  connection.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  return databaseOver(connection, () => connectSqlite(file, key, { readonly: true }));
}

export function openMemoryDatabase(): Database {
  const connection = new Sqlite(':memory:');
  return databaseOver(connection, () => new Sqlite(connection.serialize()));
}
