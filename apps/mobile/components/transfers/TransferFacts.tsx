import { formatDay } from '@fam/domain/day';
import type { Transfer } from '@fam/domain/transfers/transfer';
import { type Fact, FactGrid } from '@/components/kit/FactGrid';
import { useReferences } from '@/hooks/useReferences';

export function TransferFacts({ transfer }: { transfer: Transfer }) {
  const { nameOf } = useReferences();
  const change = (kind: 'location' | 'department', from: string, to: string): Fact[] =>
    from === to
      ? []
      : [
          { label: `From ${kind}`, value: nameOf(kind, from) },
          { label: `To ${kind}`, value: nameOf(kind, to) },
        ];
  return (
    <FactGrid
      facts={[
        ...change('location', transfer.fromLocationId, transfer.toLocationId),
        ...change('department', transfer.fromDeptId, transfer.toDeptId),
        { label: 'Effective date', value: formatDay(transfer.effectiveDate) },
        !!transfer.movedOn && { label: 'Moved on', value: formatDay(transfer.movedOn) },
        { label: 'Reason', value: transfer.reason, full: true },
      ]}
    />
  );
}
