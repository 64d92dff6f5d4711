import { useStore } from 'zustand';
import { connection } from '@/lib/api/connection';
import type { OutboxItem } from '@/lib/outbox/item';
import { current } from '@/lib/sync/current';

const NONE: OutboxItem[] = [];

/** False while the server is unreachable or hanging. */
export const useOnline = () => useStore(connection, ({ online }) => online);

/** The open organization's changes that the server does not have, oldest first. */
export const useUnsent = () => useStore(current, ({ unsent = NONE }) => unsent);

export const useUnsentCount = () => useStore(current, ({ unsent = NONE }) => unsent.length);

type UnsentState = 'pending' | 'refused';

// Every row of a list asks, so the marks are gathered once for each state of the outbox.
const marks = new WeakMap<OutboxItem[], Map<string, UnsentState>>();

function marksOf(unsent: OutboxItem[]): Map<string, UnsentState> {
  const found = marks.get(unsent);
  if (found) return found;
  const states = new Map<string, UnsentState>();
  for (const { effect } of unsent.filter(({ state }) => state === 'waiting'))
    for (const id of [...effect.touches, ...effect.changes.map(({ key }) => key)]) states.set(id, 'pending');
  for (const { effect } of unsent.filter(({ state }) => state === 'refused'))
    for (const id of effect.touches) states.set(id, 'refused');
  marks.set(unsent, states);
  return states;
}

/** Whether a change to this record is waiting to be sent, or was refused. */
export const useUnsentState = (id: string) =>
  useStore(current, ({ unsent = NONE }) => marksOf(unsent).get(id) ?? null);
