import * as plans from '@fam/domain/api/plans';
import * as tasks from '@fam/domain/api/tasks';
import { readRoute, writeRoute } from '../http/route';
import { alertTasks } from './alert-tasks';
import { completeTask } from './complete-task';
import { countTasks } from './count-tasks';
import { listTasks, serviceHistory } from './list-tasks';
import { createPlan, editPlan, listPlans, stopPlan } from './plans';
import { loadTask } from './task-queries';
import { cancelTask, createTask, editTask } from './tasks';

export const maintenanceRoutes = [
  writeRoute(plans.createPlan, (write, { body }) => createPlan(write, body)),
  readRoute(plans.listPlans, (scope, { query }) => listPlans(scope, query)),
  writeRoute(plans.editPlan, (write, { params, body }) => editPlan(write, params.id, body)),
  writeRoute(plans.stopPlan, (write, { params }) => stopPlan(write, params.id)),
  writeRoute(tasks.createTask, (write, { body }) => createTask(write, body)),
  readRoute(tasks.listTasks, (scope, { query }) => listTasks(scope, query)),
  readRoute(tasks.countTasks, countTasks),
  readRoute(tasks.listAlertTasks, async (scope, { query }) => ({
    items: await alertTasks(scope, query.from ?? scope.books.today),
  })),
  readRoute(tasks.getTask, (scope, { params }) => loadTask(scope, params.id)),
  writeRoute(tasks.editTask, async (write, { params, body }) =>
    editTask(write, await loadTask(write, params.id), body),
  ),
  writeRoute(tasks.cancelTask, async (write, { params }) =>
    cancelTask(write, await loadTask(write, params.id)),
  ),
  writeRoute(tasks.completeTask, async (write, { params, body }) =>
    completeTask(write, await loadTask(write, params.id), body),
  ),
  readRoute(tasks.serviceHistory, (scope, { params, query }) => serviceHistory(scope, params.id, query)),
];
