import type { ScreenTable } from '@/app/navigation';

export type FieldParams = {
  ScanTag: undefined;
  TransferForm: { assetId: string };
  DisposalForm: { assetId: string };
  Approvals: undefined;
  Locations: undefined;
  Departments: undefined;
  Categories: undefined;
  Providers: undefined;
};

export const fieldScreens: ScreenTable<FieldParams> = {};
