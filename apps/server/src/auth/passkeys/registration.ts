import type * as api from '@fam/domain/api/passkeys';
import { Refusal } from '@fam/domain/refusal';
import type { RegistrationResponseJSON } from '@simplewebauthn/server';
import type { Input } from '../../http/route';
import { newId } from '../../ids';
import type { Services } from '../../services';
import type { SignedInUser } from '../guard';
import { publicUrlOf } from '../public-url';
import { loadWebAuthn, CEREMONY_MS, expectationsOf, rejected, rememberChallenge } from './ceremony';

interface Caller {
  services: Services;
  user: SignedInUser;
}

const MOST_PER_USER = 20;

const passkeysOf = ({ services, user }: Caller) =>
  services.database.db.selectFrom('passkeys').where('userId', '=', user.id);

export const listPasskeys = async (caller: Caller) => ({
  items: await passkeysOf(caller).select(['id', 'name', 'createdAt', 'lastUsedAt']).orderBy('id').execute(),
});

export async function beginRegistration(caller: Caller, { request }: Input<typeof api.beginRegistration>) {
  const { services, user } = caller;
  const existing = await passkeysOf(caller).select('credentialId as id').execute();
  if (existing.length >= MOST_PER_USER)
    throw new Refusal('invalid', `An account can have ${MOST_PER_USER} passkeys. Remove one first.`);
  const { generateRegistrationOptions } = await loadWebAuthn();
  const options = await generateRegistrationOptions({
    rpName: 'Fixed Assets',
    rpID: publicUrlOf(services.settings, request).hostname,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: CEREMONY_MS,
    excludeCredentials: existing,
    // The passkey itself says whose it is, so signing in reveals nothing about any address.
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await rememberChallenge(services, options.challenge, user.id);
  return { ...options };
}

export async function registerPasskey(
  { services, user }: Caller,
  { body, request }: Input<typeof api.registerPasskey>,
): Promise<api.Passkey> {
  const { verifyRegistrationResponse } = await loadWebAuthn();
  const result = await verifyRegistrationResponse({
    response: body.credential as unknown as RegistrationResponseJSON,
    ...expectationsOf(services, request, user.id),
  }).catch(rejected(request));
  if (!result?.verified) throw new Refusal('invalid', 'The new passkey could not be checked. Try again.');

  const { id: credentialId, publicKey, counter } = result.registrationInfo.credential;
  const passkey = { id: newId(), name: body.name, createdAt: services.now().toISOString(), lastUsedAt: null };
  const stored = await services.database.db
    .insertInto('passkeys')
    .values({
      ...passkey,
      userId: user.id,
      credentialId,
      counter,
      publicKey: Buffer.from(publicKey).toString('base64url'),
    })
    .onConflict((conflict) => conflict.column('credentialId').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!stored) throw new Refusal('duplicate', 'This passkey is registered already.');
  return passkey;
}

export async function removePasskey({ services, user }: Caller, { params }: Input<typeof api.removePasskey>) {
  const removed = await services.database.db
    .deleteFrom('passkeys')
    .where('id', '=', params.id)
    .where('userId', '=', user.id)
    .returning('id')
    .executeTakeFirst();
  if (!removed) throw new Refusal('not_found', 'This passkey does not exist, or was removed.');
}
