import { type Day, formatDay } from '@fam/domain/day';
import * as field from '@fam/domain/fields';
import { asOfPresets } from '@fam/domain/reports/dashboard';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '@/components/kit/Card';
import { Chip } from '@/components/kit/Chip';
import { DateField } from '@/components/kit/form/DateField';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { ListRow } from '@/components/kit/ListRow';
import { useOrganization } from '@/context/organization';

interface AsOfProps {
  /** Undefined is today. */
  asOf: Day | undefined;
  onChange: (asOf: Day | undefined) => void;
}

export function AsOfChip({ asOf, onChange }: AsOfProps) {
  const [open, setOpen] = useState(false);
  const label = asOf ? formatDay(asOf) : 'Today';
  return (
    <>
      <Chip
        label={label}
        aria-label={`As of: ${label}`}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        selected={!!asOf}
        onPress={() => setOpen(true)}
      />
      {open && <AsOfSheet asOf={asOf} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}

const anyDate = z.object({ day: field.day('Any date') });

function AsOfSheet({ asOf, onChange, onClose }: AsOfProps & { onClose: () => void }) {
  const { today, organization } = useOrganization();
  const form = useForm({ resolver: zodResolver(anyDate), defaultValues: { day: asOf ?? today } });
  const choose = (day: Day) => {
    onChange(day === today ? undefined : day);
    onClose();
  };
  return (
    <FormSheet
      title="As of"
      form={form}
      submitLabel="Show this date"
      onSubmit={({ day }) => choose(day)}
      onClose={onClose}
    >
      <Card divided>
        {asOfPresets(today, organization.fiscalStartMonth).map(({ label, day }) => (
          <ListRow key={label} title={label} description={formatDay(day)} onPress={() => choose(day)} />
        ))}
      </Card>
      <DateField
        control={form.control}
        name="day"
        label="Any date"
        hint="A future date gives a projection."
      />
    </FormSheet>
  );
}
