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

/** What has been read of an organization's lists since they last changed. */
interface KnownLists {
  referencesSeq: number;
  tree?: Tree;
  owned: Set<string>;
}

const knownLists = new WeakMap<AssetRows, KnownLists>();

/** Reading the lists takes longer than the rest of a page, so they are kept for as long as the index is. */
function listsOf({ org: { referencesSeq } }: Scope, { rows }: RegisterView): KnownLists {
  if ((knownLists.get(rows)?.referencesSeq ?? -1) < referencesSeq)
    knownLists.set(rows, { referencesSeq, owned: new Set() });
  return knownLists.get(rows)!;
}

/** A filter on another organization's record, or on none, is refused rather than answered with zeros. */
async function checkFilter(scope: Scope, filter: AssetFilter, { owned }: KnownLists): Promise<void> {
  for (const field of Object.keys(LISTS) as (keyof typeof LISTS)[]) {
    const id = filter[field];
    if (!id || owned.has(LISTS[field] + id)) continue;
    await findOwned(scope, LISTS[field], id, field);
    owned.add(LISTS[field] + id);
  }
}

/** The caller's register with every write committed before their request, ready for this filter. */
export async function openRegister(scope: Scope, filter: AssetFilter = {}): Promise<Register> {
  const view = await indexesOf(scope.services).viewOf(scope.org);
  const lists = listsOf(scope, view);
  // The caller may hold a snapshot from before the lists last changed, and what is read here serves later callers.
  const current = { ...scope, db: scope.services.database.db };
  await checkFilter(current, filter, lists);
  return {
    ...view,
    today: scope.books.today,
    tree: filter.locationId ? (lists.tree ??= await loadTree(current)) : new LocationTree([]),
  };
}
