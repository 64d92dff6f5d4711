import { useTaskCounts } from './useTasks';

/** The number on the Tasks tab: the overdue tasks that this member sees. */
export const useTasksBadge = (): number => useTaskCounts().data?.overdue ?? 0;
