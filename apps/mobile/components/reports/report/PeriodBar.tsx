import * as field from '@fam/domain/fields';
import { soFar, unitOf } from '@fam/domain/reports/dashboard';
import { fiscalPeriod, type Period, type PeriodUnit } from '@fam/domain/reports/periods';
import { formatPeriod } from '@fam/domain/reports/table';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/kit/Button';
import { cn } from '@/components/kit/cn';
import { DateField } from '@/components/kit/form/DateField';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { IconButton } from '@/components/kit/IconButton';
import { optionsOf } from '@/components/kit/options';
import { Segmented } from '@/components/kit/Segmented';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';

const CHOICES = optionsOf({ month: 'Month', quarter: 'Quarter', year: 'Fiscal year', range: 'Range' });

interface PeriodProps {
  period: Period;
  onChange: (period: Period) => void;
}

/** A month, a fiscal quarter or year to step through, or any range. */
export function PeriodBar({ period, projects, onChange }: PeriodProps & { projects?: boolean }) {
  const { today, organization } = useOrganization();
  const { fiscalStartMonth } = organization;
  const wide = useWide();
  // Early in a year its month, quarter and year so far are the same days, so the choice is kept apart from them.
  const [unit, setUnit] = useState(() => unitOf(period, today, fiscalStartMonth));
  const [editing, setEditing] = useState(false);
  const whole = unit && fiscalPeriod(unit, period.to, fiscalStartMonth);

  const show = (next: PeriodUnit, offset = 0) => {
    // From the year so far, "Month" means this month, and from a whole future year its first month.
    const inside = period.from > today ? period.from : period.to < today ? period.to : today;
    setUnit(next);
    onChange(soFar(fiscalPeriod(next, inside, fiscalStartMonth, offset), today));
  };

  return (
    <View className={cn('gap-3', wide && 'flex-row items-center gap-6')}>
      <Segmented
        label="Period"
        options={CHOICES}
        value={unit ?? 'range'}
        onChange={(choice) => (choice === 'range' ? setEditing(true) : show(choice))}
        className={cn(wide && 'w-[380px]')}
      />
      {unit && whole ? (
        <View className={cn('flex-row items-center gap-2', wide && 'w-[340px]')}>
          <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => show(unit, -1)} />
          <Text variant="heading" role="status" className="flex-1 text-center">
            {whole.label}
            {period.to < whole.to && ' to date'}
          </Text>
          <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => show(unit, 1)} />
        </View>
      ) : (
        <Button
          small
          variant="secondary"
          icon="calendar-outline"
          label={formatPeriod(period)}
          onPress={() => setEditing(true)}
        />
      )}
      {projects && whole && whole.from <= today && today < whole.to && (
        <Button
          small
          variant="plain"
          className={cn(!wide && '-my-3')}
          label={period.to < whole.to ? `Project to the ${unit}’s end` : 'Stop at today'}
          onPress={() => onChange({ from: whole.from, to: period.to < whole.to ? whole.to : today })}
        />
      )}
      {editing && (
        <RangeSheet
          period={period}
          onClose={() => setEditing(false)}
          onChange={(range) => {
            setUnit(null);
            setEditing(false);
            onChange(range);
          }}
        />
      )}
    </View>
  );
}

const range = field.withRules(z.object({ from: field.day('From'), to: field.day('To') }), ({ from, to }) =>
  to < from ? [{ field: 'to', message: 'To cannot be before From.' }] : [],
);

function RangeSheet({ period, onChange, onClose }: PeriodProps & { onClose: () => void }) {
  const form = useForm({ resolver: zodResolver(range), defaultValues: period });
  return (
    <FormSheet
      title="Range"
      subtitle="Both days are included"
      form={form}
      submitLabel="Show this range"
      onSubmit={onChange}
      onClose={onClose}
    >
      <DateField control={form.control} name="from" label="From" required />
      <DateField control={form.control} name="to" label="To" required />
    </FormSheet>
  );
}
