import type { Permission } from '@fam/domain/roles';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Viewpoint } from '@/hooks/useReports';
import type { AssetsParams } from './stack/assets/screens';
import type { AuditsParams } from './stack/audits/screens';
import type { ExchangeParams } from './stack/exchange/screens';
import type { FieldParams } from './stack/field/screens';
import type { PeopleParams } from './stack/people/screens';
import type { ReportsParams } from './stack/reports/screens';
import type { SyncParams } from './stack/sync/screens';
import type { WorkParams } from './stack/work/screens';

export type TabName = 'Assets' | 'Tasks' | 'Audits' | 'Reports' | 'More';
export type TabParams = Record<Exclude<TabName, 'Reports'>, undefined> & { Reports: Viewpoint | undefined };

type AllParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & AssetsParams &
  AuditsParams &
  ExchangeParams &
  FieldParams &
  PeopleParams &
  ReportsParams &
  SyncParams &
  WorkParams;

export type StackParams = { [Name in keyof AllParams]: AllParams[Name] };
export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export interface ScreenEntry<Name extends keyof StackParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** For the browser's tab and history. */
  title: string;
  /** Under /app/. Params that it does not name travel in the query string. Leave it out where no link may lead. */
  path?: string;
  /** For params that are not strings. */
  parse?: Record<string, (text: string) => unknown>;
  /** Without it the role gets an explanation in place of the screen. */
  permission?: Permission;
  options?: NativeStackNavigationOptions;
}

/** The screens that one area adds to the stack. */
export type ScreenTable<Params> = { [Name in keyof Params & keyof StackParams]: ScreenEntry<Name> };

/** For navigating from outside a screen, such as from a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation is typed through this namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's interface
    interface RootParamList extends StackParams {}
  }
}
