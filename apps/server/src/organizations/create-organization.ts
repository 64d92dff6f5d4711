import type { createOrganization as endpoint } from '@fam/domain/api/organizations';
import type { Member, Organization } from '@fam/domain/people/records';
import { Refusal } from '@fam/domain/refusal';
import type { SignedInUser } from '../auth/guard';
import { takeTurn } from '../db/engine';
import type { Input } from '../http/route';
import { newId } from '../ids';
import type { Services } from '../services';
import { writeWithin } from '../writes/commit';
import { attemptOf, onlyOnce } from '../writes/idempotency';

const mayCreate = (creators: string[], email: string) =>
  creators.length === 0 ||
  creators.some((entry) => (entry.startsWith('@') ? email.endsWith(entry) : email === entry));

export async function createOrganization(
  { services, user }: { services: Services; user: SignedInUser },
  { body: { id = newId(), ...fields }, request }: Input<typeof endpoint>,
): Promise<Organization> {
  if (!mayCreate(services.settings.orgCreators, user.email))
    throw new Refusal(
      'forbidden',
      'On this server you can join an organization by invite, but not create one.',
    );

  const createdAt = services.now().toISOString();
  const org: Organization = { id, ...fields, closedThrough: null, createdAt };
  const admin: Member = {
    id: newId(),
    orgId: id,
    userId: user.id,
    email: user.email,
    role: 'admin',
    status: 'active',
  };
  return services.database.db.transaction().execute(async (db) => {
    await takeTurn(db, `organizations of ${user.id}`);
    return onlyOnce(db, attemptOf(request, user.id), createdAt, async () => {
      await db
        .insertInto('organizations')
        .values({ ...org, seq: 0, referencesSeq: 0, lifetimeCost: '0' })
        .execute();
      await db
        .insertInto('members')
        .values({ ...admin, createdAt })
        .execute();
      await writeWithin(db, services, admin, async (write) => {
        write.record({ type: 'organization.created', subject: org.name, after: fields });
        write.touchReferences();
      });
      return org;
    });
  });
}
