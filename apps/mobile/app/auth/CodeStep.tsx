import { requestCode, verifyCode } from '@fam/domain/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { FormError } from '@/components/kit/form/FormError';
import { LabelledInput } from '@/components/kit/form/TextField';
import { useSubmit } from '@/components/kit/form/useSubmit';
import { toast } from '@/components/kit/toast';
import { AuthPage } from '@/components/people/AuthPage';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api/call';
import { isThisDevice } from '@/lib/server-address';
import { applyAccount, useSessionStore } from '@/lib/session';
import { FONTS } from '@/theme';

const DIGITS = 6;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const form = useForm({
    resolver: zodResolver(verifyCode.body),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submit, isSubmitting } = useSubmit({
    form,
    onSubmit: async (body) => applyAccount(await call(verifyCode, { body })),
  });
  const local = useSessionStore(({ serverUrl }) => isThisDevice(serverUrl));
  const resending = useAction();

  const onChangeText = (typed: string) => {
    // A pasted code may come with spaces or a dash. Typing on after a refused one starts afresh.
    const digits = typed.replace(/\D/g, '');
    const afresh = fieldState.invalid && field.value.length === DIGITS && digits.length > DIGITS;
    const code = (afresh ? digits.replace(field.value, '') : digits).slice(0, DIGITS);
    if (code === field.value) return;
    form.clearErrors();
    field.onChange(code);
    if (code.length === DIGITS) submit();
  };
  const resend = async () => {
    await call(requestCode, { body: { email } });
    form.reset();
    toast('A new code is on its way');
  };

  return (
    <AuthPage title="Enter the code" subtitle={`It went to ${email}, and works once within ten minutes.`}>
      <LabelledInput
        ref={field.ref}
        label="Six-digit code"
        value={field.value}
        onChangeText={onChangeText}
        onSubmitEditing={submit}
        error={fieldState.error?.message}
        hint={local ? 'A server with no mail set up prints the code in its console instead.' : undefined}
        placeholder="······"
        maxFontSizeMultiplier={1}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={{
          fontFamily: FONTS.bold,
          fontSize: 32,
          letterSpacing: 12,
          minHeight: 72,
          textAlign: 'center',
        }}
      />
      <FormError control={form.control} onRetry={submit} />
      <Button label="Sign in" loading={isSubmitting} onPress={submit} />
      <View className="flex-row flex-wrap justify-around">
        <Button label="Use another e-mail" variant="plain" small onPress={onBack} />
        <Button
          label="Send a new code"
          variant="plain"
          small
          disabled={resending.busy}
          onPress={() => resending.run(resend)}
        />
      </View>
    </AuthPage>
  );
}
