import { requestCode, verifyCode } from '@fam/domain/api/auth';
import { inviteMember } from '@fam/domain/api/members';
import { afterAll, expect, test } from 'vitest';
import { startMailbox } from '../auth/testing/mailbox';
import { describeServer } from '../testing/engines';

const mailbox = await startMailbox();
afterAll(mailbox.close);

describeServer(
  'mail through SMTP',
  (server, engine) => {
    test('an invitation names the server, and a replay does not send it again', async () => {
      const { admin } = await server.company();
      const body = { email: `once-${engine}@example.com`, role: 'manager' };
      const invite = () => admin.attempt(inviteMember, { body }, { 'idempotency-key': 'invite' });
      const [first, replay] = [await invite(), await invite()];
      expect(first.body.emailed).toBe(true);
      expect(replay).toMatchObject({ status: 201, body: { id: first.body.id } });
      expect(mailbox.to(body.email)).toEqual([
        expect.stringMatching(/Acme Works, as Asset manager.*https:\/\/assets\.example\.com\/app\//s),
      ]);
    });

    test('a dead mail server gives a clear error, and codes flow again once it is back', async () => {
      const email = `dead-${engine}@example.com`;
      const ask = () => server.client().attempt(requestCode, { body: { email } });
      await mailbox.close();
      expect(await ask()).toMatchObject({
        status: 503,
        body: { message: expect.stringContaining('mail server') },
      });
      await mailbox.start();
      expect((await ask()).status).toBe(204);
      expect(mailbox.codeFor(email)).toMatch(/^\d{6}$/);
    });

    test('refused mail loses no invitation and uses up no codes', async () => {
      const { admin, org } = await server.company();
      const email = `later-${engine}@example.com`;
      const ask = () => server.client().attempt(requestCode, { body: { email } });
      mailbox.state.refusing = true;
      expect(await admin.call(inviteMember, { body: { email, role: 'viewer' } })).toMatchObject({
        status: 'invited',
        emailed: false,
      });
      for (const { status } of await Promise.all([ask(), ask(), ask(), ask(), ask()]))
        expect(status).toBe(503);

      mailbox.state.refusing = false;
      expect((await ask()).status).toBe(204);
      const { members } = await server
        .client()
        .call(verifyCode, { body: { email, code: mailbox.codeFor(email) } });
      expect(members).toMatchObject([{ orgId: org.id }]);
      expect(server.printed.join()).not.toContain(mailbox.codeFor(email));
    });
  },
  {
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'assets@example.com',
    PUBLIC_URL: 'https://assets.example.com',
    LOG_LEVEL: 'silent',
  },
);
