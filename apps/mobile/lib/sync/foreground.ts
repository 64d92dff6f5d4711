const BREATH_MS = 20;

let waitedFor = 0;

/** Marks work that the user is waiting for. */
export async function inForeground<T>(work: () => Promise<T>): Promise<T> {
  waitedFor++;
  try {
    return await work();
  } finally {
    waitedFor--;
  }
}

/** Background work waits here between its steps, and so gives way to the screen, the store and the line. */
export async function whenIdle(): Promise<void> {
  do await new Promise((resolve) => setTimeout(resolve, BREATH_MS));
  while (waitedFor > 0);
}
