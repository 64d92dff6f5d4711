import { amountProblems } from '@fam/domain/books';
import { orderTask, started, withOrderEdit } from '@fam/domain/maintenance/changes';
import type { NewOrder, OrderCompletion, OrderEdit } from '@fam/domain/maintenance/inputs';
import { orderProblems, startProblems } from '@fam/domain/maintenance/rules';
import { problemIf, refuseAny } from '@fam/domain/refusal';
import { loadAsset } from '../assets/load';
import { saveAsset } from '../assets/save';
import { findOwned } from '../db/owned';
import { newId } from '../ids';
import { checkAssignee } from '../maintenance/assignees';
import { completeTask } from '../maintenance/complete-task';
import { orderOf } from '../maintenance/rows';
import { addFirstTasks, saveTasks } from '../maintenance/save-tasks';
import { recordEdited, recordScheduled, recordWork } from '../maintenance/task-events';
import { loadOpenOrderTask } from '../maintenance/task-queries';
import { cancelTask } from '../maintenance/tasks';
import type { Write } from '../writes/write';

async function checkProvider(write: Write, id: string): Promise<void> {
  const { name, archived } = await findOwned(write, 'providers', id, 'providerId');
  refuseAny(problemIf(archived, 'providerId', `${name} is archived. Choose another provider.`));
}

export async function createOrder(write: Write, { id = newId(), taskId = newId(), ...input }: NewOrder) {
  const asset = await loadAsset(write, input.assetId, 'assetId');
  await checkProvider(write, input.providerId);
  await checkAssignee(write, input.assigneeId);
  refuseAny(orderProblems(asset, input, undefined, write.books));
  const task = orderTask(asset, { ...input, id, taskId }, write.books.currency);
  await addFirstTasks(write, [task]);
  await recordScheduled(write, task);
  return orderOf(task);
}

export async function editOrder(write: Write, id: string, edit: OrderEdit) {
  const task = await loadOpenOrderTask(write, id);
  if (edit.providerId && edit.providerId !== task.providerId) await checkProvider(write, edit.providerId);
  await checkAssignee(write, edit.assigneeId);
  refuseAny(orderProblems(await loadAsset(write, task.assetId), edit, task, write.books));
  const edited = withOrderEdit(task, edit, write.books.currency);
  await saveTasks(write, [task], [edited]);
  await recordEdited(write, task, edited);
  return orderOf(edited);
}

export async function startOrder(write: Write, id: string) {
  const task = await loadOpenOrderTask(write, id);
  const asset = await loadAsset(write, task.assetId);
  refuseAny(startProblems(task, asset));
  await saveTasks(write, [task], [started(task)]);
  await saveAsset(write, asset, { ...asset, status: 'in_service' });
  recordWork(write, 'service.started', task);
  return orderOf(started(task));
}

export async function completeOrder(write: Write, id: string, { actualCost, ...work }: OrderCompletion) {
  const task = await loadOpenOrderTask(write, id);
  refuseAny(amountProblems('actualCost', 'Actual cost', actualCost, write.books));
  return orderOf(await completeTask(write, task, { ...work, cost: actualCost }));
}

export const cancelOrder = async (write: Write, id: string) =>
  orderOf(await cancelTask(write, await loadOpenOrderTask(write, id)));
