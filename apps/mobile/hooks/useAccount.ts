import { counted } from '@fam/domain/text';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { confirm } from '@/components/kit/confirm';
import { refreshAccount, signOut } from '@/lib/account';
import { useSessionStore } from '@/lib/session';
import { useAction } from './useAction';
import { useOnline, useUnsentCount } from './useSync';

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

export function useSignOut() {
  const unsent = useUnsentCount();
  const { busy, run } = useAction();
  const ask = () =>
    confirm(
      unsent > 0
        ? {
            title: `${counted(unsent, 'change')} not sent yet`,
            message:
              'Signing out deletes unsent changes from this device for good. Stay signed in to send them first.',
            confirmLabel: 'Delete and sign out',
            cancelLabel: 'Stay signed in',
            destructive: true,
          }
        : {
            title: 'Sign out?',
            message: "This device's copy of the register is removed. Everything stays on the server.",
            confirmLabel: 'Sign out',
          },
    );
  return { busy, signOut: () => void ask().then((yes) => yes && run(signOut)) };
}
