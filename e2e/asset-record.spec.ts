import { logUsage, recordCondition } from '@fam/domain/api/assets';
import { closeAudit, openAudit } from '@fam/domain/api/audits';
import { approveDisposal, requestDisposal } from '@fam/domain/api/disposals';
import { AssetDetailPage } from './pages/asset-detail-page';
import { AssetListPage } from './pages/asset-list-page';
import { storeLoading } from './pages/device-store';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const ACTIONS = [
  'Log usage',
  'Schedule maintenance',
  'Schedule service',
  'Transfer',
  'Scrap/Dispose',
  'Edit',
];

test("book value: it moves on at the organization's midnight, offline too", async ({
  page,
  context,
  server,
  signInAs,
}) => {
  const lateEvening = new Date('2025-01-14T23:00:00-05:00');
  server.setClock(lateEvening);
  const company = await server.company({ timeZone: 'America/New_York' });
  await company.addAsset();
  const list = new AssetListPage(page);
  const detail = new AssetDetailPage(page);
  await page.clock.install({ time: lateEvening });
  const store = storeLoading(page);
  await signInAs(company.viewer, 'assets');
  await expect(list.totals).toHaveText('1 asset · $10,166.67');
  await list.open('Lathe');
  await expect(detail.bookValue).toHaveText('$10,166.67');

  await store;
  await context.setOffline(true);
  server.setClock('2025-01-15T00:01:00-05:00');
  await page.clock.fastForward('01:01:00');
  await expect(detail.bookValue).toHaveText('$10,000.00');
  await page.goBack();
  await expect(list.asset('Lathe')).toContainText('$10,000.00');
  await context.setOffline(false);
  await expect(list.totals).toHaveText('1 asset · $10,000.00');
});

test('book value: any date, the schedule, and a revision that leaves the past alone', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset();
  const detail = new AssetDetailPage(page);
  const valueOn = async (day: string, value: string) => {
    await detail.fill({ 'Value on': day });
    await expect(detail.part('value-on-day')).toHaveText(value);
  };
  const scheduleRow = (period: string) =>
    detail.part('schedule').getByRole('row', { name: new RegExp(`^${period}`) });
  await signInAs('manager', `assets/${id}`);

  await valueOn('2026-01-15', '$8,000.00');
  await page.getByRole('slider', { name: /^Book value/ }).press('ArrowLeft');
  await expect(detail.field('Value on')).toHaveValue('2025-12-15');
  await detail.toggle('Depreciation schedule');
  await expect(scheduleRow('2024')).toHaveText('2024$1,833.33$10,166.67');

  await detail.act('Revise value');
  await detail.fill({
    'Effective date': '2025-12-31',
    'Book value on that date': '8,000',
    Reason: 'Flood damage',
  });
  await expect(detail.part('value-change')).toContainText('$8,166.67 → $8,000.00');
  await expectAccessible(page);
  await detail.answer('Save revision');
  await expect(detail.part('revision')).toContainText('Flood damage');
  await valueOn('2025-12-30', '$8,166.67');
  await valueOn('2026-01-15', '$7,837.84');
  await expect(scheduleRow('2025')).toHaveText('2025$2,000.00$166.67$8,000.00');
  await expect(scheduleRow('Total')).toHaveText('Total$9,833.33$166.67$2,000.00');
  await page.getByRole('radio', { name: 'By month' }).click();
  await expect(scheduleRow('Jan')).toContainText('$162.1');

  await detail.act('Withdraw');
  await detail.answer('Withdraw');
  await expect(detail.part('value-on-day')).toHaveText('$8,000.00');
  await expect(detail.events).toHaveText([/Withdrew/, /Revised/, /Registered/]);
});

