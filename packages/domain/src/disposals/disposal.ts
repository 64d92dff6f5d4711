import { z } from 'zod';
import { type Asking, pendingRequest, requestRecord } from '../approvals/requests';
import { type Asset, termsOf } from '../assets/asset';
import { notActiveProblems } from '../assets/status';
import { amountProblems, type Books, closedBooksProblems, pastDayProblems } from '../books';
import * as field from '../fields';
import { toDecimal, toMinor } from '../money';
import { type Problem, problemIf } from '../refusal';
import { bookValueOn } from '../value/book-value';

export const DISPOSAL_METHODS = ['scrap', 'sale', 'donation', 'recycling', 'write-off'] as const;
export type DisposalMethod = (typeof DISPOSAL_METHODS)[number];

export const METHOD_LABELS: Record<DisposalMethod, string> = {
  scrap: 'Scrap',
  sale: 'Sale',
  donation: 'Donation',
  recycling: 'Recycling',
  'write-off': 'Write-off',
};

export const needsComplianceRef = (method: DisposalMethod) => method === 'scrap' || method === 'recycling';

export const disposalRecord = requestRecord.extend({
  method: z.enum(DISPOSAL_METHODS),
  date: z.string(),
  recoveredAmount: z.string(),
  counterparty: z.string(),
  complianceRef: z.string(),
  notes: z.string(),
  bookValueAtDisposal: z.string().describe('On the disposal date, whenever it is approved.'),
  gainLoss: z.string().describe('The recovered amount less that value; a loss is negative.'),
});

export const disposalFields = z.strictObject({
  method: field.oneOf('Method', DISPOSAL_METHODS),
  date: field.day('Disposal date'),
  recoveredAmount: field.amount('Recovered amount'),
  counterparty: field.text('Buyer or recycler').default(''),
  complianceRef: field.text('Compliance reference').default(''),
  notes: field.notes().default(''),
});

export const newDisposal = disposalFields.extend({
  id: field.id().optional(),
  assetId: field.id('Asset'),
  version: field.version,
});

export const disposalEdit = disposalFields
  .extend({
    counterparty: disposalFields.shape.counterparty.unwrap(),
    complianceRef: disposalFields.shape.complianceRef.unwrap(),
    notes: disposalFields.shape.notes.unwrap(),
  })
  .partial();

export type Disposal = z.output<typeof disposalRecord>;
export type DisposalFields = z.output<typeof disposalFields>;
export type NewDisposal = z.output<typeof newDisposal>;
export type DisposalEdit = z.output<typeof disposalEdit>;

export function disposalProblems(asset: Asset, input: DisposalFields, books: Books): Problem[] {
  const revisedOn = asset.revisions.at(-1)?.effectiveDate;
  return [
    ...notActiveProblems(asset),
    ...problemIf(
      needsComplianceRef(input.method) && !input.complianceRef,
      'complianceRef',
      `Compliance reference is required for ${input.method}: give the certificate or permit number.`,
    ),
    ...amountProblems('recoveredAmount', 'Recovered amount', input.recoveredAmount, books),
    ...pastDayProblems('date', 'Disposal date', input.date, asset, books),
    ...problemIf(
      revisedOn && input.date < revisedOn,
      'date',
      `Disposal date cannot be before the latest revision of the value, on ${revisedOn}.`,
    ),
    ...closedBooksProblems('date', input.date, books),
  ];
}

/** The money side of a disposal. It holds until approval, as values cannot change while one is pending. */
export function disposalOutcome(
  asset: Asset,
  { date, recoveredAmount }: Pick<DisposalFields, 'date' | 'recoveredAmount'>,
  currency: string,
) {
  const recovered = toMinor(recoveredAmount, currency);
  const value = bookValueOn(termsOf(asset, currency), date);
  return {
    recoveredAmount: toDecimal(recovered, currency),
    bookValueAtDisposal: toDecimal(value, currency),
    gainLoss: toDecimal(recovered - value, currency),
  };
}

export const requestedDisposal = (
  asset: Asset,
  input: DisposalFields,
  asking: Asking,
  currency: string,
): Disposal => ({
  ...pendingRequest(asset, asking),
  ...disposalOutcome(asset, input, currency),
  method: input.method,
  date: input.date,
  counterparty: input.counterparty,
  complianceRef: input.complianceRef,
  notes: input.notes,
});

export const withDisposalRequested = (asset: Asset): Asset => ({ ...asset, status: 'pending_disposal' });

export const withDisposalApproved = (asset: Asset, disposal: Disposal): Asset => ({
  ...asset,
  status: 'disposed',
  disposalDate: disposal.date,
  bookValue: disposal.bookValueAtDisposal,
  bookValueAtDisposal: disposal.bookValueAtDisposal,
  gainLoss: disposal.gainLoss,
});
