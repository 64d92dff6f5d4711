import type { Sort } from '@fam/domain/api/register';
import { memo, useState } from 'react';
import { Button } from '@/components/kit/Button';
import { Chip, ChipRow } from '@/components/kit/Chip';
import { type Option, optionsOf } from '@/components/kit/options';
import { RecordPicker } from '@/components/kit/RecordPicker';
import { ReferencePicker } from '@/components/references/ReferencePicker';
import { CHOICE_FILTERS, type FilterControls, REFERENCE_FILTERS, withField } from './filters';

const SORT_LABELS: Record<Sort, string> = {
  tag: 'Tag, A to Z',
  '-tag': 'Tag, Z to A',
  name: 'Name, A to Z',
  '-name': 'Name, Z to A',
  '-purchaseDate': 'Newest purchase',
  purchaseDate: 'Oldest purchase',
  '-cost': 'Highest cost',
  cost: 'Lowest cost',
  '-updatedAt': 'Recently changed',
  updatedAt: 'Longest unchanged',
};

interface FilterChipsProps extends FilterControls {
  sort: Sort;
  onSort: (sort: Sort) => void;
}

/** The order and each filter as a chip that opens its own choices. */
export const FilterChips = memo(function FilterChips({
  filter,
  fixed,
  onChange,
  sort,
  onSort,
}: FilterChipsProps) {
  const [sorting, setSorting] = useState(false);
  return (
    <ChipRow>
      <Chip
        icon="swap-vertical"
        label={SORT_LABELS[sort]}
        aria-label={`Sort: ${SORT_LABELS[sort]}`}
        onPress={() => setSorting(true)}
      />
      <RecordPicker
        visible={sorting}
        title="Sort"
        options={optionsOf(SORT_LABELS)}
        value={sort}
        onChange={(chosen) => onSort(chosen ?? sort)}
        onClose={() => setSorting(false)}
      />
      {REFERENCE_FILTERS.filter(({ field }) => !fixed[field]).map(({ field, kind }) => (
        <ReferencePicker
          key={field}
          chip
          withArchived
          kind={kind}
          value={filter[field]}
          onChange={(id) => onChange(withField(filter, field, id))}
        />
      ))}
      {CHOICE_FILTERS.filter(({ field }) => !fixed[field]).map(({ field, ...choices }) => (
        <ChoiceChip
          key={field}
          {...choices}
          value={filter[field]}
          onChange={(value) => onChange(withField(filter, field, value))}
        />
      ))}
      {Object.keys(filter).length > 0 && (
        <Button
          label="Clear"
          aria-label="Clear all filters"
          variant="plain"
          small
          onPress={() => onChange({})}
        />
      )}
    </ChipRow>
  );
});

interface ChoiceChipProps {
  label: string;
  options: Option<string>[];
  value: string | undefined;
  onChange: (value: string | null) => void;
}

function ChoiceChip({ label, ...choice }: ChoiceChipProps) {
  const [open, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label;
  const any = `Any ${label.toLowerCase()}`;
  return (
    <>
      <Chip
        label={chosen ?? label}
        aria-label={`${label}: ${chosen ?? any}`}
        selected={chosen !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <RecordPicker {...choice} visible={open} title={label} noneLabel={any} onClose={() => setOpen(false)} />
    </>
  );
}
