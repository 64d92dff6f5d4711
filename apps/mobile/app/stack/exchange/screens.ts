import type { ScreenTable } from '@/app/navigation';

export type ExchangeParams = {
  ImportExport: undefined;
};

export const exchangeScreens: ScreenTable<ExchangeParams> = {};
