import type { Account } from '@fam/domain/api/auth';
import type * as api from '@fam/domain/api/passkeys';
import { Refusal } from '@fam/domain/refusal';
import type { AuthenticationResponseJSON } from '@simplewebauthn/server';
import type { Input } from '../../http/route';
import type { Services } from '../../services';
import { publicUrlOf } from '../public-url';
import { loadWebAuthn, CEREMONY_MS, expectationsOf, rejected, rememberChallenge } from './ceremony';

export async function beginAssertion(services: Services, { request }: Input<typeof api.beginAssertion>) {
  const { generateAuthenticationOptions } = await loadWebAuthn();
  const options = await generateAuthenticationOptions({
    rpID: publicUrlOf(services.settings, request).hostname,
    userVerification: 'required',
    timeout: CEREMONY_MS,
  });
  await rememberChallenge(services, options.challenge, null);
  return { ...options };
}

/** The user whose passkey signed the challenge. */
export async function verifyAssertion(
  services: Services,
  { body, request }: Input<typeof api.verifyAssertion>,
): Promise<Account['user']> {
  const { db } = services.database;
  const passkey = await db
    .selectFrom('passkeys')
    .innerJoin('users', 'users.id', 'passkeys.userId')
    .selectAll('passkeys')
    .select('users.email')
    .where('credentialId', '=', body.credential.id)
    .executeTakeFirst();
  if (!passkey)
    throw new Refusal('code_refused', 'This passkey is not registered here. Sign in with a code instead.');

  const { verifyAuthenticationResponse } = await loadWebAuthn();
  const result = await verifyAuthenticationResponse({
    response: body.credential as unknown as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
      counter: passkey.counter,
    },
    ...expectationsOf(services, request, null),
  }).catch(rejected(request));
  if (!result?.verified)
    throw new Refusal(
      'code_refused',
      'This passkey could not be checked. Try again, or sign in with a code.',
    );

  await db
    .updateTable('passkeys')
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: services.now().toISOString() })
    .where('id', '=', passkey.id)
    .execute();
  return { id: passkey.userId, email: passkey.email };
}
