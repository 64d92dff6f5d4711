import { Grid } from '@/components/kit/Grid';
import { StatCard } from '@/components/kit/StatCard';
import { useOrganization } from '@/context/organization';

interface ImportTotalsProps {
  /** What the count is called: "To create", then "Created". */
  label: string;
  count: number;
  totalCost: string;
}

export function ImportTotals({ label, count, totalCost }: ImportTotalsProps) {
  const { money } = useOrganization();
  return (
    <Grid columns={2}>
      <StatCard label={label} value={count.toLocaleString('en-US')} icon="cube-outline" />
      <StatCard label="Total cost" value={money(totalCost)} icon="pricetag-outline" />
    </Grid>
  );
}
