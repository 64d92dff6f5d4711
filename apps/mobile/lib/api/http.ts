import { type Endpoint, errorReply, pathOf } from '@fam/domain/api/endpoint';
import { health } from '@fam/domain/api/operations';
import type { ErrorCode } from '@fam/domain/refusal';
import axios, { type AxiosResponse } from 'axios';
import { ApiError, offlineError } from './errors';

export interface Credentials {
  serverUrl: string;
  token: string | null;
  orgId: string | null;
}

/** An endpoint's input with its types erased, as caches and the outbox hold it. */
export interface Input {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** The params or query fields that have a value, in a fixed order. */
export const givenFields = (fields: object = {}) =>
  Object.fromEntries(
    Object.entries(fields)
      .filter(([, value]) => value != null)
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );

export interface RequestOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export interface Answer {
  reply: unknown;
  headers: Record<string, unknown>;
}

export type Send = (endpoint: Endpoint, input: Input, options?: RequestOptions) => Promise<Answer>;

const PATIENCE_MS = 3_000;
const HEALTH_TIMEOUT_MS = 4_000;
const TIMEOUT_MS = 60_000;
const FILE_TIMEOUT_MS = 15 * 60_000;

const http = axios.create({ validateStatus: null });

export const headersOf = ({ token, orgId }: Credentials): Record<string, string> => ({
  ...(token && { Authorization: `Bearer ${token}` }),
  ...(token && orgId && { 'X-Org-Id': orgId }),
});

export const urlOf = ({ serverUrl }: Credentials, endpoint: Endpoint, { params, query }: Input) =>
  http.getUri({ baseURL: serverUrl, url: pathOf(endpoint, params), params: query });

export const isReachable = (serverUrl: string): Promise<boolean> =>
  http.get<{ status?: string }>(serverUrl + health.path, { timeout: HEALTH_TIMEOUT_MS }).then(
    ({ data }) => data?.status === 'ok',
    () => false,
  );

/**
 * A slow report and a dead line look alike, so a request waits only while the server answers its health
 * check, or while its bytes move: a photo on a weak line leaves no room for the check.
 */
function watchForHang(serverUrl: string, onHang: () => void) {
  let watching = true;
  let moved = false;
  const check = async () => {
    moved = false;
    const reachable = await isReachable(serverUrl);
    if (!watching) return;
    if (reachable || moved) timer = setTimeout(check, PATIENCE_MS);
    else onHang();
  };
  let timer = setTimeout(check, PATIENCE_MS);
  return {
    onProgress: () => void (moved = true),
    stop() {
      watching = false;
      clearTimeout(timer);
    },
  };
}

const isJson = ({ headers }: AxiosResponse) => String(headers['content-type']).includes('json');

function failureOf(response: AxiosResponse, endpoint: Endpoint): ApiError {
  const body: unknown =
    endpoint.download && isJson(response)
      ? JSON.parse(new TextDecoder().decode(response.data))
      : response.data;
  const { data } = errorReply.safeParse(body);
  if (data) return new ApiError({ ...data, code: data.code as ErrorCode });
  if (response.status === 413)
    return new ApiError({ code: 'too_large', message: 'This is larger than the server accepts.' });
  // Not our server's words: a proxy or a hotel's sign-in page stands in the way.
  return offlineError();
}

/** One request. It rejects only with an `ApiError`, or with the caller's own cancellation. */
export async function request(
  credentials: Credentials,
  endpoint: Endpoint,
  input: Input,
  { signal, idempotencyKey }: RequestOptions = {},
): Promise<Answer> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal?.addEventListener('abort', abort);
  const watch = watchForHang(credentials.serverUrl, abort);
  const response = await http
    .request({
      method: endpoint.method,
      url: urlOf(credentials, endpoint, input),
      data: input.body,
      headers: { ...headersOf(credentials), ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }) },
      responseType: endpoint.download ? 'arraybuffer' : 'json',
      timeout: endpoint.download || endpoint.bodyLimit ? FILE_TIMEOUT_MS : TIMEOUT_MS,
      signal: controller.signal,
      onUploadProgress: endpoint.bodyLimit ? watch.onProgress : undefined,
      onDownloadProgress: endpoint.download ? watch.onProgress : undefined,
    })
    .catch((error: unknown) => {
      throw signal?.aborted ? error : offlineError();
    })
    .finally(() => {
      watch.stop();
      signal?.removeEventListener('abort', abort);
    });

  const { status, data, headers } = response;
  if (status >= 300) throw failureOf(response, endpoint);
  if (endpoint.download) return { reply: new Uint8Array(data), headers };
  if (status === 204) return { reply: undefined, headers };
  if (!isJson(response) || typeof data !== 'object') throw offlineError();
  return { reply: data, headers };
}
