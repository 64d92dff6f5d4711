import { z } from 'zod';
import { toMinor } from '../money';
import type { RevisedTerms, Terms } from '../value/book-value';

export const CONDITIONS = ['new', 'good', 'fair', 'poor', 'broken'] as const;
export const STATUSES = ['active', 'in_service', 'pending_transfer', 'pending_disposal', 'disposed'] as const;
export const METER_UNITS = ['hours', 'km', 'cycles'] as const;
export const USAGE_UNITS = [...METER_UNITS, 'none'] as const;

export type Condition = (typeof CONDITIONS)[number];
export type Status = (typeof STATUSES)[number];
export type UsageUnit = (typeof USAGE_UNITS)[number];

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  broken: 'Broken',
};

export const STATUS_LABELS: Record<Status, string> = {
  active: 'Active',
  in_service: 'In service',
  pending_transfer: 'Pending transfer',
  pending_disposal: 'Pending disposal',
  disposed: 'Disposed',
};

export const revisionRecord = z.object({
  id: z.string(),
  effectiveDate: z.string(),
  usefulLifeMonths: z.number(),
  salvageValue: z.string(),
  bookValue: z.string().nullable(),
  reason: z.string(),
});

export const assetRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  tag: z.string(),
  name: z.string(),
  categoryId: z.string(),
  locationId: z.string(),
  departmentId: z.string(),
  serial: z.string().nullable(),
  purchaseDate: z.string(),
  inServiceDate: z.string().nullable(),
  cost: z.string(),
  salvageValue: z.string().describe('As first set; a revision may have replaced it.'),
  usefulLifeMonths: z.number().describe('As first set; a revision may have replaced it.'),
  revisions: z.array(revisionRecord),
  bookValue: z.string().describe("On the day asked for, by default the organization's today."),
  condition: z.enum(CONDITIONS),
  status: z.enum(STATUSES),
  usageUnit: z.enum(USAGE_UNITS),
  lastUsageReading: z.string().nullable(),
  lastUsageDate: z.string().nullable(),
  notes: z.string(),
  supplier: z.string().nullable(),
  invoiceRef: z.string().nullable(),
  warrantyEnd: z.string().nullable(),
  custodian: z.string().nullable(),
  pictureId: z.string().nullable().describe('The first photo among its attachments.'),
  movedOn: z.string().nullable().describe('The date of its latest transfer.'),
  missingSince: z.string().nullable().describe('Set by an audit that missed it, until a later one finds it.'),
  disposalDate: z.string().nullable(),
  bookValueAtDisposal: z.string().nullable(),
  gainLoss: z.string().nullable(),
  version: z.number(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type Revision = z.output<typeof revisionRecord>;
export type Asset = z.output<typeof assetRecord>;

type RevisedFields = Omit<Revision, 'id' | 'reason'>;

/** The fields that an asset's value depends on, as they travel. */
export type ValueFields = Pick<
  Asset,
  'cost' | 'salvageValue' | 'usefulLifeMonths' | 'purchaseDate' | 'inServiceDate' | 'disposalDate'
> & { revisions: readonly RevisedFields[] };

export const revisedTermsOf = (revision: RevisedFields, currency: string): RevisedTerms => ({
  effectiveDate: revision.effectiveDate,
  usefulLifeMonths: revision.usefulLifeMonths,
  salvageValue: toMinor(revision.salvageValue, currency),
  bookValue: revision.bookValue === null ? null : toMinor(revision.bookValue, currency),
});

export const termsOf = (asset: ValueFields, currency: string): Terms => ({
  cost: toMinor(asset.cost, currency),
  salvageValue: toMinor(asset.salvageValue, currency),
  usefulLifeMonths: asset.usefulLifeMonths,
  purchaseDate: asset.purchaseDate,
  inServiceDate: asset.inServiceDate,
  disposalDate: asset.disposalDate,
  revisions: asset.revisions.map((revision) => revisedTermsOf(revision, currency)),
});
