import * as api from '@fam/domain/api/transfers';
import { listRequests } from '../approvals/requests';
import { readRoute, writeRoute } from '../http/route';
import { approveTransfer, editTransfer, rejectTransfer, requestTransfer, toTransfer } from './transfers';

export const transferRoutes = [
  writeRoute(api.requestTransfer, (write, { body }) => requestTransfer(write, body)),
  readRoute(api.listTransfers, (scope, { query }) => listRequests(scope, 'transfers', query, toTransfer)),
  writeRoute(api.editTransfer, (write, { params, body }) => editTransfer(write, params.id, body)),
  writeRoute(api.approveTransfer, (write, { params, body }) => approveTransfer(write, params.id, body)),
  writeRoute(api.rejectTransfer, (write, { params }) => rejectTransfer(write, params.id)),
];
