import { KIND_LABELS } from '@fam/domain/activity/describe';
import type { ActivityFilter } from '@fam/domain/api/activity';
import { getReferences } from '@fam/domain/api/references';
import { formatDay } from '@fam/domain/day';
import { useState } from 'react';
import { Button } from '@/components/kit/Button';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { DateInput } from '@/components/kit/form/DateInput';
import { Field } from '@/components/kit/form/Field';
import { optionsOf } from '@/components/kit/options';
import { RecordPicker } from '@/components/kit/RecordPicker';
import { Sheet } from '@/components/kit/Sheet';
import { useOrganization } from '@/context/organization';
import { useRead } from '@/hooks/useRead';

interface FiltersProps {
  filter: ActivityFilter;
  onChange: (filter: ActivityFilter) => void;
}

const KINDS = optionsOf<string>(KIND_LABELS);

function periodLabel({ from, to }: ActivityFilter) {
  if (from && to) return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  return from ? `Since ${formatDay(from)}` : to ? `Until ${formatDay(to)}` : 'Date';
}

export function ActivityFilters({ filter, onChange }: FiltersProps) {
  const [open, setOpen] = useState<'person' | 'kind' | 'date'>();
  const { data } = useRead(getReferences, {});
  const people = (data?.members ?? [])
    .filter(({ userId }) => userId !== null)
    .map(({ id, email, status }) => ({
      value: id,
      label: email,
      description: status === 'removed' ? 'Removed' : undefined,
    }));
  const close = () => setOpen(undefined);
  const chip = (name: typeof open, label: string, selected: unknown) => (
    <Chip label={label} selected={!!selected} trailingIcon="chevron-down" onPress={() => setOpen(name)} />
  );

  return (
    <>
      <ChipRow>
        {chip(
          'person',
          people.find(({ value }) => value === filter.actorId)?.label ?? 'Person',
          filter.actorId,
        )}
        {chip('kind', KINDS.find(({ value }) => value === filter.kind)?.label ?? 'Kind', filter.kind)}
        {chip('date', periodLabel(filter), filter.from ?? filter.to)}
        {Object.values(filter).some(Boolean) && (
          <Chip label="Clear" icon="close" onPress={() => onChange({})} />
        )}
      </ChipRow>
      <RecordPicker
        visible={open === 'person'}
        title="Person"
        noneLabel="Anyone"
        options={people}
        value={filter.actorId}
        onChange={(actorId) => onChange({ ...filter, actorId: actorId ?? undefined })}
        onClose={close}
      />
      <RecordPicker
        visible={open === 'kind'}
        title="Kind"
        noneLabel="Every kind"
        options={KINDS}
        value={filter.kind}
        onChange={(kind) => onChange({ ...filter, kind: kind ?? undefined })}
        onClose={close}
      />
      {open === 'date' && <PeriodSheet filter={filter} onChange={onChange} onClose={close} />}
    </>
  );
}

function PeriodSheet({ filter, onChange, onClose }: FiltersProps & { onClose: () => void }) {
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
      <Field label="From">
        <DateInput label="From" value={from} onChange={setFrom} max={today} clearable />
      </Field>
      <Field label="To" error={backwards ? 'The last day cannot be before the first.' : undefined}>
        <DateInput label="To" value={to} onChange={setTo} max={today} invalid={backwards} clearable />
      </Field>
    </Sheet>
  );
}
