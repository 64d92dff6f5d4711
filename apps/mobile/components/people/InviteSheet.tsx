import { inviteMember, memberFields } from '@fam/domain/api/members';
import { type Role } from '@fam/domain/roles';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { TextField } from '@/components/kit/form/TextField';
import { toast } from '@/components/kit/toast';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOnline } from '@/hooks/useSync';
import { submit } from '@/lib/sync/submit';
import { RoleField } from './RoleField';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const online = useOnline();
  const form = useForm({
    resolver: zodResolver(memberFields),
    defaultValues: { email: '', role: 'viewer' as Role },
  });
  return (
    <FormSheet
      title="Invite someone"
      subtitle="They join when they sign in"
      form={form}
      submitLabel="Send invitation"
      submitDisabled={!online}
      onClose={onClose}
      onSubmit={async (body) => {
        const sent = await submit(inviteMember, { body });
        const emailed = sent.status === 'saved' && sent.reply.emailed;
        toast(
          emailed
            ? `Invitation sent to ${body.email}`
            : `Invited, but no e-mail went out. Ask ${body.email} to sign in.`,
        );
        onClose();
      }}
    >
      <NeedsConnection action="Inviting" />
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        required
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      <RoleField control={form.control} />
    </FormSheet>
  );
}
