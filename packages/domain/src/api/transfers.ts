import { approval, requestQuery } from '../approvals/requests';
import { newTransfer, transferEdit, transferRecord } from '../transfers/transfer';
import { endpoint, noFields, pageOf } from './endpoint';

export const requestTransfer = endpoint({
  method: 'POST',
  path: '/transfers',
  summary: 'Request a move to another location, department or both',
  access: 'fieldWork',
  body: newTransfer,
  reply: transferRecord,
  creates: true,
});

export const listTransfers = endpoint({
  method: 'GET',
  path: '/transfers',
  summary: 'List transfers, latest request first',
  access: 'readAssets',
  query: requestQuery,
  reply: pageOf(transferRecord),
});

export const editTransfer = endpoint({
  method: 'PATCH',
  path: '/transfers/:id',
  summary: 'Change a pending transfer that the caller requested',
  access: 'fieldWork',
  body: transferEdit,
  reply: transferRecord,
});

export const approveTransfer = endpoint({
  method: 'POST',
  path: '/transfers/:id/approve',
  summary: 'Approve a pending transfer, which moves the asset',
  access: 'manageAssets',
  body: approval,
  reply: transferRecord,
});

export const rejectTransfer = endpoint({
  method: 'POST',
  path: '/transfers/:id/reject',
  summary: 'Reject a pending transfer',
  access: 'manageAssets',
  body: noFields,
  reply: transferRecord,
});
