import { PostgresAdapter, sql } from 'kysely';
import type { Db } from './database';

// The few statements that SQLite and PostgreSQL spell differently.

export const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** `sum(column)` as text, for `BigInt()`: drivers round integers past 2^53. */
export const exactSum = (column: string) => sql<string>`cast(coalesce(sum(${sql.ref(column)}), 0) as text)`;

/** `column in (...)` for any number of values, as one parameter. */
export const among = (db: Db, column: string, values: readonly (string | number)[]) =>
  isPostgres(db)
    ? sql<boolean>`${sql.ref(column)} = any(${values})`
    : sql<boolean>`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;

/** Makes transactions that name the same thing take turns. On SQLite all transactions do. */
export async function takeTurn(transaction: Db, name: string): Promise<void> {
  if (isPostgres(transaction))
    await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(transaction);
}
