import { CompiledQuery, type Insertable, PostgresAdapter, sql } from 'kysely';
import type { Db, Tables } from './database';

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

type Column<T extends keyof Tables> = keyof Tables[T] & string;

/** What to do where a row with the same key exists: replace its other columns, or add to them. */
export interface OnConflict<T extends keyof Tables> {
  key: readonly Column<T>[];
  then: 'replace' | 'add';
}

const SQLITE_ROWS_PER_STATEMENT = 100;
const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

/**
 * Inserts any number of rows, all with the same columns and no binary ones. The query builder spends
 * longer on thousands of rows than the database does, so the statement is put together here.
 */
export async function insertRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly Insertable<Tables[T]>[],
  onConflict?: OnConflict<T>,
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  const updates = columns
    .filter((name) => !onConflict?.key.some((key) => key === name))
    .map(
      (name) =>
        `"${name}" = ${onConflict?.then === 'add' ? `"${table}"."${name}" + ` : ''}excluded."${name}"`,
    );
  const conflict = onConflict
    ? `on conflict (${quoted(onConflict.key)}) do update set ${updates.join(', ')}`
    : '';
  const insert = (source: string, parameters: unknown[]) =>
    db.executeQuery(
      CompiledQuery.raw(`insert into "${table}" (${quoted(columns)}) ${source} ${conflict}`, parameters),
    );

  if (isPostgres(db)) {
    const hasBigints = Object.values(rows[0]).some((value) => typeof value === 'bigint');
    const digits = (_: string, value: unknown) => (typeof value === 'bigint' ? String(value) : value);
    const json = JSON.stringify(rows, hasBigints ? digits : undefined);
    await insert(`select ${quoted(columns)} from json_populate_recordset(null::"${table}", $1)`, [json]);
    return;
  }

  const placeholders = `(${columns.map(() => '?').join(',')})`;
  for (let start = 0; start < rows.length; start += SQLITE_ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + SQLITE_ROWS_PER_STATEMENT) as Record<string, unknown>[];
    const parameters: unknown[] = [];
    for (const row of batch) for (const name of columns) parameters.push(row[name]);
    await insert(`values ${batch.map(() => placeholders).join(',')}`, parameters);
  }
}
