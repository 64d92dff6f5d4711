import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { readTypedNumber } from '@/lib/typed-number';
import type { BoundField } from './Field';
import { type InputOptions, LabelledInput } from './TextField';

interface Codec<Value> {
  decimals: number;
  blank: Value | null;
  /** What the form holds while the text is no number. No schema accepts it. */
  unreadable: Value;
  fromDecimal: (decimal: string) => Value;
  toText: (value: Value) => string;
}

/** Shows what was typed while the form holds what it means; on leaving the field, shows how it was read. */
export function NumericField<Values extends FieldValues, Output, Value>(
  props: BoundField<Values, Output> & InputOptions & { codec: Codec<Value> },
) {
  const { control, name, codec, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: Value | null; fault?: string }>();
  // A value set from outside, such as a category's default life, replaces what was typed.
  const current = typed && Object.is(typed.value, field.value) ? typed : undefined;

  const onChangeText = (text: string) => {
    const read = text.trim() === '' ? undefined : readTypedNumber(text, codec.decimals);
    const value = !read ? codec.blank : 'fault' in read ? codec.unreadable : codec.fromDecimal(read.decimal);
    setTyped({ text, value, fault: read && 'fault' in read ? `${input.label} ${read.fault}.` : undefined });
    field.onChange(value);
  };
  const onBlur = () => {
    if (!current?.fault) setTyped(undefined);
    field.onBlur();
  };

  return (
    <LabelledInput
      inputMode={codec.decimals === 0 ? 'numeric' : 'decimal'}
      autoComplete="off"
      {...input}
      ref={field.ref}
      value={current?.text ?? (field.value == null || field.value === '' ? '' : codec.toText(field.value))}
      onChangeText={onChangeText}
      onBlur={onBlur}
      error={fieldState.error && (current?.fault ?? fieldState.error.message)}
    />
  );
}
