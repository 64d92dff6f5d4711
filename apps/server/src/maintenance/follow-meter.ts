import type { Asset } from '@fam/domain/assets/asset';
import { atReading } from '@fam/domain/maintenance/changes';
import type { Task } from '@fam/domain/maintenance/records';
import { dueDateProblems } from '@fam/domain/maintenance/rules';
import type { Write } from '../writes/write';
import { saveTasks } from './save-tasks';
import { openTasksOn } from './task-queries';

/** Makes an asset's usage tasks fall due, or wait again, after its last reading has changed. */
export async function followMeter(
  write: Write,
  asset: Pick<Asset, 'id' | 'lastUsageReading'>,
): Promise<void> {
  const follow = (task: Task): Task => {
    const followed = atReading(task, asset.lastUsageReading, write.books.today);
    // One that was overdue in a closed period keeps its date, so that a mistyped reading can still be voided.
    const keepsDate = dueDateProblems('dueDate', followed.dueDate, task, write.books).length > 0;
    return keepsDate ? { ...task, threshold: null } : followed;
  };
  const moved = (await openTasksOn(write, asset.id)).filter((task) => {
    const { dueDate, threshold } = follow(task);
    return dueDate !== task.dueDate || threshold !== task.threshold;
  });
  await saveTasks(write, moved, moved.map(follow));
}
