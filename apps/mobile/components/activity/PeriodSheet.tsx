import type { ActivityFilter } from '@fam/domain/api/activity';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { DateInput } from '@/components/kit/form/DateInput';
import { Field } from '@/components/kit/form/Field';
import { SubmitContext } from '@/components/kit/form/submit-context';
import { Sheet } from '@/components/kit/Sheet';
import { useOrganization } from '@/context/organization';

interface PeriodSheetProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
  onClose: () => void;
}

export function PeriodSheet({ filter, onChange, onClose }: PeriodSheetProps) {
  const { today } = useOrganization();
  const [from, setFrom] = useState(filter.from ?? null);
  const [to, setTo] = useState(filter.to ?? null);
  const backwards = !!from && !!to && from > to;
  const apply = () => {
    onChange({ ...filter, from: from ?? undefined, to: to ?? undefined });
    onClose();
  };
  return (
    <Sheet
      title="Date"
      subtitle="Both days included"
      onClose={onClose}
      footer={<Button label="Apply" disabled={backwards} onPress={apply} />}
    >
      <SubmitContext value={backwards ? undefined : apply}>
        <Field label="From">
          <DateInput label="From" value={from} onChange={setFrom} max={today} clearable />
        </Field>
        <Field label="To" error={backwards ? 'The last day cannot be before the first.' : undefined}>
          <DateInput label="To" value={to} onChange={setTo} max={today} invalid={backwards} clearable />
        </Field>
      </SubmitContext>
    </Sheet>
  );
}
