import { type Day, monthEnd, monthStart, pack } from '@fam/domain/day';
import { monthsOf } from '@fam/domain/reports/periods';
import type { AssetRows } from '../register/memory/asset-rows';
import { Columns } from '../register/memory/columns';
import { pacer } from '../pacer';
import type { Scope } from '../scope';
import { countedAssets, endedTasks } from './work-records';

// `asset` is an origin in the index, so a history lasts as long as its index does.
const TASK = { asset: Int32Array, due: Int32Array, ended: Int32Array, cost: Float64Array };
const LINE = { asset: Int32Array, found: Uint8Array };

/** A failed load is not kept. */
function kept<T>(loads: Map<string, Promise<T>>, key: string, load: () => Promise<T>): Promise<T> {
  if (!loads.has(key)) {
    const loading = load();
    loads.set(key, loading);
    loading.catch(() => loads.delete(key));
  }
  return loads.get(key)!;
}

/**
 * Ended tasks by month and the lines of closed audits, read when a scoped indicator first needs them.
 * A closed audit never changes, and a month is read again after a write to one of its tasks.
 */
class WorkHistory {
  private readonly months = new Map<Day, Promise<Columns<typeof TASK>>>();
  private readonly audits = new Map<string, Promise<Columns<typeof LINE>>>();

  constructor(
    private readonly rows: AssetRows,
    private seq: number,
  ) {}

  async catchUp({ db, org }: Scope): Promise<void> {
    if (org.seq <= this.seq) return;
    const changed = await db
      .selectFrom('tasks')
      .select('endedOn')
      .distinct()
      .where('orgId', '=', org.id)
      .where('seq', '>', this.seq)
      .where('seq', '<=', org.seq)
      .execute();
    for (const { endedOn } of changed) if (endedOn !== null) this.months.delete(monthStart(endedOn));
    this.seq = Math.max(this.seq, org.seq);
  }

  /** Whole months, from the one that holds `day`. */
  async *tasksEndedSince(caller: Scope, day: Day) {
    const ended = caller.db
      .selectFrom('tasks')
      .select('endedOn')
      .where('orgId', '=', caller.org.id)
      .where('endedOn', '>=', day)
      .limit(1);
    const [[first], [last]] = await Promise.all([
      ended.orderBy('endedOn').execute(),
      ended.orderBy('endedOn', 'desc').execute(),
    ]);
    if (!first?.endedOn || !last?.endedOn) return;
    const pause = pacer();
    for (const { from } of monthsOf({ from: monthStart(first.endedOn), to: last.endedOn })) {
      yield kept(this.months, from, () => this.loadMonth(caller, from));
      await pause();
    }
  }

  linesOf(caller: Scope, auditId: string) {
    return kept(this.audits, auditId, async () => {
      const lines = new Columns(LINE);
      for await (const batch of countedAssets(caller, auditId))
        for (const { assetId, result } of batch) {
          const at = lines.add();
          lines.of.asset[at] = this.rows.originOf(assetId);
          lines.of.found[at] = Number(result === 'found');
        }
      return lines;
    });
  }

  private async loadMonth(caller: Scope, from: Day) {
    const tasks = new Columns(TASK);
    for await (const batch of endedTasks(caller, { from, to: monthEnd(from) }))
      for (const task of batch) {
        const at = tasks.add();
        tasks.of.asset[at] = this.rows.originOf(task.assetId);
        tasks.of.due[at] = pack(task.dueDate);
        tasks.of.ended[at] = pack(task.endedOn!);
        tasks.of.cost[at] = task.cost ?? 0;
      }
    return tasks;
  }
}

const histories = new WeakMap<AssetRows, WorkHistory>();

export async function workHistoryOf(caller: Scope, rows: AssetRows): Promise<WorkHistory> {
  const history = histories.get(rows) ?? new WorkHistory(rows, caller.org.seq);
  histories.set(rows, history);
  await history.catchUp(caller);
  return history;
}
