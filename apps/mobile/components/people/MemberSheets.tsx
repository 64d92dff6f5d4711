import { changeMember, inviteMember, memberFields, removeMember } from '@fam/domain/api/members';
import type { Member } from '@fam/domain/people/records';
import { type Role, ROLE_LABELS } from '@fam/domain/roles';
import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { showFormError } from '@/components/kit/form/FormError';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { SelectField } from '@/components/kit/form/SelectField';
import { TextField } from '@/components/kit/form/TextField';
import { optionsOf } from '@/components/kit/options';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { useOnline } from '@/hooks/useSync';
import { refreshAccount } from '@/lib/account';
import { submit } from '@/lib/sync/submit';
import { ROLE_DETAILS } from './roles';

function RoleField({ control }: { control: Control<{ email: string; role: Role }> }) {
  const role = useWatch({ control, name: 'role' });
  return (
    <SelectField
      control={control}
      name="role"
      label="Role"
      required
      options={optionsOf(ROLE_LABELS)}
      hint={`${ROLE_DETAILS[role].summary}.`}
    />
  );
}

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

export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const online = useOnline();
  const own = useOrganization().member.id === member.id;
  const form = useForm({
    resolver: zodResolver(memberFields),
    defaultValues: { email: member.email, role: member.role },
  });
  const invited = member.status === 'invited';
  const params = { id: member.id };

  const finish = async (message: string) => {
    toast(message);
    onClose();
    if (own) await refreshAccount();
  };
  const remove = async () => {
    const sure = await confirm({
      title: invited ? 'Withdraw this invitation?' : own ? 'Leave this organization?' : 'Remove this member?',
      message: invited
        ? `${member.email} will not be able to join.`
        : `${member.email} loses access at once. What they did stays in the activity log.`,
      confirmLabel: invited ? 'Withdraw' : own ? 'Leave' : 'Remove',
      destructive: true,
    });
    if (!sure) return;
    await submit(removeMember, { params });
    await finish(invited ? 'Invitation withdrawn' : 'Member removed');
  };

  return (
    <FormSheet
      title={invited ? 'Invitation' : 'Member'}
      form={form}
      submitLabel="Save role"
      submitDisabled={!online}
      onClose={onClose}
      onSubmit={async ({ role }) => {
        await submit(changeMember, { params, body: { role } });
        await finish('Role saved');
      }}
      footer={
        <Button
          label={invited ? 'Withdraw invitation' : own ? 'Leave organization' : 'Remove member'}
          variant="danger"
          small
          disabled={!online}
          onPress={() => remove().catch((error: unknown) => showFormError(form, error))}
        />
      }
    >
      <Text variant="strong" selectable>
        {member.email}
      </Text>
      <NeedsConnection action="Changing a member" />
      <RoleField control={form.control} />
    </FormSheet>
  );
}
