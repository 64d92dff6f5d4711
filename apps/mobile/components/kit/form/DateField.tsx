import type { Day } from '@fam/domain/day';
import { type FieldValues, useController } from 'react-hook-form';
import { DateInput } from './DateInput';
import { type BoundField, Field } from './Field';

interface DateOptions {
  min?: Day;
  max?: Day;
  /** The date can be cleared, and is then null rather than an empty string. */
  nullable?: boolean;
}

/** Holds a calendar day. */
export function DateField<Values extends FieldValues, Output>(
  props: BoundField<Values, Output> & DateOptions,
) {
  const { control, name, min, max, nullable, disabled, ...labelling } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <DateInput
        ref={field.ref}
        label={labelling.label}
        value={field.value}
        onChange={(day) => field.onChange(day ?? (nullable ? null : ''))}
        min={min}
        max={max}
        clearable={nullable}
        invalid={fieldState.invalid}
        disabled={disabled}
      />
    </Field>
  );
}
