import { setImmediate } from 'node:timers/promises';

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
