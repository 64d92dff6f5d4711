import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetListPage } from './pages/asset-list-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

// Salvage equals cost, so that the values do not depend on the day that the test runs.
const worth = (amount: string) => ({ cost: amount, salvageValue: amount });

test('the list: search, filters and order, with the count and total of what matches', async ({
  page,
  company,
  signInAs,
}) => {
  const shop = await company.addEntry('locations', { name: 'Shop', parentId: company.location.id });
  const depot = await company.addEntry('locations', { name: 'Depot' });
  await company.addAsset({ name: 'Café machine', ...worth('100') });
  await company.addAsset({
    name: 'Drill',
    serial: 'ZX-81',
    locationId: shop.id,
    condition: 'poor',
    ...worth('3000'),
  });
  await company.addAsset({ name: 'Van', locationId: depot.id, ...worth('200') });
  const list = new AssetListPage(page);
  await signInAs('viewer', 'assets');
  await expect(list.totals).toHaveText('3 assets · $3,300.00');
  await expect(list.asset('Drill')).toHaveText(/Drill.*A-0002.*\$3,000.00.*Plant › Shop.*Poor/);
  await expect(list.button('Add asset')).toHaveCount(0);

  await list.search('CAFE');
  await expect(list.rows).toHaveText([/Café/]);
  await list.search('zx-8');
  await expect(list.rows).toHaveText([/Drill/]);
  await list.search('crane');
  await list.button('Show all').click();

  await list.pick('Location', /^Plant$/);
  await list.pick('Sort', 'Highest cost');
  await expect(list.rows).toHaveText([/Drill/, /Café/]);
  await expect(list.totals).toHaveText('2 assets · $3,100.00');
  await list.button('Filters').click();
  await list.answer('Poor');
  await list.answer('Show 1 asset');
  await expect(list.rows).toHaveText([/Drill/]);
});

test('the list: rows do not wait for the totals, and only those near the view are drawn', async ({
  page,
  company,
  signInAs,
}) => {
  await Promise.all(Array.from({ length: 120 }, () => company.addAsset()));
  await page.route('**/assets/totals*', () => {});
  // A busy browser is never idle.
  await page.addInitScript('window.requestIdleCallback = () => 0');
  const list = new AssetListPage(page);
  await signInAs('viewer', 'assets');
  await expect(list.asset('A-0001')).toBeVisible();

  await list.scrollTo(list.asset('A-0120'));
  await expect(list.asset('A-0030')).toHaveCount(0);
});

test('the list: on a wide screen columns sort, an asset has its own address and Back keeps the search', async ({
  page,
  company,
  signInAs,
}) => {
  await company.addAsset({ name: 'Lathe, small', cost: '9000' });
  const large = await company.addAsset({ name: 'Lathe, large' });
  await company.addAsset({ name: 'Van' });
  const list = new AssetListPage(page);
  const detail = new AssetDetailPage(page);
  await page.setViewportSize({ width: 1280, height: 800 });
  await signInAs('manager', 'assets');

  await list.search('lathe');
  await list.button('Sort by name').click();
  await expect(list.rows).toHaveText([/large.*15 Jan 2024.*\$12,000.00/, /small/]);
  await list.open('large');
  await expect(page).toHaveURL(`/app/assets/${large.id}`);
  await expect(detail.events).toHaveCount(1);
  await expectAccessible(page);
  await page.goBack();
  await expect(list.rows).toHaveText([/large/, /small/]);

  await page.goto(`/app/asset-selection?title=At%20the%20start&asOf=2024-01-15&q=small`);
  await expect(list.totals).toHaveText('1 asset · $9,000.00 on 15 Jan 2024');
  await expect(list.rows).toHaveText([/\$9,000.00\$9,000.00/]);
  await page.goto(`/app/assets/${company.location.id}`);
  await expect(detail.heading('No such asset')).toBeVisible();
});
