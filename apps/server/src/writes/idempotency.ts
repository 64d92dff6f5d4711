import { createHash } from 'node:crypto';
import { Refusal } from '@fam/domain/refusal';
import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/database';

export interface Attempt {
  userId: string;
  key: string;
  fingerprint: string;
}

/** Null for a request with no `Idempotency-Key`. */
export function attemptOf(request: FastifyRequest, userId: string, orgId = ''): Attempt | null {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return null;
  if (typeof key !== 'string' || !/^[ -~]{1,200}$/.test(key))
    throw new Refusal('invalid', 'Idempotency-Key must be 1 to 200 plain characters.');
  const content = JSON.stringify([orgId, request.method, request.url, request.body]);
  return { userId, key, fingerprint: createHash('sha256').update(content).digest('base64url') };
}

/** Does `work` and stores its outcome in the same transaction, or answers with the outcome of the first time. */
export async function onlyOnce<T>(
  transaction: Db,
  attempt: Attempt | null,
  at: string,
  work: () => Promise<T>,
) {
  if (!attempt) return work();
  const earlier = await transaction
    .selectFrom('idempotencyRecords')
    .select(['fingerprint', 'outcome'])
    .where('userId', '=', attempt.userId)
    .where('key', '=', attempt.key)
    .executeTakeFirst();
  if (earlier?.fingerprint === attempt.fingerprint) return JSON.parse(earlier.outcome) as T;
  if (earlier)
    throw new Refusal('duplicate', 'This Idempotency-Key was already used for a different request.');

  const outcome = await work();
  await transaction
    .insertInto('idempotencyRecords')
    .values({ ...attempt, outcome: JSON.stringify(outcome), createdAt: at })
    .execute();
  return outcome;
}
