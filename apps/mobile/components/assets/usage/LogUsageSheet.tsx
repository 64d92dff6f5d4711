import { logUsage } from '@fam/domain/api/assets';
import { type Asset, METER_UNITS } from '@fam/domain/assets/asset';
import { formatReading, newReading, readingProblems } from '@fam/domain/assets/usage';
import { gainBetween } from '@fam/domain/assets/usage-log';
import { formatDay } from '@fam/domain/day';
import { withRules } from '@fam/domain/fields';
import { problemIf } from '@fam/domain/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/components/kit/form/DateField';
import { Field } from '@/components/kit/form/Field';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { NumberField } from '@/components/kit/form/NumberField';
import { TextField } from '@/components/kit/form/TextField';
import { ListRow } from '@/components/kit/ListRow';
import { Segmented } from '@/components/kit/Segmented';
import { toast } from '@/components/kit/toast';
import { useOrganization } from '@/context/organization';
import { submit } from '@/lib/sync/submit';

const UNITS = METER_UNITS.map((unit) => ({ value: unit, label: unit }));

export function LogUsageSheet({ asset, onClose }: { asset: Asset; onClose: () => void }) {
  const { books, today } = useOrganization();
  const { lastUsageReading: last, lastUsageDate, usageUnit } = asset;
  const form = useForm({
    resolver: zodResolver(
      withRules(newReading, (input) => [
        // The API takes a bare number, but a person at the meter can see its unit.
        ...problemIf(usageUnit === 'none' && !input.unit, 'unit', 'Choose the unit: hours, km or cycles.'),
        ...readingProblems(asset, input, books),
      ]),
    ),
    defaultValues: { date: today, reading: '', notes: '' },
  });
  const { control } = form;

  const typed = useWatch({ control });
  const reading = newReading.shape.reading.safeParse(typed.reading).data;
  const gain = last !== null && reading !== undefined ? gainBetween(last, reading) : null;

  return (
    <FormSheet
      title="Log usage"
      subtitle={asset.tag}
      form={form}
      submitLabel="Save reading"
      onClose={onClose}
      onSubmit={async (values) => {
        await submit(logUsage, { params: { id: asset.id }, body: values });
        toast('Reading saved');
        onClose();
      }}
    >
      {last !== null && lastUsageDate !== null && (
        <ListRow
          card
          icon="speedometer-outline"
          title={formatReading(last, usageUnit)}
          description={`Last reading, ${formatDay(lastUsageDate)}`}
        />
      )}
      {usageUnit === 'none' && (
        <Controller
          control={control}
          name="unit"
          render={({ field, fieldState }) => (
            <Field
              label="Unit"
              required
              error={fieldState.error?.message}
              hint="It cannot be changed afterwards."
            >
              <Segmented label="Unit" options={UNITS} value={field.value} onChange={field.onChange} />
            </Field>
          )}
        />
      )}
      <NumberField
        control={control}
        name="reading"
        label="Reading"
        required
        autoFocus
        decimals={3}
        suffix={usageUnit === 'none' ? typed.unit : usageUnit}
        hint={
          gain === null || gain.startsWith('-')
            ? 'The total that the meter shows.'
            : `${formatReading(gain, usageUnit)} since the last reading.`
        }
      />
      <DateField
        control={control}
        name="date"
        label="Date"
        required
        min={lastUsageDate ?? asset.purchaseDate}
        max={today}
      />
      <TextField control={control} name="notes" label="Notes" />
    </FormSheet>
  );
}
