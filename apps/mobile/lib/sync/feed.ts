import { type ChangesPage, readChanges } from '@fam/domain/api/sync';
import type { Send } from '../api/http';
import { added, removed, type TimedChange } from '../outbox/changes';
import { type CopyState, storePage } from '../store/copy';
import type { Database } from '../store/database';
import { clock } from './clock';
import { whenIdle } from './foreground';

/** Past this many records, lists on screen are fetched again rather than followed record by record. */
const ARRIVALS_KEPT = 300;

export interface Pulled {
  /** The copy had been whole, and was dropped: the server was restored, or the user's role changed. */
  reloaded: boolean;
  /** How many records came, the reference lists counting as one. */
  records: number;
  /** `arrivals` has started afresh, so it no longer brings an earlier answer up to date. */
  lostTrack: boolean;
  askedAt: number;
}

interface FeedOptions {
  database: Database;
  send: Send;
  onPage: (pulled: Pulled) => Promise<void>;
  pageSize?: number;
}

const changesIn = (page: ChangesPage) => [
  ...page.assets.map((asset) => added('asset', asset)),
  ...page.deletedAssetIds.map((id) => removed('asset', id)),
  ...page.tasks.map((task) => added('task', task)),
  ...page.audits.map((audit) => added('audit', audit)),
  ...page.lines.map((line) => added('line', line)),
];

/** Follows the server's change feed into the device's copy. */
export class Feed {
  /** Records that arrived lately. They update lists that are scrolled too far to fetch again. */
  arrivals: TimedChange[] = [];
  private running: Promise<void> | undefined;
  private again = false;
  private stopped = false;

  constructor(
    public state: CopyState,
    private readonly options: FeedOptions,
  ) {}

  /** Resolves once the copy holds everything that the server had when this was called. */
  pull(): Promise<void> {
    this.again = true;
    return (this.running ??= this.follow());
  }

  stop(): void {
    this.stopped = true;
  }

  private async follow(): Promise<void> {
    try {
      do {
        this.again = false;
        const more = await this.pullPage();
        this.again ||= more;
        if (more) await whenIdle();
      } while (this.again && !this.stopped);
    } finally {
      this.running = undefined;
    }
  }

  private async pullPage(): Promise<boolean> {
    const { database, send, onPage, pageSize } = this.options;
    const before = this.state;
    const askedAt = clock();
    const page = (await send(readChanges, { query: { cursor: before.cursor, limit: pageSize } }))
      .reply as ChangesPage;
    if (this.stopped) return false;
    this.state = await storePage(database, before, page, askedAt);

    const changes = changesIn(page);
    const lostTrack =
      page.reset || before.asOf === 0 || this.arrivals.length + changes.length > ARRIVALS_KEPT;
    this.arrivals = lostTrack
      ? []
      : [...this.arrivals, ...changes.map((change) => ({ ...change, at: askedAt }))];
    await onPage({
      reloaded: page.reset && before.cursor !== undefined,
      records: changes.length + page.endedTaskIds.length + (page.references ? 1 : 0),
      lostTrack,
      askedAt,
    });
    return page.more;
  }
}
