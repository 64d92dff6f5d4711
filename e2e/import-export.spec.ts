import { readFile } from 'node:fs/promises';
import { approveDisposal, requestDisposal } from '@fam/domain/api/disposals';
import { listAssets } from '@fam/domain/api/register';
import { approveTransfer, requestTransfer } from '@fam/domain/api/transfers';
import { ImportPage, sampleFile } from './pages/import-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

test.beforeEach(({ signInAs }) => signInAs('admin', 'import-export'));

test('acceptance check 10: a 10-row file with 2 invalid rows creates 8 assets and lists the 2 by row', async ({
  page,
  company,
}) => {
  const app = new ImportPage(page);
  await app.choose(sampleFile('ten-rows-two-bad.csv'));
  await expect(app.totalCost).toContainText('$81,850.49');
  await expect(app.fact('New locations')).toContainText('Depot, Head office');
  await expectAccessible(page);
  await app.button('Import 8 assets, skip 2 rows').click();

  await expect(app.text('8 assets created')).toBeVisible();
  await expect(app.rowErrors).toHaveText([
    /Row 5, column “Cost”.*not a number/,
    /Row 8, column “Tag”.*repeats row 4/,
  ]);
  expect((await company.admin.call(listAssets)).items).toHaveLength(8);
  await app.button('View assets').click();
  await expect(app.text('Forklift')).toBeVisible();
});

test('dates that fit both orders wait for a choice', async ({ page, company }) => {
  const app = new ImportPage(page);
  await company.addAsset({ tag: 'a-2' });
  await app.choose(sampleFile('ambiguous-dates.csv'));
  await expect(app.text('could be 3 April 2024 or 4 March 2024')).toBeVisible();
  await expect(app.button('Import')).toBeDisabled();
  await app.choice('Month first').click();
  await expect(app.firstAssets).toContainText('4 Mar 2024');
  await app.choice('Day first').click();
  await expect(app.firstAssets).toContainText('3 Apr 2024');
  await app.choice('1 row skipped').click();
  await expect(app.rowErrors).toHaveText([/Row 3.*already in the register/]);
  await app.button('Import 1 asset, skip 1 row').click();
  await expect(app.text('1 asset created')).toBeVisible();
  expect((await company.admin.call(listAssets)).items[0]).toMatchObject({
    tag: 'A-1',
    purchaseDate: '2024-04-03',
  });
});

test('a file that is not UTF-8 names the encoding, and reads once one is chosen', async ({ page }) => {
  const app = new ImportPage(page);
  await app.choose(sampleFile('windows-1252.csv'));
  await expect(app.text('text encoding is not UTF-8')).toBeVisible();
  await app.select('Text encoding', 'Western European (Windows-1252)');
  await expect(app.firstAssets).toContainText('K-1 · Fräse');
  await expect(app.totalCost).toContainText('$99,234.56');
  await expect(app.choice('Comma')).toBeChecked();
});

test('columns can be remapped, and a field can take one value for the whole file', async ({ page }) => {
  const app = new ImportPage(page);
  const buffer = Buffer.from(
    'Name,Purchase date,Cost,Paid\nSaw,2024-01-15,1.00,900.00\nVan,2024-01-15,2.00,100.00',
  );
  await app.choose({ name: 'ledger.csv', mimeType: 'text/csv', buffer });
  await app.button('Set tag').click();
  await app.fill({ 'Number the rows from': 'FA-0009' });
  await app.answer('Apply');
  await app.mapping('usefulLifeMonths').click();
  await app.fill({ 'Value for the whole file': '120' });
  await app.answer('Apply');
  await app.mapping('cost').click();
  await app.select('Column', 'D: Paid');
  await app.answer('Apply');
  await expect(app.totalCost).toContainText('$1,000.00');
  await app.button('Back').click();
  await app.answer('Keep editing');
  await expect(app.firstAssets).toContainText(/FA-0010 · Van.*120 months/);
});

test('assets, disposals and transfers download as CSV', async ({ page, company }) => {
  const app = new ImportPage(page);
  const { admin, manager } = company;
  const [sold, moved] = [await company.addAsset({ name: '=SUM(A1)' }), await company.addAsset()];
  const depot = await company.addEntry('locations', { name: 'Depot' });
  const sale = { assetId: sold.id, version: 1, method: 'sale', date: '2025-05-20', recoveredAmount: '9000' };
  const move = {
    assetId: moved.id,
    version: 1,
    toLocationId: depot.id,
    reason: 'Space',
    effectiveDate: '2024-06-01',
  };
  await admin.call(approveDisposal, {
    params: await manager.call(requestDisposal, { body: sale }),
    body: {},
  });
  await admin.call(approveTransfer, {
    params: await manager.call(requestTransfer, { body: move }),
    body: {},
  });

  async function exported(kind: string) {
    const download = page.waitForEvent('download');
    await app.button(`Export ${kind} as CSV`).click();
    expect((await download).suggestedFilename()).toMatch(new RegExp(`^${kind}-.*\\.csv$`));
    return readFile(await (await download).path(), 'utf8');
  }
  expect(await exported('assets')).toMatch(
    /^\ufeffTag,Name,.*\r\nA-0001,'=SUM\(A1\),Machinery,Plant,Production,Disposed,/,
  );
  expect(await exported('disposals')).toMatch(/A-0001.*,-333\.33/);
  expect(await exported('transfers')).toMatch(/A-0002.*Depot/);
});
