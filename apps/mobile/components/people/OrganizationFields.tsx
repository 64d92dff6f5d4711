import type { organizationFields } from '@fam/domain/api/organizations';
import { CURRENCIES } from '@fam/domain/money';
import { monthName } from '@fam/domain/people/months';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { PickerField } from '@/components/kit/form/PickerField';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';

type OrganizationValues = z.output<typeof organizationFields>;

const COMMON = ['USD', 'EUR', 'GBP', 'INR', 'JPY', 'CAD', 'AUD', 'CHF'];
const rank = (code: string) => (COMMON.includes(code) ? COMMON.indexOf(code) : COMMON.length);
const CURRENCY_OPTIONS = [...CURRENCIES]
  .sort((one, other) => rank(one.code) - rank(other.code))
  .map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: monthName(index + 1),
}));

export function OrganizationFields({ control }: { control: Control<OrganizationValues> }) {
  const timeZone = useWatch({ control, name: 'timeZone' });
  // Hermes cannot list its time zones, so on a phone the name is typed.
  const zones = (Intl as Partial<typeof Intl>).supportedValuesOf?.('timeZone');
  const zoneField = {
    control,
    name: 'timeZone',
    label: 'Time zone',
    required: true,
    hint: 'Decides which day is today, for everyone.',
  } as const;

  return (
    <>
      <TextField control={control} name="name" label="Name" required autoComplete="organization" />
      <PickerField
        control={control}
        name="currency"
        label="Currency"
        required
        options={CURRENCY_OPTIONS}
        hint="It cannot change once there are assets."
      />
      <SelectField
        control={control}
        name="fiscalStartMonth"
        label="Fiscal year starts in"
        required
        options={MONTH_OPTIONS}
      />
      {zones ? (
        <PickerField
          {...zoneField}
          options={[...new Set([timeZone, 'UTC', ...zones])].map((value) => ({
            value,
            label: value.replaceAll('_', ' '),
          }))}
        />
      ) : (
        <TextField {...zoneField} placeholder="Europe/Berlin" autoCapitalize="none" autoCorrect={false} />
      )}
    </>
  );
}
