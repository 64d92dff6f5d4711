import { formatDay } from '@fam/domain/day';
import { type Disposal, METHOD_LABELS } from '@fam/domain/disposals/disposal';
import { type Fact, FactGrid } from '@/components/kit/FactGrid';
import { useOrganization } from '@/context/organization';

type Outcome = Pick<Disposal, 'bookValueAtDisposal' | 'gainLoss'>;

export const outcomeFacts = (
  { bookValueAtDisposal, gainLoss }: Outcome,
  money: (amount: string) => string,
): Fact[] => [
  { label: 'Value at disposal', value: money(bookValueAtDisposal), numeric: true },
  {
    label: 'Gain or loss',
    value: `${Number(gainLoss) > 0 ? '+' : ''}${money(gainLoss)}`,
    tone: Number(gainLoss) < 0 ? 'danger' : Number(gainLoss) > 0 ? 'good' : undefined,
    numeric: true,
  },
];

export function DisposalFacts({ disposal, wideColumns }: { disposal: Disposal; wideColumns?: number }) {
  const { money } = useOrganization();
  return (
    <FactGrid
      wideColumns={wideColumns}
      facts={[
        { label: 'Method', value: METHOD_LABELS[disposal.method] },
        { label: 'Disposal date', value: formatDay(disposal.date) },
        ...outcomeFacts(disposal, money),
        { label: 'Recovered', value: money(disposal.recoveredAmount), numeric: true },
        !!disposal.counterparty && { label: 'Buyer or recycler', value: disposal.counterparty },
        !!disposal.complianceRef && { label: 'Compliance ref.', value: disposal.complianceRef },
        !!disposal.notes && { label: 'Disposal notes', value: disposal.notes, full: true },
      ]}
    />
  );
}
