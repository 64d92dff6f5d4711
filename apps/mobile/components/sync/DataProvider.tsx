import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { watchReleases } from '@/lib/releases';
import { useSessionStore } from '@/lib/session';
import { followSession } from '@/lib/sync/current';
import { watchConnection } from '@/lib/sync/watch';

/** Mounted once, at the root. */
export function DataProvider({ children }: { children: ReactNode }) {
  const serverUrl = useSessionStore((session) => session.serverUrl);
  // Before the screens' own effects, so that their first reads find the store opening.
  useLayoutEffect(followSession, []);
  useEffect(() => (serverUrl ? watchConnection(serverUrl) : undefined), [serverUrl]);
  useEffect(watchReleases, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
