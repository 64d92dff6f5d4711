import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { verifyCode } from '@fam/domain/api/auth';
import { expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { useInstallation } from '../testing/installation';
import { startProcess } from '../testing/process';

const site = useInstallation();

test('the API answers over TLS, and not in plain text on the same port', async () => {
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => join(site.folder, name));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-keyout', TLS_KEY, '-out', TLS_CERT], { stdio: 'ignore' });
  const { url } = await startProcess({ ...site.env, TLS_CERT, TLS_KEY });

  const response: any = await new Promise((resolve) =>
    get(`${url}/health`, { ca: readFileSync(TLS_CERT) }, resolve),
  );
  expect(await json(response)).toMatchObject({ status: 'ok' });
  expect(response.headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
  await expect(fetch(`${url.replace('https', 'http')}/health`)).rejects.toThrow();
});

describeServer(
  'behind a proxy',
  (server) => {
    // The addresses are only header text; every request goes to the test's own server.
    const from = (address: string, protocol = 'https') =>
      server.client(undefined, { 'x-forwarded-for': address, 'x-forwarded-proto': protocol });

    test('what reached the proxy in plain text is refused', async () => {
      expect((await from('192.0.2.1', 'http').get('/openapi.json')).status).toBe(403);
      expect((await from('192.0.2.1').get('/openapi.json')).status).toBe(200);
    });

    test('sign-in calls are limited by the address that the proxy saw, for a minute', async () => {
      const guess = async (address: string) =>
        (await from(address).attempt(verifyCode, { body: { email: 'a@example.com', code: '000000' } }))
          .status;
      server.setClock('2026-01-01T00:00:00Z');
      for (let call = 0; call < 3; call++) expect(await guess('192.0.2.1')).toBe(400);
      expect(await guess('192.0.2.9, 192.0.2.1')).toBe(429);
      expect(await guess('192.0.2.2')).toBe(400);
      server.setClock('2026-01-01T00:01:00Z');
      expect(await guess('192.0.2.1')).toBe(400);
    });
  },
  { TRUST_PROXY: 'true', FAM_SIGN_IN_RATE: '3' },
);
