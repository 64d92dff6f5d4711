import type { Member } from '@fam/domain/people/records';
import { Refusal } from '@fam/domain/refusal';
import type { Role } from '@fam/domain/roles';
import { findOwned } from '../db/owned';
import { releaseTasks } from '../maintenance/assignees';
import type { Write } from '../writes/write';

async function loadMember(write: Write, id: string): Promise<Member> {
  const { createdAt, ...member } = await findOwned(write, 'members', id);
  if (member.status === 'removed')
    throw new Refusal('wrong_state', `${member.email} was removed. Invite them again instead.`);
  return member;
}

async function refuseIfLastAdmin({ db, org }: Write, member: Member): Promise<void> {
  if (member.role !== 'admin' || member.status !== 'active') return;
  const another = await db
    .selectFrom('members')
    .select('id')
    .where((row) => row.and({ orgId: org.id, role: 'admin', status: 'active' }))
    .where('id', '!=', member.id)
    .executeTakeFirst();
  if (!another)
    throw new Refusal(
      'wrong_state',
      'This is the only administrator. Make another member an administrator first.',
    );
}

export async function changeRole(write: Write, id: string, role: Role): Promise<Member> {
  const member = await loadMember(write, id);
  if (member.role === role) return member;
  await refuseIfLastAdmin(write, member);
  await write.db.updateTable('members').set({ role }).where('id', '=', id).execute();
  write.record({
    type: 'member.changed',
    subject: member.email,
    before: { role: member.role },
    after: { role },
  });
  write.touchReferences();
  await releaseTasks(write, { ...member, role });
  return { ...member, role };
}

/** The row stays, because events, requests and tasks name it. */
export async function removeMember(write: Write, id: string): Promise<Member> {
  const member = await loadMember(write, id);
  await refuseIfLastAdmin(write, member);
  await write.db.updateTable('members').set({ status: 'removed' }).where('id', '=', id).execute();
  write.record({ type: 'member.removed', subject: member.email, before: { role: member.role } });
  write.touchReferences();
  const removed: Member = { ...member, status: 'removed' };
  await releaseTasks(write, removed);
  return removed;
}
