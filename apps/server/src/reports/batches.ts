import { pacer } from '../register/memory/slices';

export const BATCH = 1_000;

/** Reads a query of any length in flat memory. `fetch` returns up to `BATCH` rows that follow `last`. */
export async function* inBatches<T>(fetch: (last: T | undefined) => Promise<T[]>): AsyncGenerator<T[]> {
  const pause = pacer();
  for (let last: T | undefined; ;) {
    const batch = await fetch(last);
    yield batch;
    if (batch.length < BATCH) return;
    last = batch.at(-1);
    await pause();
  }
}
