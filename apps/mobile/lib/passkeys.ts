import {
  beginAssertion,
  beginRegistration,
  type Credential,
  registerPasskey,
  verifyAssertion,
} from '@fam/domain/api/passkeys';
import * as Passkeys from 'react-native-passkeys';
import { call } from './api/call';
import { messageOf } from './errors';
import { applyAccount } from './session';
import { submit } from './sync/submit';

export const passkeysSupported = () => Passkeys.isSupported();

/** Null when the user closed the system's prompt, which is no failure. */
async function prompted(ceremony: Promise<object | null>): Promise<Credential | null> {
  try {
    return (await ceremony) as Credential | null;
  } catch (error) {
    const { name, code } = Object(error) as { name?: string; code?: string };
    const cause = `${name} ${code} ${messageOf(error)}`;
    if (/NotAllowed|cancel/i.test(cause)) return null;
    if (/InvalidState/i.test(cause)) throw new Error('This device already has a passkey for your account.');
    throw new Error(`The passkey could not be used: ${messageOf(error)}`);
  }
}

export async function addPasskey(name: string): Promise<boolean> {
  const options: unknown = await call(beginRegistration, { body: {} });
  const credential = await prompted(Passkeys.create(options as Parameters<typeof Passkeys.create>[0]));
  if (credential) await submit(registerPasskey, { body: { name, credential } });
  return credential !== null;
}

export async function signInWithPasskey(): Promise<void> {
  const credential = await prompted(Passkeys.get(await call(beginAssertion, { body: {} })));
  if (credential) applyAccount(await call(verifyAssertion, { body: { credential } }));
}
