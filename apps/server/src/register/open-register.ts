import type { AssetFilter } from '@fam/domain/api/register';
import { LocationTree } from '@fam/domain/references/location-tree';
import { findOwned } from '../db/owned';
import type { Route } from '../http/route';
import type { Scope } from '../scope';
import type { Services } from '../services';
import type { AssetRows } from './memory/asset-rows';
import { RegisterIndexes } from './memory/indexes';
import type { RegisterView } from './memory/register-index';
import { loadTree, type Tree } from './names';
import type { Register } from './selection';

const indexesByServer = new WeakMap<Services, RegisterIndexes>();

export const indexesOf = (services: Services) => indexesByServer.get(services)!;

/** A write this large, such as an import, is indexed at once, so that the next reader need not wait for it. */
const LARGE_WRITE = 500;

/** Gives a server its indexes and keeps them warm. */
export const keepIndexes: Route = (app, services) => {
  const indexes = new RegisterIndexes(services.database.db, (err) =>
    app.log.error({ err }, 'indexing the register failed'),
  );
  indexesByServer.set(services, indexes);
  services.commits.on('commit', (orgId, changes) => {
    if (changes >= LARGE_WRITE) setImmediate(() => indexes.warmInBackground(orgId));
  });
  app.addHook('onListen', async () => indexes.warmAllInBackground());
  app.addHook('onClose', async () => indexes.stop());
};

const LISTS = {
  locationId: 'locations',
  exactLocationId: 'locations',
  departmentId: 'departments',
  categoryId: 'categories',
} as const;

/** A filter on another organization's record, or on none, is refused rather than answered with zeros. */
async function checkFilter(scope: Scope, filter: AssetFilter): Promise<void> {
  for (const field of Object.keys(LISTS) as (keyof typeof LISTS)[]) {
    const id = filter[field];
    if (id) await findOwned(scope, LISTS[field], id, field);
  }
}

const trees = new WeakMap<AssetRows, { referencesSeq: number; tree: Tree }>();

/** Reading a large tree takes longer than the rest of a page, so it is kept for as long as the index is. */
async function treeOf(scope: Scope, { rows }: RegisterView): Promise<Tree> {
  const { referencesSeq } = scope.org;
  const kept = trees.get(rows);
  if (kept && kept.referencesSeq >= referencesSeq) return kept.tree;
  const tree = await loadTree(scope);
  trees.set(rows, { referencesSeq, tree });
  return tree;
}

/** The caller's register with every write committed before their request, ready for this filter. */
export async function openRegister(scope: Scope, filter: AssetFilter = {}): Promise<Register> {
  await checkFilter(scope, filter);
  const view = await indexesOf(scope.services).viewOf(scope.org);
  return {
    ...view,
    today: scope.books.today,
    tree: filter.locationId ? await treeOf(scope, view) : new LocationTree([]),
  };
}
