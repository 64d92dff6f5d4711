import type { ScreenTable } from '@/app/navigation';
import { ActivityScreen } from './ActivityScreen';
import { CreateOrganizationScreen } from './CreateOrganizationScreen';
import { MembersScreen } from './MembersScreen';
import { OrganizationSettingsScreen } from './OrganizationSettingsScreen';
import { PasskeysScreen } from './PasskeysScreen';

export type PeopleParams = {
  CreateOrganization: undefined;
  Members: undefined;
  Passkeys: undefined;
  Activity: undefined;
  OrganizationSettings: undefined;
};

export const peopleScreens: ScreenTable<PeopleParams> = {
  CreateOrganization: {
    component: CreateOrganizationScreen,
    title: 'Create organization',
    path: 'organizations/new',
  },
  Members: { component: MembersScreen, title: 'Members', path: 'members', permission: 'administer' },
  OrganizationSettings: {
    component: OrganizationSettingsScreen,
    title: 'Settings',
    path: 'settings',
    permission: 'administer',
  },
  Passkeys: { component: PasskeysScreen, title: 'Passkeys', path: 'passkeys' },
  Activity: {
    component: ActivityScreen,
    title: 'Activity log',
    path: 'activity',
    permission: 'readActivity',
  },
};
