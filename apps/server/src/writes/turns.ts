import { setTimeout } from 'node:timers/promises';

const queues = new Map<string, { length: number; last: Promise<unknown> }>();

/** Writes wait for their organization here, not on a database connection that a read could be using. */
export function inTurn<T>(orgId: string, work: () => Promise<T>): Promise<T> {
  const queue = queues.get(orgId) ?? { length: 0, last: Promise.resolve() };
  queues.set(orgId, queue);
  queue.length++;
  const result = queue.last.then(work);
  queue.last = result.catch(() => {}).then(() => --queue.length === 0 && queues.delete(orgId));
  return result;
}

const BACKLOG = 3;
const LONGEST_WAIT_MS = 100;

/**
 * For a read to await. A write makes many trips to PostgreSQL, each behind all the reads in progress,
 * so on a busy server writes would queue up without end unless new reads let a backlog through first.
 */
export function giveWayToWrites(orgId: string): Promise<unknown> | undefined {
  const queue = queues.get(orgId);
  if (queue && queue.length >= BACKLOG) return Promise.race([queue.last, setTimeout(LONGEST_WAIT_MS)]);
}
