import { LocationTree } from '@fam/domain/references/location-tree';
import type { Scope } from '../scope';

type Source = Pick<Scope, 'db' | 'org'>;

export const loadTree = async ({ db, org }: Source) =>
  new LocationTree(
    await db.selectFrom('locations').select(['id', 'name', 'parentId']).where('orgId', '=', org.id).execute(),
  );

export type Tree = Awaited<ReturnType<typeof loadTree>>;

async function loadNamer({ db, org }: Source, table: 'categories' | 'departments') {
  const entries = await db.selectFrom(table).select(['id', 'name']).where('orgId', '=', org.id).execute();
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return (id: string) => names.get(id) ?? '';
}

const alphabetical = new Intl.Collator('en', { numeric: true }).compare;

/** What reports call the categories, locations and departments. */
export async function loadNames(source: Source) {
  const [tree, category, department] = await Promise.all([
    loadTree(source),
    loadNamer(source, 'categories'),
    loadNamer(source, 'departments'),
  ]);
  const paths = new Map<string, string>();
  return {
    tree,
    category,
    department,
    location: (id: string) => paths.get(id) ?? paths.set(id, tree.pathOf(id)).get(id)!,
    categoriesInOrder: (ids: Iterable<string>) =>
      [...ids].sort((a, b) => alphabetical(category(a), category(b))),
  };
}

export type Names = Awaited<ReturnType<typeof loadNames>>;