test('usage: gains, the average, a lower reading refused and a mistake voided', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset();
  const detail = new AssetDetailPage(page);
  await signInAs('manager', `assets/${id}`);

  await detail.act('Log usage');
  await page.getByRole('radio', { name: 'hours' }).click();
  await detail.fill({ Reading: '1000', Date: '2024-03-01' });
  await detail.answer('Save reading');
  await expect(detail.lastReading).toContainText('1,000 hours');
  await detail.logUsage('2200.5', { Date: '2025-03-01' });
  await expect(detail.readings.first()).toContainText('+1,200.5');
  await expect(detail.fact('Average a month')).toContainText('100.1 hours');
  await expect(page.getByRole('slider', { name: /^Readings/ })).toBeVisible();

  await detail.logUsage('1250');
  await expect(detail.fieldError('Reading')).toContainText('lower than the last one, 2,200.5 hours');
  await detail.answer('Close');
  await detail.answer('Discard');
  await detail.act('Void');
  await detail.fill({ Reason: 'Read the wrong meter' });
  await detail.answer('Void reading');
  await expect(detail.lastReading).toContainText('1,000 hours');
  await detail.logUsage('1250');
  await expect(detail.readings).toHaveText([/1,250 hours\+250/, /Voided.*wrong meter/, /1,000 hours/]);
  await expectAccessible(page);
});

test('condition: two taps record it, and its history says who and from where', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset({ condition: 'new' });
  await company.manager.send('PATCH', `/assets/${id}`, { version: 1, condition: 'good' });
  const detail = new AssetDetailPage(page);
  await signInAs('technician', `assets/${id}`);

  await detail.recordCondition('Fair');
  await expect(detail.condition).toContainText('Fair');
  await detail.recordCondition('Poor', 'Spindle knocks');
  await detail.toggle('Condition history');
  await expect(detail.part('condition-entry')).toHaveText([
    /Checked.*technician@.*Spindle knocks.*Poor/,
    /Checked.*technician@.*Fair/,
    /Set in an edit.*manager@.*Good/,
    /When registered.*admin@.*New/,
  ]);
  for (const action of ACTIONS)
    await expect(detail.button(action)).toHaveCount(['Log usage', 'Transfer'].includes(action) ? 1 : 0);
});

test('a long timeline and usage log page through to their first entries', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset({ usageUnit: 'km' });
  for (let reading = 1; reading <= 52; reading++)
    await company.technician.call(logUsage, { params: { id }, body: { date: '2025-01-01', reading } });
  await company.technician.call(recordCondition, { params: { id }, body: { condition: 'fair' } });
  const detail = new AssetDetailPage(page);
  await signInAs('viewer', `assets/${id}`);
  await expect(detail.events.first()).toContainText('Good → Fair');

  await detail.act('View all: Timeline');
  await detail.scrollTo(detail.text('Registered', true));
  await page.goBack();
  await detail.act('View all: Usage');
  await detail.scrollTo(detail.text('1 km', true));
  await expect(detail.readings.nth(-2)).toContainText('2 km+1');
});

test('a missing asset is flagged, and a disposed one keeps its value and offers no change', async ({
  page,
  company,
  signInAs,
}) => {
  const { id } = await company.addAsset();
  const audit = await company.auditor.call(openAudit, {
    body: { name: 'Year end', locationIds: [company.location.id] },
  });
  await company.auditor.call(closeAudit, { params: { id: audit.id }, body: {} });
  const detail = new AssetDetailPage(page);
  await signInAs('admin', `assets/${id}`);
  await expect(detail.text(/^Missing since/)).toBeVisible();
  for (const action of ACTIONS) await expect(detail.button(action)).toBeVisible();

  const { version } = await company.readAsset(id);
  const disposal = await company.manager.call(requestDisposal, {
    body: { assetId: id, version, method: 'sale', date: '2025-05-20', recoveredAmount: '9000' },
  });
  await company.admin.call(approveDisposal, { params: { id: disposal.id }, body: {} });
  await page.reload();
  await expect(detail.hero).toContainText('Book value at disposal$9,333.33');
  for (const action of [...ACTIONS, 'Revise value', 'Edit asset'])
    await expect(detail.button(action)).toHaveCount(0);
  await page.goto(`/app/asset-form?id=${id}`);
  await expect(detail.text('its record is read-only')).toBeVisible();
});
