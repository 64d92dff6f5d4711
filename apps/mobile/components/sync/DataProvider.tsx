import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { followSession } from '@/lib/sync/current';

/** Mounted once, at the root. */
export function DataProvider({ children }: { children: ReactNode }) {
  useEffect(followSession, []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
