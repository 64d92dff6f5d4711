import { readFile } from 'node:fs/promises';
import { listAttachments } from '@fam/domain/api/attachments';
import { AssetListPage } from './pages/asset-list-page';
import { AttachmentsPage } from './pages/attachments-page';
import { storeLoading } from './pages/device-store';
import { expect, test } from './support/fixtures';

test('a photo is downsized, becomes the picture, and only its thumbnail reaches the list', async ({
  page,
  company,
  signInAs,
  openDevice,
}) => {
  const asset = await company.addAsset();
  await signInAs('technician', `assets/${asset.id}`);
  const app = new AttachmentsPage(page);
  await app.attach(
    'Choose photos',
    await app.photo('front.png', 2400, 1800),
    await app.photo('plate.png', 90, 120),
  );
  await expect(app.button('Open plate.jpg')).toBeVisible();
  await expect(app.picture).toHaveJSProperty('naturalWidth', 256);
  await expect(app.button('Add PDF')).toBeHidden();
  await expect(app.button('Remove front.jpg')).toBeHidden();
  await app.button('Open front.jpg').click();
  await expect(page.getByRole('img', { name: 'front.jpg' })).toHaveJSProperty('naturalWidth', 1600);

  const manager = new AttachmentsPage(await openDevice('manager', 'more'));
  const fetched: string[] = [];
  manager.page.on('request', (request) => fetched.push(request.url()));
  await manager.tab('Assets').click();
  await expect(manager.picture).toHaveJSProperty('naturalWidth', 256);
  await new AssetListPage(manager.page).open(asset.tag);
  await manager.button('Remove front.jpg').click();
  await manager.answer('Remove');
  // The old picture and the new one are both there for a moment.
  await expect
    .poll(() => manager.picture.evaluateAll((images: any[]) => images.map((image) => image.naturalWidth)))
    .toEqual([90]);
  expect(fetched.filter((url) => url.endsWith('/content'))).toEqual([]);
});

test('a photo taken offline shows at once, and is sent on reconnecting', async ({
  page,
  company,
  signInAs,
}) => {
  const asset = await company.addAsset();
  const store = storeLoading(page);
  await signInAs('technician', `assets/${asset.id}`);
  const app = new AttachmentsPage(page);
  await expect(app.section).toContainText('None yet');
  await store;
  await page.context().setOffline(true);
  await app.attach('Take its picture', await app.photo('leak.png', 400, 300));
  await expect(app.button('Open leak.jpg')).toContainText('Pending sync');
  await expect(app.picture).toHaveJSProperty('naturalWidth', 256);

  await page.context().setOffline(false);
  await expect(app.section).not.toContainText('Pending sync');
  const { items } = await company.admin.call(listAttachments, { params: asset });
  expect(items).toMatchObject([{ name: 'leak.jpg', contentType: 'image/jpeg' }]);
});

test('a PDF comes back as it went in, and a file that only claims to be one is refused', async ({
  page,
  company,
  signInAs,
}) => {
  const asset = await company.addAsset();
  await signInAs('manager', `assets/${asset.id}`);
  const app = new AttachmentsPage(page);
  const file = (name: string, buffer: Buffer) => ({ name, mimeType: 'application/pdf', buffer });
  await app.attach('Add PDF', file('notes.pdf', Buffer.from('Plain text')));
  await expect(app.section.getByRole('alert')).toContainText(
    'notes.pdf is not a JPEG, PNG, WebP or PDF file',
  );
  await app.attach('Add PDF', file('scan.pdf', Buffer.alloc(11 * 1024 * 1024)));
  await expect(app.section.getByRole('alert')).toContainText('scan.pdf is 11 MB, and the limit is 10 MB.');

  const manual = await page.pdf();
  await app.attach('Add PDF', file('Manual.pdf', manual));
  await app.row('Manual.pdf').click();
  const download = page.waitForEvent('download');
  await app.button('Download').click();
  expect((await download).suggestedFilename()).toBe('Manual.pdf');
  expect((await readFile(await (await download).path())).equals(manual)).toBe(true);
});
