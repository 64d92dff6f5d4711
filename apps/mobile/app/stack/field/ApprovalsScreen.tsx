import type { RequestStatus } from '@fam/domain/approvals/requests';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation';
import { RequestCard, requestIcon } from '@/components/approvals/RequestCard';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListRow } from '@/components/kit/ListRow';
import { optionsOf } from '@/components/kit/options';
import { PagedList } from '@/components/kit/PagedList';
import { Segmented } from '@/components/kit/Segmented';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { SavedAt } from '@/components/sync/SavedAt';
import { isDisposal, useRequests } from '@/hooks/useRequests';

const STATUSES = optionsOf<RequestStatus>({ pending: 'Pending', approved: 'Approved', rejected: 'Rejected' });
const TONES = { pending: 'warning', approved: 'good', rejected: 'neutral' } as const;

export function ApprovalsScreen({ navigation }: ScreenProps<'Approvals'>) {
  const [status, setStatus] = useState<RequestStatus>('pending');
  const { refetch, loadMore, savedAt, ...requests } = useRequests({ status });
  return (
    <PagedList
      {...requests}
      title="Approvals"
      subtitle="Transfers and disposals, latest first"
      keyOf={({ id }) => id}
      onRefresh={refetch}
      onEndReached={loadMore}
      header={
        <>
          <Segmented label="Status" options={STATUSES} value={status} onChange={setStatus} />
          {status === 'pending' && <NeedsConnection action="Approving" />}
          <SavedAt at={savedAt} />
        </>
      }
      renderItem={(request) => (
        <RequestCard request={request}>
          <ListRow
            icon={requestIcon(isDisposal(request))}
            tone={TONES[request.status]}
            title={`${isDisposal(request) ? 'Disposal' : 'Transfer'} of ${request.assetTag}`}
            description={request.assetName}
            onPress={() => navigation.navigate('AssetDetail', { id: request.assetId })}
          />
        </RequestCard>
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          title={status === 'pending' ? 'Nothing is waiting' : `Nothing was ${status} yet`}
          message="Transfers and disposals are requested from an asset's page, and show here."
        />
      }
    />
  );
}
