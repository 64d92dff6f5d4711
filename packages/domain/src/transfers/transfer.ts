import { z } from 'zod';
import { type Asking, pendingRequest, requestRecord } from '../approvals/requests';
import type { Asset } from '../assets/asset';
import { notActiveProblems } from '../assets/status';
import { type Books, closedBooksProblems } from '../books';
import type { Day } from '../day';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { type Problem, problemIf } from '../refusal';

export const transferRecord = requestRecord.extend({
  fromLocationId: z.string(),
  toLocationId: z.string(),
  fromDeptId: z.string(),
  toDeptId: z.string(),
  reason: z.string(),
  effectiveDate: z.string(),
  movedOn: z.string().nullable().describe("The date of the move in the asset's history, once approved."),
});

export const transferFields = z.strictObject({
  toLocationId: field.id('Location').nullable().default(null),
  toDeptId: field.id('Department').nullable().default(null),
  reason: field.requiredText('Reason', LIMITS.notesLength),
  effectiveDate: field.day('Effective date'),
});

export const newTransfer = transferFields.extend({
  id: field.id().optional(),
  assetId: field.id('Asset'),
  version: field.version,
});

export const transferEdit = transferFields
  .extend({
    toLocationId: transferFields.shape.toLocationId.unwrap(),
    toDeptId: transferFields.shape.toDeptId.unwrap(),
  })
  .partial();

export type Transfer = z.output<typeof transferRecord>;
export type TransferFields = z.output<typeof transferFields>;
export type NewTransfer = z.output<typeof newTransfer>;
export type TransferEdit = z.output<typeof transferEdit>;

/** The effective date, or the approval day if that is earlier, and never before the previous move. */
export function moveDay(asset: Asset, effectiveDate: Day, approvedOn: Day): Day {
  const day = effectiveDate < approvedOn ? effectiveDate : approvedOn;
  const earliest = asset.movedOn ?? asset.purchaseDate;
  return day < earliest ? earliest : day;
}

/** Checked on request and again on approval, as the books may close in between. */
export const closedMoveProblems = (asset: Asset, effectiveDate: Day, books: Books): Problem[] =>
  closedBooksProblems('effectiveDate', moveDay(asset, effectiveDate, books.today), books);

const destinationOf = (asset: Asset, input: TransferFields) => ({
  toLocationId: input.toLocationId ?? asset.locationId,
  toDeptId: input.toDeptId ?? asset.departmentId,
});

export function transferProblems(asset: Asset, input: TransferFields, books: Books): Problem[] {
  const { toLocationId, toDeptId } = destinationOf(asset, input);
  return [
    ...notActiveProblems(asset),
    ...problemIf(
      toLocationId === asset.locationId && toDeptId === asset.departmentId,
      'toLocationId',
      'This transfer changes nothing. Choose another location or department.',
    ),
    ...problemIf(
      input.effectiveDate < asset.purchaseDate,
      'effectiveDate',
      `Effective date cannot be before the purchase date, ${asset.purchaseDate}.`,
    ),
    ...closedMoveProblems(asset, input.effectiveDate, books),
  ];
}

export const requestedTransfer = (asset: Asset, input: TransferFields, asking: Asking): Transfer => ({
  ...pendingRequest(asset, asking),
  ...destinationOf(asset, input),
  fromLocationId: asset.locationId,
  fromDeptId: asset.departmentId,
  reason: input.reason,
  effectiveDate: input.effectiveDate,
  movedOn: null,
});

export const withTransferRequested = (asset: Asset): Asset => ({ ...asset, status: 'pending_transfer' });

export const withTransferApproved = (asset: Asset, transfer: Transfer, { today }: Books): Asset => ({
  ...asset,
  status: 'active',
  locationId: transfer.toLocationId,
  departmentId: transfer.toDeptId,
  movedOn: moveDay(asset, transfer.effectiveDate, today),
});
