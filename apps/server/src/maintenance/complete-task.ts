import type { Asset } from '@fam/domain/assets/asset';
import { fromThousandths } from '@fam/domain/assets/usage';
import type { Day } from '@fam/domain/day';
import { atReading, completed, nextTask, withServiceEnded } from '@fam/domain/maintenance/changes';
import type { Completion } from '@fam/domain/maintenance/inputs';
import type { Task } from '@fam/domain/maintenance/records';
import { completionProblems } from '@fam/domain/maintenance/rules';
import { refuseAny } from '@fam/domain/refusal';
import { withCondition } from '../assets/condition';
import { loadAsset } from '../assets/load';
import { saveAsset } from '../assets/save';
import { newId } from '../ids';
import type { Write } from '../writes/write';
import { addNextTasks, saveTasks } from './save-tasks';
import { recordWork } from './task-events';

/** A completion that syncs late counts from the meter as it stood then, not from readings logged since. */
async function readingOn({ db }: Write, asset: Asset, day: Day): Promise<string | null> {
  if (asset.lastUsageDate === null || asset.lastUsageDate <= day) return asset.lastUsageReading;
  const entry = await db
    .selectFrom('usageEntries')
    .select('reading')
    .where('assetId', '=', asset.id)
    .where('voidReason', 'is', null)
    .where('date', '<=', day)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return entry ? fromThousandths(entry.reading) : null;
}

/** Completes a task and its service order, or opens its plan's next task. */
export async function completeTask(write: Write, task: Task, input: Completion) {
  const { books, member } = write;
  const asset = await loadAsset(write, task.assetId);
  refuseAny(completionProblems(task, input, books, asset));

  const done = { ...completed(task, input, member.id, books), completedAt: write.at };
  const { cost, conditionAfter, notes } = done;
  const completedOn = input.date ?? books.today;
  await saveTasks(write, [task], [done]);

  const following = nextTask(
    done,
    input.nextTaskId ?? newId(),
    completedOn,
    await readingOn(write, asset, completedOn),
  );
  const next = following && atReading(following, asset.lastUsageReading, books.today);
  if (next) await addNextTasks(write, [next]);

  const values = { completedOn, ...(notes && { notes }) };
  if (task.kind === 'service') recordWork(write, 'service.completed', done, { ...values, actualCost: cost });
  else recordWork(write, 'maintenance.completed', done, { ...values, cost, nextDue: next?.dueDate ?? null });

  const released = withServiceEnded(asset, task);
  const changed = conditionAfter
    ? withCondition(write, released, conditionAfter, 'task', task.title)
    : released;
  if (changed !== asset) await saveAsset(write, asset, changed);
  return { ...done, next };
}
