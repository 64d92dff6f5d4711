import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetListPage } from './pages/asset-list-page';
import { SyncPage } from './pages/sync-page';
import { CHROMIUM_FLAGS, findChromium } from './support/chromium';
import { expect, test } from './support/fixtures';

// Chromium reads this file each time the camera opens, and one JPEG is a film of one frame.
const CAMERA_FILM = join(tmpdir(), `fam-camera-${process.pid}.mjpeg`);

test.describe.configure({ mode: 'default' });
test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      ...CHROMIUM_FLAGS,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${CAMERA_FILM}`,
    ],
  },
});
test.afterAll(() => rmSync(CAMERA_FILM, { force: true }));

const labelsOn = (page: Page) => page.frameLocator('iframe').locator('.label');

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the camera reads a label that the app made and opens the asset, with no connection', async ({
    page,
    company,
    signInAs,
  }) => {
    const asset = await company.addAsset({ tag: 'Köln/007 <b>', name: 'Bench drill' });
    await company.addAsset({ name: 'Lathe' });
    await page.setViewportSize({ width: 880, height: 600 });
    await page.context().grantPermissions(['camera']);
    await signInAs('technician', 'unsent');
    const sync = new SyncPage(page);
    await sync.waitForCopy();
    const [list, detail] = [new AssetListPage(page), new AssetDetailPage(page)];
    await list.search('drill');
    await expect(list.rows).toHaveCount(1);
    await list.button('Print labels').click();
    await expect(labelsOn(page)).toHaveText([/Köln\/007 <b>\s+Bench drill\s+Acme Works/]);
    await page.screenshot({
      path: CAMERA_FILM,
      type: 'jpeg',
      clip: { x: 0, y: 60, width: 480, height: 360 },
    });
    await list.button('Close').click();

    await sync.waitForInstall();
    await sync.goOffline();
    await list.button('Scan a tag').click();
    await expect(detail.name).toHaveText(asset.name);
  });
});

test('labels fill pages of 24', async ({ page, company, signInAs }) => {
  for (let count = 0; count < 25; count++) await company.addAsset();
  await signInAs('viewer', 'assets');
  await new AssetListPage(page).button('Print labels').click();
  await expect(labelsOn(page)).toHaveCount(25);

  const sheet = await page.context().newPage();
  await sheet.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(2);
});

test('without the camera a tag is typed, and an unknown one offers to add it', async ({
  page,
  company,
  signInAs,
}) => {
  const asset = await company.addAsset({ tag: 'PUMP-7', name: 'Sump pump' });
  await page.context().grantPermissions([]);
  await signInAs('manager', 'scan');
  const app = new AssetDetailPage(page);
  const type = async (tag: string) => {
    await app.field('Or type the tag').fill(tag);
    await page.keyboard.press('Enter');
  };
  await expect(app.text('The camera is not allowed')).toBeVisible();
  await type('https://example.com/a-long-address-on-some-other-sticker');
  await expect(app.text('That code is not a tag')).toBeVisible();
  await type('pump-7');
  await expect(app.name).toHaveText(asset.name);

  await page.goto('/app/scan');
  await type('PUMP-8');
  await expect(app.text('No asset has the tag PUMP-8')).toBeVisible();
  await app.button('Add this asset').click();
  await expect(app.field('Tag')).toHaveValue('PUMP-8');
});
