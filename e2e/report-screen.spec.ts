import { storeLoading } from './pages/device-store';
import { ReportsPage } from './pages/reports-page';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { printedPages } from './support/pdf';
import { seedMany, seedYear } from './support/report-books';

test('a report steps through periods, and its PDF and CSV hold what the screen shows', async ({
  page,
  company,
  signInAs,
}) => {
  await seedYear(company);
  const reports = new ReportsPage(page);
  await signInAs('viewer', 'reports/roll-forward?from=2024-01-01&to=2024-12-31');
  await expect(reports.headline).toHaveText('$40,591.67');
  await reports.button('Next year').click();
  await expect(reports.headline).toHaveText('$24,121.05');
  await expect(reports.fact('Opening book value')).toContainText('$40,591.67');

  const csv = await reports.download('Save CSV');
  expect(csv.name).toBe('Roll-forward 2025-01-01 to 2025-12-31.csv');
  expect(csv.lines.map((line) => line.split(',').at(-1))).toEqual([
    'Closing book value',
    '5700.00',
    '18421.05',
  ]);

  await reports.button('Open PDF').click();
  await expect(reports.document).toContainText('$24,121.05');
  await expect(page.locator('iframe')).toHaveAttribute('sandbox', 'allow-same-origin allow-modals');
  await page.locator('iframe').evaluate((frame: HTMLIFrameElement) => {
    frame.contentWindow!.print = () => void (frame.dataset.printedAs = document.title);
  });
  await reports.button('Save as PDF').click();
  await expect(page.locator('iframe')).toHaveAttribute(
    'data-printed-as',
    'Roll-forward 2025-01-01 to 2025-12-31',
  );
  await reports.button('Close').click();

  await reports.choose('Quarter');
  await expect(reports.text('Q4 FY 2025')).toBeVisible();
  await reports.choose('Range');
  await reports.fill({ From: '2025-05-20', To: '2025-05-19' });
  await reports.answer('Show this range');
  await expect(reports.fieldError('To')).toHaveText('To cannot be before From.');
  await reports.fill({ To: '2025-05-31' });
  await reports.answer('Show this range');
  await expect(reports.headline).toHaveText('$33,850.00');
});

test('a desktop shows a table that pages on to its total and opens its assets', async ({
  page,
  company,
  signInAs,
}) => {
  await seedMany(company, 120);
  await page.setViewportSize({ width: 1280, height: 800 });
  const reports = new ReportsPage(page);
  await signInAs('auditor', 'reports/register');
  const rows = page.getByRole('table', { name: 'Rows' });
  await expect(page.getByRole('table', { name: 'Subtotals' }).getByRole('row').last()).toContainText(
    '12,000.00',
  );
  await expect(rows.getByRole('link')).toHaveCount(50);
  await expectAccessible(page);

  const [next, sums] = [reports.button('Next rows').last(), rows.getByRole('row', { name: /^(Subt|T)otal/ })];
  await next.click();
  await expect(sums).toContainText(['6,000.00']);
  await expect(reports.text('51–100').first()).toBeInViewport();
  await expect(rows.getByRole('link')).toHaveCount(50);
  await next.click();
  await expect(rows.getByRole('link')).toHaveCount(20);
  await expect(sums).toContainText(['6,000.00', '12,000.00']);
  await expect(next).toBeDisabled();
  await rows.getByRole('link', { name: 'N-0120' }).click();
  await expect(reports.text('Plot 120').first()).toBeVisible();
  await expect(page).toHaveURL(/\/app\/assets\/[\w-]+$/);

  await page.goBack();
  await page.getByRole('table', { name: 'Subtotals' }).getByRole('link', { name: 'Fields' }).click();
  await expect(reports.headline).toHaveText('$6,000.00');
});

test('past 5,000 rows the subtotals come as PDF and the rows as CSV', async ({ page, company, signInAs }) => {
  await seedMany(company, 5_000);
  await company.addAsset({ cost: '7', salvageValue: '7' });
  const reports = new ReportsPage(page);
  await signInAs('viewer', 'reports/register');
  await reports.button('Open PDF').click();
  expect((await reports.download('All rows as CSV')).lines).toHaveLength(5_002);
  await reports.answer('Subtotals as PDF');
  const [text, ...more] = await printedPages(page, await reports.documentHtml(), 'subtotals');
  expect(more).toEqual([]);
  expect(text).toContain('Fields 2,500 250,000.00');
  expect(text).toContain('Total 5,001 500,007.00');
  expect(text).toContain('a PDF lists at most 5,000 rows');
});

test('without a connection a file fails visibly and can be tried again', async ({
  page,
  context,
  company,
  signInAs,
}) => {
  await seedYear(company);
  const reports = new ReportsPage(page);
  const downloads: unknown[] = [];
  page.on('download', (download) => downloads.push(download));
  const store = storeLoading(page);
  await signInAs('viewer', 'reports/register?asOf=2025-12-31');
  await expect(reports.headline).toHaveText('$24,121.05');
  await store;
  await context.setOffline(true);

  await reports.button('Save CSV').click();
  await expect(reports.text(/cannot be reached/)).toBeVisible();
  await reports.button('Open PDF').click();
  await expect(reports.heading('This document could not be opened')).toBeVisible();
  await context.setOffline(false);
  await reports.button('Try again').click();
  await expect(reports.document).toContainText('$24,121.05');
  expect(downloads).toEqual([]);
});
