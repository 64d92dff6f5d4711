import { getAudit, openAudit } from '@fam/domain/api/audits';
import { createPlan } from '@fam/domain/api/plans';
import { listTasks, serviceHistory } from '@fam/domain/api/tasks';
import { AuditPage } from './pages/audit-page';
import { SyncPage } from './pages/sync-page';
import { TasksPage } from './pages/tasks-page';
import { expect, test } from './support/fixtures';

test('offline, a technician completes a task never opened before, and it lands once', async ({
  page,
  company,
  signInAs,
}) => {
  const [sync, tasks] = [new SyncPage(page), new TasksPage(page)];
  const { id: assetId } = await company.addAsset();
  const plan = { assetId, title: 'Change the oil', intervalDays: 30, nextDue: '2025-01-01' };
  await company.manager.call(createPlan, { body: { ...plan, assigneeId: company.technician.member.id } });
  await signInAs('technician', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();

  await tasks.tab('Tasks').click();
  await tasks.task('Change the oil').click();
  await tasks.complete({ Cost: '40' });
  await expect(tasks.group('later')).toBeVisible();
  await expect(tasks.task('Change the oil')).toContainText('Pending sync');

  // The first reply is lost on its way back, so the completion is sent twice.
  await page.route('**/complete', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await sync.reconnectAndSend();
  expect((await company.manager.call(serviceHistory, { params: { id: assetId } })).items).toMatchObject([
    { cost: '40.00' },
  ]);
  expect((await company.manager.call(listTasks)).items).toHaveLength(1);
  await expect(tasks.tasks).toHaveCount(1);
});

test('offline, an auditor marks line 120 of an audit, and it lands once', async ({
  page,
  server,
  company,
  signInAs,
}) => {
  const [sync, session] = [new SyncPage(page), new AuditPage(page)];
  await Promise.all(Array.from({ length: 125 }, () => company.addAsset()));
  const audit = await company.auditor.call(openAudit, {
    body: { name: 'Spring count', locationIds: [company.location.id] },
  });
  await signInAs('auditor', 'unsent');
  await sync.waitForCopy();
  await sync.goOffline();

  await session.tab('Audits').click();
  await session.text('Spring count').click();
  await expect(session.button('Close audit')).toBeDisabled();
  await session.line('A-0001').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await session.line('A-0120').count()).toBe(1);
  }).toPass({ intervals: [50] });
  await session.box('Found', 'A-0120').click();
  await expect(session.box('Found', 'A-0120')).toBeChecked();
  await expect(session.line('A-0120')).toContainText('Pending sync');

  await sync.reconnectAndSend();
  await expect(session.box('Found', 'A-0120')).toBeChecked();
  expect((await company.auditor.call(getAudit, { params: audit })).counts).toMatchObject({
    found: 1,
    unchecked: 124,
  });
  const marks = server.db
    .selectFrom('events')
    .select('subject')
    .where('orgId', '=', company.org.id)
    .where('type', '=', 'audit.marked');
  expect(await marks.execute()).toEqual([{ subject: 'A-0120' }]);
});
