import { getAccount, signOut } from '@fam/domain/api/auth';
import { printedCode } from '@fam/server/auth/testing/sign-in';
import { SignInPage } from './pages/sign-in-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

test('acceptance check 1: a new account creates an organization and is invited to add the first asset', async ({
  page,
  server,
}) => {
  const app = new SignInPage(page);
  await page.goto('/');
  await app.requestCode('Founder@Example.com');
  const code = printedCode(server, 'founder@example.com');
  await app.enterCode(code === '000000' ? '000001' : '000000');
  await expect(app.fieldError('Six-digit code')).toContainText('not the code we sent');
  await expectAccessible(page);
  await page.keyboard.type(code);

  await app.button('Create organization').click();
  await expect(app.fieldError('Name')).toHaveText('Name is required.');
  await app.fill({ Name: 'Harbour Works' });
  await app.pick('Currency', 'EUR · Euro');
  await app.select('Fiscal year starts in', 'April');
  await app.button('Create organization').click();

  await expect(app.button('Add first asset')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(5);
  const stored = server.db.selectFrom('organizations').selectAll().where('name', '=', 'Harbour Works');
  expect(await stored.execute()).toMatchObject([{ currency: 'EUR', fiscalStartMonth: 4, timeZone: 'UTC' }]);
});

test('an unreachable server offers a retry, and a link survives signing in with a way back', async ({
  page,
  context,
  server,
  company,
}) => {
  const app = new SignInPage(page);
  await page.goto('/app/members');
  await app.fill({ 'E-mail': company.admin.email });
  await context.setOffline(true);
  await app.button('Send code').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await context.setOffline(false);
  await app.button('Try again').click();
  await expect(app.heading('Enter the code')).toBeVisible();
  await app.enterCode(printedCode(server, company.admin.email));

  await expect(app.heading('Members')).toBeVisible();
  await app.button('Back').click();
  await expect(page).toHaveURL('/app/more');
});

test('a passkey is registered, signs in, and stops working once removed', async ({
  page,
  context,
  company,
  signInAs,
}) => {
  const devtools = await context.newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const app = new SignInPage(page);
  await signInAs('viewer', 'passkeys');
  await app.button('Add passkey').click();
  await app.fill({ Name: 'Office laptop' });
  await app.answer('Create passkey');
  await expect(app.text('Not used yet')).toBeVisible();
  await app.button('Back').click();

  await app.signOut();
  await expect.poll(async () => (await company.viewer.attempt(getAccount)).status).toBe(401);
  await app.button('Sign in with a passkey').click();
  await app.tab('More').click();
  await expect(app.text(company.viewer.email)).toBeVisible();

  await app.row('Passkeys').click();
  await expect(app.text('Last used')).toBeVisible();
  await app.button('Remove Office laptop').click();
  await app.answer('Remove');
  await expect(app.heading('No passkeys yet')).toBeVisible();
  await page.goBack();
  await app.signOut();
  await app.button('Sign in with a passkey').click();
  await expect(app.text('This passkey is not registered')).toBeVisible();
});

test('an ended session returns to sign-in with the address filled in', async ({
  page,
  company,
  signInAs,
}) => {
  const app = new SignInPage(page);
  await signInAs('manager', 'more');
  await expect(app.heading('More')).toBeVisible();
  await company.manager.call(signOut, { body: {} });
  await page.reload();
  await expect(app.text('Your session has ended')).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue(company.manager.email);
  await expectAccessible(page);
});
