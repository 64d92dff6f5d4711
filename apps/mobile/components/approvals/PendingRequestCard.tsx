import { listDisposals } from '@fam/domain/api/disposals';
import { listTransfers } from '@fam/domain/api/transfers';
import type { Asset } from '@fam/domain/assets/asset';
import { ListRow } from '@/components/kit/ListRow';
import { Notice } from '@/components/kit/Notice';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { usePagedRead } from '@/hooks/usePagedRead';
import { RequestCard, requestIcon } from './RequestCard';

/** The transfer or disposal that the asset is waiting on. It draws nothing when there is none. */
export function PendingRequestCard({ asset }: { asset: Asset }) {
  const { can } = useOrganization();
  const disposal = asset.status === 'pending_disposal';
  const enabled = disposal || asset.status === 'pending_transfer';
  const query = { assetId: asset.id, status: 'pending' } as const;
  const [request] = usePagedRead(disposal ? listDisposals : listTransfers, { query }, { enabled }).items;
  if (!enabled) return null;

  const title = `${disposal ? 'Disposal' : 'Transfer'} waiting for approval`;
  return (
    <>
      {request ? (
        <RequestCard request={request}>
          <ListRow icon={requestIcon(disposal)} tone="warning" title={title} />
        </RequestCard>
      ) : (
        <Notice tone="neutral" icon="hourglass-outline" message={`${title}.`} />
      )}
      {can('manageAssets') && <NeedsConnection action="Approving" />}
    </>
  );
}
