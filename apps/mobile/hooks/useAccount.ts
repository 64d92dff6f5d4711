import { counted } from '@fam/domain/text';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { confirm } from '@/components/kit/confirm';
import { toastError } from '@/components/kit/toast';
import { refreshAccount, signOut } from '@/lib/account';
import { toApiError } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';
import { useSessionStore } from '@/lib/session';
import { unsentOnDevice } from '@/lib/sync/current';
import { useAction } from './useAction';
import { useOnline } from './useSync';

const REFRESH_MS = 60_000;

async function refresh() {
  if (AppState.currentState === 'background') return;
  const before = useSessionStore.getState().membership;
  // A failure leaves the saved account in place, and the offline strip already says why.
  await refreshAccount().catch(() => undefined);
  const { token, membership, memberships } = useSessionStore.getState();
  if (before && token && ![membership, ...memberships].some((kept) => kept?.id === before.id))
    toastError({ message: `You are no longer a member of ${before.organization.name}.` });
}

/** A refused read may be the first sign of a new role, or of a removal. */
function refreshIfRefused(event: QueryCacheNotifyEvent) {
  if (event.type !== 'updated' || event.action.type !== 'error') return;
  if (['forbidden', 'no_organization'].includes(toApiError(event.action.error).code)) void refresh();
}

/** Keeps the role, the memberships and the organization's settings current while someone is signed in. */
export function useAccountRefresh(): void {
  const token = useSessionStore((session) => session.token);
  const online = useOnline();
  useEffect(() => {
    if (!token || !online) return;
    void refresh();
    const timer = setInterval(refresh, REFRESH_MS);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    const stopListening = queryClient.getQueryCache().subscribe(refreshIfRefused);
    return () => {
      stopListening();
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

async function signOutIfAgreed(): Promise<void> {
  const unsent = unsentOnDevice();
  if (!(await askToSignOut(unsent))) return;
  // Another tab may have queued changes while the question was open.
  await (unsentOnDevice() > unsent ? signOutIfAgreed() : signOut());
}

export function useSignOut() {
  const { busy, run } = useAction();
  return { busy, signOut: () => run(signOutIfAgreed) };
}
