import type { Endpoint } from '@fam/domain/api/endpoint';
import { urlOf } from '../http/client';

export interface Response {
  status: number;
  headers: Headers;
  /** Parsed when it is JSON, else the text. */
  body: any;
}

/** One user of a real server, over HTTP. */
export function clientOf(url: string, token?: string, defaults: Record<string, string> = {}) {
  async function send(method: string, path: string, body?: unknown, headers = {}): Promise<Response> {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...defaults,
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
      redirect: 'manual',
    });
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  /** Any answer, refusals included. */
  const attempt = (endpoint: Endpoint, input: any = {}, headers = {}) =>
    send(endpoint.method, urlOf(endpoint, input), input.body, headers);

  /** The reply of a call that must succeed, checked against the endpoint's schema. */
  async function call(endpoint: Endpoint, input: any = {}): Promise<any> {
    const { status, body } = await attempt(endpoint, input);
    if (status >= 400)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${JSON.stringify(body)}`);
    endpoint.reply?.parse(body);
    return body;
  }

  return { url, token, send, attempt, call, get: (path: string) => send('GET', path) };
}

export type Client = ReturnType<typeof clientOf>;
