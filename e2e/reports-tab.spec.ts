import { editOrganization } from '@fam/domain/api/organizations';
import { AssetListPage } from './pages/asset-list-page';
import { ReportsPage } from './pages/reports-page';
import { SyncPage } from './pages/sync-page';
import { expect, test } from './support/fixtures';
import { printedPages } from './support/pdf';
import { seedWork, seedYear } from './support/report-books';

test('an empty organization is told what will appear, and how', async ({ page, signInAs }) => {
  const reports = new ReportsPage(page);
  await signInAs('admin', 'reports');
  await expect(reports.heading('Nothing to report yet')).toBeVisible();
  await reports.button('Add an asset').click();
  await expect(reports.field('Tag')).toBeVisible();
});

test('the date and scope govern every figure, and each opens records that add up to it', async ({
  page,
  company,
  signInAs,
}) => {
  await seedYear(company);
  const [reports, assets] = [new ReportsPage(page), new AssetListPage(page)];
  await signInAs('viewer', 'reports');
  await reports.asOf('2025-12-31');

  await expect(reports.indicator('Book value')).toContainText('$24,121.05−40.6% vs Dec ’24');
  await expect(reports.indicator('Total cost')).toContainText('$59,600.00−9.1% vs Dec ’24');
  await expect(reports.trendValue).toHaveText('$24,121.05');

  await reports.indicator('Assets').click();
  await expect(assets.totals).toContainText('3 assets · $24,121.05');
  await reports.back();

  // C-1 moved to the depot in January, which does not rewrite December.
  await reports.choose('Location');
  await reports
    .section('byLocation')
    .getByRole('button', { name: /^Plant \$5,700\.00 2 assets/ })
    .click();
  await expect(assets.totals).toContainText('2 assets · $5,700.00');
  await expect(assets.rows).toContainText(['$5,100.00', '$600.00']);
  await reports.back();

  await reports.row('Reaching end of life within 12 months').click();
  await expect(assets.rows).toHaveText([/C-1/]);
  await reports.back();

  await reports.pick('Category', 'Vehicles');
  await expect(reports.indicator('Book value')).toContainText('$18,421.05');
  await expect(reports.trendValue).toHaveText('$18,421.05');
  await expect(reports.section('attention').getByText('None')).toHaveCount(3);
  await reports.openReport('Roll-forward');
  await expect(reports.text('FY 2025', true)).toBeVisible();
  await expect(reports.headline).toHaveText('$18,421.05');
});

for (const width of [390, 1280])
  test(`the date and scope outlast other tabs and a reload, ${width} pt wide`, async ({
    page,
    company,
    signInAs,
  }) => {
    await seedYear(company);
    const reports = new ReportsPage(page);
    await page.setViewportSize({ width, height: 844 });
    await signInAs('viewer', 'reports?asOf=2025-02-30');
    await expect(reports.heading('This link cannot be shown')).toBeVisible();
    await reports.button('Show today’s figures').click();
    await reports.asOf('2025-12-31');
    await reports.pick('Category', 'Vehicles');
    for (const name of ['Assets', 'Reports']) await reports.tab(name).click();
    await expect(page).toHaveURL(/reports\?asOf=2025-12-31&categoryId=[\w-]+$/);
    await page.reload();
    await expect(reports.indicator('Book value')).toContainText('$18,421.05');
  });

test('the task and audit indicators open their records for a viewer', async ({ page, company, signInAs }) => {
  await seedWork(company, await seedYear(company));
  const reports = new ReportsPage(page);
  await signInAs('viewer', 'reports');

  for (const [indicator, figure, record] of [
    ['Overdue tasks', '1', 'D-1'],
    ['Maintenance', '$150.25', 'B-1'],
    ['Audit found-rate', '50%', 'Depot count'],
  ]) {
    await reports.indicator(indicator).getByText(figure, { exact: true }).click();
    await expect(reports.headline).toHaveText(figure);
    await reports.row(record).click();
    if (record !== 'Depot count') await reports.back();
  }
  await reports.button('Open audit').click();
  await expect(reports.heading('Audit report')).toBeVisible();
  await expect(reports.row('C-1')).toBeVisible();
});

