import type { ScreenTable } from '@/app/navigation';

export type PeopleParams = {
  CreateOrganization: undefined;
  Members: undefined;
  Passkeys: undefined;
  Activity: undefined;
  OrganizationSettings: undefined;
};

export const peopleScreens: ScreenTable<PeopleParams> = {};
