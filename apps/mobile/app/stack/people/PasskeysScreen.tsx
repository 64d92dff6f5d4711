import { listPasskeys, type Passkey, registerPasskey, removePasskey } from '@fam/domain/api/passkeys';
import { formatInstant, timeAgo } from '@fam/domain/day';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { confirm } from '@/components/kit/confirm';
import { EmptyState } from '@/components/kit/EmptyState';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { TextField } from '@/components/kit/form/TextField';
import { IconButton } from '@/components/kit/IconButton';
import { ListRow } from '@/components/kit/ListRow';
import { Notice } from '@/components/kit/Notice';
import { PagedList } from '@/components/kit/PagedList';
import { toast } from '@/components/kit/toast';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useAction } from '@/hooks/useAction';
import { useRead } from '@/hooks/useRead';
import { useOnline } from '@/hooks/useSync';
import { addPasskey, passkeysSupported } from '@/lib/passkeys';
import { submit } from '@/lib/sync/submit';

async function remove({ id, name }: Passkey) {
  const message = `“${name}” will no longer sign you in. A code by e-mail always will.`;
  if (!(await confirm({ title: 'Remove this passkey?', message, confirmLabel: 'Remove', destructive: true })))
    return;
  await submit(removePasskey, { params: { id } });
  toast('Passkey removed');
}

export function PasskeysScreen() {
  const { data, isLoading, error, refetch } = useRead(listPasskeys, {});
  const online = useOnline();
  const { busy, run } = useAction();
  const [adding, setAdding] = useState(false);
  const supported = passkeysSupported();
  const add = supported && online && { label: 'Add passkey', onPress: () => setAdding(true) };

  return (
    <>
      <PagedList
        title="Passkeys"
        subtitle="Sign in with your fingerprint, face or device PIN"
        width="narrow"
        add={!!data?.items.length && add}
        header={
          <>
            <NeedsConnection action="Changing passkeys" />
            {!supported && <Notice message="This device cannot make passkeys." />}
          </>
        }
        items={data?.items}
        keyOf={({ id }) => id}
        renderItem={(passkey) => (
          <ListRow
            card
            icon="finger-print"
            title={passkey.name}
            description={`Added ${formatInstant(passkey.createdAt)}\n${passkey.lastUsedAt ? `Last used ${timeAgo(passkey.lastUsedAt)}` : 'Not used yet'}`}
            control={
              <IconButton
                bare
                icon="trash-outline"
                color="danger"
                label={`Remove ${passkey.name}`}
                disabled={busy || !online}
                onPress={() => run(() => remove(passkey))}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="finger-print"
            title="No passkeys yet"
            message="With one, you sign in at a touch instead of waiting for a code."
            action={add}
          />
        }
        isLoading={isLoading}
        error={error}
        onRefresh={refetch}
      />
      {adding && <NewPasskeySheet onClose={() => setAdding(false)} />}
    </>
  );
}

const nameOnly = registerPasskey.body.pick({ name: true });

function NewPasskeySheet({ onClose }: { onClose: () => void }) {
  const name = Platform.select({ ios: 'iPhone', android: 'Android phone', default: 'Web browser' });
  const form = useForm({ resolver: zodResolver(nameOnly), defaultValues: { name } });
  return (
    <FormSheet
      title="Add passkey"
      form={form}
      submitLabel="Create passkey"
      onClose={onClose}
      onSubmit={async (values) => {
        if (!(await addPasskey(values.name))) return;
        toast('Passkey added');
        onClose();
      }}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        required
        hint="So that you can tell it from your others."
      />
    </FormSheet>
  );
}
