import { counted } from '@fam/domain/text';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { confirm } from '@/components/kit/confirm';
import { refreshAccount, signOut } from '@/lib/account';
import { useSessionStore } from '@/lib/session';
import { unsentOnDevice } from '@/lib/sync/current';
import { useAction } from './useAction';
import { useOnline } from './useSync';

const REFRESH_MS = 60_000;

/** Keeps the role, the memberships and the organization's settings current while someone is signed in. */
export function useAccountRefresh(): void {
  const token = useSessionStore((session) => session.token);
  const online = useOnline();
  useEffect(() => {
    if (!token || !online) return;
    // A failure leaves the saved account in place, and the offline strip already says why.
    const refresh = () =>
      void (AppState.currentState !== 'background' && refreshAccount().catch(() => undefined));
    refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [token, online]);
}

function askToSignOut(unsent: number) {
  if (unsent === 0) {
    const message = "This device's copy of the register is removed. Everything stays on the server.";
    return confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' });
  }
  return confirm({
    title: `${counted(unsent, 'change')} not sent yet`,
    message:
      'Signing out deletes unsent changes from this device for good. Stay signed in to send them first.',
    confirmLabel: 'Delete and sign out',
    cancelLabel: 'Stay signed in',
    destructive: true,
  });
}

export function useSignOut() {
  const { busy, run } = useAction();
  return { busy, signOut: () => run(async () => (await askToSignOut(await unsentOnDevice())) && signOut()) };
}
