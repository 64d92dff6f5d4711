import { approveDisposal, listDisposals, rejectDisposal } from '@fam/domain/api/disposals';
import { approveTransfer, listTransfers, rejectTransfer } from '@fam/domain/api/transfers';
import { latestFirst, type RequestStatus } from '@fam/domain/approvals/requests';
import type { Disposal } from '@fam/domain/disposals/disposal';
import type { Transfer } from '@fam/domain/transfers/transfer';
import { submit } from '@/lib/sync/submit';
import { usePagedRead } from './usePagedRead';

export type Request = Transfer | Disposal;
export type Verdict = 'approve' | 'reject';

export const isDisposal = (request: Request): request is Disposal => 'method' in request;

const DECISIONS = {
  transfer: { approve: approveTransfer, reject: rejectTransfer },
  disposal: { approve: approveDisposal, reject: rejectDisposal },
};

export const decide = (request: Request, verdict: Verdict) =>
  submit(DECISIONS[isDisposal(request) ? 'disposal' : 'transfer'][verdict], {
    params: { id: request.id },
    body: verdict === 'approve' ? { version: request.version } : {},
  });

/** Transfers and disposals as one list, latest request first. */
export function useRequests(query: { status: RequestStatus; assetId?: string }) {
  const reads = [usePagedRead(listTransfers, { query }), usePagedRead(listDisposals, { query })];
  const isLoading = reads.some((read) => read.isLoading);
  return {
    items: isLoading ? [] : latestFirst<Request>(reads),
    isLoading,
    isLoadingMore: reads.some((read) => read.isLoadingMore),
    error: reads.find((read) => read.error)?.error ?? null,
    savedAt: reads.find((read) => read.savedAt !== null)?.savedAt ?? null,
    loadMore: () => reads.forEach((read) => read.loadMore()),
    refetch: () => Promise.all(reads.map((read) => read.refetch())),
  };
}
