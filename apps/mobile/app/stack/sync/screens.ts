import type { ScreenTable } from '@/app/navigation';

export type SyncParams = {
  UnsentChanges: undefined;
};

export const syncScreens: ScreenTable<SyncParams> = {};
