import type { FieldValues } from 'react-hook-form';
import { Button } from '../Button';
import { Sheet, type SheetProps } from '../Sheet';
import { FormError } from './FormError';
import { SubmitContext } from './submit-context';
import { type Submitting, useSubmit } from './useSubmit';

interface FormSheetProps<Values extends FieldValues, Output>
  extends Submitting<Values, Output>, Omit<SheetProps, 'dirty'> {
  submitLabel: string;
  submitDisabled?: boolean;
  destructive?: boolean;
}

/** A short form in a sheet. Mount it when it opens, so that each opening starts afresh. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { form, onSubmit, submitLabel, submitDisabled, destructive, children, footer, ...sheet } = props;
  const { submit, isDirty, isSubmitting } = useSubmit({ form, onSubmit });
  return (
    <Sheet
      {...sheet}
      dirty={isDirty}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={submitLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={isSubmitting}
            disabled={submitDisabled}
            onPress={submit}
          />
          {footer}
        </>
      }
    >
      <SubmitContext value={submitDisabled ? undefined : submit}>{children}</SubmitContext>
    </Sheet>
  );
}
