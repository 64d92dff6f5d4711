import * as api from '@fam/domain/api/disposals';
import { listRequests } from '../approvals/requests';
import { readRoute, writeRoute } from '../http/route';
import { approveDisposal, editDisposal, rejectDisposal, requestDisposal, toDisposal } from './disposals';

export const disposalRoutes = [
  writeRoute(api.requestDisposal, (write, { body }) => requestDisposal(write, body)),
  readRoute(api.listDisposals, (scope, { query }) =>
    listRequests(scope, 'disposals', query, (row) => toDisposal(row, scope.books.currency)),
  ),
  writeRoute(api.editDisposal, (write, { params, body }) => editDisposal(write, params.id, body)),
  writeRoute(api.approveDisposal, (write, { params, body }) => approveDisposal(write, params.id, body)),
  writeRoute(api.rejectDisposal, (write, { params }) => rejectDisposal(write, params.id)),
];
