import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The narrowest window that must work, which is also a 640-point one at 200%, and a desktop. */
const VIEWS = [
  { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
  { colorScheme: 'light', viewport: { width: 320, height: 640 } },
] as const;

async function seriousFindings(page: Page) {
  // Loading axe takes longer than a scan, so a page that has it keeps it.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .disableRules('region')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`),
    );
}

/** Text and controls that reach past the window's sides, where no sideways scrolling brings them back. */
const cutOff = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], button, input, select, textarea')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        if (!element.checkVisibility({ visibilityProperty: true })) return false;
        for (let parent = element.parentElement; parent; parent = parent.parentElement)
          if (getComputedStyle(parent).overflowX === 'auto') return false;
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => `cut off: ${element.ariaLabel ?? element.textContent}`),
  );

async function scan(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  expect.soft(await seriousFindings(page), `${colorScheme} ${page.url()}`).toEqual([]);
}

/** Scans what is on screen, in light and in dark, and fails on anything serious. */
export async function expectAccessible(page: Page) {
  for (const { colorScheme } of VIEWS) await scan(page, colorScheme);
}

/** The same in both layouts, with nothing cut off. It leaves the window narrow. */
export async function expectAccessibleAtAnyWidth(page: Page) {
  for (const { colorScheme, viewport } of VIEWS) {
    await page.setViewportSize(viewport);
    await scan(page, colorScheme);
    await expect
      .configure({ soft: true })
      .poll(() => cutOff(page), { message: page.url(), timeout: 2000 })
      .toEqual([]);
  }
}
