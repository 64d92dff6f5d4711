import { closeAudit, openAudit } from '@fam/domain/api/audits';
import type { Company } from '@fam/server/testing/company';
import { AuditPage } from './pages/audit-page';
import { SyncPage } from './pages/sync-page';
import { expect, test } from './support/fixtures';

async function roomOfThree(company: Company) {
  const assets = [];
  for (const name of ['Lathe', 'Press', 'Saw']) assets.push(await company.addAsset({ name }));
  return assets;
}

const open = (company: Company) =>
  company.auditor.call(openAudit, { body: { name: 'Year-end count', locationIds: [company.location.id] } });

test('acceptance check 8: closing with 2 of 3 found marks the third missing, at 67%, and the PDF opens', async ({
  page,
  company,
  signInAs,
}) => {
  const app = new AuditPage(page);
  const [, , saw] = await roomOfThree(company);
  await signInAs('auditor', 'audits');
  await app.start('Year-end count', 'Plant');
  await app.box('Found', 'A-0001').click();
  await app.box('Found', 'A-0002').click();
  await expect(app.text('2 of 3 checked')).toBeVisible();

  await app.button('Close audit').click();
  await expect(app.text('1 unchecked asset will be marked missing')).toBeVisible();
  await app.answer('Close audit');
  await expect(app.text('67%', true)).toBeVisible();
  expect((await company.readAsset(saw.id)).missingSince).not.toBeNull();

  await app.button(/PDF/).click();
  const report = page.frameLocator('iframe').locator('body');
  await expect(report).toContainText('67%');
  await expect(report).toContainText(/A-0003\s*Saw\s*Plant\s*Missing/);
});

test('scans count once, a stranger is unexpected, and a condition reaches the asset', async ({
  page,
  company,
  signInAs,
}) => {
  const app = new AuditPage(page);
  const [lathe] = await roomOfThree(company);
  await signInAs('auditor', `audits/${(await open(company)).id}`);
  await app.button('Scan or add').click();
  for (const tag of ['A-0001', 'a-0001', 'A-0002', 'X-9']) await app.scan(tag);
  await expect(app.text('Unexpected: X-9 is not in the register')).toBeVisible();
  await app.answer('Done');
  await expect(app.text('2 found · 0 missing · 1 unexpected').first()).toBeVisible();

  await app.button('Condition and note: A-0001').click();
  await app.select('Condition', 'Poor');
  await app.fill({ Note: 'Leaks oil' });
  await app.answer('Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.line('A-0001')).toContainText(/Poor.*Leaks oil/);
  await app.field('Search by tag or name').fill('saw');
  await expect(app.line('A-0001')).toBeHidden();
  await app.box('Missing', 'A-0003').click();

  await app.button('Close audit').click();
  await expect(app.text('Every asset has been checked')).toBeVisible();
  await app.answer('Close audit');
  await expect(app.heading('Audit report')).toBeVisible();
  expect((await company.readAsset(lathe.id)).condition).toBe('poor');
});

test('closing needs a connection, and a mark that arrives after it is refused in plain sight', async ({
  page,
  company,
  signInAs,
}) => {
  const app = new AuditPage(page);
  await roomOfThree(company);
  const audit = await open(company);
  const device = new SyncPage(page);
  await signInAs('auditor', 'unsent');
  await device.waitForCopy();
  await app.tab('Audits').click();
  await app.row('Year-end count').click();
  await expect(app.line('A-0001')).toBeVisible();
  await device.goOffline();
  await expect(app.text('Closing the audit needs a connection')).toBeVisible();
  await expect(app.button('Close audit')).toBeDisabled();
  await app.box('Found', 'A-0001').click();
  await expect(app.line('A-0001')).toContainText('Pending sync');
  await app.button('Scan or add').click();
  await app.scan('a-0002');
  await expect(app.text('Found A-0002, Press.')).toBeVisible();
  await app.scan('X-9');
  await expect(app.text('Unexpected: X-9 is not in the register')).toBeVisible();
  await app.answer('Done');

  await company.admin.call(closeAudit, { params: audit, body: {} });
  await device.goOnline();
  await expect(app.line('A-0001')).toContainText('Not saved');
});

test('a manager reads an audit but cannot mark it', async ({ page, company, signInAs }) => {
  const app = new AuditPage(page);
  await roomOfThree(company);
  await open(company);
  await signInAs('manager', 'audits');
  await expect(app.button('New audit')).toBeHidden();
  await app.row('Year-end count').click();
  await expect(app.line('A-0001')).toContainText('Unchecked');
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});
