import { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';

test('on a desktop the rail stays in view, and history, reload and the theme hold', async ({
  page,
  signInAs,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const app = new AppPage(page);
  await signInAs('admin');
  await app.tab('More').click();
  await expect(app.text('Backups')).toBeVisible();
  await page.getByRole('radio', { name: 'Dark' }).press('Space');
  await app.row('Members and invites').click();
  await expect(page).toHaveURL('/app/members');
  await expect(page).toHaveTitle('Members · Fixed Assets');

  await page.goBack();
  await expect(app.row('Members and invites')).toBeFocused();
  await page.goForward();
  await expect(app.heading('Members')).toBeVisible();
  await page.reload();
  await app.tab('Reports').click();
  await expect(page).toHaveURL('/app/reports');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('typed text is lost only after a question, in a form and in a sheet', async ({ page, signInAs }) => {
  const app = new AppPage(page);
  await signInAs('admin', 'more');
  await app.button('Switch organization').click();
  await app.answer('Create another organization');
  await app.fill({ Name: 'Half typed' });
  for (const leave of [() => app.button('Back').click(), () => page.evaluate(() => history.back())]) {
    await leave();
    await app.answer('Keep editing');
    await expect(app.field('Name')).toHaveValue('Half typed');
    await expect(page).toHaveURL('/app/organizations/new');
  }
  await app.button('Back').click();
  await app.answer('Discard');

  await app.row('Members and invites').click();
  await app.button('Invite').click();
  await app.fill({ 'E-mail': 'half' });
  await page.keyboard.press('Escape');
  await app.answer('Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(app.button('Invite')).toBeFocused();
});
