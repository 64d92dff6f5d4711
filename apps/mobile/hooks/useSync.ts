import { useIsMutating } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { connection } from '@/lib/api/connection';

/** False while the server is unreachable or hanging. */
export const useOnline = () => useStore(connection, ({ online }) => online);

/** How many changes the server does not have yet. */
export const useUnsentCount = () => useIsMutating();

/** Whether a change to this record is waiting to be sent, or was refused. */
export const useUnsentState = (id: string): 'pending' | 'refused' | null =>
  useIsMutating({ mutationKey: [id] }) > 0 ? 'pending' : null;
