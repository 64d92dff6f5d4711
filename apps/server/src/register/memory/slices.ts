import { setImmediate } from 'node:timers/promises';
import { BLOCK_ROWS } from './text-column';

const TURN_MS = 8;

/** Returns a function to await between pieces of long work; it lets other requests in every few milliseconds. */
export function pacer(): () => Promise<void> | undefined {
  let turnStart = performance.now();
  const rest = async () => {
    await setImmediate();
    turnStart = performance.now();
  };
  return () => (performance.now() - turnStart > TURN_MS ? rest() : undefined);
}

/** Works through rows 0 up to `count` a block at a time, without holding the event loop. */
export async function inSlices(count: number, work: (from: number, to: number) => void): Promise<void> {
  const pause = pacer();
  for (let from = 0; from < count; from += BLOCK_ROWS) {
    work(from, Math.min(count, from + BLOCK_ROWS));
    await pause();
  }
}
