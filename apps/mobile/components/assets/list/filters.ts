import type { AssetFilter } from '@fam/domain/api/register';
import { CONDITION_LABELS, STATUS_LABELS } from '@fam/domain/assets/asset';
import { type Option, optionsOf } from '@/components/kit/options';

export const CHOICE_FILTERS: { field: 'status' | 'condition'; label: string; options: Option<string>[] }[] = [
  { field: 'status', label: 'Status', options: optionsOf(STATUS_LABELS) },
  { field: 'condition', label: 'Condition', options: optionsOf(CONDITION_LABELS) },
];

export const REFERENCE_FILTERS = [
  { field: 'locationId', kind: 'location' },
  { field: 'departmentId', kind: 'department' },
  { field: 'categoryId', kind: 'category' },
] as const;

export interface FilterControls {
  /** What the user has chosen. */
  filter: AssetFilter;
  /** What the screen was opened with. These fields are not offered. */
  fixed: AssetFilter;
  onChange: (filter: AssetFilter) => void;
}

/** The filter with one field set, or without it. */
export function withField(filter: AssetFilter, field: keyof AssetFilter, value: string | null): AssetFilter {
  const { [field]: _replaced, ...others } = filter;
  return value ? { ...others, [field]: value } : others;
}
