import { countTasks, getTask, listTasks, serviceHistory } from '@fam/domain/api/tasks';
import { LIMITS } from '@fam/domain/limits';
import { useOrganization } from '@/context/organization';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

export const useOpenTasks = () => usePagedRead(listTasks, {});

export const useTask = (id: string) => useRead(getTask, { params: { id } });

export const useTaskCounts = () => useRead(countTasks, {}, { enabled: useOrganization().can('doTasks') });

/** Each active plan and unfinished order of an asset is here as its one open task. */
export const useAssetTasks = (assetId: string) =>
  usePagedRead(
    listTasks,
    { query: { assetId, limit: LIMITS.pageSize } },
    { enabled: useOrganization().can('doTasks') },
  );

export const useServiceHistory = (id: string) => usePagedRead(serviceHistory, { params: { id } });
