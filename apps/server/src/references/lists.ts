import { type ListEntry, type ListName, type References, sortedByName } from '@fam/domain/references/records';
import { identityKey } from '@fam/domain/text';
import type { Tables } from '../db/database';
import type { Scope } from '../scope';

type Row = Tables[ListName];

export const toEntry = ({ nameKey, ...row }: Row) =>
  ({
    ...row,
    archived: row.archived === 1,
    ...('services' in row && { services: JSON.parse(row.services) as string[] }),
  }) as ListEntry;

export const toEntryRow = (entry: ListEntry) =>
  ({
    ...entry,
    nameKey: identityKey(entry.name),
    archived: entry.archived ? 1 : 0,
    ...('services' in entry && { services: JSON.stringify(entry.services) }),
  }) as Row;

/** A whole list by name, archived entries included. */
export async function readList<L extends ListName>({ db, org }: Pick<Scope, 'db' | 'org'>, list: L) {
  const rows = await db
    .selectFrom(list as ListName)
    .selectAll()
    .where('orgId', '=', org.id)
    .execute();
  return sortedByName(rows.map(toEntry), ({ name }) => name) as ListEntry<L>[];
}

export const readMembers = ({ db, org }: Pick<Scope, 'db' | 'org'>) =>
  db
    .selectFrom('members')
    .select(['id', 'orgId', 'userId', 'email', 'role', 'status'])
    .where('orgId', '=', org.id)
    .orderBy('email')
    .execute();

export const readReferences = async (scope: Pick<Scope, 'db' | 'org'>): Promise<References> => ({
  locations: await readList(scope, 'locations'),
  departments: await readList(scope, 'departments'),
  categories: await readList(scope, 'categories'),
  providers: await readList(scope, 'providers'),
  members: await readMembers(scope),
});
