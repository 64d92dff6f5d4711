import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AuditCard } from '@/components/audits/AuditCard';
import { NewAuditSheet } from '@/components/audits/NewAuditSheet';
import { EmptyState } from '@/components/kit/EmptyState';
import { PagedList } from '@/components/kit/PagedList';
import { SavedAt } from '@/components/sync/SavedAt';
import { useOrganization } from '@/context/organization';
import { useAuditList } from '@/hooks/useAudits';

export function AuditsScreen() {
  const navigation = useNavigation();
  const { can } = useOrganization();
  const audits = useAuditList();
  const [adding, setAdding] = useState(false);
  const open = (id: string) => navigation.navigate('AuditSession', { id });
  const add = can('runAudits') && { label: 'New audit', onPress: () => setAdding(true) };

  return (
    <>
      <PagedList
        title="Audits"
        subtitle="What is there, and in what condition"
        add={audits.items.length > 0 && add}
        header={<SavedAt at={audits.savedAt} />}
        items={audits.items}
        keyOf={({ id }) => id}
        renderItem={(audit) => <AuditCard audit={audit} onPress={() => open(audit.id)} />}
        isLoading={audits.isLoading}
        isLoadingMore={audits.isLoadingMore}
        error={audits.error}
        onRefresh={audits.refetch}
        onEndReached={audits.loadMore}
        empty={
          <EmptyState
            icon="clipboard-outline"
            title="No audits yet"
            message={
              add
                ? 'Choose some locations, then mark each asset found or missing.'
                : 'An auditor or an administrator opens one.'
            }
            action={add && { ...add, icon: 'add' }}
          />
        }
      />
      {adding && (
        <NewAuditSheet
          onClose={() => setAdding(false)}
          onOpened={(id) => {
            setAdding(false);
            open(id);
          }}
        />
      )}
    </>
  );
}
