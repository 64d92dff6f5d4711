import { CompiledQuery, type Insertable, type Updateable } from 'kysely';
import type { Db, Tables } from './database';
import { isPostgres } from './engine';

type Column<T extends keyof Tables> = keyof Tables[T] & string;

/** What to do where a row with the same key exists: replace its other columns, or add to them. */
export interface OnConflict<T extends keyof Tables> {
  key: readonly Column<T>[];
  then: 'replace' | 'add';
}

const SQLITE_ROWS_PER_STATEMENT = 128;
const quoted = (names: readonly string[]) => names.map((name) => `"${name}"`).join(', ');

/**
 * Runs a statement whose source is `rows`, which hold no bytes and no bigints. The query builder spends
 * longer on thousands of rows than the database does, so the statement is put together here.
 */
async function withRows(
  db: Db,
  table: keyof Tables,
  rows: readonly object[],
  columns: readonly string[],
  statementFor: (source: string) => string,
): Promise<void> {
  const run = (source: string, parameters: unknown[]) =>
    db.executeQuery(CompiledQuery.raw(statementFor(source), parameters));

  if (isPostgres(db)) {
    const json = JSON.stringify(rows);
    await run(`select ${quoted(columns)} from json_populate_recordset(null::"${table}", $1)`, [json]);
    return;
  }

  const placeholders = `(${columns.map(() => '?').join(',')})`;
  // Few lengths of statement, so that each is prepared once and kept.
  for (let start = 0, size; start < rows.length; start += size) {
    size = Math.min(SQLITE_ROWS_PER_STATEMENT, 2 ** Math.floor(Math.log2(rows.length - start)));
    const batch = rows.slice(start, start + size) as Record<string, unknown>[];
    const parameters: unknown[] = [];
    for (const row of batch) for (const name of columns) parameters.push(row[name]);
    await run(`values ${batch.map(() => placeholders).join(',')}`, parameters);
  }
}

/** Inserts any number of rows, all with the same columns. */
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
  const statementFor = (source: string) =>
    `insert into "${table}" (${quoted(columns)}) ${source} ${conflict}`;
  await withRows(db, table, rows, columns, statementFor);
}

/** Stores some columns of any number of rows, leaving the indexes of the other columns untouched. */
export async function updateRows<T extends keyof Tables>(
  db: Db,
  table: T,
  rows: readonly ({ id: string } & Updateable<Tables[T]>)[],
  changed: readonly Column<T>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = ['id', ...changed];
  const narrow = rows.map((row: Record<string, unknown>) => {
    const values: Record<string, unknown> = {};
    for (const name of columns) values[name] = row[name];
    return values;
  });
  const updates = changed.map((name) => `"${name}" = changed."${name}"`).join(', ');
  const statementFor = (source: string) => `with changed (${quoted(columns)}) as (${source})
    update "${table}" set ${updates} from changed where "${table}".id = changed.id`;
  await withRows(db, table, narrow, columns, statementFor);
}
