import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { CONDITIONS, USAGE_UNITS } from './asset';

export const condition = field.oneOf('Condition', CONDITIONS);

/** The fields that a person sets and may later correct. */
export const assetFields = z.strictObject({
  tag: field
    .requiredText('Tag', LIMITS.tagLength)
    .refine((tag) => !/\p{Cc}/u.test(tag), 'Tag must be one line of text.'),
  name: field.requiredText('Name'),
  categoryId: field.id('Category'),
  locationId: field.id('Location'),
  departmentId: field.id('Department'),
  purchaseDate: field.day('Purchase date'),
  inServiceDate: field.day('In-service date').nullable(),
  cost: field.amount('Cost'),
  salvageValue: field.amount('Salvage value'),
  usefulLifeMonths: field.wholeNumber('Useful life', 1, LIMITS.lifeMonths),
  condition,
  usageUnit: field.oneOf('Usage unit', USAGE_UNITS),
  serial: field.optionalText('Serial number'),
  notes: field.notes(),
  supplier: field.optionalText('Supplier'),
  invoiceRef: field.optionalText('Invoice reference'),
  warrantyEnd: field.day('Warranty end').nullable(),
  custodian: field.optionalText('Custodian'),
});

const { shape } = assetFields;

export const newAsset = assetFields.extend({
  id: field.id().optional(),
  inServiceDate: shape.inServiceDate.default(null),
  salvageValue: shape.salvageValue.default('0'),
  condition: shape.condition.default('good'),
  usageUnit: shape.usageUnit.default('none'),
  serial: shape.serial.default(null),
  notes: shape.notes.default(''),
  supplier: shape.supplier.default(null),
  invoiceRef: shape.invoiceRef.default(null),
  warrantyEnd: shape.warrantyEnd.default(null),
  custodian: shape.custodian.default(null),
  openingDate: field.day('Opening balance date').nullable().default(null),
  openingBookValue: field.amount('Opening book value').nullable().default(null),
  remainingLifeMonths: field.wholeNumber('Remaining life', 1, LIMITS.lifeMonths).nullable().default(null),
});

export const assetEdit = assetFields.partial().extend({ version: field.version });

export const newRevision = z.strictObject({
  id: field.id().optional(),
  version: field.version,
  effectiveDate: field.day('Effective date'),
  // Its upper limit depends on the asset, so `newRevisionProblems` holds it.
  usefulLifeMonths: z
    .int('Useful life must be a whole number of months.')
    .min(1, 'Useful life must be at least 1 month.'),
  salvageValue: shape.salvageValue,
  bookValue: field.amount('Book value').nullable().default(null),
  reason: field.requiredText('Reason', LIMITS.notesLength),
});

export const newCondition = z.strictObject({ condition, note: field.notes('Note').default('') });

export type AssetFields = z.output<typeof assetFields>;
export type NewAsset = z.output<typeof newAsset>;
export type AssetEdit = z.output<typeof assetEdit>;
export type NewRevision = z.output<typeof newRevision>;
