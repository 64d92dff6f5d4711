import type { Asset } from '@fam/domain/assets/asset';
import { type AssetFields, assetFields, type NewAsset, type newAsset } from '@fam/domain/assets/inputs';
import type { Books } from '@fam/domain/books';
import type { Day } from '@fam/domain/day';
import type { Resolver, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type FormValues = z.input<typeof newAsset>;
export type AssetForm = UseFormReturn<FormValues, unknown, NewAsset>;
export type StartingValues = Partial<FormValues>;

const FIELD_NAMES = assetFields.keyof().options;

/** Only the fields that a person sets. */
export const fieldsOf = (source: Asset | NewAsset) =>
  Object.fromEntries(FIELD_NAMES.map((name) => [name, source[name]])) as AssetFields;

export const blankValues = (today: Day, tag = ''): StartingValues => ({
  tag,
  name: '',
  purchaseDate: today,
  cost: '',
  salvageValue: '',
  condition: 'good',
  usageUnit: 'none',
  notes: '',
});

export const boughtInClosedBooks = ({ purchaseDate }: Asset | NewAsset, { closedThrough }: Books) =>
  closedThrough !== null && purchaseDate <= closedThrough;

/**
 * Another asset like this one, without what belongs to one unit alone. Nothing can be added to closed
 * books, so a copy of an asset bought by then is a new purchase.
 */
export const copiedValues = (source: Asset | NewAsset, books: Books): StartingValues => ({
  ...fieldsOf(source),
  serial: null,
  custodian: null,
  ...(boughtInClosedBooks(source, books) && {
    purchaseDate: books.today,
    inServiceDate: null,
    warrantyEnd: null,
    invoiceRef: null,
  }),
});

export const withSalvage = <Values extends StartingValues>(values: Values): Values => ({
  ...values,
  salvageValue: values.salvageValue || '0',
});

/** Validates the form with a blank salvage value read as 0. */
export const blankSalvageIsZero =
  (resolver: Resolver<FormValues, unknown, NewAsset>): typeof resolver =>
  (values, ...rest) =>
    resolver(withSalvage(values), ...rest);
