import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { KeyboardAwareScrollView } from '@/lib/keyboard';
import { isAwaitingServer } from '@/lib/sync/submit';
import { Button } from '../Button';
import { confirmDiscard } from '../confirm';
import { PageFrame, type PageProps, PageTitle, useContentStyle } from '../page';
import { FormError } from './FormError';
import { SubmitContext } from './submit-context';
import { type Submitting, useSubmit } from './useSubmit';

interface FormScreenProps<Values extends FieldValues, Output>
  extends Submitting<Values, Output>, Omit<PageProps, 'add'> {
  submitLabel: string;
  submitDisabled?: boolean;
  children: ReactNode;
}

/** A long form: it keeps the focused field above the keyboard, and asks before typed text is lost. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { form, onSubmit, submitLabel, submitDisabled, children, footer, ...rest } = props;
  const navigation = useNavigation();
  const { submit, saving, isDirty, isSubmitting } = useSubmit({ form, onSubmit });

  usePreventRemove(isDirty, async ({ data }) => {
    // A refusal may still come, and needs this form to show it.
    if (isAwaitingServer()) return;
    if (saving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const ask = (event: Event) => event.preventDefault();
    addEventListener('beforeunload', ask);
    return () => removeEventListener('beforeunload', ask);
  }, [isDirty]);

  const page: PageProps = {
    width: 'narrow',
    ...rest,
    footer: (
      <>
        <FormError control={form.control} />
        <Button label={submitLabel} loading={isSubmitting} disabled={submitDisabled} onPress={submit} />
        {footer}
      </>
    ),
  };
  const contentStyle = { ...useContentStyle(page), gap: 16 };

  return (
    <PageFrame {...page} footerLast>
      <KeyboardAwareScrollView
        bottomOffset={48}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        <PageTitle {...page} />
        <SubmitContext value={submitDisabled ? undefined : submit}>{children}</SubmitContext>
      </KeyboardAwareScrollView>
    </PageFrame>
  );
}
