import type { FastifyRequest } from 'fastify';
import type { Services } from '../../services';
import { publicUrlOf } from '../public-url';
import { hashOf } from '../sessions';

export const CEREMONY_MS = 5 * 60_000;

/** An Android app's origin is the hash of its signing certificate. An iOS app uses the server's. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

export async function rememberChallenge(
  { database: { db }, now }: Services,
  challenge: string,
  userId: string | null,
) {
  await db.deleteFrom('passkeyChallenges').where('expiresAt', '<=', now().toISOString()).execute();
  const expiresAt = new Date(now().getTime() + CEREMONY_MS).toISOString();
  await db
    .insertInto('passkeyChallenges')
    .values({ challengeHash: hashOf(challenge), userId, expiresAt })
    .execute();
}

/** What an answer must match. Checking its challenge uses that challenge up. */
export function expectationsOf(
  { settings, database, now }: Services,
  request: FastifyRequest,
  userId: string | null,
) {
  const { hostname, origin } = publicUrlOf(settings, request);
  return {
    expectedRPID: hostname,
    expectedOrigin: [origin, ...settings.androidCertFingerprints.map(androidOrigin)],
    requireUserVerification: true,
    async expectedChallenge(challenge: string) {
      const issued = await database.db
        .deleteFrom('passkeyChallenges')
        .where('challengeHash', '=', hashOf(challenge))
        .returningAll()
        .executeTakeFirst();
      return issued?.userId === userId && issued.expiresAt > now().toISOString();
    },
  };
}

/** The library throws for every answer that it will not accept; the reason goes to the log, not the caller. */
export const rejected = (request: FastifyRequest) => (error: unknown) => {
  request.log.info({ reason: String(error).slice(0, 300) }, 'passkey rejected');
  return undefined;
};

/** On first use, as it would take a quarter of the server's start. */
export const loadWebAuthn = () => import('@simplewebauthn/server');
