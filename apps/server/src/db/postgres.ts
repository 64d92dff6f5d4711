import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database, Db } from './database';

// Stored integers are safe as numbers. Sums, which may not be, are read as text by `exactSum`.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

function kyselyOver(url: string, max: number): Db {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // A lost connection fails the query that was using it, and the pool opens another. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export function openPostgres(url: string): Database {
  const db = kyselyOver(url, 10);
  // Slow downloads have connections of their own, so they cannot starve everyday requests.
  const readers = kyselyOver(url, 10);
  return {
    db,
    async openSnapshot() {
      const snapshot = await readers
        .startTransaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute();
      const close = () => snapshot.rollback().execute();
      await snapshot.selectFrom('meta').select('name').execute();
      return { db: snapshot, close };
    },
    async close() {
      await Promise.all([db.destroy(), readers.destroy()]);
    },
  };
}
