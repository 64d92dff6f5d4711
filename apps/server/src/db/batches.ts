import { type SelectQueryBuilder, sql } from 'kysely';
import { pacer } from '../pacer';

export const BATCH = 1_000;

/** Reads a query of any length in flat memory. `fetch` returns up to `BATCH` rows that follow `last`. */
export async function* inBatches<T>(fetch: (last: T | undefined) => Promise<T[]>): AsyncGenerator<T[]> {
  const pause = pacer();
  for (let last: T | undefined; ;) {
    const batch = await fetch(last);
    yield batch;
    if (batch.length < BATCH) return;
    last = batch.at(-1);
    await pause();
  }
}

/** All of a query's rows, in the order in which they were last written. */
export const bySeq = <DB, Table extends keyof DB, Row extends { seq: number }>(
  query: SelectQueryBuilder<DB, Table, Row>,
) =>
  inBatches<Row>(
    (last) =>
      query
        .where(sql<boolean>`seq > ${last?.seq ?? -1}`)
        .orderBy(sql`seq`)
        .limit(BATCH)
        .execute() as Promise<Row[]>,
  );

export async function* mapBatches<T, U>(
  batches: AsyncIterable<T[]>,
  change: (batch: T[]) => U[] | Promise<U[]>,
) {
  for await (const batch of batches) yield change(batch);
}

/** For paging in order of a column and the id: the rows after this pair. With no id, from the value on. */
export const pastPair = (column: string, value: string, id = '') =>
  sql<boolean>`(${sql.ref(column)}, id) > (${value}, ${id})`;
