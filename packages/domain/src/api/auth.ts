import { z } from 'zod';
import * as field from '../fields';
import { membershipRecord } from '../people/records';
import { endpoint, noFields } from './endpoint';

export const accountRecord = z.object({
  user: z.object({ id: z.string(), email: z.string() }),
  members: z.array(membershipRecord).describe('Active memberships, oldest first.'),
});

export const signedInRecord = accountRecord.extend({ token: z.string() });

export type Account = z.output<typeof accountRecord>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code/request',
  summary: 'E-mail a one-time sign-in code',
  access: 'public',
  body: z.strictObject({ email: field.email }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/code/verify',
  summary: 'Exchange a sign-in code for a session token',
  access: 'public',
  body: z.strictObject({
    email: field.email,
    code: field.requiredText('Code').regex(/^\d{6}$/, 'The code has six digits.'),
  }),
  reply: signedInRecord,
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/auth/account',
  summary: 'Read the signed-in user and their memberships',
  access: 'user',
  reply: accountRecord,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: "Revoke this request's token",
  access: 'user',
  body: noFields,
});
