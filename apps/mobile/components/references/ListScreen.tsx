import { ENTRY_NOUNS, type ListEntry, type ListName } from '@fam/domain/references/records';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/kit/EmptyState';
import type { IconName } from '@/components/kit/Icon';
import { PagedList } from '@/components/kit/PagedList';
import { SearchField } from '@/components/kit/SearchField';
import { Segmented } from '@/components/kit/Segmented';
import { useOrganization } from '@/context/organization';
import { useReferences } from '@/hooks/useReferences';
import { matchingEntries } from './choices';
import { EntrySheet } from './EntrySheet';

interface ListScreenProps<L extends ListName> {
  list: L;
  title: string;
  subtitle: string;
  icon: IconName;
  /** What the list is for, shown while it is empty. */
  purpose: string;
  /** The entries to show while nothing is searched for, where that is not all of them by name. */
  outline?: readonly ListEntry<L>[];
  /** `edit` is there for those who may. */
  renderEntry: (entry: ListEntry<L>, row: { edit?: () => void; inOutline: boolean }) => ReactElement;
  onRefresh?: () => unknown;
}

const SEARCH_FROM = 8;

/** The page of one list: search, its archived entries, and the sheet that adds or edits. */
export function ListScreen<L extends ListName>(props: ListScreenProps<L>) {
  const { list, icon, purpose, outline, renderEntry, onRefresh, ...page } = props;
  const mayEdit = useOrganization().can('administer');
  const references = useReferences();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<'current' | 'archived'>('current');
  const [sheet, setSheet] = useState<{ entry?: ListEntry }>();

  const entries: readonly ListEntry[] = references.lists[list];
  const archivedCount = entries.filter(({ archived }) => archived).length;
  const archived = view === 'archived' && archivedCount > 0;
  const shownOutline = archived || search.trim() ? undefined : outline;
  const add = mayEdit && { label: `Add ${ENTRY_NOUNS[list]}`, onPress: () => setSheet({}) };

  return (
    <>
      <PagedList
        {...page}
        gap={8}
        add={add}
        items={shownOutline ?? matchingEntries(list, references, { search, archived })}
        keyOf={({ id }) => id}
        renderItem={(entry) =>
          renderEntry(entry, {
            edit: mayEdit ? () => setSheet({ entry }) : undefined,
            inOutline: !!shownOutline,
          })
        }
        isLoading={references.isLoading}
        error={references.error}
        onRefresh={() => Promise.all([references.refetch(), onRefresh?.()])}
        header={
          (entries.length >= SEARCH_FROM || archivedCount > 0 || search !== '') && (
            <View className="gap-3">
              <SearchField label={`Search ${list}`} value={search} onChange={setSearch} />
              {archivedCount > 0 && (
                <Segmented
                  label="Show"
                  value={view}
                  onChange={setView}
                  options={[
                    { value: 'current', label: `Current (${entries.length - archivedCount})` },
                    { value: 'archived', label: `Archived (${archivedCount})` },
                  ]}
                />
              )}
            </View>
          )
        }
        empty={
          search.trim() ? (
            <EmptyState icon="search" tone="neutral" title="Nothing matches" message="Try fewer letters." />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${list} yet`}
              message={mayEdit ? purpose : 'An administrator can add them.'}
              action={add && { ...add, label: `Add first ${ENTRY_NOUNS[list]}` }}
            />
          )
        }
      />
      {sheet && <EntrySheet list={list} entry={sheet.entry} onClose={() => setSheet(undefined)} />}
    </>
  );
}
