import { listUsage } from '@fam/domain/api/assets';
import { listAssets } from '@fam/domain/api/register';
import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetFormPage } from './pages/asset-form-page';
import { AssetListPage } from './pages/asset-list-page';
import { SyncPage } from './pages/sync-page';
import { expect, test } from './support/fixtures';

test('acceptance check 9: an edit in airplane mode is marked, and reaches the server on reconnecting', async ({
  page,
  company,
  signInAs,
}) => {
  const [sync, list, detail] = [new SyncPage(page), new AssetListPage(page), new AssetDetailPage(page)];
  const { id } = await company.addAsset();
  await signInAs('manager', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();

  await list.open('Lathe');
  await sync.editAsset({ Name: 'Turret lathe' });
  await expect(detail.name).toHaveText('Turret lathe');
  await expect(detail.hero).toContainText('Pending sync');
  await expect(sync.strip).toContainText('Offline · 1 change waiting');
  await sync.button('Back').click();
  await expect(list.asset('Turret lathe')).toContainText('Pending sync');
  expect((await company.readAsset(id)).name).toBe('Lathe');

  await sync.reconnectAndSend();
  await expect(list.asset('Turret lathe')).not.toContainText('Pending sync');
  expect((await company.readAsset(id)).name).toBe('Turret lathe');
});

test('three offline edits of one asset all land', async ({ page, company, signInAs }) => {
  const [sync, list, detail] = [new SyncPage(page), new AssetListPage(page), new AssetDetailPage(page)];
  const { id } = await company.addAsset();
  await signInAs('manager', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();

  await list.open('Lathe');
  await sync.editAsset({ Name: 'First' });
  await sync.editAsset({ 'Serial number': 'SN-2' });
  await sync.editAsset({ Name: 'Third' });
  await expect(sync.strip).toContainText('3 changes waiting');
  await sync.reconnectAndSend();
  await expect(detail.name).toHaveText('Third');
  expect(await company.readAsset(id)).toMatchObject({ name: 'Third', serial: 'SN-2', version: 4 });
});

test('an asset is created, then edited, offline', async ({ page, company, signInAs }) => {
  const [sync, list, detail] = [new SyncPage(page), new AssetListPage(page), new AssetDetailPage(page)];
  const form = new AssetFormPage(page);
  const taken = await company.addAsset();
  await signInAs('manager', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();

  await list.add();
  await form.place();
  await form.fill({ Tag: taken.tag, Name: 'Press', Cost: '500' });
  await form.save();
  await expect(form.fieldError('Tag')).toContainText('already used');
  await form.fill({ Tag: 'P-1' });
  await form.save();
  await expect(detail.bookValue).toHaveText('$500.00');
  await sync.editAsset({ Name: 'Hydraulic press' });
  await expect(detail.name).toHaveText('Hydraulic press');

  await sync.reconnectAndSend();
  await expect(detail.events).toHaveCount(2);
  expect((await company.manager.call(listAssets, { query: { tag: 'P-1' } })).items).toMatchObject([
    { name: 'Hydraulic press', version: 2 },
  ]);
});

test('a second tab works online, keeps its text offline, and takes over the outbox when the first closes', async ({
  page,
  context,
  company,
  signInAs,
}) => {
  const [first, second] = [
    await company.addAsset({ name: 'Anvil' }),
    await company.addAsset({ name: 'Bench' }),
  ];
  const one = new SyncPage(page);
  await signInAs('manager', 'unsent');
  await one.waitForCopy();
  const two = new SyncPage(await context.newPage());
  await two.page.goto(`/app/assets/${second.id}`);
  await two.editAsset({ Name: 'Online from the second tab' });
  await expect(new AssetDetailPage(two.page).name).toHaveText('Online from the second tab');

  await one.goOffline();
  await new AssetListPage(page).open('Anvil');
  await one.editAsset({ Name: 'Queued in the first tab' });
  await expect(one.strip).toContainText('1 change waiting');
  await two.tryEdit({ Name: 'Typed in the second tab' });
  await expect(two.page.getByRole('alert')).toContainText('Another tab holds the offline copy');

  // With no service worker here, SQLite itself can be fetched only online.
  await context.route('**/assets/*', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await one.goOnline();
  await page.close();
  await expect(two.strip).toContainText('1 change waiting');
  await new AssetFormPage(two.page).save();
  await expect(two.strip).toContainText('2 changes waiting');
  await context.unrouteAll();
  await expect(two.strip).toBeHidden({ timeout: 40_000 });
  expect((await company.readAsset(first.id)).name).toBe('Queued in the first tab');
  expect((await company.readAsset(second.id)).name).toBe('Typed in the second tab');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app reloads offline, finds an asset never opened, and keeps a full outbox', async ({
    page,
    company,
    signInAs,
  }) => {
    const [sync, list, detail] = [new SyncPage(page), new AssetListPage(page), new AssetDetailPage(page)];
    for (let n = 0; n < 55; n++) await company.addAsset();
    const { id } = await company.addAsset({ tag: 'Z-9', name: 'Fräse', usageUnit: 'hours' });
    await signInAs('manager', 'unsent');
    await sync.waitForCopy();
    await sync.waitForInstall();
    await sync.goOffline();

    await page.reload();
    await expect(list.totals).toContainText('56 assets');
    await list.search('frase');
    await expect(list.rows).toHaveCount(1);
    await list.open('Z-9');
    await sync.editAsset({ Name: 'Mill' });
    await detail.logUsage('120');
    await detail.recordCondition('Poor');
    await expect(sync.strip).toContainText('3 changes waiting');

    await page.reload();
    await expect(sync.strip).toContainText('Offline · 3 changes waiting');
    await expect(detail.name).toHaveText('Mill');
    await expect(detail.lastReading).toContainText('120');
    await expect(detail.condition).toContainText('Poor');
    await sync.reconnectAndSend();
    expect(await company.readAsset(id)).toMatchObject({ name: 'Mill', condition: 'poor' });
    expect((await company.manager.call(listUsage, { params: { id } })).items).toHaveLength(1);
  });
});
