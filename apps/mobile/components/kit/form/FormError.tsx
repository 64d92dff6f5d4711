import {
  type Control,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import { messageOf } from '@/lib/errors';
import { Notice } from '../Notice';

/** Puts a refusal beside the field that it names, or else on the form as a whole. */
export function showFormError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
) {
  const { code, field, details } = Object(error) as {
    code?: string;
    field?: string;
    details?: { field?: string };
  };
  const name = field ?? details?.field;
  const target = name && form.control._names.mount.has(name) ? (name as FieldPath<Values>) : 'root';
  form.setError(target, { type: code, message: messageOf(error) }, { shouldFocus: true });
}

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Offered when the server could not be reached. */
  onRetry?: () => void;
}

/** Beside the submit button: an error that has no field to stand at, or a pointer to those that have. */
export function FormError<Values extends FieldValues, Output>({
  control,
  onRetry,
}: FormErrorProps<Values, Output>) {
  const { errors, submitCount } = useFormState({ control });
  const names = Object.keys(errors);
  const homeless = names.find((name) => !control._names.mount.has(name) && errors[name]?.message);
  if (homeless !== undefined) {
    const retry =
      onRetry && errors.root?.type === 'offline' ? { label: 'Try again', onPress: onRetry } : undefined;
    return <Notice tone="danger" message={messageOf(errors[homeless])} action={retry} />;
  }
  // In a short form the marked field is in view already.
  const mayBeOutOfView = names.length > 0 && submitCount > 0 && control._names.mount.size > 4;
  return mayBeOutOfView ? <Notice tone="danger" message="Not saved yet. Check the marked fields." /> : null;
}
