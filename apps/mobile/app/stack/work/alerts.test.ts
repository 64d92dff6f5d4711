import { createAsset, logUsage } from '@fam/domain/api/assets';
import { createPlan, stopPlan } from '@fam/domain/api/plans';
import { getReferences } from '@fam/domain/api/references';
import { completeTask, listTasks } from '@fam/domain/api/tasks';
import { addDays, dayIn } from '@fam/domain/day';
import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { navigationRef } from '@/app/navigation';
import { call } from '@/lib/api/call';
import { refreshReads } from '@/lib/api/query-client';
import { newId } from '@/lib/ids';
import { forgetSession, useSessionStore } from '@/lib/session';
import { submit } from '@/lib/sync/submit';
import { goTo, openApp, openAppAs, press, type } from '@/testing/app';

const phone = jest.mocked(Notifications) as any;
const permission = (status: string) => ({
  status,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
});

/** What the phone holds, by identifier. An alert for "at once" is shown, not held. */
const scheduled = new Map<string, any>();
let shown: any[];

beforeEach(() => {
  jest.clearAllMocks();
  scheduled.clear();
  shown = [];
  phone.getPermissionsAsync.mockResolvedValue(permission('granted'));
  phone.getAllScheduledNotificationsAsync.mockImplementation(async () => [...scheduled.values()]);
  phone.cancelScheduledNotificationAsync.mockImplementation(async (id) => scheduled.delete(id));
  phone.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduled.clear());
  phone.scheduleNotificationAsync.mockImplementation(async (request) =>
    request.trigger.date ? scheduled.set(request.identifier, request) : shown.push(request),
  );
});

const membership = () => useSessionStore.getState().membership;
const inDays = (days: number) => addDays(dayIn(membership().organization.timeZone, new Date()), days);
const nineOn = (day: string) => ({
  type: 'date',
  date: new Date(`${day}T09:00`).getTime(),
  channelId: 'tasks',
});
const held = (title: string) => [...scheduled.values()].filter(({ content }) => content.title === title);
const tapOn = (taskId: string) => ({ notification: { request: { content: { data: { taskId } } } } });

/** Tests share one server, so each works on an asset of its own, under a title of its own. */
async function newAsset() {
  const { categories, locations, departments } = await call(getReferences, {});
  const tag = newId().slice(-12);
  const place = {
    categoryId: categories[0].id,
    locationId: locations[0].id,
    departmentId: departments[0].id,
  };
  const fields = {
    name: 'Pump',
    purchaseDate: '2024-01-15',
    cost: '900',
    usefulLifeMonths: 60,
    usageUnit: 'hours',
  };
  const asset = await call(createAsset, { body: { tag, ...place, ...fields } });
  return { asset, title: `Grease ${tag}` };
}

const addPlan = (asset, title, fields) =>
  call(createPlan, {
    body: { assetId: asset.id, title, assigneeId: membership().id, nextDue: inDays(0), ...fields },
  });

test('acceptance check 4: completing a 30-day task today sets alerts at 09:00 in 27 and 30 days', async () => {
  await openAppAs('manager');
  const { asset, title } = await newAsset();
  goTo('PlanForm', { assetId: asset.id });
  await type('Title', title);
  await type('Interval', '30');
  await type('Lead days', '3');
  await press('Save plan');
  await screen.findByText('Plan saved');

  const [first] = (await call(listTasks, { query: { assetId: asset.id } })).items;
  goTo('Task', { id: first.id });
  await press('Complete task');

  await waitFor(() =>
    expect(held(title).map(({ trigger }) => trigger)).toEqual([nineOn(inDays(27)), nineOn(inDays(30))]),
  );
  const [next] = (await call(listTasks, { query: { assetId: asset.id } })).items;
  expect(held(title).map(({ content }) => content)).toMatchObject([
    { body: `Due in 3 days: ${asset.tag} Pump`, data: { taskId: next.id } },
    { body: `Due today: ${asset.tag} Pump`, data: { taskId: next.id } },
  ]);
  expect(phone.setNotificationChannelAsync.mock.calls.length > 0).toBe(Platform.OS === 'android');
});

test('acceptance check 11: with permission denied nothing is scheduled, and Tasks shows the banner and badges', async () => {
  phone.getPermissionsAsync.mockResolvedValue(permission('undetermined'));
  phone.requestPermissionsAsync.mockImplementationOnce(async () => {
    phone.getPermissionsAsync.mockResolvedValue(permission('denied'));
    return permission('denied');
  });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openAppAs('technician');
  goTo('Tabs', { screen: 'Tasks' });

  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
  expect(await screen.findByText('4 days overdue')).toBeOnTheScreen();
  expect(await screen.findByTestId('tasks-badge')).toHaveTextContent(/^[1-9]/);
  expect(phone.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(phone.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a sync sets and cancels only the alerts that changed, and signing out cancels them all', async () => {
  await openAppAs('manager');
  const { asset, title } = await newAsset();
  const plan = await addPlan(asset, title, { intervalDays: 7, nextDue: inDays(5), leadDays: 2 });
  await refreshReads();
  await waitFor(() => expect(held(title)).toHaveLength(2));

  await call(stopPlan, { params: plan, body: {} });
  await refreshReads();
  await waitFor(() => expect(held(title)).toEqual([]));
  const posted = phone.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
  expect(posted).toEqual([...new Set(posted)]);

  expect(scheduled.size).toBeGreaterThan(0);
  forgetSession();
  await waitFor(() => expect(scheduled.size).toBe(0));
  expect(phone.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a reading that reaches the threshold alerts at once, and only once', async () => {
  await openAppAs('manager');
  const { asset, title } = await newAsset();
  const plan = await addPlan(asset, title, { intervalUsage: 250 });
  await call(completeTask, { params: { id: plan.taskId }, body: {} });
  const announced = () => shown.filter(({ content }) => content.title === title);

  await submit(logUsage, { params: asset, body: { id: newId(), date: inDays(0), reading: 250 } });
  await waitFor(() => expect(announced()).toHaveLength(1));
  expect(announced()[0].content.body).toBe(`Due now, at 250 hours: ${asset.tag} Pump`);

  await addPlan(asset, `${title} again`, { intervalDays: 7, nextDue: inDays(2) });
  await refreshReads();
  await waitFor(() => expect(held(`${title} again`)).toHaveLength(1));
  expect(announced()).toHaveLength(1);
});

test('tapping an alert opens its task, also when the tap starts the app', async () => {
  await openAppAs('technician');
  const [first, second] = (await call(listTasks, {})).items;
  const [[tap]] = phone.addNotificationResponseReceivedListener.mock.calls;
  tap(tapOn(first.id));
  await screen.findByText('Complete task');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Task', params: { id: first.id } });

  screen.unmount();
  phone.getLastNotificationResponse.mockReturnValueOnce(tapOn(second.id));
  openApp();
  await screen.findByText('Complete task');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Task', params: { id: second.id } });
});
