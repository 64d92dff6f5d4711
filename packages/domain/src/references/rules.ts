import { LIMITS } from '../limits';
import { type Problem, problemIf } from '../refusal';
import { identityKey } from '../text';
import { LocationTree } from './location-tree';
import { ENTRY_NOUNS, type ListName } from './records';

/** What the rules read of an entry in any list. Only locations have a parent. */
export interface Placed {
  id: string;
  name: string;
  archived: boolean;
  parentId?: string | null;
}

const asNode = (entry: Placed) => ({ ...entry, parentId: entry.parentId ?? null });

function nameProblems(list: ListName, entries: readonly Placed[], entry: Placed): Problem[] {
  const key = identityKey(entry.name);
  const twin = entries.find(
    (other) => other.id !== entry.id && other.parentId === entry.parentId && identityKey(other.name) === key,
  );
  if (!twin) return [];
  const message = twin.archived
    ? `An archived ${ENTRY_NOUNS[list]} is named ${twin.name}. Restore it, or choose another name.`
    : `There is already a ${ENTRY_NOUNS[list]} named ${twin.name}${entry.parentId ? ' there' : ''}.`;
  return [{ field: 'name', code: 'duplicate', message }];
}

function treeProblems(locations: readonly Placed[], location: Placed): Problem[] {
  const tree = new LocationTree(locations.map(asNode));
  const above = tree.lineageOf(location.parentId ?? null);
  if (above.some(({ id }) => id === location.id))
    return [{ field: 'parentId', message: 'A location cannot be inside itself or one of its own parts.' }];

  const heightOf = (id: string): number =>
    1 + tree.childrenOf(id).reduce((tallest, child) => Math.max(tallest, heightOf(child.id)), 0);
  const parent = above.at(-1);
  const openChild = tree.childrenOf(location.id).find((child) => !child.archived);
  return [
    ...problemIf(
      above.length + heightOf(location.id) > LIMITS.locationDepth,
      'parentId',
      `Locations can be at most ${LIMITS.locationDepth} levels deep.`,
    ),
    ...problemIf(
      parent?.archived && !location.archived,
      'parentId',
      `${parent?.name} is archived. Restore it first.`,
    ),
    ...problemIf(
      location.archived && openChild,
      'archived',
      `${location.name} still contains ${openChild?.name}. Move or remove the locations inside it first.`,
    ),
  ];
}

/** Checks an entry as it would be after a create or an edit, against its list as it is now. */
export const entryProblems = (list: ListName, entries: readonly Placed[], entry: Placed): Problem[] => [
  ...(list === 'locations' ? treeProblems(entries, entry) : []),
  ...nameProblems(list, entries, entry),
];

/** Removal deletes an entry or archives it, so it is allowed wherever archiving is. */
export const removalProblems = (list: ListName, entries: readonly Placed[], entry: Placed): Problem[] =>
  entryProblems(list, entries, { ...entry, archived: true });
