import { type ApiError, toApiError } from '../api/errors';
import type { Answer, Send } from '../api/http';
import { clock } from '../sync/clock';
import type { OutboxItem } from './item';
import type { Outbox } from './outbox';
import { writeFor } from './writes/registry';

export type Submitted<Reply = unknown> = { status: 'saved'; reply: Reply } | { status: 'queued' };

const FIRST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = 60_000;
/** A write that keeps crashing the server is set aside, so that it does not stop all the others. */
const SERVER_FAULTS_TOLERATED = 5;
/** How long a form waits for the server's word before the write counts as queued. */
const FORM_PATIENCE_MS = 8_000;

const pauseAfter = (failures: number) => Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** (failures - 1));

interface Waiter {
  resolve: (outcome: Submitted) => void;
  reject: (error: ApiError) => void;
}

interface ReplayOptions {
  outbox: Outbox;
  send: Send;
  /** A form has stopped waiting. */
  onChange: () => void;
  /** The server has taken or refused something, and nothing more can go for now. */
  onAnswered: () => void;
}

/** Sends the outbox in order, one request at a time, and pauses ever longer while that fails. */
export class Replay {
  private readonly waiters = new Map<string, Waiter>();
  private running: Promise<void> | undefined;
  private again = false;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private serverFaults = 0;
  private stopped = false;

  constructor(private readonly options: ReplayOptions) {}

  isAwaited(id: string): boolean {
    return this.waiters.has(id);
  }

  /** The outcome of an item, for the form that still holds its text. A refusal removes the item and rejects. */
  outcomeOf(id: string): Promise<Submitted> {
    const timer = setTimeout(() => this.stopWaiting(id), FORM_PATIENCE_MS);
    return new Promise<Submitted>((resolve, reject) => this.waiters.set(id, { resolve, reject })).finally(
      () => clearTimeout(timer),
    );
  }

  stopWaiting(id: string, outcome: Submitted = { status: 'queued' }): void {
    this.waiters.get(id)?.resolve(outcome);
    if (this.waiters.delete(id)) this.options.onChange();
  }

  /** Sends what can go, now. It resolves when nothing more can, and never rejects. */
  run(): Promise<void> {
    this.again = true;
    return (this.running ??= this.drain());
  }

  /** Like `run`, but it does not cut a pause short. */
  runWhenDue(): void {
    if (!this.timer) void this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    for (const id of [...this.waiters.keys()]) this.stopWaiting(id);
  }

  private async drain(): Promise<void> {
    let answered = false;
    await Promise.resolve();
    while (this.again && !this.stopped) {
      this.again = false;
      clearTimeout(this.timer);
      this.timer = undefined;
      const item = this.options.outbox.next;
      if (!item) break;
      // If the device cannot record an outcome, the item stays waiting and its key makes the repeat harmless.
      if (await this.sendOne(item).catch(() => false)) {
        this.failures = this.serverFaults = 0;
        answered = this.again = true;
      } else if (!this.stopped) {
        for (const id of [...this.waiters.keys()]) if (this.isQueued(id)) this.stopWaiting(id);
        this.timer = setTimeout(() => void this.run(), pauseAfter(++this.failures));
      }
    }
    this.running = undefined;
    // What is left is held back behind a refusal.
    for (const id of [...this.waiters.keys()]) if (this.isQueued(id)) this.stopWaiting(id);
    if (answered && !this.stopped) this.options.onAnswered();
  }

  private isQueued(id: string): boolean {
    return this.options.outbox.items.some((item) => item.id === id);
  }

  /** True once the server has given its word on the item, either way. */
  private async sendOne(item: OutboxItem): Promise<boolean> {
    const { outbox, send } = this.options;
    const input = await outbox.inputOf(item);
    let answer: Answer;
    try {
      answer = await send(writeFor(item.op).endpoint, input, { idempotencyKey: item.id });
    } catch (error) {
      return this.fail(item, toApiError(error));
    }
    await outbox.markSent(item.id, answer, clock());
    this.stopWaiting(item.id, { status: 'saved', reply: answer.reply });
    return true;
  }

  private async fail({ id }: OutboxItem, error: ApiError): Promise<boolean> {
    const { outbox } = this.options;
    const givenUp = error.code === 'internal' && ++this.serverFaults >= SERVER_FAULTS_TOLERATED;
    if (error.passing && !givenUp) {
      await outbox.markFailed(id, error, 'waiting');
      return false;
    }
    const waiter = this.waiters.get(id);
    if (!waiter) {
      await outbox.markFailed(id, error, 'refused');
      return true;
    }
    // From here on the form is told of the refusal, even if its patience runs out during the removal.
    this.waiters.set(id, { ...waiter, resolve: () => undefined });
    await outbox.remove(id).finally(() => {
      this.waiters.delete(id);
      waiter.reject(error);
    });
    return true;
  }
}
