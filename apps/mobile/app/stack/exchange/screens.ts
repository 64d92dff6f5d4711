import type { ScreenTable } from '@/app/navigation';
import { ImportExportScreen } from './ImportExportScreen';

export type ExchangeParams = {
  ImportExport: undefined;
};

export const exchangeScreens: ScreenTable<ExchangeParams> = {
  ImportExport: {
    component: ImportExportScreen,
    title: 'Import/Export',
    path: 'import-export',
    permission: 'administer',
  },
};
