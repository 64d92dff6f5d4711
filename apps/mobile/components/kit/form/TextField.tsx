import { use, useId } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { InputBox, type InputBoxProps } from '../InputBox';
import { type BoundField, Field, type FieldLabelling } from './Field';
import { SubmitContext } from './submit-context';

export type InputOptions = Omit<InputBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'ref' | 'invalid'>;

type LabelledInputProps = FieldLabelling & InputBoxProps & { error?: string; disabled?: boolean };

/** A labelled text input that is not bound to a form. */
export function LabelledInput({
  label,
  required,
  hint,
  error,
  className,
  disabled,
  ...input
}: LabelledInputProps) {
  const submit = use(SubmitContext);
  const noteId = useId();
  return (
    <Field label={label} required={required} hint={hint} error={error} className={className} noteId={noteId}>
      <InputBox
        aria-label={label}
        aria-required={required}
        accessibilityHint={error ?? hint}
        aria-describedby={error || hint ? noteId : undefined}
        invalid={!!error}
        readOnly={disabled}
        onSubmitEditing={Platform.OS === 'web' && !input.multiline ? submit : undefined}
        {...input}
      />
    </Field>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundField<Values, Output> & InputOptions) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabelledInput
      {...props}
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}
