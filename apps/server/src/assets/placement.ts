import type { Asset } from '@fam/domain/assets/asset';
import { Refusal } from '@fam/domain/refusal';
import { findOwned } from '../db/owned';
import type { Scope } from '../scope';

const LISTS = [
  ['category', 'categories'],
  ['location', 'locations'],
  ['department', 'departments'],
] as const;

export type PlacementNames = Partial<Record<(typeof LISTS)[number][0], string>>;
type PlacementIds = Partial<Pick<Asset, 'categoryId' | 'locationId' | 'departmentId'>>;

/** The names behind whichever of the three ids are given. Ids that are being `chosen` must not be archived. */
export async function placementNames(scope: Scope, ids: PlacementIds, { chosen = false } = {}) {
  const names: PlacementNames = {};
  for (const [kind, table] of LISTS) {
    const field = `${kind}Id` as const;
    const id = ids[field];
    if (id === undefined) continue;
    const { name, archived } = await findOwned(scope, table, id, field);
    if (chosen && archived)
      throw new Refusal('invalid', `The ${kind} "${name}" is archived. Choose another.`, { field });
    names[kind] = name;
  }
  return names;
}
