import { reviseValue } from '@fam/domain/api/assets';
import { listAssets } from '@fam/domain/api/register';
import { addMonths, dayIn } from '@fam/domain/day';
import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetFormPage } from './pages/asset-form-page';
import { AssetListPage } from './pages/asset-list-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const monthsAgo = (months: number) => addMonths(dayIn('UTC', new Date()), -months);

test('acceptance check 2: an asset bought 12 months ago for 12,000 is worth 10,000', async ({
  page,
  signInAs,
}) => {
  const form = new AssetFormPage(page);
  const detail = new AssetDetailPage(page);
  await signInAs('manager', 'assets');
  await new AssetListPage(page).add();

  await form.fill({
    Tag: 'FL-001',
    Name: 'Forklift',
    Cost: '12,000',
    'Salvage value': '2,000',
    'Purchase date': monthsAgo(12),
  });
  await form.place();
  await expect(form.field('Useful life')).toHaveValue('60');
  await expect(form.preview).toContainText('$10,000.00');
  await expectAccessible(page);
  await form.save();

  await expect(detail.bookValue).toHaveText('$10,000.00');
  await expect(detail.fact('Depreciation to date')).toContainText('$2,000.00');
  await expect(detail.fact('Monthly charge')).toContainText('$166.67');
  await expect(detail.hero).toContainText('12 of 60 months used');
  await expect(detail.events).toHaveText([/Registered/]);
});

test('acceptance check 3: a second asset with the same tag is refused on the tag field', async ({
  page,
  company,
  signInAs,
}) => {
  await company.addAsset({ tag: 'FL-001', name: 'Forklift' });
  const form = new AssetFormPage(page);
  await signInAs('manager', 'asset-form');

  await form.fill({ Tag: 'fl-001', Name: 'Reach truck', Cost: '500' });
  await expect(form.text('Taken by “Forklift”.')).toBeVisible();
  await form.place();
  await form.save();

  await expect(form.fieldError('Tag')).toContainText(/already/i);
  await expect(form.field('Name')).toHaveValue('Reach truck');
  expect((await company.admin.call(listAssets)).items).toMatchObject([{ name: 'Forklift' }]);
});

test('an opening balance and the optional fields unfold, and the next asset gets the next free tag', async ({
  page,
  company,
  signInAs,
}) => {
  await company.addAsset({ tag: 'PC-009' });
  const form = new AssetFormPage(page);
  const detail = new AssetDetailPage(page);
  await signInAs('manager', 'asset-form?tag=PC-008');

  await form.fill({
    Name: 'Laptop',
    Cost: '1200',
    'Purchase date': monthsAgo(30),
    'Useful life': '24',
    'Serial number': 'X1',
  });
  await form.place();
  await expect(form.field('Useful life')).toHaveValue('24');
  await form.unfold('More details');
  await form.unfold('Opening balance');
  await form.fill({
    Supplier: 'Byte & Co',
    'Opening balance date': monthsAgo(0),
    'Opening book value': '300',
  });
  await form.unfold('Opening balance');
  await form.button('Save and add another').click();
  await expect(form.fieldError('Remaining life')).toContainText('remaining life');
  await form.fill({ 'Remaining life': '6' });
  await expect(form.preview).toContainText('$50.00');
  await form.button('Save and add another').click();

  await expect(form.field('Tag')).toHaveValue('PC-010');
  await expect(form.field('Serial number')).toHaveValue('');
  await form.save();
  await expect(detail.fact('Supplier')).toContainText('Byte & Co');
  expect((await company.admin.call(listAssets, { query: { q: 'laptop' } })).items).toMatchObject([
    { tag: 'PC-008', bookValue: '300.00', serial: 'X1' },
    { tag: 'PC-010', bookValue: '0.00', serial: null },
  ]);
});

test('an edit that restates the past says so first, with the old and new values', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset({ purchaseDate: monthsAgo(12) });
  const form = new AssetFormPage(page);
  const detail = new AssetDetailPage(page);
  await signInAs('manager', `assets/${id}`);

  await detail.act('Edit');
  await form.fill({ 'Useful life': '48' });
  await expect(form.preview).toContainText('$10,000.00 → $9,500.00');
  await form.save();
  await expect(form.dialog('Restate the past?')).toContainText('from $10,000.00 to $9,500.00');
  await form.answer('Cancel');
  expect((await company.readAsset(id)).version).toBe(1);
  await form.save();
  await form.answer('Restate');
  await expect(detail.bookValue).toHaveText('$9,500.00');
  await expect(detail.events.first()).toContainText(/Edited.*60.*→ 48/);

  const writeDown = {
    effectiveDate: monthsAgo(0),
    usefulLifeMonths: 48,
    salvageValue: '0',
    bookValue: '5000',
  };
  await company.admin.call(reviseValue, {
    params: { id },
    body: { ...writeDown, version: 2, reason: 'Flood' },
  });
  await page.reload();
  await expect(detail.bookValue).toHaveText('$5,000.00');
  await detail.act('Edit');
  await form.fill({ Cost: '13000' });
  await expect(form.preview).toContainText('$5,000.00, still stands');
});

test('a duplicate can be deleted, and an asset with a history cannot', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset({ tag: 'LT-1' });
  const form = new AssetFormPage(page);
  const detail = new AssetDetailPage(page);
  await signInAs('manager', `assets/${id}`);

  await detail.more('Duplicate');
  await form.save();
  await expect(detail.heading('LT-2')).toBeVisible();
  await detail.more('Delete');
  await detail.answer('Delete');
  await expect(detail.heading('LT-1')).toBeVisible();
  expect((await company.admin.call(listAssets)).items).toMatchObject([{ tag: 'LT-1' }]);

  await detail.recordCondition('Fair');
  await expect(detail.events).toHaveCount(2);
  await detail.button('More actions').click();
  await expect(detail.dialog('More actions')).toContainText('dispose of it instead');
  await expect(detail.row('Delete')).toHaveCount(0);
});
