import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { type PickerOption, RecordPicker, type RecordPickerProps } from '../RecordPicker';
import { type BoundField, Field } from './Field';
import { PickerButton } from './PickerButton';

interface PickerOptions extends Pick<RecordPickerProps<string>, 'onAdd' | 'isLoading'> {
  options: readonly PickerOption[];
  /** The form then holds an array of values. */
  multiple?: boolean;
  noneLabel?: string;
  placeholder?: string;
  onChosen?: (value: string | null) => void;
}

/** A field that is filled from a RecordPicker, for lists too long for a SelectField. */
export function PickerField<Values extends FieldValues, Output>(
  props: BoundField<Values, Output> & PickerOptions,
) {
  const {
    control,
    name,
    disabled,
    options,
    multiple,
    noneLabel,
    placeholder,
    onAdd,
    onChosen,
    isLoading,
    ...labelling
  } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const values: string[] = [field.value ?? []].flat();
  const text = options
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label)
    .join(', ');
  const picker = {
    visible: open,
    onClose: () => setOpen(false),
    title: labelling.label,
    options,
    onAdd,
    isLoading,
  };
  const chooseOne = (value: string | null) => {
    field.onChange(value);
    onChosen?.(value);
  };

  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <PickerButton
        ref={field.ref}
        label={labelling.label}
        text={text}
        placeholder={placeholder ?? noneLabel}
        invalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {multiple ? (
        <RecordPicker {...picker} multiple value={values} onChange={field.onChange} />
      ) : (
        <RecordPicker {...picker} value={values[0]} noneLabel={noneLabel} onChange={chooseOne} />
      )}
    </Field>
  );
}
