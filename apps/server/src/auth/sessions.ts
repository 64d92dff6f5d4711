import { createHash, randomBytes } from 'node:crypto';
import type { Services } from '../services';

const SESSION_MS = 30 * 24 * 60 * 60 * 1000;

export const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Returns the token, of which only a hash is stored. The demo and the tests choose their own. */
export async function startSession(
  { database, now }: Services,
  userId: string,
  { token = randomBytes(32).toString('base64url'), lasts = SESSION_MS } = {},
): Promise<string> {
  const createdAt = now().toISOString();
  const expiresAt = new Date(now().getTime() + lasts).toISOString();
  await database.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', createdAt)
    .execute();
  await database.db
    .insertInto('sessions')
    .values({ tokenHash: hashOf(token), userId, createdAt, expiresAt })
    .execute();
  return token;
}

const liveSession = ({ database, now }: Services, token: string) =>
  database.db
    .selectFrom('sessions')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', now().toISOString());

export const findSession = (services: Services, token: string) =>
  liveSession(services, token)
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['users.id', 'users.email', 'sessions.tokenHash'])
    .executeTakeFirst();

/** The id of the token's user, as part of another query. */
export const userIdBehind = (services: Services, token: string) =>
  liveSession(services, token).select('userId').$asScalar();

export async function endSession({ database }: Services, tokenHash: string): Promise<void> {
  await database.db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
