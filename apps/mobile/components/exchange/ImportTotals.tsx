import type { ListedError } from '@fam/domain/csv/reader';
import { Card } from '@/components/kit/Card';
import { FactGrid } from '@/components/kit/FactGrid';
import { useOrganization } from '@/context/organization';

interface ImportTotalsProps {
  /** What the count is called: "To create", then "Created". */
  label: string;
  count: number;
  totalCost: string;
  errors: ListedError[];
}

export function ImportTotals({ label, count, totalCost, errors }: ImportTotalsProps) {
  const { money } = useOrganization();
  return (
    <Card hero>
      <FactGrid
        wideColumns={3}
        facts={[
          { label, value: count.toLocaleString('en-US'), numeric: true },
          { label: 'Total cost', value: money(totalCost), numeric: true },
          {
            label: 'Rows skipped',
            value: errors.length.toLocaleString('en-US'),
            numeric: true,
            tone: errors.length > 0 ? 'danger' : undefined,
          },
        ]}
      />
    </Card>
  );
}
