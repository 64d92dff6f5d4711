import { requestCode } from '@fam/domain/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/kit/Button';
import { FormError } from '@/components/kit/form/FormError';
import { TextField } from '@/components/kit/form/TextField';
import { useSubmit } from '@/components/kit/form/useSubmit';
import { Notice } from '@/components/kit/Notice';
import { useWide } from '@/components/kit/useWide';
import { useAction } from '@/hooks/useAction';
import { call } from '@/lib/api/call';
import { passkeysSupported, signInWithPasskey } from '@/lib/passkeys';

interface EmailStepProps {
  email: string;
  unreachable: boolean;
  onRetry: () => void;
  onSent: (email: string) => void;
}

export function EmailStep({ email, unreachable, onRetry, onSent }: EmailStepProps) {
  const form = useForm({ resolver: zodResolver(requestCode.body), defaultValues: { email } });
  const passkey = useAction();
  const { submit, isSubmitting } = useSubmit({
    form,
    onSubmit: async (body) => {
      await call(requestCode, { body });
      onSent(body.email);
    },
  });
  const refusal = form.formState.errors.root;

  return (
    <>
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        icon="mail-outline"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={useWide()}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} onRetry={submit} />
      {unreachable && !refusal && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          message="The server cannot be reached."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      )}
      <Button label="Send code" loading={isSubmitting} onPress={submit} />
      {passkeysSupported() && (
        <Button
          label="Sign in with a passkey"
          icon="finger-print"
          variant="secondary"
          loading={passkey.busy}
          onPress={() => passkey.run(signInWithPasskey)}
        />
      )}
    </>
  );
}
