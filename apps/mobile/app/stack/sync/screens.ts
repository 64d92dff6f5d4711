import type { ScreenTable } from '@/app/navigation';
import { UnsentChangesScreen } from './UnsentChangesScreen';

export type SyncParams = {
  UnsentChanges: undefined;
};

export const syncScreens: ScreenTable<SyncParams> = {
  UnsentChanges: { component: UnsentChangesScreen, title: 'Unsent changes', path: 'unsent' },
};
