import type { ScreenTable } from '@/app/navigation';
import { ApprovalsScreen } from './ApprovalsScreen';
import { CategoriesScreen } from './CategoriesScreen';
import { DepartmentsScreen } from './DepartmentsScreen';
import { DisposalFormScreen } from './DisposalFormScreen';
import { LocationsScreen } from './LocationsScreen';
import { ProvidersScreen } from './ProvidersScreen';
import { ScanTagScreen } from './ScanTagScreen';
import { TransferFormScreen } from './TransferFormScreen';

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

export const fieldScreens: ScreenTable<FieldParams> = {
  ScanTag: { component: ScanTagScreen, title: 'Scan a tag', path: 'scan' },
  TransferForm: {
    component: TransferFormScreen,
    title: 'Transfer',
    path: 'assets/:assetId/transfer',
    permission: 'fieldWork',
  },
  DisposalForm: {
    component: DisposalFormScreen,
    title: 'Scrap or dispose',
    path: 'assets/:assetId/dispose',
    permission: 'manageAssets',
  },
  Approvals: {
    component: ApprovalsScreen,
    title: 'Approvals',
    path: 'approvals',
    permission: 'manageAssets',
  },
  Locations: { component: LocationsScreen, title: 'Locations', path: 'locations' },
  Departments: { component: DepartmentsScreen, title: 'Departments', path: 'departments' },
  Categories: { component: CategoriesScreen, title: 'Categories', path: 'categories' },
  Providers: { component: ProvidersScreen, title: 'Providers', path: 'providers' },
};
