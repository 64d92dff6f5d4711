import type { Account } from '@fam/domain/api/auth';
import type { Member, Organization } from '@fam/domain/people/records';
import type { Expression } from 'kysely';
import type { Db, Tables } from '../db/database';
import { newId } from '../ids';
import { acceptInvitations } from '../members/accept-invitations';
import type { Services } from '../services';

type User = Account['user'];

export const toOrganization = ({
  seq,
  referencesSeq,
  lifetimeCost,
  ...org
}: Tables['organizations']): Organization => org;

/** A user's active memberships, oldest first. */
export async function membershipsOf(db: Db, user: string | Expression<string>) {
  const rows = await db
    .selectFrom('members')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .selectAll('organizations')
    .select(['members.id as memberId', 'members.userId', 'members.email', 'members.role'])
    .where('members.userId', '=', user)
    .where('members.status', '=', 'active')
    .orderBy('members.createdAt')
    .orderBy('members.id')
    .execute();
  return rows.map(({ memberId, userId, email, role, ...org }) => ({
    org,
    member: { id: memberId, orgId: org.id, userId, email, role, status: 'active' } satisfies Member,
  }));
}

/** Who a user is, once any invitations to their address have been taken up. */
export async function accountOf(services: Services, { id, email }: User): Promise<Account> {
  await acceptInvitations(services, { id, email });
  const memberships = await membershipsOf(services.database.db, id);
  return {
    user: { id, email },
    members: memberships.map(({ member, org }) => ({ ...member, organization: toOrganization(org) })),
  };
}

/** The user with this address, who is created if new. */
export const userWithEmail = (db: Db, email: string, now: Date): Promise<User> =>
  db
    .insertInto('users')
    .values({ id: newId(), email, createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'email'])
    .executeTakeFirstOrThrow();
