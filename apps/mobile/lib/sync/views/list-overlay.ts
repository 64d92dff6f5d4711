import { type Changes, keyOf, type Kind, type Records } from '../../outbox/changes';
import type { Dated } from './view';

type Comparable = string | number;

export interface Listing<K extends Kind> {
  kind: K;
  /** Absent when only the server can tell: changed records then stay where they are. */
  matches?: (record: Records[K]) => boolean;
  /** What the list is ordered by, most significant first. */
  placeOf: (record: Records[K]) => Comparable[];
  descending?: boolean;
}

type ListReply<T> = { items: T[]; nextCursor?: string | null } | null;

export function comparer<T>({
  placeOf,
  descending,
}: {
  placeOf: (record: T) => Comparable[];
  descending?: boolean;
}) {
  return (a: T, b: T): number => {
    const others = placeOf(b);
    for (const [index, own] of placeOf(a).entries())
      if (own !== others[index]) return own < (others[index] ?? '') === !descending ? -1 : 1;
    return 0;
  };
}

function insertionPoint<T>(items: readonly T[], comesFirst: (item: T) => boolean): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (comesFirst(items[middle] as T)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** A list's loaded pages as one, with changed records updated, added, moved or dropped. */
export function listOverlay<K extends Kind>(
  pages: Dated<ListReply<Records[K]>>[],
  changes: Changes,
  listing: Listing<K>,
): { items: Records[K][]; nextCursor: string | null } {
  const { kind, matches } = listing;
  const compare = comparer(listing);
  const listed = new Set<string>();
  const items: Records[K][] = [];
  const unplaced: Records[K][] = [];
  for (const { reply, asOf } of pages)
    for (const record of reply?.items ?? []) {
      const key = keyOf(kind, record);
      // A record that moved between two requests can be on both pages.
      if (listed.has(key)) continue;
      listed.add(key);
      const current = changes.over(kind, key, record, asOf);
      if (!current) continue;
      if (current === record || !matches) items.push(current);
      else if (matches(current)) (compare(current, record) === 0 ? items : unplaced).push(current);
    }

  for (const record of matches ? changes.recordsSince(kind, pages[0]?.asOf ?? 0) : [])
    if (!listed.has(keyOf(kind, record)) && matches?.(record)) unplaced.push(record);

  const lastPage = pages.at(-1)?.reply;
  const nextCursor = lastPage?.nextCursor ?? null;
  const horizon = nextCursor === null ? undefined : lastPage?.items.at(-1);
  for (const record of unplaced) {
    if (horizon && compare(record, horizon) > 0) continue;
    // Among equals the new one is the latest.
    const comesFirst = (item: Records[K]) => compare(item, record) < (listing.descending ? 0 : 1);
    items.splice(insertionPoint(items, comesFirst), 0, record);
  }
  return { items, nextCursor };
}
