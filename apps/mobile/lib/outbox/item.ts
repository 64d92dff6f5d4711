import type { Failure } from '../api/errors';
import type { Change, TimedChange } from './changes';

/** What a write means for the device, worked out once, when it is queued. */
export interface Effect {
  /** What the user did: "Log usage". */
  label: string;
  /** What they did it to: "FA-12 · Forklift". */
  subject: string;
  /** The records it changes or creates, its subject first. */
  touches: string[];
  /** The records it needs but leaves alone. */
  refersTo: string[];
  changes: Change[];
  /** The asset version to send. It is kept apart from the payload because replies move it on. */
  basis?: { assetId: string; version: number };
}

export interface OutboxItem {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  position: number;
  /** The endpoint: `PATCH /assets/:id`. */
  op: string;
  createdAt: string;
  attempts: number;
  lastError: Failure | null;
  /** A sent item is kept for a while, to bring older answers up to date. */
  state: 'waiting' | 'refused' | 'sent';
  sentAt: number | null;
  effect: Effect;
}

/** The waiting items that must not overtake a refused one: those that touch or refer to its records, and so on. */
export function heldBack<T extends Pick<OutboxItem, 'state' | 'effect'>>(items: readonly T[]): Set<T> {
  const blocked = new Set<string>();
  const held = new Set<T>();
  for (const item of items) {
    const { touches, refersTo } = item.effect;
    if (item.state === 'waiting' && [...touches, ...refersTo].some((id) => blocked.has(id))) held.add(item);
    if (item.state === 'refused' || held.has(item)) for (const id of touches) blocked.add(id);
  }
  return held;
}

/** The change that brings an item's subject into being, if it has one. */
export const creationOf = ({ effect: { changes, touches } }: OutboxItem) =>
  changes.find(({ key, record, set }) => key === touches[0] && record && !set);

/** The later changes to the record that this item creates, which cannot succeed without it. */
export function dependentsOf(item: OutboxItem, items: readonly OutboxItem[]): OutboxItem[] {
  if (!creationOf(item)) return [];
  return items.filter(
    ({ state, position, effect }) =>
      state !== 'sent' && position > item.position && item.effect.touches.includes(effect.touches[0] ?? ''),
  );
}

/** The server's copy wins over a refused change. A refused new record has no such copy, so it stays in view. */
export function changesOf(item: OutboxItem): TimedChange[] {
  const creation = creationOf(item);
  const changes = item.state !== 'refused' ? item.effect.changes : creation ? [creation] : [];
  return changes.map((change) => ({ ...change, at: item.sentAt ?? Infinity }));
}
