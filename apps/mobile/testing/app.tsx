import { getAccount } from '@fam/domain/api/auth';
import type { Role } from '@fam/domain/roles';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { navigationRef } from '@/app/navigation';
import { call } from '@/lib/api/call';
import { queryClient } from '@/lib/api/query-client';
import { applyAccount, useSessionStore } from '@/lib/session';

export const DEMO_URL = process.env.DEMO_URL!;

let errors: jest.SpyInstance;

beforeEach(() => {
  // Replies from a real server arrive whenever they do, not inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  errors = jest.spyOn(console, 'error');
});
afterEach(() => {
  const logged = errors.mock.calls.map(([message]) => String(message));
  errors.mockRestore();
  queryClient.clear();
  expect(logged).toEqual([]);
});

export const openApp = () => render(<App />);

export async function signInAs(role: Role) {
  useSessionStore.setState({ serverUrl: DEMO_URL, token: `demo-${role}` });
  applyAccount(await call(getAccount, {}));
}

/** Renders the whole app, signed in to the sample company on the real server. */
export async function openAppAs(role: Role) {
  await signInAs(role);
  openApp();
  await screen.findByText('More');
}

export const goTo = (name: string, params?: object) => navigationRef.navigate(name, params, { pop: true });

/** Each waits for its target. */
export const press = async (text: string | RegExp) => fireEvent.press(await screen.findByText(text));
export const pressLabelled = async (label: string | RegExp) =>
  fireEvent.press(await screen.findByLabelText(label));
export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
