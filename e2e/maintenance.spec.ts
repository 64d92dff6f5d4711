import { logUsage } from '@fam/domain/api/assets';
import { createPlan } from '@fam/domain/api/plans';
import { createProvider } from '@fam/domain/api/references';
import { completeTask, getTask, listTasks, serviceHistory } from '@fam/domain/api/tasks';
import { addDays, dayIn, formatDay } from '@fam/domain/day';
import type { Company } from '@fam/server/testing/company';
import { AssetDetailPage } from './pages/asset-detail-page';
import { SyncPage } from './pages/sync-page';
import { TasksPage } from './pages/tasks-page';
import { expect, test } from './support/fixtures';

const inDays = (days: number) => addDays(dayIn('UTC', new Date()), days);

async function addPlan(company: Company, title: string, dueIn: number, fields = {}) {
  const asset = await company.addAsset();
  const body = { assetId: asset.id, title, intervalDays: 30, nextDue: inDays(dueIn), ...fields };
  return company.manager.call(createPlan, { body });
}

test('acceptance check 4: completing a 30-day task today opens the next, with an alert 3 days before it', async ({
  page,
  company,
  signInAs,
}) => {
  const [app, detail] = [new TasksPage(page), new AssetDetailPage(page)];
  await signInAs('manager', `assets/${(await company.addAsset()).id}`);
  await detail.act('Schedule maintenance');
  await app.fill({ Title: 'Change oil', 'Lead days': '3' });
  await app.button('Save plan').click();
  await expect(app.fieldError('Interval')).toHaveText('Interval is required.');
  await app.fill({ Interval: '30' });
  await app.button('Save plan').click();

  await expect(app.task('Change oil')).toContainText('Due today');
  await app.task('Change oil').click();
  await app.select('Condition after', 'Fair');
  await app.complete({ 'Work notes': 'Filter was clogged.', Cost: '1,080.5' });

  await expect(app.tasks).toHaveCount(1);
  await expect(app.task('Change oil')).toContainText(`Due ${formatDay(inDays(30))}`);
  await expect(app.task('Change oil')).toContainText(`Alert ${formatDay(inDays(27), 'D MMM')}`);
  await expect(app.workDone).toContainText(/Change oil\$1,080\.50.*Filter was clogged\./);
  await expect(detail.condition).toContainText('Fair');
});

test('acceptance check 5: a technician is shown only their own tasks', async ({
  page,
  company,
  signInAs,
}) => {
  const colleague = await company.addMember('technician', 'colleague');
  await addPlan(company, 'Mine, soon', 2, { assigneeId: company.technician.member.id });
  await addPlan(company, 'Mine, later', 20, { assigneeId: company.technician.member.id });
  await addPlan(company, "A colleague's", -1, { assigneeId: colleague.member.id });
  await addPlan(company, "Nobody's", 0);

  const app = new TasksPage(page);
  await signInAs('technician');
  await app.tab('Tasks').click();
  await expect(app.tasks).toHaveText([/Mine, soon/, /Mine, later/]);
  await expect(app.group('thisWeek')).toHaveText('Due this week1');
  await expect(app.group('later')).toHaveText('Later1');
  await expect(app.tabBadge).toHaveCount(0);
  await app.task('Mine, soon').click();
  await expect(app.button('Complete task')).toBeVisible();
  await expect(app.button('Stop plan')).toHaveCount(0);
});

// A browser cannot schedule alerts, whatever its permission. The phones' denial is tested under jest-expo.
test('acceptance check 11: without notification permission Tasks shows the banner, and overdue tasks carry badges', async ({
  page,
  company,
  signInAs,
}) => {
  await addPlan(company, 'Inspect hoist', -11);
  await addPlan(company, 'Replace filters', -1);
  await addPlan(company, 'Run under load', 6);

  const app = new TasksPage(page);
  await signInAs('manager', 'tasks');
  expect(await page.evaluate(() => Notification.permission)).not.toBe('granted');
  await expect(app.text('Alerts are off')).toBeVisible();
  await expect(app.tasks).toHaveText([/11 days overdue/, /1 day overdue/, /Due in 6 days/]);
  await expect(app.group('overdue')).toHaveText('Overdue2');
  await expect(app.tabBadge).toHaveText('2');
});

