import type { Role } from '@fam/domain/roles';
import type { IconName } from '@/components/kit/Icon';

export const ROLE_DETAILS: Record<Role, { icon: IconName; summary: string }> = {
  admin: { icon: 'shield-checkmark-outline', summary: 'Everything, with members, settings and imports' },
  manager: { icon: 'briefcase-outline', summary: 'Keeps the register, plans work and approves' },
  technician: { icon: 'construct-outline', summary: 'Does their own tasks and logs usage' },
  auditor: { icon: 'clipboard-outline', summary: 'Runs audits and reads reports' },
  viewer: { icon: 'eye-outline', summary: 'Reads assets and reports' },
};
