import { pacer } from '../../pacer';
import { BLOCK_ROWS } from './text-column';

/** Works through rows 0 up to `count` a block at a time, without holding the event loop. */
export async function inSlices(count: number, work: (from: number, to: number) => void): Promise<void> {
  const pause = pacer();
  for (let from = 0; from < count; from += BLOCK_ROWS) {
    work(from, Math.min(count, from + BLOCK_ROWS));
    await pause();
  }
}
