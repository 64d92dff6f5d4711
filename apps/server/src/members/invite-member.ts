import type * as api from '@fam/domain/api/members';
import type { Member } from '@fam/domain/people/records';
import { Refusal } from '@fam/domain/refusal';
import { ROLE_LABELS } from '@fam/domain/roles';
import { publicUrlOf } from '../auth/public-url';
import { answerWrite, type Input } from '../http/route';
import { newId } from '../ids';
import type { Mail } from '../mailer';
import type { Scope } from '../scope';
import type { Write } from '../writes/write';
import { MEMBER_COLUMNS } from './rows';

type Invitation = Input<typeof api.inviteMember>;

async function storeInvitation(
  write: Write,
  { id = newId(), email, role }: Invitation['body'],
): Promise<Member> {
  const invited = { role, status: 'invited', createdAt: write.at } as const;
  // Someone who was removed returns as the same member, so that their history stays theirs.
  const member = await write.db
    .insertInto('members')
    .values({ id, orgId: write.org.id, userId: null, email, ...invited })
    .onConflict((conflict) =>
      conflict.columns(['orgId', 'email']).doUpdateSet(invited).where('members.status', '=', 'removed'),
    )
    .returning(MEMBER_COLUMNS)
    .executeTakeFirst();
  if (!member)
    throw new Refusal('duplicate', `${email} is already a member, or already invited.`, { field: 'email' });
  write.record({ type: 'member.invited', subject: email, after: { role } });
  write.touchReferences();
  return member;
}

const mailFor = ({ email, role }: Member, { org, member: inviter }: Scope, server: URL): Mail => ({
  to: email,
  subject: `You are invited to ${org.name} on Fixed Assets`,
  text: [
    `${inviter.email} has invited you to the asset register of ${org.name}, as ${ROLE_LABELS[role]}.`,
    `To join, sign in with this e-mail address at ${server.origin}/app/`,
    `In the phone app, give ${server.origin} as the server address.\n`,
  ].join('\n\n'),
  consoleLine: `Invitation for ${email}: sign in at ${server.origin}/app/`,
});

/** The invitation stands even when its mail fails, since signing in is all that it takes to join. */
export async function inviteMember(scope: Scope, input: Invitation) {
  const { settings, mailer } = scope.services;
  let replayed = true;
  const member = await answerWrite(scope, input, (write) => {
    replayed = false;
    return storeInvitation(write, input.body);
  });
  if (replayed) return { ...member, emailed: false };
  try {
    await mailer(mailFor(member, scope, publicUrlOf(settings, input.request)));
    return { ...member, emailed: settings.smtpUrl !== undefined };
  } catch (error) {
    input.request.log.error({ err: error }, 'invitation not mailed');
    return { ...member, emailed: false };
  }
}
