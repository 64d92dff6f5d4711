import type { EventValues } from '@fam/domain/activity/events';
import { LocationTree } from '@fam/domain/references/location-tree';
import { ENTRY_NOUNS, type ListEntry, type ListName } from '@fam/domain/references/records';
import { entryProblems, type Placed, removalProblems } from '@fam/domain/references/rules';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { isDeepStrictEqual } from 'node:util';
import { insertRows } from '../db/bulk';
import { findOwned } from '../db/owned';
import { newId } from '../ids';
import type { Write } from '../writes/write';
import { readList, toEntry, toEntryRow } from './lists';
import { heldAssetsBy, type UseCheck } from './usage';

// The four lists differ only in their fields, which the endpoints' schemas have already checked.

type Fields = Partial<Placed>;

/** Also checks that a parent is the organization's own. */
async function eventValuesOf(write: Write, list: ListName, fields: Fields): Promise<EventValues> {
  const { parentId } = fields;
  const parent = parentId && (await findOwned(write, 'locations', parentId, 'parentId')).name;
  return { list: ENTRY_NOUNS[list], ...fields, parent };
}

/** Reports on a location include what is inside it, so moving it rewrites their past. */
async function refuseMoveInClosedBooks(write: Write, { id, name }: Placed) {
  const { closedThrough } = write.books;
  if (closedThrough === null) return;
  const subtree = new LocationTree(await readList(write, 'locations')).subtreeOf(id);
  if (await heldAssetsBy(write, subtree, closedThrough))
    throw new Refusal(
      'books_closed',
      `The books are closed through ${closedThrough}, and moving ${name} would change their figures by location. Add a new location and transfer the assets to it.`,
      { field: 'parentId' },
    );
}

export async function createEntry(write: Write, list: ListName, { id = newId(), ...fields }: Fields) {
  const entry = { ...fields, id, orgId: write.org.id, archived: false } as ListEntry;
  const after = await eventValuesOf(write, list, { ...fields, id });
  refuseAny(entryProblems(list, await readList(write, list), entry));
  await insertRows(write.db, list, [toEntryRow(entry)]);
  write.touchReferences();
  write.record({ type: 'list.created', subject: entry.name, after });
  return entry;
}

export async function editEntry(write: Write, list: ListName, id: string, edit: Fields) {
  const entry = toEntry(await findOwned(write, list, id));
  const was: Record<string, unknown> = entry;
  const changed = Object.entries(edit).filter(([name, value]) => !isDeepStrictEqual(value, was[name]));
  if (changed.length === 0) return entry;

  const changes: Fields = Object.fromEntries(changed);
  const edited = { ...entry, ...changes };
  const before = await eventValuesOf(
    write,
    list,
    Object.fromEntries(changed.map(([name]) => [name, was[name]])),
  );
  const after = await eventValuesOf(write, list, { ...changes, id });
  refuseAny(entryProblems(list, await readList(write, list), edited));
  if ('parentId' in changes) await refuseMoveInClosedBooks(write, entry);

  await insertRows(write.db, list, [toEntryRow(edited)], { key: ['id'], then: 'replace' });
  write.touchReferences();
  write.record({ type: 'list.edited', subject: edited.name, before, after });
  return edited;
}

export async function removeEntry(
  write: Write,
  list: ListName,
  id: string,
  isInUse: UseCheck,
): Promise<'deleted' | 'archived'> {
  const entry = toEntry(await findOwned(write, list, id));
  refuseAny(removalProblems(list, await readList(write, list), entry));
  if (await isInUse(write)) {
    await editEntry(write, list, id, { archived: true });
    return 'archived';
  }
  const { orgId, ...fields } = entry;
  const before = await eventValuesOf(write, list, fields);
  await write.db.deleteFrom(list).where('id', '=', id).execute();
  write.touchReferences();
  write.record({ type: 'list.deleted', subject: entry.name, before });
  return 'deleted';
}
