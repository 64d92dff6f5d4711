import type { Member } from '@fam/domain/people/records';
import type { Role } from '@fam/domain/roles';
import { newId } from '../ids';
import type { Services } from '../services';
import { userWithEmail } from './account';
import { startSession } from './sessions';

const CENTURY_MS = 100 * 365 * 24 * 60 * 60 * 1000;

// Shortcuts past e-mail for the demo, the benchmark and the tests, whose clocks jump by years. No route reaches them.

export async function signInDirectly(services: Services, email: string, token?: string) {
  const user = await userWithEmail(services.database.db, email, services.now());
  return { user, token: await startSession(services, user.id, { token, lasts: CENTURY_MS }) };
}

export async function enrol(services: Services, orgId: string, email: string, role: Role, token?: string) {
  const session = await signInDirectly(services, email, token);
  const member: Member = { id: newId(), orgId, userId: session.user.id, email, role, status: 'active' };
  await services.database.db
    .insertInto('members')
    .values({ ...member, createdAt: services.now().toISOString() })
    .execute();
  return { ...session, member };
}
