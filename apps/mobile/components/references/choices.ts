import { ENTRY_NOUNS, type ListEntry, type ListName, sortedByName } from '@fam/domain/references/records';
import { can, ROLE_LABELS } from '@fam/domain/roles';
import { fold } from '@fam/domain/text';
import type { PickerOption } from '@/components/kit/RecordPicker';
import type { ReferenceIndex, ReferenceKind } from '@/hooks/useReferences';

export const KIND_LABELS: Record<ReferenceKind, string> = {
  location: 'Location',
  department: 'Department',
  category: 'Category',
  provider: 'Provider',
  member: 'Assignee',
};

export const LIST_OF_KIND = {
  location: 'locations',
  department: 'departments',
  category: 'categories',
  provider: 'providers',
} as const satisfies Partial<Record<ReferenceKind, ListName>>;

type Candidate = PickerOption & { retired: boolean };

function candidatesOf(kind: ReferenceKind, { lists, nameOf }: ReferenceIndex): Candidate[] {
  if (kind === 'member')
    return lists.members.map(({ id, email, role, status }) => ({
      value: id,
      label: email,
      description: status === 'removed' ? 'Removed' : ROLE_LABELS[role],
      retired: status !== 'active' || !can(role, 'doTasks'),
    }));
  return lists[LIST_OF_KIND[kind]].map((entry) => ({
    value: entry.id,
    label: nameOf(kind, entry.id),
    title: 'parentId' in entry ? entry.name : undefined,
    description: [
      entry.archived && 'Archived',
      'parentId' in entry && nameOf('location', entry.parentId),
      'services' in entry && entry.services.join(', '),
    ]
      .filter(Boolean)
      .join(' · '),
    retired: entry.archived,
  }));
}

/** What a picker offers, by name. An archived entry, or a member who takes no tasks, shows only if `kept`. */
export const choicesOf = (kind: ReferenceKind, index: ReferenceIndex, kept: readonly unknown[] | 'all') =>
  sortedByName(candidatesOf(kind, index), ({ label }) => label)
    .filter(({ retired, value }) => !retired || kept === 'all' || kept.includes(value))
    .map(({ retired, ...option }): PickerOption => option);

/** The current or the archived entries of a list whose name, path, contact or services hold the search. */
export function matchingEntries<L extends ListName>(
  list: L,
  { lists, nameOf }: ReferenceIndex,
  { search, archived }: { search: string; archived: boolean },
): ListEntry<L>[] {
  const textOf = (entry: ListEntry) =>
    [
      nameOf(ENTRY_NOUNS[list], entry.id),
      ...('services' in entry ? [entry.contact, ...entry.services] : []),
    ].join(' ');
  const entries: ListEntry<L>[] = lists[list];
  return sortedByName(
    entries.filter((entry) => entry.archived === archived && fold(textOf(entry)).includes(fold(search))),
    textOf,
  );
}