test('a service order is scheduled by a manager, then started and completed by its technician', async ({
  page,
  company,
  signInAs,
  openDevice,
}) => {
  const asset = await company.addAsset();
  await company.admin.call(createProvider, { body: { name: 'Fixit' } });
  const [office, detail] = [new TasksPage(page), new AssetDetailPage(page)];
  await signInAs('manager', `assets/${asset.id}`);
  await detail.act('Schedule service');
  await office.fill({ Description: 'Overhaul spindle', 'Estimated cost': '500' });
  await office.pick('Provider', 'Fixit');
  await office.pick('Assignee', company.technician.email);
  await office.button('Save order').click();
  await expect(office.task('Overhaul spindle')).toContainText('Fixit');

  const field = new TasksPage(await openDevice('technician', 'tasks'));
  await field.task('Overhaul spindle').click();
  await field.button('Start service').click();
  await expect(field.summary).toContainText('In progress');
  await expect.poll(async () => (await company.readAsset(asset.id)).status).toBe('in_service');
  await field.complete();
  await expect(field.fieldError('Actual cost')).toHaveText('Actual cost is required.');
  await field.complete({ 'Actual cost': '612.40' });
  await expect(field.heading('No open tasks')).toBeVisible();
  await expect.poll(async () => (await company.readAsset(asset.id)).status).toBe('active');

  await page.reload();
  await expect(office.workDone).toContainText(/Overhaul spindle\$612\.40.*Fixit/);
});

test('a usage plan waits under Later, falls due when its interval is shortened, and can be stopped', async ({
  page,
  company,
  signInAs,
}) => {
  const { manager } = company;
  const asset = await company.addAsset({ usageUnit: 'hours' });
  const read = (reading: number) =>
    manager.call(logUsage, { params: asset, body: { date: inDays(0), reading } });
  await read(1000);
  const plan = await addPlan(company, 'Service', 0, {
    assetId: asset.id,
    intervalDays: null,
    intervalUsage: 250,
  });
  await manager.call(completeTask, { params: { id: plan.taskId }, body: {} });
  await read(1200);

  const app = new TasksPage(page);
  await signInAs('manager', 'tasks');
  await expect(app.group('later')).toBeVisible();
  await app.task('Due at 1,250 hours').click();
  await app.button('Edit plan').click();
  await app.fill({ Interval: '200' });
  await app.button('Save plan').click();
  await expect(app.summary).toContainText(/Due today.*Every 200 hours/);
  await app.button('Stop plan').click();
  await app.answer('Stop plan');
  await expect(app.heading('No open tasks')).toBeVisible();
});

test('notes stay in view when someone else completes the task first', async ({ page, company, signInAs }) => {
  const params = { id: (await addPlan(company, 'Change oil', 0)).taskId };
  const app = new TasksPage(page);
  await signInAs('manager', `tasks/${params.id}`);
  await app.fill({ 'Work notes': 'Seal is weeping.' });
  await company.admin.call(completeTask, { params, body: { notes: 'Done.' } });
  await app.complete();

  await expect(app.text('This task has ended in the meantime')).toBeVisible();
  await expect(app.fact('Completed by')).toContainText(company.admin.email);
  await expect(app.field('Work notes')).toHaveValue('Seal is weeping.');
  expect((await company.admin.call(getTask, { params })).notes).toBe('Done.');
});

test('offline, a technician completes a task never opened before, and it lands once', async ({
  page,
  company,
  signInAs,
}) => {
  const { assetId } = await addPlan(company, 'Inspect hoist', -2, {
    assigneeId: company.technician.member.id,
  });
  const [app, sync] = [new TasksPage(page), new SyncPage(page)];
  await signInAs('technician', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();
  await expect(app.tabBadge).toHaveText('1');
  await app.tab('Tasks').click();
  await app.task('Inspect hoist').click();
  await app.complete({ Cost: '40', 'Completion date': inDays(-1) });
  const next = new RegExp(`Due ${formatDay(inDays(29))}`);
  await expect(app.tasks).toHaveText([next]);
  await expect(app.tasks).toContainText('Pending sync');
  await expect(app.tabBadge).toHaveCount(0);

  await sync.reconnectAndSend();
  await expect(app.tasks).not.toContainText('Pending sync');
  await expect(app.tasks).toHaveText([next]);
  const { manager } = company;
  expect((await manager.call(serviceHistory, { params: { id: assetId } })).items).toMatchObject([
    { cost: '40.00', endedOn: inDays(-1) },
  ]);
  expect((await manager.call(listTasks)).items).toMatchObject([{ dueDate: inDays(29) }]);
});
