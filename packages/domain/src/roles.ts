export const ROLES = ['admin', 'manager', 'technician', 'auditor', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

/** The server enforces this table, and the app hides what it denies. */
export const PERMISSIONS = {
  readAssets: ROLES,
  readReports: ['admin', 'manager', 'auditor', 'viewer'],
  /** Create, edit, revise and delete assets; plans and orders; request disposal; approve. */
  manageAssets: ['admin', 'manager'],
  /** Log usage, record condition, add photos, request a transfer. */
  fieldWork: ['admin', 'manager', 'technician'],
  /** See and complete tasks: one's own, or everyone's with `allTasks`. */
  doTasks: ['admin', 'manager', 'technician'],
  allTasks: ['admin', 'manager'],
  readAudits: ['admin', 'manager', 'auditor'],
  runAudits: ['admin', 'auditor'],
  readActivity: ['admin', 'manager', 'auditor'],
  /** Members, reference lists, settings, import and export. */
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export const can = (role: Role, permission: Permission) =>
  (PERMISSIONS[permission] as readonly Role[]).includes(role);

export const ROLE_LABELS: Record<Role, string> = {
  admin: 'Administrator',
  manager: 'Asset manager',
  technician: 'Field technician',
  auditor: 'Auditor',
  viewer: 'Viewer',
};
