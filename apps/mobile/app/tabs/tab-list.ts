import type { Permission } from '@fam/domain/roles';
import type { TabName } from '@/app/navigation';
import type { IconName } from '@/components/kit/Icon';
import { useOrganization } from '@/context/organization';

export interface Tab {
  name: TabName;
  icon: IconName;
  activeIcon: IconName;
  permission: Permission;
}

export const TABS: readonly Tab[] = [
  { name: 'Assets', icon: 'cube-outline', activeIcon: 'cube', permission: 'readAssets' },
  { name: 'Tasks', icon: 'construct-outline', activeIcon: 'construct', permission: 'doTasks' },
  { name: 'Audits', icon: 'clipboard-outline', activeIcon: 'clipboard', permission: 'readAudits' },
  { name: 'Reports', icon: 'stats-chart-outline', activeIcon: 'stats-chart', permission: 'readReports' },
  { name: 'More', icon: 'grid-outline', activeIcon: 'grid', permission: 'readAssets' },
];

/** The tabs that the member's role can use. */
export function useTabs(): Tab[] {
  const { can } = useOrganization();
  return TABS.filter(({ permission }) => can(permission));
}
