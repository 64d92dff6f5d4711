let last = 0;

/** The time in milliseconds, never the same twice, so that a write and an answer always have an order. */
export const clock = (): number => (last = Math.max(Date.now(), last + 1));
