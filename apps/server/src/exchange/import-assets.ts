import { created } from '@fam/domain/assets/changes';
import type { Lists } from '@fam/domain/exchange/import-lists';
import { planImport, tagsIn } from '@fam/domain/exchange/plan-import';
import { ENTRY_NOUNS } from '@fam/domain/references/records';
import { identityKey } from '@fam/domain/text';
import { registerAssets } from '../assets/create-asset';
import { insertRows } from '../db/bulk';
import { among } from '../db/engine';
import { newId } from '../ids';
import { readReferences, toEntryRow } from '../references/lists';
import type { Scope } from '../scope';
import type { Write } from '../writes/write';

const LIST_NAMES = ['categories', 'locations', 'departments'] as const;

/** Those of `tags` that the register has, as it spells them. */
export async function takenTags({ db, org }: Scope, tags: string[]): Promise<string[]> {
  const rows = await db
    .selectFrom('assets')
    .select('tag')
    .where('orgId', '=', org.id)
    .where(among(db, 'tagKey', tags.map(identityKey)))
    .execute();
  return rows.map(({ tag }) => tag);
}

async function addEntries(write: Write, added: Lists, names: Map<string, string>): Promise<void> {
  for (const list of LIST_NAMES) {
    if (added[list].length === 0) continue;
    await insertRows(
      write.db,
      list,
      added[list].map((entry) => toEntryRow({ ...entry, orgId: write.org.id })),
    );
    write.touchReferences();
    for (const { archived, ...entry } of added[list]) {
      const parent = 'parentId' in entry && entry.parentId ? names.get(entry.parentId) : undefined;
      write.record({
        type: 'list.created',
        subject: entry.name,
        after: { list: ENTRY_NOUNS[list], ...entry, parent },
      });
    }
  }
}

export async function importAssets(write: Write, rows: unknown[]) {
  const { books, org, at } = write;
  const lists = await readReferences(write);
  const taken = await takenTags(write, tagsIn(rows));
  const { accepted, errors, totalCost, added } = planImport(rows, {
    books,
    lists,
    takenTags: new Set(taken.map(identityKey)),
    newId,
  });

  const names = new Map(
    LIST_NAMES.flatMap((list) => [...lists[list], ...added[list]]).map(({ id, name }) => [id, name]),
  );
  await addEntries(write, added, names);
  await registerAssets(
    write,
    accepted.map(({ asset }) => ({
      asset: created(asset, { id: newId(), orgId: org.id, at }, books),
      names: {
        category: names.get(asset.categoryId),
        location: names.get(asset.locationId),
        department: names.get(asset.departmentId),
      },
    })),
  );
  if (accepted.length > 0)
    write.record({
      type: 'import.completed',
      subject: 'Import',
      after: { created: accepted.length, ...(errors.length > 0 && { skipped: errors.length }), totalCost },
    });
  return { created: accepted.length, totalCost, errors };
}
