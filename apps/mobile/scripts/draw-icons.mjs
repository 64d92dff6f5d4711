// Draws the pictures in assets/ from the logo in theme.ts. Run it with tsx after changing the logo.
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { findChromium } from '../../../e2e/support/chromium.ts';
import { logoSvg } from '../theme.ts';

const PICTURES = {
  // The systems round an icon's corners themselves, and Android shows only its middle two thirds.
  icon: [1024, { radius: 0 }],
  'adaptive-icon': [1024, { ground: false, scale: 0.66 }],
  'notification-icon': [96, { ground: false, scale: 1.3 }],
  splash: [512, {}],
  favicon: [96, { scale: 1.15 }],
};

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, [size, options]] of Object.entries(PICTURES)) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;display:grid">${logoSvg(options)}`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
