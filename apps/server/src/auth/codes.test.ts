import { randomUUID } from 'node:crypto';
import { getAccount, requestCode, signOut, verifyCode } from '@fam/domain/api/auth';
import { beforeEach, expect, test } from 'vitest';
import { describeServer } from '../testing/engines';
import { printedCode, signInByCode } from './testing/sign-in';

const DAY = 24 * 60;

describeServer('signing in by code', (server) => {
  let email: string;
  beforeEach(() => void (email = `${randomUUID()}@example.com`));

  const ask = () => server.client().attempt(requestCode, { body: { email } });
  const tryCode = (code = printedCode(server, email)) =>
    server.client().attempt(verifyCode, { body: { email, code } });
  const tryWrong = () => tryCode(printedCode(server, email) === '000000' ? '000001' : '000000');
  const wait = (minutes: number) =>
    server.setClock(new Date(server.services.now().getTime() + minutes * 60_000));
  const times = (count: number, send) => Promise.all(Array.from({ length: count }, send));
  const codesOf = (answers) => answers.map(({ body }) => body.code ?? 'ok').sort();

  test('a new and a known address are answered alike, and letter case does not count', async () => {
    expect(await ask()).toMatchObject({ status: 204, body: '' });
    const first = await tryCode();
    expect(first.body).toMatchObject({ user: { email }, members: [] });
    expect(await ask()).toMatchObject({ status: 204, body: '' });
    expect((await signInByCode(server, email.toUpperCase())).user).toEqual(first.body.user);
  });

  test('neither a code nor a token is stored as given', async () => {
    const { token } = await signInByCode(server, email);
    const codes = await server.db.selectFrom('signInCodes').select('codeHash').execute();
    const sessions = await server.db.selectFrom('sessions').selectAll().execute();
    expect(JSON.stringify(codes)).not.toContain(printedCode(server, email));
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  test('a code works once, even when sent twice at the same moment', async () => {
    await ask();
    expect(codesOf(await times(2, () => tryCode()))).toEqual(['code_expired', 'ok']);
  });

  test('a code works for ten minutes', async () => {
    await ask();
    wait(9.5);
    expect((await tryCode()).status).toBe(200);
    await ask();
    wait(10);
    expect((await tryCode()).body).toMatchObject({ code: 'code_expired', field: 'code' });
  });

  test('the fifth try may be the right one, but there is no sixth', async () => {
    await ask();
    await times(4, tryWrong);
    expect((await tryCode()).status).toBe(200);
    await ask();
    expect(codesOf(await times(7, tryWrong))).toEqual([
      ...Array(2).fill('code_expired'),
      ...Array(5).fill('code_refused'),
    ]);
    expect((await tryCode()).body.code).toBe('code_expired');
  });

  test('an address gets five codes in fifteen minutes', async () => {
    expect(codesOf(await times(7, ask))).toEqual([...Array(5).fill('ok'), 'rate_limited', 'rate_limited']);
    wait(14.5);
    expect((await ask()).status).toBe(429);
    wait(0.5);
    expect((await ask()).status).toBe(204);
  });

  test('twenty wrong tries close an address to codes for a day', async () => {
    for (const tries of [5, 5, 5, 4, 1]) {
      expect((await ask()).status).toBe(204);
      await times(tries, tryWrong);
    }
    expect((await tryCode()).status).toBe(429);
    wait(DAY - 1);
    expect((await ask()).body.message).toContain('Too many wrong codes');
    wait(12);
    await ask();
    expect((await tryCode()).status).toBe(200);
  });

  test('a session ends after thirty days', async () => {
    const { client } = await signInByCode(server, email);
    wait(30 * DAY - 1);
    expect((await client.attempt(getAccount)).status).toBe(200);
    wait(1);
    expect((await client.attempt(getAccount)).body.code).toBe('unauthorized');
  });

  test("signing out revokes that device's token alone", async () => {
    const [phone, laptop] = [await signInByCode(server, email), await signInByCode(server, email)];
    await phone.client.call(signOut, { body: {} });
    expect((await phone.client.attempt(getAccount)).status).toBe(401);
    expect((await laptop.client.attempt(getAccount)).status).toBe(200);
  });
});
