export type SqlValue = string | number | null;

/** One SQLite connection, as the platform provides it. */
export interface Connection {
  /** Several statements, without parameters. */
  exec(sql: string): Promise<void>;
  /** One statement. A write returns no rows. */
  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export type Statements = Pick<Connection, 'exec' | 'query'>;

/** Runs jobs one after another, in the order asked. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Takes turns on a connection, since the browser's SQLite would let a stray statement into an open transaction. */
export class Database {
  private readonly inTurn = oneAtATime();

  constructor(private readonly connection: Connection) {}

  query<Row>(sql: string, values?: SqlValue[]): Promise<Row[]> {
    return this.inTurn(() => this.connection.query<Row>(sql, values));
  }

  /** The records in the `doc` column of a query's rows. */
  async docs<T>(sql: string, values?: SqlValue[]): Promise<T[]> {
    return (await this.query<{ doc: string }>(sql, values)).map(({ doc }) => JSON.parse(doc) as T);
  }

  transaction(work: (statements: Statements) => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      await this.connection.exec('begin');
      try {
        await work(this.connection);
        await this.connection.exec('commit');
      } catch (error) {
        // A full disk ends the transaction by itself, and the first error is the one that names the cause.
        await this.connection.exec('rollback').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.inTurn(() => this.connection.close());
  }
}

/** Writes any number of rows in one statement: each statement is a round trip to another thread. */
export async function putRows(statements: Statements, table: string, rows: Record<string, SqlValue>[]) {
  const [first] = rows;
  if (!first) return;
  const columns = Object.keys(first);
  await statements.query(
    `insert into ${table} (${columns}) select ${columns.map((_, index) => `value ->> ${index}`)}
     from json_each(?) where true
     on conflict (id) do update set ${columns.slice(1).map((column) => `${column} = excluded.${column}`)}`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

export async function deleteRows(statements: Statements, table: string, column: string, values: string[]) {
  if (values.length === 0) return;
  await statements.query(`delete from ${table} where ${column} in (select value from json_each(?))`, [
    JSON.stringify(values),
  ]);
}
