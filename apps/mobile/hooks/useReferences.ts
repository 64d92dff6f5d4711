import { getReferences } from '@fam/domain/api/references';
import { LocationTree } from '@fam/domain/references/location-tree';
import type { References } from '@fam/domain/references/records';
import { useMemo } from 'react';
import { useRead } from './useRead';

export type ReferenceKind = 'location' | 'department' | 'category' | 'provider' | 'member';

const NONE: References = { locations: [], departments: [], categories: [], providers: [], members: [] };

const byId = <T extends { id: string }>(entries: readonly T[]): ReadonlyMap<string, T> =>
  new Map(entries.map((entry) => [entry.id, entry]));

function buildIndex(lists: References) {
  const tree = new LocationTree(lists.locations);
  const maps = {
    locations: byId(lists.locations),
    departments: byId(lists.departments),
    categories: byId(lists.categories),
    providers: byId(lists.providers),
    members: byId(lists.members),
  };
  const names: Record<ReferenceKind, (id: string) => string | undefined> = {
    location: (id) => tree.pathOf(id),
    department: (id) => maps.departments.get(id)?.name,
    category: (id) => maps.categories.get(id)?.name,
    provider: (id) => maps.providers.get(id)?.name,
    member: (id) => maps.members.get(id)?.email,
  };
  /** A location's path, a member's address, or an entry's name; empty while it is not known. */
  const nameOf = (kind: ReferenceKind, id: string | null | undefined) => (id && names[kind](id)) || '';
  return { ...maps, lists, tree, nameOf };
}

export type ReferenceIndex = ReturnType<typeof buildIndex>;

// Every row of a list asks for the index, so it is built once per answer and not once per caller.
const indexes = new WeakMap<References, ReferenceIndex>();

function indexOf(lists: References): ReferenceIndex {
  const index = indexes.get(lists) ?? buildIndex(lists);
  indexes.set(lists, index);
  return index;
}

/** Locations, departments, categories, providers and members by id, archived and removed ones included. */
export function useReferences() {
  const { data = NONE, error, isLoading, refetch } = useRead(getReferences, {});
  return useMemo(() => ({ ...indexOf(data), error, isLoading, refetch }), [data, error, isLoading, refetch]);
}
