import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import type { Membership } from '@fam/domain/people/records';
import { refuseAny } from '@fam/domain/refusal';
import { createStore } from 'zustand/vanilla';
import { toApiError } from '../api/errors';
import type { Input, Send } from '../api/http';
import { Changes } from '../outbox/changes';
import { changesOf, type OutboxItem } from '../outbox/item';
import { Outbox } from '../outbox/outbox';
import { loadItems } from '../outbox/outbox-table';
import { Replay, type Submitted } from '../outbox/replay';
import { planWrite, writeFor } from '../outbox/writes/registry';
import { SavedAnswers } from '../store/answers';
import { type CopyState, loadCopyState } from '../store/copy';
import { type Connection, type Database, oneAtATime } from '../store/database';
import { dropFutureTimes } from '../store/future-times';
import { migrate } from '../store/schema';
import { clock } from './clock';
import { Feed, type Pulled } from './feed';
import { inForeground } from './foreground';
import { Known } from './known';

interface DeviceOptions {
  send: Send;
  membership: () => Membership;
  isOnline: () => boolean;
  newId: () => string;
  /** Answers from before this moment may be out of date. */
  onStale: (before: number) => void;
  /** So much has changed that lists which are otherwise patched in place have to be fetched again. */
  onLostTrack: () => void;
  feedPageSize?: number;
}

export interface DeviceState {
  /** What screens lay over their answers. It is replaced only when that changes. */
  known: Known;
  /** Waiting or refused, but not those that a form still waits for, so that nothing flickers while online. */
  unsent: OutboxItem[];
  /** When the copy was last whole; 0 while the first one is under way. */
  copiedAt: number;
  /** Why the copy cannot be kept up, other than a lost connection. */
  copyFault: string | null;
}

/** One member's data on one device: the copy of the register, the outbox, and the work of keeping both in step. */
export class Device {
  readonly answers: SavedAnswers;
  readonly outbox: Outbox;
  readonly state;
  private readonly feed: Feed;
  private readonly replay: Replay;
  private readonly inTurn = oneAtATime();
  private unshown = false;
  private lostTrack = false;

  static async open(connection: Connection, options: DeviceOptions): Promise<Device> {
    const database = await migrate(connection);
    await dropFutureTimes(database, clock());
    return new Device(database, await loadItems(database), await loadCopyState(database), options);
  }

  private constructor(
    private readonly database: Database,
    items: OutboxItem[],
    copy: CopyState,
    private readonly options: DeviceOptions,
  ) {
    const { send, feedPageSize: pageSize } = options;
    const onChange = () => this.state.setState(this.outboxState());
    this.answers = new SavedAnswers(database);
    this.outbox = new Outbox(database, items, onChange);
    this.feed = new Feed(copy, { database, send, pageSize, onPage: (pulled) => this.afterPage(pulled) });
    this.replay = new Replay({ outbox: this.outbox, send, onChange, onAnswered: () => this.afterWrite() });
    this.state = createStore<DeviceState>(() => ({
      ...this.outboxState(),
      copiedAt: copy.asOf,
      copyFault: null,
    }));
  }

  /** What the device knows now, for reads. */
  get known(): Known {
    const shown = (item: OutboxItem) =>
      item.state === 'sent' || !this.replay.isAwaited(item.id) || writeFor(item.op).instant;
    return this.knownWith(this.outbox.items.filter(shown));
  }

  /** Queues a write, or with `replacing`, puts a corrected one in a refused item's place. See `submit`. */
  submit(endpoint: Endpoint, given: Input, replacing?: OutboxItem): Promise<Submitted> {
    return inForeground(async () => {
      const { outcome } = await this.inTurn(() => this.enqueue(endpointKey(endpoint), given, replacing));
      const submitted = await outcome;
      if (submitted.status === 'queued') this.options.onStale(Infinity);
      return submitted;
    }).catch((error: unknown) => Promise.reject(toApiError(error)));
  }

  async retry(item: OutboxItem): Promise<void> {
    await this.outbox.release(item.id);
    await this.replay.run();
  }

  async discard(item: OutboxItem): Promise<void> {
    await this.outbox.removeWithDependents(item.id);
    this.options.onStale(Infinity);
    void this.replay.run();
  }

  /** Sends what can go, at once. */
  async flush(): Promise<void> {
    // A write made a moment ago may still be on its way into the outbox.
    await this.inTurn(async () => {});
    await this.replay.run();
  }

  /** Sends what can go, then brings the copy up to date. It never rejects. */
  async sync(): Promise<void> {
    await this.flush();
    await this.pull();
  }

  pull(): Promise<void> {
    return this.feed.pull().catch((error: unknown) => {
      const { passing, message } = toApiError(error);
      if (!passing) this.state.setState({ copyFault: message });
    });
  }

  /** After a write by any route: the pull starts first, so that what it brings needs no second refresh. */
  afterWrite(): void {
    void this.pull();
    this.options.onStale(Infinity);
  }

  async close(): Promise<void> {
    this.replay.stop();
    this.feed.stop();
    await this.answers.flush();
    await this.database.close();
  }

  private async enqueue(op: string, given: Input, replacing: OutboxItem | undefined) {
    const { newId, isOnline } = this.options;
    const earlier = this.outbox.items.filter(
      (item) =>
        item.id !== replacing?.id &&
        (!replacing || item.state === 'sent' || item.position < replacing.position),
    );
    const { input, effect, problems } = await planWrite(op, given, this.knownWith(earlier), newId);
    // The copy may be a little behind, so it judges only what the server will not judge at once.
    const goesNow = isOnline() && !this.outbox.wouldHoldBack(effect, replacing);
    if (!goesNow) refuseAny(problems);

    const id = newId();
    // A correction has no form that keeps the whole write, so a second refusal must leave it in the outbox.
    const outcome =
      goesNow && !replacing ? this.replay.outcomeOf(id) : Promise.resolve<Submitted>({ status: 'queued' });
    await this.outbox.add({ id, op, input, effect }, replacing).catch((error: unknown) => {
      this.replay.stopWaiting(id);
      throw error;
    });
    if (goesNow) void this.replay.run();
    else this.replay.runWhenDue();
    return { outcome };
  }

  private async afterPage({ reloaded, records, lostTrack, askedAt }: Pulled): Promise<void> {
    const { asOf } = this.feed.state;
    const wasWhole = this.state.getState().copiedAt > 0;
    await (reloaded ? this.outbox.forgetSent(askedAt, 0) : this.outbox.forgetSent(asOf));
    // A bulk load redraws the screens once, with its last page.
    this.unshown ||= records > 0;
    this.lostTrack ||= lostTrack;
    const caughtUp = asOf === askedAt;
    const matters = reloaded || (this.unshown && caughtUp) || !this.state.getState().known.copy.references;
    this.state.setState({ copiedAt: asOf, copyFault: null, ...(matters && { known: this.known }) });
    if (reloaded || (wasWhole && matters)) this.options.onStale(reloaded ? Infinity : askedAt);
    if (caughtUp && this.lostTrack) this.options.onLostTrack();
    if (caughtUp) this.unshown = this.lostTrack = false;
  }

  private outboxState() {
    return { known: this.known, unsent: this.outbox.unsent.filter(({ id }) => !this.replay.isAwaited(id)) };
  }

  private knownWith(items: readonly OutboxItem[]): Known {
    const byTime = [...this.feed.arrivals, ...items.flatMap(changesOf)].sort(
      (a, b) => Math.sign(a.at - b.at) || 0,
    );
    return new Known(
      this.database,
      this.answers,
      this.feed.state,
      new Changes(byTime),
      this.options.membership,
    );
  }
}
