import { useRef } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Platform } from 'react-native';
import { showFormError } from './FormError';

export interface Submitting<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Saves, then closes or navigates. Whatever it throws is shown on the form, which keeps what was typed. */
  onSubmit: (values: Output) => unknown;
}

/** The field at fault has the focus, but its message, or the notice that joins the footer, can push it out of view. */
function revealFault() {
  if (Platform.OS === 'web')
    setTimeout(() =>
      requestAnimationFrame(() => document.activeElement?.scrollIntoView({ block: 'center' })),
    );
}

export function useSubmit<Values extends FieldValues, Output>({
  form,
  onSubmit,
}: Submitting<Values, Output>) {
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  // A ref, because a second tap or a navigation can come before the next render.
  const saving = useRef(false);

  const save = form.handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      showFormError(form, error);
      revealFault();
    }
  }, revealFault);
  const submit = () => {
    if (saving.current) return;
    saving.current = true;
    void save().finally(() => (saving.current = false));
  };
  return { submit, saving, isDirty, isSubmitting };
}
