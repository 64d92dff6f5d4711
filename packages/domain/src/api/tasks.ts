import { z } from 'zod';
import * as field from '../fields';
import { completion, newTask, taskEdit } from '../maintenance/inputs';
import { taskRecord, workDoneRecord } from '../maintenance/records';
import { endpoint, noFields, pageOf, pageQuery } from './endpoint';

export const createTask = endpoint({
  method: 'POST',
  path: '/tasks',
  summary: 'Open a maintenance task that does not repeat',
  access: 'manageAssets',
  body: newTask,
  reply: taskRecord,
  creates: true,
});

export const listTasks = endpoint({
  method: 'GET',
  path: '/tasks',
  summary: 'List open tasks, earliest due first; a technician gets only their own',
  access: 'doTasks',
  query: z.strictObject({ assetId: field.id('Asset').optional(), ...pageQuery }),
  reply: pageOf(taskRecord),
});

export const countTasks = endpoint({
  method: 'GET',
  path: '/tasks/counts',
  summary: 'Count the open tasks that the caller sees, by when they are due',
  access: 'doTasks',
  reply: z.object({ overdue: z.number(), thisWeek: z.number(), later: z.number() }),
});

export const listAlertTasks = endpoint({
  method: 'GET',
  path: '/tasks/alerts',
  summary: "List the tasks behind the caller's soonest alerts, and usage tasks that have fallen due",
  access: 'doTasks',
  query: z.strictObject({ from: field.day('From').optional() }),
  reply: z.object({ items: z.array(taskRecord) }),
});

export const getTask = endpoint({
  method: 'GET',
  path: '/tasks/:id',
  summary: 'Read a task',
  access: 'doTasks',
  reply: taskRecord,
});

export const editTask = endpoint({
  method: 'PATCH',
  path: '/tasks/:id',
  summary: 'Change an open task, and with it its plan or service order',
  access: 'manageAssets',
  body: taskEdit,
  reply: taskRecord,
});

export const cancelTask = endpoint({
  method: 'POST',
  path: '/tasks/:id/cancel',
  summary: 'Cancel an open task, which ends its plan or cancels its service order',
  access: 'manageAssets',
  body: noFields,
  reply: taskRecord,
});

export const completeTask = endpoint({
  method: 'POST',
  path: '/tasks/:id/complete',
  summary: "Complete a task, and with it its service order, or open its plan's next task",
  access: 'doTasks',
  body: completion,
  reply: taskRecord.extend({ next: taskRecord.nullable() }),
});

export const serviceHistory = endpoint({
  method: 'GET',
  path: '/assets/:id/service-history',
  summary: 'List the maintenance and services done on an asset, latest first',
  access: 'readAssets',
  query: z.strictObject(pageQuery),
  reply: pageOf(workDoneRecord),
});
