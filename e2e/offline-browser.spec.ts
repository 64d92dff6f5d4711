import type { RequestListener } from 'node:http';
import { editAsset, listUsage } from '@fam/domain/api/assets';
import type { TestServer } from '@fam/server/testing/server';
import type { Page } from '@playwright/test';
import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetFormPage } from './pages/asset-form-page';
import { AssetListPage } from './pages/asset-list-page';
import { SyncPage } from './pages/sync-page';
import { expect, test } from './support/fixtures';

/** Has `standIn` answer in the server's place for a while. Unlike a route, this reaches the service worker too. */
async function inPlaceOf({ app }: TestServer, standIn: RequestListener, work: () => Promise<void>) {
  const [serve] = app.server.listeners('request') as RequestListener[];
  app.server.off('request', serve).on('request', standIn);
  await work().finally(() => app.server.off('request', standIn).on('request', serve));
}

const storesMention = (page: Page, text: string) =>
  page.evaluate(async (wanted) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const file of (folder as any).values())
      if ((await (await file.getFile()).text()).includes(wanted)) return true;
    return false;
  }, text);

test('a hanging server counts as offline, and a write made meanwhile is kept', async ({
  page,
  server,
  company,
  signInAs,
}) => {
  const [sync, list, detail] = [new SyncPage(page), new AssetListPage(page), new AssetDetailPage(page)];
  const { id } = await company.addAsset();
  await signInAs('manager', 'unsent');
  await sync.waitForCopy();

  await inPlaceOf(
    server,
    () => {},
    async () => {
      await list.open('Lathe');
      await sync.editAsset({ Name: 'Turret lathe' });
      await expect(sync.strip).toContainText('Offline · 1 change waiting');
      await expect(detail.name).toHaveText('Turret lathe');
    },
  );
  server.app.server.closeAllConnections();
  await expect(sync.strip).toBeHidden();
  expect((await company.readAsset(id)).name).toBe('Turret lathe');
});

test('a form stays open until its write is answered, so that a refusal is seen', async ({
  page,
  company,
  signInAs,
}) => {
  const [sync, form] = [new SyncPage(page), new AssetFormPage(page)];
  const [asset, other] = [await company.addAsset(), await company.addAsset()];
  await signInAs('manager', `assets/${asset.id}`);
  await page.route(`**/assets/${asset.id}`, async (route) => {
    if (route.request().method() === 'PATCH') {
      await sync.button('Back').click();
      await company.admin.call(editAsset, { params: { id: other.id }, body: { version: 1, tag: 'P-1' } });
    }
    await route.continue();
  });
  await sync.tryEdit({ Tag: 'P-1' });
  await expect(form.fieldError('Tag')).toContainText('already used');
  await expect(form.fieldError('Tag')).toBeVisible();
});

test("a second tab saves once though a reply is lost, and warns of the first tab's changes on signing out", async ({
  page,
  context,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset({ name: 'Zanzibar lathe', usageUnit: 'hours' });
  const one = new SyncPage(page);
  await signInAs('manager', 'unsent');
  await one.waitForCopy();
  const two = new AssetDetailPage(await context.newPage());
  await two.page.goto(`/app/assets/${id}`);
  await two.act('Log usage');
  await two.fill({ Reading: '120' });
  await two.page.route('**/usage', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await two.answer('Save reading');
  await expect(two.page.getByRole('alert')).toContainText('cannot be reached');
  await two.answer('Save reading');
  await expect(two.page.getByRole('dialog')).toBeHidden();
  expect((await company.manager.call(listUsage, { params: { id } })).items).toHaveLength(1);

  await one.goOffline();
  await new AssetListPage(page).open('Zanzibar');
  await one.editAsset({ Name: 'Zanzibar mill' });
  await expect(one.strip).toContainText('1 change waiting');
  await two.button('Back').click();
  await two.tab('More').click();
  await two.button('Sign out').click();
  await expect(two.text('1 change not sent yet')).toBeVisible();
  expect(await storesMention(page, 'Zanzibar')).toBe(true);
  await two.button('Delete and sign out').click();
  for (const tab of [one, two]) await expect(tab.field('E-mail')).toBeVisible();
  await expect.poll(() => storesMention(page, 'Zanzibar')).toBe(false);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a new release is offered, and starts on reloading', async ({ page, server, signInAs }) => {
    const sync = new SyncPage(page);
    await signInAs('viewer', 'assets');
    await sync.waitForInstall();
    const served = async (path: string) => (await fetch(server.url + path)).text();
    const release: Record<string, [type: string, text: string]> = {
      '/app/index.html': ['text/html', (await served('/app/')).replace('<body>', '<body id="next">')],
      '/app/sw.js': [
        'text/javascript',
        (await served('/app/sw.js')).replace('"index.html",revision:"', '$&next'),
      ],
    };

    await inPlaceOf(
      server,
      (request, response) => {
        const file = release[request.url!];
        if (!file) return server.app.routing(request, response);
        response.writeHead(200, { 'content-type': file[0] }).end(file[1]);
      },
      async () => {
        const offer = sync.button(/A new version is ready/);
        await expect(async () => {
          await page.evaluate(() => dispatchEvent(new Event('online')));
          await expect(offer).toBeVisible({ timeout: 2_000 });
        }).toPass();
        await offer.click();
        await expect(page.locator('#next')).toBeVisible();
        await expect(sync.heading('Assets')).toBeVisible();
        await expect(sync.strip).toBeHidden();
      },
    );
  });
});
