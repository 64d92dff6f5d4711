/** The number on the Tasks tab. */
export const useTasksBadge = (): number => 0;
