import { approval, requestQuery } from '../approvals/requests';
import { newDisposal, disposalEdit, disposalRecord } from '../disposals/disposal';
import { endpoint, noFields, pageOf } from './endpoint';

export const requestDisposal = endpoint({
  method: 'POST',
  path: '/disposals',
  summary: 'Request the disposal of an asset',
  access: 'manageAssets',
  body: newDisposal,
  reply: disposalRecord,
  creates: true,
});

export const listDisposals = endpoint({
  method: 'GET',
  path: '/disposals',
  summary: 'List disposals, latest request first',
  access: 'readAssets',
  query: requestQuery,
  reply: pageOf(disposalRecord),
});

export const editDisposal = endpoint({
  method: 'PATCH',
  path: '/disposals/:id',
  summary: 'Change a pending disposal that the caller requested',
  access: 'manageAssets',
  body: disposalEdit,
  reply: disposalRecord,
});

export const approveDisposal = endpoint({
  method: 'POST',
  path: '/disposals/:id/approve',
  summary: 'Approve a pending disposal, which makes the asset read-only and ends its open work',
  access: 'manageAssets',
  body: approval,
  reply: disposalRecord,
});

export const rejectDisposal = endpoint({
  method: 'POST',
  path: '/disposals/:id/reject',
  summary: 'Reject a pending disposal',
  access: 'manageAssets',
  body: noFields,
  reply: disposalRecord,
});
