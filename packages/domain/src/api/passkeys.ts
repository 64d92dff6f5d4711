import { z } from 'zod';
import * as field from '../fields';
import { signedInRecord } from './auth';
import { endpoint, noFields } from './endpoint';

export const passkeyRecord = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  lastUsedAt: z.string().nullable(),
});

export type Passkey = z.output<typeof passkeyRecord>;

// These shapes are WebAuthn's own. Only what the server reads before verifying is named here.
const ceremonyOptions = z.looseObject({ challenge: z.string() });
const credential = z.looseObject({
  id: field.requiredText('Credential id', 1_400),
  response: z.looseObject({ clientDataJSON: z.string() }),
});

export type Credential = z.output<typeof credential>;

export const listPasskeys = endpoint({
  method: 'GET',
  path: '/auth/passkeys',
  summary: "List the user's passkeys",
  access: 'user',
  reply: z.object({ items: z.array(passkeyRecord) }),
});

export const beginRegistration = endpoint({
  method: 'POST',
  path: '/auth/passkeys/registration/options',
  summary: 'Get the WebAuthn options for making a passkey',
  access: 'user',
  body: noFields,
  reply: ceremonyOptions,
});

export const registerPasskey = endpoint({
  method: 'POST',
  path: '/auth/passkeys/registration',
  summary: 'Store the passkey that was made',
  access: 'user',
  body: z.strictObject({ name: field.requiredText('Name'), credential }),
  reply: passkeyRecord,
  creates: true,
});

export const removePasskey = endpoint({
  method: 'DELETE',
  path: '/auth/passkeys/:id',
  summary: 'Remove a passkey',
  access: 'user',
});

export const beginAssertion = endpoint({
  method: 'POST',
  path: '/auth/passkeys/assertion/options',
  summary: 'Get the WebAuthn options for signing in with a passkey',
  access: 'public',
  body: noFields,
  reply: ceremonyOptions,
});

export const verifyAssertion = endpoint({
  method: 'POST',
  path: '/auth/passkeys/assertion',
  summary: "Exchange a passkey's answer for a session token",
  access: 'public',
  body: z.strictObject({ credential }),
  reply: signedInRecord,
});
