import { createOrganization, organizationFields } from '@fam/domain/api/organizations';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/kit/Button';
import { FormScreen } from '@/components/kit/form/FormScreen';
import { Notice } from '@/components/kit/Notice';
import { toast } from '@/components/kit/toast';
import { OrganizationFields } from '@/components/people/OrganizationFields';
import { useSignOut } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { refreshAccount } from '@/lib/account';
import { call } from '@/lib/api/call';
import { toApiError } from '@/lib/api/errors';
import { newId } from '@/lib/ids';
import { useSessionStore } from '@/lib/session';

/** Where a new user lands, and how a member starts another organization. */
export function CreateOrganizationScreen() {
  const { user, membership } = useSessionStore();
  const { signOut } = useSignOut();
  const { busy, run } = useAction();
  // One id for every try, so that a lost reply cannot leave two organizations.
  const [id] = useState(newId);
  const form = useForm({
    resolver: zodResolver(organizationFields),
    defaultValues: {
      name: '',
      currency: 'USD',
      fiscalStartMonth: 1,
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });

  const checkInvitations = async () => {
    await refreshAccount();
    if (!useSessionStore.getState().membership) toast('No invitation yet');
  };

  return (
    <FormScreen
      title="Create organization"
      subtitle="You will be its administrator."
      form={form}
      submitLabel="Create organization"
      onSubmit={async (fields) => {
        await call(createOrganization, { body: { ...fields, id } }).catch((error: unknown) => {
          if (toApiError(error).code !== 'duplicate') throw error;
        });
        await refreshAccount(id);
      }}
      footer={!membership && <Button label="Sign out" variant="plain" small onPress={signOut} />}
    >
      <OrganizationFields control={form.control} />
      {!membership && (
        <Notice
          title="Joining a team?"
          message={`Ask its administrator to invite ${user?.email}.`}
          action={{ label: 'Check for an invitation', disabled: busy, onPress: () => run(checkInvitations) }}
        />
      )}
    </FormScreen>
  );
}