test('the trend gives a month’s figures by keyboard, by pointer and as a table, and labels a future date', async ({
  page,
  company,
  signInAs,
}) => {
  await seedYear(company);
  const reports = new ReportsPage(page);
  await signInAs('manager', 'reports');
  await reports.asOf('2025-06-30');
  await expect(reports.fact('Adjustments')).toContainText('$6,375.00');

  await reports.chart.press('ArrowLeft');
  await expect(reports.chart).toHaveAttribute('aria-valuetext', /^31 May 2025: book value/);
  await expect(reports.fact('Disposals')).toContainText('$9,333.33');

  // The date labels and the pointer are placed by the app, and the line by the chart library: they must agree.
  const label = (await reports.section('trend').getByText('Dec ’24').boundingBox())!;
  const middle = label.x + label.width / 2;
  await page.mouse.move(middle, label.y - 60);
  await expect(reports.trendValue).toHaveText('$40,591.67');
  const dot = (await page.getByTestId(/line-dot.solid0/).boundingBox())!;
  expect(Math.abs(dot.x + dot.width / 2 - middle)).toBeLessThan(1.5);

  await reports.choose('All');
  await expect(reports.chart).toHaveAccessibleName(/from \$50,000\.00 on 31 Mar 2020/);
  await reports.button('Table: Book value trend').click();
  await expect(reports.row('31 Dec 2025')).toContainText('$24,121.05');

  await reports.asOf('2099-01-01');
  await expect(page.getByRole('status').filter({ hasText: 'Projection' })).toBeVisible();
  await expect(reports.indicator('Book value')).toContainText('$5,000.00');
});

test('a month is closed from the tab, and its pack ties out', async ({ page, company, signInAs }) => {
  await seedYear(company);
  await company.admin.call(editOrganization, {
    params: { id: company.org.id },
    body: { closedThrough: '2025-04-30' },
  });
  const reports = new ReportsPage(page);
  await signInAs('admin', 'reports');
  await reports.asOf('2025-05-31');
  await expect(reports.section('month-end')).toContainText('May 2025');
  await reports.button('Close books').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Close (the )?books/ })
    .click();
  await expect(reports.section('month-end')).toContainText('Closed');

  await reports.button('Month-end pack').click();
  await expect(reports.button('Save as PDF')).toBeVisible();
  const pages = await printedPages(page, await reports.documentHtml(), 'pack');
  const titles = ['Roll-forward', 'Depreciation', 'Additions', 'Disposals', 'Transfers', 'Asset register'];
  expect(pages).toEqual(titles.map((title) => expect.stringMatching(new RegExp(`Acme Works[^]*${title}`))));
  for (const closing of [pages[0], pages[5]]) expect(closing).toContain('$33,850.00');
});

test('offline, the last figures stay, marked with their time', async ({
  page,
  context,
  company,
  signInAs,
}) => {
  await seedYear(company);
  const reports = new ReportsPage(page);
  await signInAs('manager', 'unsent');
  await new SyncPage(page).waitForCopy();
  await reports.tab('Reports').click();
  await expect(reports.indicator('Total cost')).toContainText('$59,600.00');
  await expect(reports.section('byCategory')).toContainText('Vehicles');
  await context.setOffline(true);
  await expect(reports.text(/^Saved on this device \d/)).toBeVisible();
  await expect(reports.indicator('Total cost')).toContainText('$59,600.00');

  await reports.asOf('2024-12-31');
  await expect(reports.heading('The figures could not be loaded')).toBeVisible();
  await context.setOffline(false);
  await expect(reports.indicator('Book value')).toContainText('$40,591.67');
});
