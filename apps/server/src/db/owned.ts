import { Refusal } from '@fam/domain/refusal';
import { type Selectable, sql } from 'kysely';
import type { Scope } from '../scope';
import type { Tables } from './database';

/** The tables whose rows have an id and belong to one organization. */
export type OwnedTable = {
  [T in keyof Tables]: Tables[T] extends { id: string; orgId: string } ? T : never;
}[keyof Tables];

/** `serviceOrders` as `service order`. */
const nounOf = (table: string) =>
  table
    .replace(/ies$/, 'y')
    .replace(/s$/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

/**
 * The one check that a record is the caller's: another organization's is not found, like one that
 * does not exist. `field` names the body or query field that the id came from.
 */
export async function findOwned<T extends OwnedTable>(
  { db, org }: Pick<Scope, 'db' | 'org'>,
  table: T,
  id: string,
  field?: string,
): Promise<Selectable<Tables[T]>> {
  const query = sql<
    Selectable<Tables[T]>
  >`select * from ${sql.table(table)} where id = ${id} and "orgId" = ${org.id}`;
  const [row] = (await query.execute(db)).rows;
  if (!row)
    throw new Refusal('not_found', `This ${nounOf(table)} does not exist, or was deleted.`, { field });
  return row;
}
