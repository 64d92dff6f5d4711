import { changeMember, removeMember } from '@fam/domain/api/members';
import { requestDisposal } from '@fam/domain/api/disposals';
import { startMailbox } from '@fam/server/auth/testing/mailbox';
import { startTestServer } from '@fam/server/testing/server';
import { SignInPage } from './pages/sign-in-page';
import { AppPage } from './support/app-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

test('an invitation arrives through SMTP, and its reader joins in the role given', async ({ page }) => {
  const mailbox = await startMailbox();
  const server = await startTestServer({ env: { SMTP_URL: mailbox.url, MAIL_FROM: 'assets@example.com' } });
  try {
    const { admin } = await server.company();
    const app = new SignInPage(page);
    const signIn = async (email: string) => {
      await app.requestCode(email);
      await app.enterCode(mailbox.codeFor(email.toLowerCase()));
    };
    await page.goto(`${server.url}/app/members`);
    await signIn(admin.email);
    await app.button('Invite').click();
    await app.fill({ 'E-mail': admin.email });
    await app.answer('Send invitation');
    await expect(app.fieldError('E-mail')).toContainText('already a member');
    await app.fill({ 'E-mail': 'Noor@Example.com' });
    await app.select('Role', 'Field technician');
    await app.answer('Send invitation');
    await expect(app.row('noor@example.com')).toContainText('Invited');
    await app.button('Back').click();
    await app.signOut();

    await page.goto(/http:\S+\/app\//.exec(mailbox.to('noor@example.com')[0])![0]);
    await signIn('NOOR@example.com');
    await expect(page.getByRole('tab')).toHaveText([/Assets/, /Tasks/, /More/]);
    await page.goto('about:blank');
  } finally {
    await server.close();
    await mailbox.close();
  }
});

test('a second organization is created, and each keeps its own register', async ({
  page,
  company,
  signInAs,
}) => {
  await company.addAsset({ name: 'Acme lathe' });
  const app = new AppPage(page);
  await signInAs('viewer', 'more');
  await app.button('Switch organization').click();
  await app.answer('Create another organization');
  await app.fill({ Name: 'Side Venture' });
  await app.button('Create organization').click();
  await expect(app.button('Add first asset')).toBeVisible();

  await page.reload();
  await app.tab('More').click();
  await expect(app.text('Side Venture')).toBeVisible();
  await app.button('Switch organization').click();
  await app.row('Acme Works').click();
  await expect(app.text('Acme lathe')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText([/Assets/, /Reports/, /More/]);
});

test('closing the books lists what it would block, and reopening shows in the log', async ({
  page,
  company,
  signInAs,
}) => {
  const { id, version } = await company.addAsset({ tag: 'OLD-1' });
  await company.manager.call(requestDisposal, {
    body: { assetId: id, version, method: 'sale', date: '2024-11-30', recoveredAmount: '100' },
  });
  const app = new AppPage(page);
  await signInAs('admin', 'settings');
  await app.button('Close the books').click();
  await app.fill({ 'Closed through': '2024-12-31' });
  await expect(app.text('1 pending request could no longer be approved')).toBeVisible();
  await expect(app.row('OLD-1 · Lathe')).toContainText('Disposal on 30 Nov 2024');
  await expectAccessible(page);
  await app.answer('Close anyway');
  await expect(app.text('Closed through 31 Dec 2024', true)).toBeVisible();

  await app.button('Change the closing date').click();
  await app.fill({ 'Closed through': '2024-06-30' });
  await app.answer('Move the date back');
  await expect(app.text('Closed through 30 Jun 2024', true)).toBeVisible();

  await page.goto('/app/activity');
  await app.button('Kind').click();
  await page.getByRole('radio', { name: 'Organization' }).click();
  await expect(page.getByTestId('event')).toHaveText([
    /Reopened the books.*31 Dec 2024 → 30 Jun 2024/,
    /Closed the books/,
    /Created the organization Acme Works/,
  ]);
});

test('the app follows a change of role and a removal, and explains both', async ({
  page,
  company,
  signInAs,
}) => {
  const app = new AppPage(page);
  await signInAs('auditor', 'activity');
  await expect(app.heading('Activity log')).toBeVisible();
  await company.admin.call(changeMember, { params: company.auditor.member, body: { role: 'technician' } });
  await page.reload();
  await expect(app.heading('Not part of your role')).toBeVisible();
  await app.button('Back').click();
  await expect(page.getByRole('tab')).toHaveText([/Assets/, /Tasks/, /More/]);

  await company.admin.call(removeMember, { params: company.auditor.member });
  await page.reload();
  await expect(app.text('You are no longer a member of Acme Works')).toBeVisible();
  await expect(app.heading('Create organization')).toBeVisible();
});
