import { listDisposals } from '@fam/domain/api/disposals';
import type { Asset } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import { Signatures } from '@/components/approvals/Signatures';
import { FactGrid } from '@/components/kit/FactGrid';
import { SectionCard } from '@/components/kit/SectionCard';
import { useOrganization } from '@/context/organization';
import { usePagedRead } from '@/hooks/usePagedRead';
import { DisposalFacts, outcomeFacts } from './DisposalFacts';

/** How a disposed asset left the register. It draws nothing for any other. */
export function DisposalSummary({ asset }: { asset: Asset }) {
  const { money } = useOrganization();
  const { disposalDate, bookValueAtDisposal, gainLoss } = asset;
  const query = { assetId: asset.id, status: 'approved' } as const;
  const [disposal] = usePagedRead(listDisposals, { query }, { enabled: disposalDate !== null }).items;
  if (disposalDate === null || bookValueAtDisposal === null || gainLoss === null) return null;
  return (
    <SectionCard testID="disposal" icon="archive-outline" title="Disposal" summary="This record is read-only">
      {disposal ? (
        <>
          <DisposalFacts disposal={disposal} />
          <Signatures request={disposal} />
        </>
      ) : (
        // The asset itself holds the figures, so they show at once, and offline.
        <FactGrid
          facts={[
            ...outcomeFacts({ bookValueAtDisposal, gainLoss }, money),
            { label: 'Disposal date', value: formatDay(disposalDate) },
          ]}
        />
      )}
    </SectionCard>
  );
}
