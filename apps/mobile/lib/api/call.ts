import type { Endpoint, InputOf, ReplyOf } from '@fam/domain/api/endpoint';
import { expireSession, useSessionStore } from '@/lib/session';
import { setOnline } from './connection';
import { ApiError } from './errors';
import {
  type Credentials,
  headersOf,
  type Input,
  request,
  type RequestOptions,
  type Send,
  urlOf,
} from './http';

export function currentCredentials(): Credentials {
  const { serverUrl, token, membership } = useSessionStore.getState();
  return { serverUrl, token, orgId: membership?.orgId ?? null };
}

/** Sends with the given credentials, and tells the app what the outcome says of the connection and the session. */
export const senderFor =
  (credentialsOf: () => Credentials): Send =>
  async (endpoint, input, options) => {
    const credentials = credentialsOf();
    try {
      const answer = await request(credentials, endpoint, input, options);
      setOnline(true);
      return answer;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      setOnline(error.code !== 'offline');
      const refusedToken = error.code === 'unauthorized' && endpoint.access !== 'public';
      if (refusedToken && credentials.token === currentCredentials().token) void expireSession();
      throw error;
    }
  };

export const send = senderFor(currentCredentials);

/** One request straight to the server, with no cache and no outbox. Screens use `useRead` and `submit`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: RequestOptions,
): Promise<ReplyOf<E>> {
  return (await send(endpoint, input as Input, options)).reply as ReplyOf<E>;
}

/** The bytes of a download. */
export async function download<E extends Endpoint & { download: string }>(
  endpoint: E,
  input: InputOf<E>,
  options?: RequestOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  return (await send(endpoint, input as Input, options)).reply as Uint8Array<ArrayBuffer>;
}

/** Address and headers, for a platform loader that fetches by itself: an image, a download to disk. */
export function sourceOf<E extends Endpoint>(endpoint: E, input: InputOf<E>) {
  const credentials = currentCredentials();
  return { uri: urlOf(credentials, endpoint, input as Input), headers: headersOf(credentials) };
}
