import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import type { Database, Db } from './database';

// Stored integers are safe as numbers. Sums, which may not be, are read as text by `exactSum`.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Tells this program's connections from others', and one process's from another's. */
const APPLICATION_NAME = `fixed-assets ${randomUUID()}`;

function kyselyOver(url: string, max: number): Db {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: APPLICATION_NAME,
    // One connection stays open, by which a restore sees that a server is running.
    min: 1,
    max,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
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
      // The first query fixes what the transaction sees.
      await snapshot
        .selectFrom('meta')
        .select('name')
        .execute()
        .catch(async (error) => {
          await close();
          throw error;
        });
      return { db: snapshot, close };
    },
    async close() {
      await Promise.all([db.destroy(), readers.destroy()]);
    },
  };
}

export async function hasOtherServers(db: Db): Promise<boolean> {
  const { rows } = await sql`
    select 1 from pg_stat_activity
    where datname = current_database()
      and application_name like 'fixed-assets %' and application_name <> ${APPLICATION_NAME}`.execute(db);
  return rows.length > 0;
}

/** Runs `work` unless another process is at work under the same name. */
export const unlessBusy = (db: Db, name: string, work: () => Promise<void>) =>
  db.transaction().execute(async (holder) => {
    const { rows } = await sql<{
      free: boolean;
    }>`select pg_try_advisory_xact_lock(hashtext(${name})) as free`.execute(holder);
    if (rows[0]?.free) await work();
  });
