import type { Account } from '@fam/domain/api/auth';
import type { Services } from '../services';
import { commitWrite } from '../writes/commit';
import { MEMBER_COLUMNS } from './rows';

/** Makes a user who has proved their address a member wherever it is invited. */
export async function acceptInvitations(services: Services, user: Account['user']): Promise<void> {
  const invitations = await services.database.db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('email', '=', user.email)
    .where('status', '=', 'invited')
    .orderBy('createdAt')
    .execute();

  for (const invitation of invitations)
    await commitWrite(services, invitation, async (write) => {
      // It may have been withdrawn, or taken up on another device, while this write waited for its turn.
      const joined = await write.db
        .updateTable('members')
        .set({ status: 'active', userId: user.id, createdAt: write.at })
        .where('id', '=', invitation.id)
        .where('status', '=', 'invited')
        .returning('role')
        .executeTakeFirst();
      if (!joined) return;
      write.record({ type: 'member.joined', subject: user.email, after: joined });
      write.touchReferences();
    });
}
