import { cancelled } from '@fam/domain/maintenance/changes';
import type { Write } from '../writes/write';
import { saveTasks } from './save-tasks';
import { recordCancelled } from './task-events';
import { openTasksOn } from './task-queries';

/** For a disposal: ends the asset's plans and cancels its open tasks and orders. It leaves the asset's row alone. */
export async function endWorkOn(write: Write, assetId: string): Promise<void> {
  const tasks = await openTasksOn(write, assetId);
  await saveTasks(
    write,
    tasks,
    tasks.map((task) => cancelled(task, write.books.today)),
  );
  for (const task of tasks) recordCancelled(write, task, { reason: 'The asset was disposed of.' });
}
