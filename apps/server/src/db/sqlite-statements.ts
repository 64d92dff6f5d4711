import type BetterSqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import type { Db } from './database';

const CACHED_STATEMENTS = 500;

/** The driver takes twice as long to make objects of rows as it takes to make them here from arrays. */
function withPlainRows(statement: BetterSqlite.Statement<unknown[], unknown[]>): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map((name) => [name, null]));
  const toRow = (values: unknown[]) => {
    const row: Record<string, unknown> = { ...blank };
    for (let at = 0; at < names.length; at++) row[names[at]!] = values[at];
    return row;
  };
  statement.raw();
  const all = (parameters: readonly unknown[]) => statement.all(parameters).map(toRow);
  return {
    reader: true,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

/** Kysely on a connection, preparing each statement once. */
export function kyselyOver(connection: BetterSqlite.Database): Db {
  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string) => {
    let statement = statements.get(text);
    if (statement) return statement;
    // A migration changes what `select *` gives.
    if (statements.size >= CACHED_STATEMENTS || /^\s*(alter|drop)\b/i.test(text)) statements.clear();
    statements.set(text, (statement = withPlainRows(connection.prepare(text))));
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
