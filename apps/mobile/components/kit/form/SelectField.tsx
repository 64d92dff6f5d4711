import { type FieldValues, useController } from 'react-hook-form';
import { type BoundField, Field } from './Field';
import { SelectInput, type SelectInputProps } from './SelectInput';

/** Holds one of a short, fixed list of values. */
export function SelectField<Values extends FieldValues, Output>(
  props: BoundField<Values, Output> & Pick<SelectInputProps<string | number>, 'options' | 'noneLabel'>,
) {
  const { control, name, options, noneLabel, disabled, ...labelling } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <SelectInput
        label={labelling.label}
        options={options}
        noneLabel={noneLabel}
        value={field.value}
        onChange={field.onChange}
        invalid={fieldState.invalid}
        disabled={disabled}
      />
    </Field>
  );
}
