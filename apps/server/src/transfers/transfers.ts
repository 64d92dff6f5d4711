import { isDeepStrictEqual } from 'node:util';
import type { EventType } from '@fam/domain/activity/events';
import { type Approval, withRequestRejected } from '@fam/domain/approvals/requests';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import {
  closedMoveProblems,
  type NewTransfer,
  requestedTransfer,
  type Transfer,
  type TransferEdit,
  transferProblems,
  withTransferApproved,
  withTransferRequested,
} from '@fam/domain/transfers/transfer';
import { decideRequest, loadOwnRequest, type RequestRow, requestRowOf } from '../approvals/requests';
import { loadForChange } from '../assets/load';
import { saveAsset } from '../assets/save';
import { findOwned } from '../db/owned';
import { newId } from '../ids';
import type { Write } from '../writes/write';

export const toTransfer = ({ orgId, seq, ...transfer }: RequestRow<'transfers'>): Transfer => transfer;

const SIDES = [
  ['location', 'locations', 'fromLocationId', 'toLocationId'],
  ['department', 'departments', 'fromDeptId', 'toDeptId'],
] as const;

/** Records the event, naming whichever of the location and the department changes. */
async function record(write: Write, type: EventType, transfer: Transfer) {
  const { id: transferId, reason, effectiveDate, movedOn, assetId, assetTag } = transfer;
  const before: Record<string, unknown> = {};
  const after: Record<string, unknown> = { transferId, reason, effectiveDate: movedOn ?? effectiveDate };
  for (const [kind, table, fromField, toField] of SIDES) {
    if (transfer[fromField] === transfer[toField]) continue;
    const from = await findOwned(write, table, transfer[fromField]);
    const to = await findOwned(write, table, transfer[toField], toField);
    Object.assign(before, { [kind]: from.name, [`${kind}Id`]: from.id });
    Object.assign(after, { [kind]: to.name, [`${kind}Id`]: to.id });
  }
  write.record({ type, asset: { id: assetId, tag: assetTag }, before, after });
}

/** Checked on request and again on approval, as the destination may be archived in between. */
async function refuseArchivedDestination(write: Write, transfer: Transfer) {
  for (const [kind, table, fromField, field] of SIDES) {
    if (transfer[fromField] === transfer[field]) continue;
    const { name, archived } = await findOwned(write, table, transfer[field], field);
    if (archived)
      throw new Refusal('invalid', `The ${kind} "${name}" is archived, so nothing can move to it.`, {
        field,
      });
  }
}

export async function requestTransfer(write: Write, input: NewTransfer): Promise<Transfer> {
  const asset = await loadForChange(write, input.assetId, input.version, 'assetId');
  const asking = { id: input.id ?? newId(), memberId: write.member.id, at: write.at };
  const transfer = requestedTransfer(asset, input, asking);
  await refuseArchivedDestination(write, transfer);
  refuseAny(transferProblems(asset, input, write.books));
  await write.db.insertInto('transfers').values(requestRowOf(write, transfer)).execute();
  await saveAsset(write, asset, withTransferRequested(asset));
  await record(write, 'transfer.requested', transfer);
  return transfer;
}

export async function editTransfer(write: Write, id: string, edit: TransferEdit): Promise<Transfer> {
  const { row, asset, asking } = await loadOwnRequest(write, 'transfers', id);
  const fields = { ...row, ...edit };
  const transfer = requestedTransfer(asset, fields, asking);
  if (isDeepStrictEqual(transfer, toTransfer(row))) return transfer;
  await refuseArchivedDestination(write, transfer);
  refuseAny(transferProblems(asset, fields, write.books));
  transfer.version++;
  const changed = { ...requestRowOf(write, transfer), seq: row.seq };
  await write.db.updateTable('transfers').set(changed).where('id', '=', id).execute();
  await record(write, 'transfer.edited', transfer);
  return transfer;
}

export async function approveTransfer(write: Write, id: string, seen: Approval): Promise<Transfer> {
  const { row, asset } = await decideRequest(write, 'transfers', id, 'approved', seen);
  refuseAny(closedMoveProblems(asset, row.effectiveDate, write.books));
  await refuseArchivedDestination(write, row);
  const { movedOn } = await saveAsset(write, asset, withTransferApproved(asset, row, write.books));
  await write.db.updateTable('transfers').set({ movedOn }).where('id', '=', id).execute();
  const transfer = toTransfer({ ...row, movedOn });
  await record(write, 'transfer.approved', transfer);
  return transfer;
}

export async function rejectTransfer(write: Write, id: string): Promise<Transfer> {
  const { row, asset } = await decideRequest(write, 'transfers', id, 'rejected');
  await saveAsset(write, asset, withRequestRejected(asset));
  await record(write, 'transfer.rejected', row);
  return toTransfer(row);
}
