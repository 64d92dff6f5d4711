import { setImmediate } from 'node:timers/promises';
import { SORT_KEYS, type SortKey } from '@fam/domain/register/keys';
import type { Db } from '../../db/database';
import { AssetRows } from './asset-rows';
import { changesAfter } from './changes';
import { SortedRows } from './sorted-rows';

/** The register as it stood at one moment, however long the reader takes. */
export interface RegisterView {
  rows: AssetRows;
  /** 1 for each row that was live then. Shared between readers, so never written to. */
  live: Uint8Array;
  sortedBy(key: SortKey): Promise<SortedRows>;
}

/** One organization's assets in memory. Every reader first catches it up, so it is right whoever wrote. */
export class RegisterIndex {
  private readonly rows = new AssetRows();
  private readonly orders = new Map(SORT_KEYS.map((key) => [key, new SortedRows(this.rows, key)]));
  private seq = 0;
  /** False while a long catch-up is part of the way through a write. */
  private complete = false;
  private latest: RegisterView | null = null;
  private loading: Promise<void> | null = null;

  constructor(
    private readonly db: Db,
    readonly org: { id: string; currency: string },
  ) {}

  /** A view that holds every write up to `seq`. */
  async viewThrough(seq: number): Promise<RegisterView> {
    while (!this.complete || this.seq < seq)
      await (this.loading ??= this.loadChunk(seq).finally(() => (this.loading = null)));
    return (this.latest ??= this.view());
  }

  /** Loads everything and puts it in every order, so that no request has to. */
  async warm(seq: number): Promise<void> {
    const view = await this.viewThrough(seq);
    for (const key of SORT_KEYS) await view.sortedBy(key);
  }

  get deadRows(): number {
    return this.rows.deadCount;
  }

  get liveRows(): number {
    return this.rows.length - this.rows.deadCount;
  }

  get bytes(): number {
    return [...this.orders.values()].reduce((sum, order) => sum + order.bytes, this.rows.bytes);
  }

  private async loadChunk(committed: number): Promise<void> {
    // SQLite answers without ever leaving the event loop's turn.
    if (!this.complete && this.seq > 0) await setImmediate();
    const { changed, deletedIds, through, complete } = await changesAfter(
      this.db,
      this.org,
      this.seq,
      committed,
    );
    for (const id of deletedIds) this.rows.remove(id);
    for (const asset of changed) this.rows.put(asset);
    if (changed.length + deletedIds.length > 0) this.latest = null;
    this.seq = through;
    this.complete = complete;
  }

  private view(): RegisterView {
    const { rows, orders } = this;
    const { length } = rows;
    return {
      rows,
      live: rows.assets.of.live.slice(0, length),
      async sortedBy(key) {
        const order = orders.get(key)!;
        await order.cover(length);
        return order;
      },
    };
  }
}
