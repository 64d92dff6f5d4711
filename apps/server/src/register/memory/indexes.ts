import type { Db } from '../../db/database';
import { RegisterIndex, type RegisterView } from './register-index';

interface Org {
  id: string;
  currency: string;
  seq: number;
}

export interface Limits {
  /** For all organizations together. The one in use stays, whatever its size. */
  bytes: number;
  /** Fewer dead rows than this are never worth a rebuild. */
  deadRows: number;
}

const LIMITS: Limits = { bytes: 320 * 2 ** 20, deadRows: 20_000 };

/** What an index costs before its first row. */
const OVERHEAD_BYTES = 64 * 1024;

/** The indexes of the organizations most recently read, within a memory budget. */
export class RegisterIndexes {
  /** Least recently used first. */
  private readonly indexes = new Map<string, RegisterIndex>();
  private readonly sizes = new Map<string, number>();
  private readonly rebuilding = new Set<string>();
  private bytes = 0;
  private stopped = false;

  constructor(
    private readonly db: Db,
    private readonly onFailure: (error: unknown) => void,
    private readonly limits = LIMITS,
  ) {}

  async viewOf(org: Org): Promise<RegisterView> {
    const index = this.indexOf(org);
    const view = await index.viewThrough(org.seq);
    this.account(index);
    if (index.deadRows > Math.max(this.limits.deadRows, index.liveRows / 4)) this.rebuild(org, index);
    return view;
  }

  /** Starts loading an index that is likely to be wanted soon. */
  expect(orgId: string): void {
    if (!this.indexes.has(orgId)) setImmediate(() => this.warmInBackground(orgId));
  }

  warmInBackground(orgId: string): void {
    this.inBackground(async () => {
      const [org] = await this.organizations().where('id', '=', orgId).execute();
      if (org) await this.warm(org);
    });
  }

  /** At start: the busiest organizations first, until half the budget is used. */
  warmAllInBackground(): void {
    this.inBackground(async () => {
      for (const org of await this.organizations().orderBy('seq', 'desc').limit(100).execute())
        if (this.bytes < this.limits.bytes / 2) await this.warm(org);
    });
  }

  /** Background work ends at its next query, as the database closes; that is then no failure. */
  stop(): void {
    this.stopped = true;
  }

  private organizations() {
    return this.db.selectFrom('organizations').select(['id', 'currency', 'seq']);
  }

  private async warm(org: Org): Promise<void> {
    const index = this.indexOf(org);
    await index.warm(org.seq);
    this.account(index);
  }

  private indexOf({ id, currency }: Org): RegisterIndex {
    const known = this.indexes.get(id);
    const index = known?.org.currency === currency ? known : new RegisterIndex(this.db, { id, currency });
    this.indexes.delete(id);
    this.indexes.set(id, index);
    return index;
  }

  private account(index: RegisterIndex): void {
    const { id } = index.org;
    if (this.indexes.get(id) !== index) return;
    const size = index.bytes + OVERHEAD_BYTES;
    this.bytes += size - (this.sizes.get(id) ?? 0);
    this.sizes.set(id, size);
    for (const other of this.indexes.keys()) {
      if (this.bytes <= this.limits.bytes) return;
      if (other !== id) this.drop(other);
    }
  }

  private drop(orgId: string): void {
    this.bytes -= this.sizes.get(orgId) ?? 0;
    this.sizes.delete(orgId);
    this.indexes.delete(orgId);
  }

  /** Sheds dead rows by loading afresh. The old index serves meanwhile, if the budget has room for two. */
  private rebuild(org: Org, old: RegisterIndex): void {
    if (this.rebuilding.has(org.id) || this.indexes.get(org.id) !== old) return;
    if (this.bytes + old.bytes > this.limits.bytes) {
      this.drop(org.id);
      return this.warmInBackground(org.id);
    }
    this.rebuilding.add(org.id);
    this.inBackground(async () => {
      const fresh = new RegisterIndex(this.db, old.org);
      await fresh.warm(org.seq).finally(() => this.rebuilding.delete(org.id));
      if (this.indexes.get(org.id) === old) this.indexes.set(org.id, fresh);
    });
  }

  private inBackground(work: () => Promise<void>): void {
    if (!this.stopped) work().catch((error: unknown) => this.stopped || this.onFailure(error));
  }
}
