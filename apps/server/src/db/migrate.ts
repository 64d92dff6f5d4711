import { sql } from 'kysely';
import { OperatorError } from '../operator-error';
import type { Db } from './database';
import { takeTurn } from './engine';
import { MIGRATIONS } from './migrations/all';
import { ddlFor } from './migrations/ddl';

/** The names of the migrations that a database has had. It only reads. */
export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables();
  if (!tables.some(({ name }) => name === 'migrations')) return [];
  const { rows } = await sql<{ name: string }>`select name from migrations order by name`.execute(db);
  return rows.map(({ name }) => name);
}

/** The migrations still to run. A database that has had one unknown here is refused. */
export function pendingMigrations(applied: string[], migrations = MIGRATIONS): string[] {
  const unknown = applied.find((name) => !(name in migrations));
  if (unknown)
    throw new OperatorError(
      `The data was written by a newer release (format ${unknown}). Install that release or a later one.`,
    );
  return Object.keys(migrations).filter((name) => !applied.includes(name));
}

/**
 * Runs what is pending in one transaction, so that a crash leaves the old format whole.
 * Kysely's own migrator uses no transaction on SQLite.
 */
export async function migrate(db: Db, migrations = MIGRATIONS): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await takeTurn(transaction, 'migrate');
    const ddl = ddlFor(transaction);
    await ddl('create table if not exists migrations (name KEY primary key)');
    for (const name of pendingMigrations(await appliedMigrations(transaction), migrations)) {
      for (const step of migrations[name] ?? []) await step(ddl);
      await sql`insert into migrations (name) values (${name})`.execute(transaction);
    }
  });
}
