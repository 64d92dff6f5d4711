import { fileURLToPath } from 'node:url';
import { listAudits } from '@fam/domain/api/audits';
import { listTasks } from '@fam/domain/api/tasks';
import { REPORT_KINDS } from '@fam/domain/reports/registry';
import { createDemoServer } from '@fam/server/demo/demo-server';
import { clientOf } from '@fam/server/testing/client';
import { AppPage } from './support/app-page';
import { expectAccessibleAtAnyWidth } from './support/axe';
import { expect, test } from './support/fixtures';
import { screenPaths } from './support/screens';

/** The buttons that open a screen's sheets. Several in a row open one over another. */
const SHEETS: Record<string, (string | RegExp)[][]> = {
  audits: [['New audit', /^Locations: /]],
  'audits/:id': [['Scan or add'], [/^Condition and note/]],
  members: [['Invite'], [/Viewer/, 'Remove member']],
  settings: [['Close the books']],
};

test('every screen of the sample company passes axe, and fits 320 points', async ({ page }) => {
  test.slow();
  const demo = await createDemoServer('0', fileURLToPath(new URL('../dist/web', import.meta.url)), () => {});
  const url = await demo.listen();
  const admin = clientOf(url, 'demo-admin');
  const task = (await admin.call(listTasks)).items.find(({ usageUnit }) => usageUnit !== 'none');
  const audits = (await admin.call(listAudits)).items;
  const app = new AppPage(page);

  function addressesOf(path: string) {
    const id = { tasks: task.id, audits: audits[0].id }[path.split('/')[0]] ?? task.assetId;
    if (path === 'document') return ['reports/disposals'];
    if (path === 'asset-selection') return [`${path}?title=Poor&condition=poor`];
    if (path !== 'reports/:kind') return [path.replace(/:(id|assetId)\b/, id)];
    const query = { audit: `?auditId=${audits[1].id}`, 'asset-sheet': `?assetId=${id}` };
    return REPORT_KINDS.map((kind) => `reports/${kind}${query[kind] ?? ''}`);
  }
  async function check() {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.locator('[class*=animate-pulse]:visible')).toHaveCount(0);
    await expect.soft(app.text(/could not be loaded|^Not found$/), page.url()).toHaveCount(0, { timeout: 1 });
    await expectAccessibleAtAnyWidth(page);
  }
  // As the browser's history would, which spares each screen a start of the app.
  const visit = (address: string) =>
    page.evaluate((path) => {
      history.pushState(null, '', path);
      dispatchEvent(new PopStateEvent('popstate'));
      return new Promise(requestAnimationFrame);
    }, `/app/${address}`);

  try {
    await page.goto(url);
    await expect(app.heading('Try the demo')).toBeVisible();
    await check();
    await app.row('Administrator').click();
    await expect(page.getByRole('tab')).toHaveCount(5);
    const tabs = (await page.getByRole('tab').allInnerTexts()).map((text) => /[a-z]+/i.exec(text)![0]);
    const paths = [...tabs.map((tab) => tab.toLowerCase()), ...screenPaths()];
    expect(paths).toEqual(expect.arrayContaining([...Object.keys(SHEETS), 'reports/:kind']));

    for (const path of paths) {
      for (const address of addressesOf(path)) {
        await visit(address);
        if (path === 'document') {
          await app.button(/PDF/).click();
          await expect(page.locator('iframe')).toBeVisible();
        }
        await check();
      }
      for (const buttons of SHEETS[path] ?? []) {
        for (const name of buttons) await app.button(name).first().click();
        await check();
        for (let open = buttons.length - 1; open >= 0; open--) {
          await page.keyboard.press('Escape');
          await expect(page.getByRole('dialog')).toHaveCount(open);
        }
      }
    }
  } finally {
    await page.goto('about:blank');
    demo.app.server.closeAllConnections();
    await demo.close();
  }
});
