import { execFileSync } from 'node:child_process';
import { type Page, test } from '@playwright/test';

/** Prints a document in Chromium and gives the text of each page, laid out as it is on paper. */
export async function printedPages(page: Page, html: string, name: string): Promise<string[]> {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const path = test.info().outputPath(`${name}.pdf`);
  await sheet.pdf({ path, preferCSSPageSize: true });
  await sheet.close();
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' })
    .split('\f')
    .slice(0, -1)
    .map((text) => text.normalize('NFKC').replace(/ +/g, ' '));
}

/** The text of each cell or figure that would reach past its box on paper. */
export async function clippedText(page: Page, html: string, widthMm: number): Promise<string[]> {
  const sheet = await page.context().newPage();
  await sheet.setViewportSize({ width: Math.round((widthMm / 25.4) * 96), height: 800 });
  await sheet.setContent(html);
  const clipped = await sheet.$$eval('td, th, dd', (boxes) =>
    boxes
      .filter(
        (box) => box.scrollWidth > box.clientWidth + 1 || box.getBoundingClientRect().right > innerWidth - 40,
      )
      .map((box) => box.textContent ?? ''),
  );
  await sheet.close();
  return clipped;
}
