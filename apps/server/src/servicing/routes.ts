import * as api from '@fam/domain/api/service-orders';
import { readRoute, writeRoute } from '../http/route';
import { orderOf } from '../maintenance/rows';
import { loadOrderTask } from '../maintenance/task-queries';
import { cancelOrder, completeOrder, createOrder, editOrder, startOrder } from './orders';

export const servicingRoutes = [
  writeRoute(api.createOrder, (write, { body }) => createOrder(write, body)),
  readRoute(api.getOrder, async (scope, { params }) => orderOf(await loadOrderTask(scope, params.id))),
  writeRoute(api.editOrder, (write, { params, body }) => editOrder(write, params.id, body)),
  writeRoute(api.startOrder, (write, { params }) => startOrder(write, params.id)),
  writeRoute(api.completeOrder, (write, { params, body }) => completeOrder(write, params.id, body)),
  writeRoute(api.cancelOrder, (write, { params }) => cancelOrder(write, params.id)),
];
