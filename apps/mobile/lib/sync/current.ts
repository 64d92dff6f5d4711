import { queryClient } from '@/lib/api/query-client';
import { useSessionStore } from '@/lib/session';

export const followSession = () =>
  useSessionStore.subscribe((now, before) => {
    if (now.membership?.id !== before.membership?.id) void queryClient.resetQueries();
  });

/** Removes the signed-in user's data from this device, unsent changes included. */
export async function wipeDevice(): Promise<void> {
  await queryClient.cancelQueries();
  queryClient.clear();
}
