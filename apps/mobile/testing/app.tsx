import { getAccount } from '@fam/domain/api/auth';
import type { Role } from '@fam/domain/roles';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { navigationRef } from '@/app/navigation';
import { call } from '@/lib/api/call';
import { applyAccount, useSessionStore } from '@/lib/session';

export const DEMO_URL = process.env.DEMO_URL!;

/** Renders the whole app, signed in to the sample company on the real server. */
export async function openAppAs(role: Role) {
  useSessionStore.setState({ serverUrl: DEMO_URL, token: `demo-${role}` });
  applyAccount(await call(getAccount, {}));
  render(<App />);
  await screen.findByText('More');
}

export const goTo = (name: string, params?: object) =>
  act(async () => navigationRef.navigate(name, params, { pop: true }));
