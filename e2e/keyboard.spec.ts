import { listAuditLines, listAudits } from '@fam/domain/api/audits';
import type { Locator } from '@playwright/test';
import { AuditPage } from './pages/audit-page';
import { expect, test } from './support/fixtures';

test('an audit is opened, counted and closed by keyboard alone', async ({ page, company, signInAs }) => {
  const app = new AuditPage(page);
  const { keyboard } = page;
  async function tabTo(control: Locator, key = 'Tab') {
    await expect(control).toBeVisible();
    for (let stops = 0; stops < 20 && !(await control.evaluate((it) => it.matches(':focus'))); stops++)
      await keyboard.press(key);
    await expect(control).toBeFocused();
    await expect(control).toHaveCSS('outline-style', 'solid');
  }
  for (const name of ['Lathe', 'Press']) await company.addAsset({ name });
  await page.setViewportSize({ width: 1280, height: 800 });
  await signInAs('auditor', 'more');
  await expect(app.heading('More')).toBeFocused();
  await tabTo(app.button('Sign out'));
  await keyboard.press('Enter');
  await expect(app.button('Cancel')).toBeFocused();
  await keyboard.press('Escape');
  await expect(app.button('Sign out')).toBeFocused();
  await tabTo(app.tab('Reports'), 'Shift+Tab');
  await keyboard.press('ArrowUp');
  await keyboard.press('Enter');

  await tabTo(app.button('New audit'));
  await keyboard.press('Enter');
  await expect(app.field('Name')).toBeFocused();
  await keyboard.type('Spring count');
  await tabTo(app.button('Locations: Choose'));
  await keyboard.press('Enter');
  await tabTo(page.getByRole('checkbox', { name: 'Plant' }));
  await keyboard.press('Space');
  await tabTo(app.button('Done'));
  await keyboard.press('Tab');
  await expect(app.dialog('Locations').getByRole('button', { name: 'Close' })).toBeFocused();
  await keyboard.press('Escape');
  await expect(app.button('Locations: Plant')).toBeFocused();
  await keyboard.press('Shift+Tab');
  await keyboard.press('Enter');

  await expect(app.heading('Spring count')).toBeFocused();
  await tabTo(app.box('Missing', 'A-0002'));
  await keyboard.press('Space');
  await tabTo(app.button('Scan or add'), 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(app.field('Or type the tag')).toBeFocused();
  await keyboard.type('A-0001\n');
  await expect(app.text('Found A-0001, Lathe.')).toBeVisible();
  await keyboard.press('Escape');
  await expect(app.button('Scan or add')).toBeFocused();

  await tabTo(app.button('Close audit'));
  await keyboard.press('Enter');
  await tabTo(app.dialog('Close this audit?').getByRole('button', { name: 'Close audit' }));
  await keyboard.press('Enter');
  await expect(app.heading('Audit report')).toBeFocused();
  const [audit] = (await company.auditor.call(listAudits)).items;
  const { items } = await company.auditor.call(listAuditLines, { params: { id: audit.id } });
  expect(items.map(({ result }) => result)).toEqual(['found', 'missing']);
});
