import * as field from '@fam/domain/fields';
import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const isThisDevice = (serverUrl: string) => LOOPBACK.test(new URL(serverUrl).hostname);

function urlOf(typed: string): URL | null {
  try {
    if (typed.includes('://')) return new URL(typed);
    const secure = new URL(`https://${typed}`);
    return LOOPBACK.test(secure.hostname) ? new URL(`http://${typed}`) : secure;
  } catch {
    return null;
  }
}

/** A typed or pasted address, as its origin. Plain HTTP would expose the token, so it is for this device only. */
export const serverAddress = field.requiredText('Server address', 2_000).transform((typed, context) => {
  const refuse = (message: string) => {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  };
  const url = urlOf(typed);
  if (!url || !['https:', 'http:'].includes(url.protocol) || url.username)
    return refuse('Server address must look like assets.example.com.');
  if (url.protocol === 'http:' && !LOOPBACK.test(url.hostname))
    return refuse('This address is not encrypted. Use one that starts with https://.');
  return url.origin;
});
