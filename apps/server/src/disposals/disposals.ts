import { isDeepStrictEqual } from 'node:util';
import type { EventType } from '@fam/domain/activity/events';
import { type Approval, withRequestRejected } from '@fam/domain/approvals/requests';
import { closedBooksProblems } from '@fam/domain/books';
import {
  type Disposal,
  type DisposalEdit,
  disposalProblems,
  type NewDisposal,
  requestedDisposal,
  withDisposalApproved,
  withDisposalRequested,
} from '@fam/domain/disposals/disposal';
import { toDecimal, toMinor } from '@fam/domain/money';
import { refuseAny } from '@fam/domain/refusal';
import { decideRequest, loadOwnRequest, type RequestRow, requestRowOf } from '../approvals/requests';
import { loadForChange } from '../assets/load';
import { saveAsset } from '../assets/save';
import { newId } from '../ids';
import { endWorkOn } from '../maintenance/end-work';
import type { Write } from '../writes/write';

type Amount = 'recoveredAmount' | 'bookValueAtDisposal' | 'gainLoss';

const convertAmounts = <From, To>(amounts: Record<Amount, From>, convert: (amount: From) => To) => ({
  recoveredAmount: convert(amounts.recoveredAmount),
  bookValueAtDisposal: convert(amounts.bookValueAtDisposal),
  gainLoss: convert(amounts.gainLoss),
});

export const toDisposal = ({ orgId, seq, ...row }: RequestRow<'disposals'>, currency: string): Disposal => ({
  ...row,
  ...convertAmounts(row, (amount) => toDecimal(amount, currency)),
});

const rowOf = (write: Write, disposal: Disposal) => ({
  ...requestRowOf(write, disposal),
  ...convertAmounts(disposal, (amount) => toMinor(amount, write.books.currency)),
});

function record(write: Write, type: EventType, disposal: Disposal) {
  const {
    id,
    assetId,
    assetTag,
    assetName,
    status,
    requestedBy,
    requestedAt,
    decidedBy,
    decidedAt,
    ...facts
  } = disposal;
  write.record({ type, asset: { id: assetId, tag: assetTag }, after: { disposalId: id, ...facts } });
}

export async function requestDisposal(write: Write, input: NewDisposal): Promise<Disposal> {
  const { currency } = write.books;
  const asset = await loadForChange(write, input.assetId, input.version, 'assetId');
  refuseAny(disposalProblems(asset, input, write.books));
  const asking = { id: input.id ?? newId(), memberId: write.member.id, at: write.at };
  const disposal = requestedDisposal(asset, input, asking, currency);
  await write.db.insertInto('disposals').values(rowOf(write, disposal)).execute();
  await saveAsset(write, asset, withDisposalRequested(asset));
  record(write, 'disposal.requested', disposal);
  return disposal;
}

export async function editDisposal(write: Write, id: string, edit: DisposalEdit): Promise<Disposal> {
  const { currency } = write.books;
  const { row, asset, asking } = await loadOwnRequest(write, 'disposals', id);
  const pending = toDisposal(row, currency);
  const fields = { ...pending, ...edit };
  refuseAny(disposalProblems(asset, fields, write.books));
  const disposal = requestedDisposal(asset, fields, asking, currency);
  if (isDeepStrictEqual(disposal, pending)) return disposal;
  disposal.version++;
  const changed = { ...rowOf(write, disposal), seq: row.seq };
  await write.db.updateTable('disposals').set(changed).where('id', '=', id).execute();
  record(write, 'disposal.edited', disposal);
  return disposal;
}

export async function approveDisposal(write: Write, id: string, seen: Approval): Promise<Disposal> {
  const { row, asset } = await decideRequest(write, 'disposals', id, 'approved', seen);
  const disposal = toDisposal(row, write.books.currency);
  // The books may have closed since the request.
  refuseAny(closedBooksProblems('date', disposal.date, write.books));
  await saveAsset(write, asset, withDisposalApproved(asset, disposal));
  await endWorkOn(write, asset.id);
  record(write, 'disposal.approved', disposal);
  return disposal;
}

export async function rejectDisposal(write: Write, id: string): Promise<Disposal> {
  const { row, asset } = await decideRequest(write, 'disposals', id, 'rejected');
  const disposal = toDisposal(row, write.books.currency);
  await saveAsset(write, asset, withRequestRejected(asset));
  record(write, 'disposal.rejected', disposal);
  return disposal;
}
