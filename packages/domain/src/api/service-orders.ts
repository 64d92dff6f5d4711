import { newOrder, orderCompletion, orderEdit } from '../maintenance/inputs';
import { serviceOrderRecord } from '../maintenance/records';
import { endpoint, noFields } from './endpoint';

export const createOrder = endpoint({
  method: 'POST',
  path: '/orders',
  summary: 'Schedule a service with a provider, and open its task',
  access: 'manageAssets',
  body: newOrder,
  reply: serviceOrderRecord,
  creates: true,
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/orders/:id',
  summary: 'Read a service order',
  access: 'doTasks',
  reply: serviceOrderRecord,
});

export const editOrder = endpoint({
  method: 'PATCH',
  path: '/orders/:id',
  summary: 'Change a service order and its task',
  access: 'manageAssets',
  body: orderEdit,
  reply: serviceOrderRecord,
});

export const startOrder = endpoint({
  method: 'POST',
  path: '/orders/:id/start',
  summary: 'Start a service, which puts its asset in service',
  access: 'doTasks',
  body: noFields,
  reply: serviceOrderRecord,
});

export const completeOrder = endpoint({
  method: 'POST',
  path: '/orders/:id/complete',
  summary: 'Complete a service order and its task',
  access: 'doTasks',
  body: orderCompletion,
  reply: serviceOrderRecord,
});

export const cancelOrder = endpoint({
  method: 'POST',
  path: '/orders/:id/cancel',
  summary: 'Cancel a service order and its task',
  access: 'manageAssets',
  body: noFields,
  reply: serviceOrderRecord,
});
