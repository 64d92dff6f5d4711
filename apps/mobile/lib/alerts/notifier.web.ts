import type { notifier as onPhones } from './notifier';

const unsupported = () => Promise.resolve('unsupported' as const);
const nothing = () => Promise.resolve();

/** A browser cannot schedule a notification for a time when the page may be closed. */
export const notifier: typeof onPhones = {
  access: unsupported,
  ask: unsupported,
  post: nothing,
  schedule: nothing,
  clear: nothing,
  onTap: () => () => undefined,
};
