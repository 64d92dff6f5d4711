import { DateField } from '@/components/kit/form/DateField';
import { MoneyField } from '@/components/kit/form/MoneyField';
import { Grid } from '@/components/kit/Grid';
import { useOrganization } from '@/context/organization';
import { LifeField } from '../LifeField';
import { Fold } from './Fold';
import type { AssetForm } from './values';

export function OpeningBalance({ form }: { form: AssetForm }) {
  const { control } = form;
  const { currency, today } = useOrganization().books;
  return (
    <Fold
      form={form}
      names={['openingDate', 'openingBookValue', 'remainingLifeMonths']}
      title="Opening balance"
      description="Carry its value over from another ledger"
    >
      <Grid columns={1} wideColumns={2} gap={16}>
        <DateField control={control} name="openingDate" label="Opening balance date" nullable max={today} />
        <MoneyField
          control={control}
          name="openingBookValue"
          label="Opening book value"
          currency={currency}
          nullable
        />
        <LifeField
          control={control}
          name="remainingLifeMonths"
          label="Remaining life"
          hint="From that date. Blank keeps the useful life."
        />
      </Grid>
    </Fold>
  );
}
