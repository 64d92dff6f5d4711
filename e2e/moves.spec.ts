import { listDisposals, requestDisposal } from '@fam/domain/api/disposals';
import { requestTransfer } from '@fam/domain/api/transfers';
import { addMonths, dayIn } from '@fam/domain/day';
import { AssetListPage } from './pages/asset-list-page';
import { storeLoading } from './pages/device-store';
import { RequestsPage } from './pages/requests-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const today = () => dayIn('UTC', new Date());

test('acceptance check 6: an approved transfer moves the asset, and the timeline names both users', async ({
  page,
  company,
  signInAs,
  openDevice,
}) => {
  const asset = await company.addAsset();
  await company.addEntry('locations', { name: 'Yard', parentId: company.location.id });
  await signInAs('technician', `assets/${asset.id}`);
  const technician = new RequestsPage(page);
  await technician.act('Transfer');
  await technician.fill({ Reason: 'Needed outside' });
  await technician.button('Request transfer').click();
  await expect(technician.fieldError('To location')).toContainText('changes nothing');
  await technician.pick('To location', 'Plant › Yard');
  await technician.button('Request transfer').click();
  await expect(technician.requests).toContainText('Transfer waiting for approval');
  await expect(technician.verdict('Approve', asset.tag)).toBeHidden();

  const manager = new RequestsPage(await openDevice('manager', `assets/${asset.id}`));
  await expect(manager.place).not.toContainText('Yard');
  await manager.verdict('Approve', asset.tag).click();
  await expect(manager.place).toContainText('Yard');
  await expect(manager.requests).toBeHidden();
  await expect(manager.stays).toHaveText([/Plant › Yard.*Production · Since/, /Plant.*15 Jan 2024 to/]);
  await expect(manager.events.filter({ hasText: 'Approved the transfer' })).toContainText(
    company.manager.email,
  );
  await expect(manager.events.filter({ hasText: 'Requested a transfer' })).toContainText(
    company.technician.email,
  );
});

test('acceptance check 7: scrapping needs a compliance reference, and leaves a read-only asset with its loss', async ({
  page,
  company,
  signInAs,
  openDevice,
}) => {
  const asset = await company.addAsset({ purchaseDate: addMonths(today(), -12) });
  await signInAs('manager', `assets/${asset.id}`);
  const manager = new RequestsPage(page);
  await manager.act('Scrap/Dispose');
  await manager.select('Method', 'Scrap');
  await manager.button('Request disposal').click();
  await expect(manager.fieldError('Compliance reference')).toContainText('required for scrap');
  expect((await company.admin.call(listDisposals)).items).toEqual([]);
  await manager.fill({ 'Compliance reference': 'COD-2041' });
  await manager.button('Request disposal').click();
  await expect(manager.requests).toContainText('another manager or administrator must approve');
  await expect(manager.verdict('Approve', asset.tag)).toBeDisabled();

  const admin = new RequestsPage(await openDevice('admin', 'approvals'));
  await admin.verdict('Approve', asset.tag).click();
  await admin.answer('Approve disposal');
  await expect(admin.heading('Nothing is waiting')).toBeVisible();
  await admin.show('Approved');
  await admin.row(`Disposal of ${asset.tag}`).click();
  await expect(admin.hero).toContainText('Disposed');
  const summary = admin.part('disposal');
  await expect(summary).toContainText('COD-2041');
  await expect(summary.getByTestId('fact-Value at disposal')).toContainText('$10,000.00');
  await expect(summary.getByTestId('fact-Gain or loss')).toContainText('-$10,000.00');
  await expect(admin.part('attachments')).toBeVisible();
  for (const action of ['Edit asset', 'Transfer', 'Scrap/Dispose', 'Log usage', 'Take photo'])
    await expect(admin.button(action)).toBeHidden();

  await company.addAsset();
  await page.goto('/app/assets');
  await expect(new AssetListPage(page).totals).toContainText('1 held · ');
});

test('Approvals lists both kinds, decides nothing offline, and keeps a rejection', async ({
  page,
  company,
  signInAs,
}) => {
  const [moved, sold] = [await company.addAsset(), await company.addAsset()];
  const sales = await company.addEntry('departments', { name: 'Sales' });
  await company.technician.call(requestTransfer, {
    body: { assetId: moved.id, version: 1, toDeptId: sales.id, reason: 'Showroom', effectiveDate: today() },
  });
  await company.admin.call(requestDisposal, {
    body: { assetId: sold.id, version: 1, method: 'sale', date: '2025-05-20', recoveredAmount: '9500' },
  });
  const store = storeLoading(page);
  await signInAs('manager', 'approvals');
  const app = new RequestsPage(page);
  await expect(app.requests).toHaveText([/Disposal of A-0002.*\+\$166\.67/, /Transfer of A-0001.*Sales/]);
  await expectAccessible(page);

  await store;
  await page.context().setOffline(true);
  await expect(app.text('Approving needs a connection.')).toBeVisible();
  await expect(app.verdict('Approve', moved.tag)).toBeDisabled();
  await page.context().setOffline(false);
  await app.verdict('Reject', moved.tag).click();
  await expect(app.requests).toHaveCount(1);
  await app.show('Rejected');
  await expect(app.requests).toContainText(`Rejected by ${company.manager.email}`);
  expect(await company.readAsset(moved.id)).toMatchObject({
    status: 'active',
    departmentId: company.department.id,
  });
});
