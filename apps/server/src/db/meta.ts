import type { Db, Tables } from './database';
import { insertRows } from './bulk';

type Name = Tables['meta']['name'];

export async function readMeta(db: Db, name: Name): Promise<string | null> {
  const row = await db.selectFrom('meta').select('value').where('name', '=', name).executeTakeFirst();
  return row?.value ?? null;
}

export const writeMeta = (db: Db, name: Name, value: string) =>
  insertRows(db, 'meta', [{ name, value }], { key: ['name'], then: 'replace' });

/** The stored value, which is `value` if there was none. */
export async function settleMeta(db: Db, name: Name, value: string): Promise<string | null> {
  await db
    .insertInto('meta')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return readMeta(db, name);
}
