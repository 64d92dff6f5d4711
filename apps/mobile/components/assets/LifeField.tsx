import { counted } from '@fam/domain/text';
import { type FieldValues, useWatch } from 'react-hook-form';
import type { BoundField } from '@/components/kit/form/Field';
import { NumberField } from '@/components/kit/form/NumberField';
import type { InputOptions } from '@/components/kit/form/TextField';

/** `5 years`, `1 year 6 months`, `8 months`. */
export function lifeInWords(months: number): string {
  const years = Math.floor(months / 12);
  const parts = [years > 0 && counted(years, 'year'), months % 12 > 0 && counted(months % 12, 'month')];
  return parts.filter(Boolean).join(' ');
}

/** A life in months. Its hint opens with the same in years, which is how people think of it. */
export function LifeField<Values extends FieldValues, Output>({
  hint,
  ...props
}: BoundField<Values, Output> & InputOptions) {
  const months = Number(useWatch({ control: props.control, name: props.name }));
  const inYears = months >= 12 && lifeInWords(months);
  return <NumberField {...props} suffix="months" hint={[inYears, hint].filter(Boolean).join('. ')} />;
}
