import { changeMember, memberFields, removeMember } from '@fam/domain/api/members';
import type { Member } from '@fam/domain/people/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { showFormError } from '@/components/kit/form/FormError';
import { FormSheet } from '@/components/kit/form/FormSheet';
import { Text } from '@/components/kit/Text';
import { toast } from '@/components/kit/toast';
import { NeedsConnection } from '@/components/sync/NeedsConnection';
import { useOrganization } from '@/context/organization';
import { useOnline } from '@/hooks/useSync';
import { refreshAccount } from '@/lib/account';
import { submit } from '@/lib/sync/submit';
import { RoleField } from './RoleField';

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
