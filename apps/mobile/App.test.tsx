import { listAudits } from '@fam/domain/api/audits';
import { listAssets } from '@fam/domain/api/register';
import { listTasks } from '@fam/domain/api/tasks';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { Alert, AppState, Platform } from 'react-native';
import { navigationRef } from '@/app/navigation';
import { SCREENS } from '@/app/stack/all-screens';
import { TABS } from '@/app/tabs/tab-list';
import { LOCK_AFTER_MS } from '@/hooks/useAppLock';
import { call } from '@/lib/api/call';
import { queryClient } from '@/lib/api/query-client';
import { usePreferences } from '@/lib/preferences';
import { useSessionStore } from '@/lib/session';
import { DEMO_URL, goTo, openApp, openAppAs, press, pressLabelled, signInAs, type } from '@/testing/app';
import { FONTS } from '@/theme';

const settled = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));
afterEach(() => usePreferences.setState({ theme: 'system', appLock: false }));

test('a new phone is given its server, then signs in', async () => {
  openApp();
  await type('Server address', 'http://assets.example.com');
  await press('Connect');
  await screen.findByText(/not encrypted/);
  await type('Server address', DEMO_URL);
  await press('Connect');
  await press('Field technician');

  await screen.findByText('More');
  expect(screen.queryByText('Reports')).toBeNull();
  expect(useSessionStore.getState()).toMatchObject({ serverUrl: DEMO_URL, token: 'demo-technician' });
  await settled();
});

test('every tab and screen renders with the data of the sample company', async () => {
  await openAppAs('admin');
  const [asset] = (await call(listAssets, { query: { status: 'active', sort: '-cost' } })).items;
  const [task] = (await call(listTasks, {})).items;
  const [audit] = (await call(listAudits, {})).items;
  const params = {
    Task: { id: task.id },
    AuditSession: { id: audit.id },
    AssetSelection: { title: 'Poor condition', condition: 'poor' },
    Report: { kind: 'register' },
  };
  const visit = async (name: string, open: () => void) => {
    open();
    await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));
    await settled();
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    expect([name, screen.queryByText('This could not be loaded')]).toEqual([name, null]);
  };

  for (const [name] of SCREENS.filter(([name]) => name !== 'DocumentViewer')) {
    await visit(name, () => goTo(name, params[name] ?? { id: asset.id, assetId: asset.id }));
    await visit('Assets', () => navigationRef.goBack());
  }
  for (const { name } of TABS) await visit(name, () => goTo('Tabs', { screen: name }));
});

test("class names become the theme's colours and fonts, and follow the switch", async () => {
  await openAppAs('viewer');
  await press('More');
  const name = () => screen.getAllByText('Fixed Assets')[0];
  await screen.findByText('Sign out');
  expect(name()).toHaveStyle({ fontFamily: FONTS.black, fontSize: 20, color: 'rgba(17, 27, 33, 1)' });
  await press('Dark');
  await waitFor(() => expect(name()).toHaveStyle({ color: 'rgba(237, 237, 237, 1)' }));
});

test("a sheet asks before losing text, and takes a date from the system's calendar", async () => {
  const alert = jest.spyOn(Alert, 'alert');
  await openAppAs('admin');
  goTo('Members');
  await pressLabelled('Invite');
  await type('E-mail', `${Platform.OS}@example.com`);
  await pressLabelled('Close');
  expect(alert).toHaveBeenCalledWith(
    'Discard your changes?',
    expect.anything(),
    expect.anything(),
    expect.anything(),
  );
  await press('Send invitation');
  await screen.findByText(`${Platform.OS}@example.com`);
  expect(alert).toHaveBeenCalledTimes(1);

  goTo('AssetForm');
  await pressLabelled(/^Purchase date: /);
  fireEvent(
    await waitFor(() => screen.UNSAFE_getByType('DateTimePicker')),
    'valueChange',
    {},
    new Date(2024, 1, 29, 23, 59),
  );
  if (Platform.OS === 'ios') await press('Done');
  await screen.findByLabelText('Purchase date: 29 Feb 2024');
});

test('the app lock asks on launch and after a minute away, and hides the register meanwhile', async () => {
  const prompt = jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });
  const listening = jest.mocked(AppState.addEventListener);
  const become = (state: string) =>
    act(() => listening.mock.calls.forEach(([, listener]) => listener(state)));
  await signInAs('viewer');
  listening.mockClear();
  usePreferences.setState({ appLock: true });
  openApp();
  await waitFor(() => expect(prompt).toHaveBeenCalledTimes(1));
  expect(screen.queryByText('More')).toBeNull();

  prompt.mockResolvedValueOnce({ success: true });
  await press('Unlock');
  await screen.findByText('More');

  become('background');
  expect(screen.queryByText('More')).toBeNull();
  become('active');
  expect(screen.getByText('More')).toBeOnTheScreen();

  become('background');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + LOCK_AFTER_MS);
  become('active');
  clock.mockRestore();
  await screen.findByText('Fixed Assets is locked');
  await waitFor(() => expect(prompt).toHaveBeenCalledTimes(3));
  expect(screen.queryByText('More')).toBeNull();
});
