import { Refusal } from '@fam/domain/refusal';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/kit/Button';
import { TextField } from '@/components/kit/form/TextField';
import { useSubmit } from '@/components/kit/form/useSubmit';
import { AuthPage } from '@/components/people/AuthPage';
import { isReachable } from '@/lib/api/http';
import { serverAddress } from '@/lib/server-address';
import { chooseServer, useSessionStore } from '@/lib/session';

const schema = z.object({ address: serverAddress });

export function ServerStep({ onDone }: { onDone: () => void }) {
  const serverUrl = useSessionStore((session) => session.serverUrl);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { address: serverUrl } });
  const { submit, isSubmitting } = useSubmit({
    form,
    onSubmit: async ({ address }) => {
      if (!(await isReachable(address)))
        throw new Refusal(
          'unavailable',
          `No asset register answers at ${address}. Check the address and the connection.`,
          { field: 'address' },
        );
      chooseServer(address);
      onDone();
    },
  });

  return (
    <AuthPage
      title="Your server"
      subtitle="Your organization runs its own. The address is in your invitation."
    >
      <TextField
        control={form.control}
        name="address"
        label="Server address"
        icon="server-outline"
        placeholder="assets.example.com"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label="Connect" loading={isSubmitting} onPress={submit} />
      {serverUrl !== '' && <Button label="Cancel" variant="plain" small onPress={onDone} />}
    </AuthPage>
  );
}
