import { getReferences } from '@fam/domain/api/references';
import { dayIn } from '@fam/domain/day';
import { AssetListPage } from './pages/asset-list-page';
import { ListsPage } from './pages/lists-page';
import { expect, test } from './support/fixtures';

test('the location tree totals each branch, follows a move, and opens its assets', async ({
  page,
  company,
  signInAs,
}) => {
  const hall = await company.addEntry('locations', { name: 'Hall', parentId: company.location.id });
  const purchaseDate = dayIn('UTC', new Date());
  await company.addAsset({ purchaseDate, name: 'Gate' });
  await company.addAsset({ purchaseDate, name: 'Press', cost: '3000', locationId: hall.id });
  await signInAs('admin', 'locations');
  const app = new ListsPage(page);
  await expect(app.location('Plant')).toContainText('$15,000.002 assets');
  await app.button('Hide the locations in Plant').click();
  await expect(app.location('Hall')).toBeHidden();
  await app.button('Show the locations in Plant').click();

  await app.button('Add location').click();
  await app.fill({ Name: 'plant' });
  await app.answer('Add location');
  await expect(app.fieldError('Name')).toHaveText('There is already a location named Plant.');
  await app.fill({ Name: 'Depot' });
  await app.answer('Add location');
  await expect(app.location('Depot')).toContainText('0 assets');

  await app.edit('Hall');
  await app.pick('Inside', 'Depot');
  await app.answer('Save');
  await expect(app.location('Depot')).toContainText('$3,000.001 asset');
  await expect(app.location('Plant')).toContainText('$12,000.001 asset');
  await app.row('Depot').click();
  await expect(new AssetListPage(page).rows).toHaveText([/Press/]);
});

test('an unused entry is deleted, and one in use is archived and can be restored', async ({
  page,
  company,
  signInAs,
}) => {
  await company.addAsset();
  await company.addEntry('departments', { name: 'Spare' });
  await signInAs('admin', 'departments');
  const app = new ListsPage(page);
  await app.remove('department', 'Spare');
  await expect(app.text('Spare was deleted.')).toBeVisible();
  await app.remove('department', 'Production');
  await expect(app.text('Production was archived.')).toBeVisible();
  await expect(app.row('Production')).toBeHidden();

  await app.show('Archived');
  await app.edit('Production');
  await app.answer('Restore department');
  await expect(app.text('Production was restored.')).toBeVisible();
  expect((await company.admin.call(getReferences)).departments).toMatchObject([
    { name: 'Production', archived: false },
  ]);
});

test("a provider's services are typed as a list, and an edit keeps the rest", async ({
  page,
  company,
  signInAs,
}) => {
  await signInAs('admin', 'providers');
  const app = new ListsPage(page);
  await app.button('Add first provider').click();
  await app.fill({ Name: 'Liftwell', Contact: 'Dana', 'Services offered': 'Forklifts, Load tests,' });
  await app.answer('Add provider');
  await app.edit('Liftwell');
  await app.fill({ 'Services offered': 'Forklifts' });
  await app.answer('Save');
  await expect
    .poll(async () => (await company.admin.call(getReferences)).providers)
    .toMatchObject([{ name: 'Liftwell', contact: 'Dana', services: ['Forklifts'] }]);
});

test('an admin adds a category from inside the asset form, and its life fills in', async ({
  page,
  signInAs,
}) => {
  await signInAs('admin', 'asset-form');
  const app = new ListsPage(page);
  await app.button(/^Category: /).click();
  await app.field('Search or add').fill('Vans');
  await app.answer('Add “Vans”');
  await app.fill({ 'Default useful life': '84' });
  await app.answer('Add category');
  await expect(app.button('Category: Vans')).toBeVisible();
  await expect(app.field('Useful life')).toHaveValue('84');
});
