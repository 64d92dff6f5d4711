import type { QueryOf } from '@fam/domain/api/endpoint';
import type * as api from '@fam/domain/api/plans';
import { fromThousandths } from '@fam/domain/assets/usage';
import { atReading, firstPlanTask, withPlanEdit } from '@fam/domain/maintenance/changes';
import type { NewPlan, PlanEdit } from '@fam/domain/maintenance/inputs';
import type { Plan } from '@fam/domain/maintenance/records';
import { planProblems } from '@fam/domain/maintenance/rules';
import { refuseAny } from '@fam/domain/refusal';
import { z } from 'zod';
import { loadAsset } from '../assets/load';
import { findOwned } from '../db/owned';
import { decodeCursor, toPage } from '../http/paging';
import { newId } from '../ids';
import type { Scope } from '../scope';
import type { Write } from '../writes/write';
import { checkAssignee } from './assignees';
import { planOf } from './rows';
import { addFirstTasks, saveTasks } from './save-tasks';
import { recordEdited, recordScheduled } from './task-events';
import { loadPlanTask, openTasksOn } from './task-queries';
import { cancelTask } from './tasks';

export async function createPlan(write: Write, { id = newId(), taskId = newId(), ...input }: NewPlan) {
  const asset = await loadAsset(write, input.assetId, 'assetId');
  await checkAssignee(write, input.assigneeId);
  const task = firstPlanTask(asset, { ...input, id, taskId });
  refuseAny(planProblems(asset, task, undefined, write.books));
  await addFirstTasks(write, [task]);
  await recordScheduled(write, task);
  return planOf(task);
}

export async function editPlan(write: Write, id: string, edit: PlanEdit) {
  const task = await loadPlanTask(write, id);
  const asset = await loadAsset(write, task.assetId);
  await checkAssignee(write, edit.assigneeId);
  const edited = atReading(withPlanEdit(task, edit), asset.lastUsageReading, write.books.today);
  refuseAny(planProblems(asset, edited, task, write.books));
  await saveTasks(write, [task], [edited]);
  await recordEdited(write, task, edited);
  return planOf(edited);
}

export const stopPlan = async (write: Write, id: string) =>
  planOf(await cancelTask(write, await loadPlanTask(write, id)));

export async function listPlans(scope: Scope, { assetId, cursor, limit }: QueryOf<typeof api.listPlans>) {
  await findOwned(scope, 'assets', assetId, 'assetId');
  const tasks = await openTasksOn(scope, assetId);
  const rows = await scope.db
    .selectFrom('plans')
    .selectAll()
    .where('assetId', '=', assetId)
    .where('id', '>', decodeCursor(cursor, z.guid()) ?? '')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const toPlan = ({ orgId, ...row }: (typeof rows)[number]): Plan => ({
    ...row,
    intervalUsage: row.intervalUsage === null ? null : fromThousandths(row.intervalUsage),
    active: row.active === 1,
    taskId: tasks.find(({ planId }) => planId === row.id)?.id ?? null,
  });
  return toPage(rows, limit, toPlan, ({ id }) => id);
}
