import { KIND_LABELS } from '@fam/domain/activity/describe';
import type { ActivityFilter } from '@fam/domain/api/activity';
import { getReferences } from '@fam/domain/api/references';
import { formatDay } from '@fam/domain/day';
import { useState } from 'react';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { optionsOf } from '@/components/kit/options';
import { RecordPicker } from '@/components/kit/RecordPicker';
import { useRead } from '@/hooks/useRead';
import { PeriodSheet } from './PeriodSheet';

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
