import { cancelled, singleTask, withServiceEnded, withTaskEdit } from '@fam/domain/maintenance/changes';
import type { NewTask, TaskEdit } from '@fam/domain/maintenance/inputs';
import type { Task } from '@fam/domain/maintenance/records';
import { endedProblems, taskProblems } from '@fam/domain/maintenance/rules';
import { refuseAny } from '@fam/domain/refusal';
import { loadAsset } from '../assets/load';
import { saveAsset } from '../assets/save';
import { newId } from '../ids';
import type { Write } from '../writes/write';
import { checkAssignee } from './assignees';
import { addFirstTasks, saveTasks } from './save-tasks';
import { recordCancelled, recordEdited, recordScheduled } from './task-events';

export async function createTask(write: Write, { id = newId(), ...input }: NewTask): Promise<Task> {
  const asset = await loadAsset(write, input.assetId, 'assetId');
  await checkAssignee(write, input.assigneeId);
  const task = singleTask(asset, { ...input, id });
  refuseAny(taskProblems(asset, task, undefined, write.books));
  await addFirstTasks(write, [task]);
  await recordScheduled(write, task);
  return task;
}

export async function editTask(write: Write, task: Task, edit: TaskEdit): Promise<Task> {
  refuseAny(endedProblems(task));
  await checkAssignee(write, edit.assigneeId);
  const edited = withTaskEdit(task, edit);
  refuseAny(taskProblems(await loadAsset(write, task.assetId), edited, task, write.books));
  await saveTasks(write, [task], [edited]);
  await recordEdited(write, task, edited);
  return edited;
}

/** Cancels a task, and with it its plan or service order. */
export async function cancelTask(write: Write, task: Task): Promise<Task> {
  refuseAny(endedProblems(task));
  const asset = await loadAsset(write, task.assetId);
  const ended = cancelled(task, write.books.today);
  await saveTasks(write, [task], [ended]);
  const released = withServiceEnded(asset, task);
  if (released !== asset) await saveAsset(write, asset, released);
  recordCancelled(write, ended);
  return ended;
}
