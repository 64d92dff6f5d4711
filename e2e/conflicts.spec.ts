import { editAsset } from '@fam/domain/api/assets';
import { listAssets } from '@fam/domain/api/register';
import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetFormPage } from './pages/asset-form-page';
import { AssetListPage } from './pages/asset-list-page';
import { SyncPage } from './pages/sync-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

test("in a conflict between two users the server's copy wins, and the chosen fields are re-applied", async ({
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
  await sync.editAsset({ Name: 'My name', 'Serial number': 'MINE-1' });
  await company.admin.call(editAsset, {
    params: { id },
    body: { version: 1, name: 'Their name', serial: 'THEIRS-1', notes: 'Their note' },
  });

  await sync.goOnline();
  await expect(sync.strip).toContainText('1 change needs your attention');
  await expect(detail.name).toHaveText('Their name');
  await expect(detail.hero).toContainText('Not saved');
  await sync.strip.click();
  await expect(sync.side('Name', 'Theirs')).toContainText('Their name');
  await expect(sync.side('Name', 'Mine')).toContainText('My name');
  await expect(sync.changes).toContainText('Their note');
  await expectAccessible(page);

  await sync.side('Serial number', 'Theirs').click();
  await sync.button('Re-apply').click();
  await expect(sync.heading('Everything is sent')).toBeVisible();
  expect(await company.readAsset(id)).toMatchObject({
    name: 'My name',
    serial: 'THEIRS-1',
    notes: 'Their note',
  });
});

test('a conflict that is met while the form is open is settled there', async ({
  page,
  company,
  signInAs,
}) => {
  const [sync, detail, form] = [new SyncPage(page), new AssetDetailPage(page), new AssetFormPage(page)];
  const { id } = await company.addAsset();
  await signInAs('manager', `assets/${id}`);
  await detail.act('Edit');
  await form.fill({ Name: 'My name' });
  await company.admin.call(editAsset, {
    params: { id },
    body: { version: 1, name: 'Their name', notes: 'Their note' },
  });
  await form.save();
  await expect(sync.side('Name', 'Theirs')).toContainText('Their name');
  await sync.button('Re-apply').click();
  await expect(detail.name).toHaveText('My name');
  expect(await company.readAsset(id)).toMatchObject({ name: 'My name', notes: 'Their note' });
});

test('a tag taken meanwhile waits in the list, holds back only its own asset, and is fixed there', async ({
  page,
  company,
  signInAs,
}) => {
  const [sync, list, form] = [new SyncPage(page), new AssetListPage(page), new AssetFormPage(page)];
  await signInAs('manager', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();
  await list.add();
  await form.place();
  await form.fill({ Tag: 'P-1', Name: 'Press', Cost: '500' });
  await form.save();
  await sync.editAsset({ Name: 'Hydraulic press' });
  await company.addAsset({ tag: 'p-1' });

  await sync.goOnline();
  await expect(sync.strip).toContainText('needs your attention');
  await sync.strip.click();
  await expect(sync.changes).toContainText([/Refused.*already used.*\$500/, /On hold/]);
  await sync.button('Fix').click();
  await expect(sync.fieldError('Tag')).toContainText('already used');
  await sync.fill({ Tag: 'P-2' });
  await sync.answer('Send again');
  await expect(sync.heading('Everything is sent')).toBeVisible();
  expect((await company.manager.call(listAssets, { query: { tag: 'P-2' } })).items).toMatchObject([
    { name: 'Hydraulic press', cost: '500.00' },
  ]);
});
