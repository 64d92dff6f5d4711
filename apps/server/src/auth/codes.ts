import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { Refusal } from '@fam/domain/refusal';
import type { Db, Tables } from '../db/database';
import { takeTurn } from '../db/engine';
import { newId } from '../ids';
import { deriveKey } from '../keys';
import type { Services } from '../services';

const MINUTES_VALID = 10;
const TRIES_PER_CODE = 5;
const CODES_PER_QUARTER_HOUR = 5;
const WRONG_TRIES_PER_DAY = 20;

const minutesAgo = ({ now }: Services, minutes: number) =>
  new Date(now().getTime() - minutes * 60_000).toISOString();

// A million codes are quickly hashed, so the hash is keyed.
const hashOf = ({ key }: Services, email: string, code: string) =>
  createHmac('sha256', deriveKey(key, 'codes')).update(`${email} ${code}`).digest('base64url');

/** Runs `work` on an address's codes of the last day, latest first, while no other request does. */
const withCodesOf = <T>(
  services: Services,
  email: string,
  work: (db: Db, codes: Tables['signInCodes'][]) => Promise<T>,
) =>
  services.database.db.transaction().execute(async (db) => {
    await takeTurn(db, `codes ${email}`);
    const dayAgo = minutesAgo(services, 24 * 60 + MINUTES_VALID);
    await db.deleteFrom('signInCodes').where('email', '=', email).where('createdAt', '<', dayAgo).execute();
    const codes = await db
      .selectFrom('signInCodes')
      .selectAll()
      .where('email', '=', email)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .execute();
    if (codes.reduce((sum, { wrongTries }) => sum + wrongTries, 0) >= WRONG_TRIES_PER_DAY)
      throw new Refusal(
        'rate_limited',
        'Too many wrong codes for this address. Use a passkey, or try again tomorrow.',
      );
    return work(db, codes);
  });

export async function sendCode(services: Services, email: string): Promise<void> {
  const id = newId();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await withCodesOf(services, email, async (db, codes) => {
    if (
      codes.filter(({ createdAt }) => createdAt > minutesAgo(services, 15)).length >= CODES_PER_QUARTER_HOUR
    )
      throw new Refusal(
        'rate_limited',
        'Too many codes were requested for this address. Try again in 15 minutes.',
      );
    const createdAt = services.now().toISOString();
    await db
      .insertInto('signInCodes')
      .values({ id, email, codeHash: hashOf(services, email, code), wrongTries: 0, createdAt, usedAt: null })
      .execute();
  });

  try {
    await services.mailer({
      to: email,
      subject: 'Your sign-in code for Fixed Assets',
      text: `Your sign-in code is ${code}.\n\nIt works once, for ${MINUTES_VALID} minutes. If you did not ask for it, ignore this message.\n`,
      consoleLine: `Sign-in code for ${email}: ${code}`,
    });
  } catch (error) {
    // A code that never left does not count against the address. Guesses at it still do.
    await services.database.db
      .deleteFrom('signInCodes')
      .where('id', '=', id)
      .where('wrongTries', '=', 0)
      .execute();
    throw error;
  }
}

/** Uses up the address's latest code, or refuses. */
export async function redeemCode(services: Services, email: string, code: string): Promise<void> {
  const field = { field: 'code' };
  const matches = await withCodesOf(services, email, async (db, [latest]) => {
    if (!latest || latest.usedAt || latest.createdAt <= minutesAgo(services, MINUTES_VALID))
      throw new Refusal('code_expired', 'This code has expired. Ask for a new one.', field);
    if (latest.wrongTries >= TRIES_PER_CODE)
      throw new Refusal('code_expired', 'This code was tried too many times. Ask for a new one.', field);
    const right = timingSafeEqual(Buffer.from(latest.codeHash), Buffer.from(hashOf(services, email, code)));
    await db
      .updateTable('signInCodes')
      .set(right ? { usedAt: services.now().toISOString() } : { wrongTries: latest.wrongTries + 1 })
      .where('id', '=', latest.id)
      .execute();
    return right;
  });
  // Refused outside the transaction, so that the wrong try stays counted.
  if (!matches)
    throw new Refusal('code_refused', 'That is not the code we sent. Check it and try again.', field);
}
