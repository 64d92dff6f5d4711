/** A phone has the system's own alert. */
export const ConfirmDialog = () => null;
