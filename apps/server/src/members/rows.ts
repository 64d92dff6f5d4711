export const MEMBER_COLUMNS = ['id', 'orgId', 'userId', 'email', 'role', 'status'] as const;
