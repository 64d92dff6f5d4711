import { type Database, oneAtATime } from '../store/database';
import type { Failure } from '../api/errors';
import type { Answer, Input } from '../api/http';
import { dependentsOf, type Effect, heldBack, type OutboxItem } from './item';
import { editTable, loadPayload, type TableEdit } from './outbox-table';
import { rebased, rebasedItems, versionMoveOf, withVersion } from './versions';

/** Sent items that the copy has caught up with still correct saved answers, so the latest are kept. */
const SENT_KEPT = 100;

interface Entry {
  id: string;
  op: string;
  input: Input;
  effect: Effect;
}

/** The queue of writes. Every step is on disk before it shows in `items`. */
export class Outbox {
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly database: Database,
    public items: readonly OutboxItem[],
    private readonly onChange: () => void,
  ) {}

  get unsent(): OutboxItem[] {
    return this.items.filter(({ state }) => state !== 'sent');
  }

  /** The first item that is free to go. */
  get next(): OutboxItem | undefined {
    const held = heldBack(this.items);
    return this.items.find((item) => item.state === 'waiting' && !held.has(item));
  }

  /** Whether a write added now would have to wait behind a refused one. */
  wouldHoldBack(effect: Effect, replacing?: OutboxItem): boolean {
    const ahead = this.items.filter(({ position }) => position < (replacing?.position ?? Infinity));
    const item = { state: 'waiting', effect } as const;
    return heldBack([...ahead, item]).has(item);
  }

  /** The request as it would be sent now. */
  async inputOf({ id, effect }: OutboxItem): Promise<Input> {
    return withVersion(await loadPayload(this.database, id), effect.basis?.version);
  }

  /** Queues a write at the end, or in the place of the refused item that it corrects. */
  add({ id, op, input, effect }: Entry, replacing?: OutboxItem): Promise<void> {
    return this.edit(() => {
      // The form may have been opened before this device's earlier writes were answered.
      const answered = this.items.flatMap((item) => (item.state === 'sent' ? item.effect.changes : []));
      const item: OutboxItem = {
        id,
        position: replacing?.position ?? (this.items.at(-1)?.position ?? 0) + 1,
        op,
        createdAt: replacing?.createdAt ?? new Date().toISOString(),
        attempts: 0,
        lastError: null,
        state: 'waiting',
        sentAt: null,
        effect: rebased(effect, answered),
      };
      return { put: [item], remove: replacing && [replacing], payload: { id, input } };
    });
  }

  markSent(id: string, answer: Answer, sentAt: number): Promise<void> {
    const move = versionMoveOf(answer);
    return this.editItem(id, (item) => {
      const effect = { ...item.effect, changes: [...item.effect.changes, ...move] };
      const others = this.items.filter((other) => other !== item);
      const sent: OutboxItem = {
        ...item,
        state: 'sent',
        attempts: item.attempts + 1,
        lastError: null,
        sentAt,
        effect,
      };
      return { put: [sent, ...rebasedItems(others, move)] };
    });
  }

  markFailed(id: string, { code, message, field, current }: Failure, state: 'waiting' | 'refused') {
    return this.editItem(id, (item) => ({
      put: [{ ...item, state, attempts: item.attempts + 1, lastError: { code, message, field, current } }],
    }));
  }

  /** Lets a refused item go again as it is. */
  release(id: string): Promise<void> {
    return this.editItem(id, (item) => ({ put: [{ ...item, state: 'waiting' }] }));
  }

  remove(id: string): Promise<void> {
    return this.editItem(id, (item) => ({ remove: [item] }));
  }

  removeWithDependents(id: string): Promise<void> {
    return this.editItem(id, (item) => ({ remove: [item, ...dependentsOf(item, this.items)] }));
  }

  /** Forgets the items sent before a moment, but for the latest few. */
  forgetSent(before: number, kept = SENT_KEPT): Promise<void> {
    return this.edit(() => {
      const sent = this.items.filter(({ sentAt }) => sentAt !== null && sentAt < before);
      return sent.length > kept ? { remove: sent.slice(0, sent.length - kept) } : null;
    });
  }

  private editItem(id: string, editOf: (item: OutboxItem) => TableEdit): Promise<void> {
    return this.edit(() => {
      const item = this.items.find((other) => other.id === id);
      return item ? editOf(item) : null;
    });
  }

  private edit(editOf: () => TableEdit | null): Promise<void> {
    return this.inTurn(async () => {
      const edit = editOf();
      if (!edit) return;
      await editTable(this.database, edit);
      const { put = [], remove = [] } = edit;
      const gone = new Set([...put, ...remove].map(({ id }) => id));
      this.items = [...this.items.filter(({ id }) => !gone.has(id)), ...put].sort(
        (a, b) => a.position - b.position,
      );
      this.onChange();
    });
  }
}
