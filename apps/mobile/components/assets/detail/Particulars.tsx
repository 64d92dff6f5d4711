import type { Asset } from '@fam/domain/assets/asset';
import { formatDay } from '@fam/domain/day';
import { counted } from '@fam/domain/text';
import { type Fact, FactGrid } from '@/components/kit/FactGrid';
import { useOrganization } from '@/context/organization';

const ifSet = (label: string, value: string | null, more?: Partial<Fact>) =>
  value ? { label, value, ...more } : null;

/** The fields that the hero card leaves out. Optional ones show only when filled in. */
export function Particulars({ asset }: { asset: Asset }) {
  const { today, money } = useOrganization();
  const { inServiceDate, warrantyEnd } = asset;
  const revision = asset.revisions.at(-1);
  const { usefulLifeMonths, salvageValue } = revision ?? asset;
  const revised = (changed: boolean) => (changed ? ' (revised)' : '');
  return (
    <FactGrid
      facts={[
        { label: 'Purchased', value: formatDay(asset.purchaseDate) },
        ifSet('In service from', inServiceDate && formatDay(inServiceDate)),
        {
          label: 'Useful life',
          value: counted(usefulLifeMonths, 'month') + revised(usefulLifeMonths !== asset.usefulLifeMonths),
        },
        {
          label: 'Salvage value',
          value: money(salvageValue) + revised(salvageValue !== asset.salvageValue),
          numeric: true,
        },
        { label: 'Serial number', value: asset.serial },
        ifSet('Custodian', asset.custodian),
        ifSet('Supplier', asset.supplier),
        ifSet('Invoice reference', asset.invoiceRef),
        warrantyEnd !== null &&
          ifSet(warrantyEnd < today ? 'Warranty ended' : 'Warranty until', formatDay(warrantyEnd)),
        ifSet('Notes', asset.notes, { full: true }),
      ]}
    />
  );
}
