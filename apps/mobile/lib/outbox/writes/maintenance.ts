import { createPlan, editPlan, stopPlan } from '@fam/domain/api/plans';
import { cancelOrder, createOrder, editOrder, startOrder } from '@fam/domain/api/service-orders';
import { cancelTask, completeTask, getTask } from '@fam/domain/api/tasks';
import type { Asset } from '@fam/domain/assets/asset';
import {
  cancelled,
  completed,
  firstPlanTask,
  nextTask,
  orderTask,
  started,
  withOrderEdit,
  withPlanEdit,
  withServiceEnded,
} from '@fam/domain/maintenance/changes';
import type { Task } from '@fam/domain/maintenance/records';
import {
  completionProblems,
  orderProblems,
  planProblems,
  startProblems,
} from '@fam/domain/maintenance/rules';
import type { Problem } from '@fam/domain/refusal';
import type { Known } from '../../sync/known';
import { added, changed } from '../changes';
import { type Plan, queued, withAsset } from './declaration';

const taskSubject = ({ title, assetTag }: Task) => `${title} · ${assetTag}`;

/** A started service holds its asset in service for as long as it runs. */
function following(asset: Asset, before: Task, after: Task): Asset {
  if (after.orderStatus === 'in_progress') return { ...asset, status: 'in_service' };
  return { ...withServiceEnded(asset, before), condition: after.conditionAfter ?? asset.condition };
}

interface Step {
  after: Task;
  next?: Task | null;
  problems?: Problem[];
}

/** A plan or an order shows on the device as its one open task, so every action on one is a step of that task. */
async function stepOf(
  known: Known,
  id: string,
  task: Task | undefined,
  step: (task: Task, asset: Asset | undefined) => Step,
): Promise<Omit<Plan, 'label'>> {
  if (!task) return { subject: undefined, touches: [id] };
  const asset = await known.asset(task.assetId);
  const { after, next, problems } = step(task, asset);
  const moved = asset && following(asset, task, after);
  const movesAsset = moved && (moved.status !== asset.status || moved.condition !== asset.condition);
  return {
    subject: taskSubject(task),
    touches: [task.id, task.planId ?? task.serviceOrderId ?? id, ...(next ? [next.id] : [])],
    refersTo: [task.assetId, after.providerId],
    problems,
    changes: [
      changed('task', task, after),
      ...(next ? [added('task', next)] : []),
      ...(movesAsset ? [changed('asset', asset, moved)] : []),
    ],
  };
}

const sourceStep = async (label: string, known: Known, id: string, step: Parameters<typeof stepOf>[3]) => ({
  label,
  ...(await stepOf(known, id, (await known.openTasks('sourceId', id))[0], step)),
});

const withTaskId = { defaults: (_: Known, newId: () => string) => ({ taskId: newId() }) };

export const MAINTENANCE_WRITES = [
  queued(
    createPlan,
    async ({ body: { taskId = '', ...body } }, known) => ({
      label: 'Schedule maintenance',
      touches: [taskId, body.id],
      refersTo: [body.assetId],
      ...(await withAsset(known, body.assetId, (asset) => {
        const task = firstPlanTask(asset, { ...body, taskId });
        return {
          problems: planProblems(asset, task, undefined, known.books),
          changes: [added('task', task)],
        };
      })),
    }),
    withTaskId,
  ),

  queued(
    createOrder,
    async ({ body: { taskId = '', ...body } }, known) => ({
      label: 'Schedule service',
      touches: [taskId, body.id],
      refersTo: [body.assetId, body.providerId],
      ...(await withAsset(known, body.assetId, (asset) => ({
        problems: orderProblems(asset, body, undefined, known.books),
        changes: [added('task', orderTask(asset, { ...body, taskId }, known.books.currency))],
      }))),
    }),
    withTaskId,
  ),

  queued(editPlan, ({ params, body }, known) =>
    sourceStep('Edit plan', known, params.id, (task, asset) => {
      const after = withPlanEdit(task, body);
      return { after, problems: asset && planProblems(asset, after, task, known.books) };
    }),
  ),

  queued(stopPlan, ({ params }, known) =>
    sourceStep('Stop plan', known, params.id, (task) => ({ after: cancelled(task, known.books.today) })),
  ),

  queued(editOrder, ({ params, body }, known) =>
    sourceStep('Edit service', known, params.id, (task, asset) => ({
      after: withOrderEdit(task, body, known.books.currency),
      problems: asset && orderProblems(asset, body, task, known.books),
    })),
  ),

  queued(startOrder, ({ params }, known) =>
    sourceStep('Start service', known, params.id, (task, asset) => ({
      after: started(task),
      problems: asset && startProblems(task, asset),
    })),
  ),

  queued(cancelOrder, ({ params }, known) =>
    sourceStep('Cancel service', known, params.id, (task) => ({ after: cancelled(task, known.books.today) })),
  ),

  queued(cancelTask, async ({ params }, known) => ({
    label: 'Cancel task',
    ...(await stepOf(known, params.id, await known.read(getTask, { params }), (task) => ({
      after: cancelled(task, known.books.today),
    }))),
  })),

  queued(
    completeTask,
    async ({ params, body }, known) => ({
      label: 'Complete task',
      ...(await stepOf(known, params.id, await known.read(getTask, { params }), (task, asset) => ({
        after: completed(task, body, known.member.id, known.books),
        next: nextTask(task, body.nextTaskId ?? '', body.date ?? '', asset?.lastUsageReading ?? null),
        problems: completionProblems(task, body, known.books, asset),
      }))),
    }),
    { defaults: ({ books }, newId) => ({ date: books.today, nextTaskId: newId() }) },
  ),
];
