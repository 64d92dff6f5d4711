import { randomUUID } from 'node:crypto';
import * as api from '@fam/domain/api/passkeys';
import { beforeEach, expect, test } from 'vitest';
import { describeServer } from '../../testing/engines';
import { newAuthenticator } from '../testing/authenticator';
import { signInByCode } from '../testing/sign-in';

const ORIGIN = 'https://assets.example.com';
const FINGERPRINT = Array(32).fill('AB').join(':');
const SETTINGS = {
  PUBLIC_URL: ORIGIN,
  FAM_IOS_APP_IDS: 'TEAM123456.com.example.assets',
  FAM_ANDROID_PACKAGE: 'com.example.assets',
  FAM_ANDROID_CERT_SHA256: FINGERPRINT,
};

describeServer(
  'passkeys',
  (server) => {
    let owner, key: ReturnType<typeof newAuthenticator>, passkey;
    const newUser = () => signInByCode(server, `${randomUUID()}@example.com`);
    const options = (user) => user.client.call(api.beginRegistration, { body: {} });
    const register = (user, credential) =>
      user.client.attempt(api.registerPasskey, { body: { name: 'Laptop', credential } });
    const challenge = () => server.client().call(api.beginAssertion, { body: {} });
    const signIn = (credential) => server.client().attempt(api.verifyAssertion, { body: { credential } });

    beforeEach(async () => {
      owner = await newUser();
      key = newAuthenticator(ORIGIN);
      passkey = (await register(owner, key.create(await options(owner)))).body;
    });

    test('signs its owner in until it is removed', async () => {
      const { body } = await signIn(key.get(await challenge()));
      expect(body.user).toEqual(owner.user);
      const { items } = await server.client(body.token).call(api.listPasskeys);
      expect(items).toEqual([{ ...passkey, name: 'Laptop', lastUsedAt: expect.any(String) }]);

      await owner.client.call(api.removePasskey, { params: passkey });
      expect((await signIn(key.get(await challenge()))).body.code).toBe('code_refused');
    });

    test('a challenge serves once, for five minutes, and for its own ceremony', async () => {
      const used = await challenge();
      expect((await signIn(key.get(used))).status).toBe(200);
      expect((await signIn(key.get(used))).status).toBe(400);
      expect((await signIn(key.get({ ...used, challenge: (await options(owner)).challenge }))).status).toBe(
        400,
      );
      const late = await challenge();
      server.setClock(new Date(Date.now() + 5 * 60_000));
      expect((await signIn(key.get(late))).status).toBe(400);
    });

    test('another origin, another key, an unverified user and a garbled answer are refused', async () => {
      const { id } = key.get(await challenge());
      for (const credential of [
        key.get(await challenge(), { origin: 'https://other.example.com' }),
        key.get(await challenge(), { verified: false }),
        { ...newAuthenticator(ORIGIN).get(await challenge()), id, rawId: id },
        { id, response: { clientDataJSON: '%' } },
      ])
        expect((await signIn(credential)).body.code).toBe('code_refused');
    });

    test("is nobody else's to list, remove or register", async () => {
      const other = await newUser();
      expect((await other.client.call(api.listPasskeys)).items).toEqual([]);
      expect((await other.client.attempt(api.removePasskey, { params: passkey })).status).toBe(404);
      expect((await register(other, key.create(await options(other)))).status).toBe(409);
      expect((await register(other, newAuthenticator(ORIGIN).create(await options(owner)))).status).toBe(400);
    });

    test('the phone apps named in the settings are published and trusted', async () => {
      const published = async (file) => (await server.client().get(`/.well-known/${file}`)).body;
      expect(await published('apple-app-site-association')).toEqual({
        webcredentials: { apps: [SETTINGS.FAM_IOS_APP_IDS] },
      });
      expect((await published('assetlinks.json'))[0].target).toEqual({
        namespace: 'android_app',
        package_name: 'com.example.assets',
        sha256_cert_fingerprints: [FINGERPRINT],
      });
      const origin = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;
      expect((await signIn(key.get(await challenge(), { origin }))).status).toBe(200);
    });
  },
  SETTINGS,
);
