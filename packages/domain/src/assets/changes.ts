import type { Books } from '../books';
import { type Day, monthsElapsed, pack } from '../day';
import { canonical, toDecimal } from '../money';
import { bookValueOn } from '../value/book-value';
import { type Asset, type Revision, termsOf } from './asset';
import type { AssetEdit, AssetFields, NewAsset, NewRevision } from './inputs';

// What each write makes of an asset. The server stores the result, and the device shows it until then.

/** The asset with its `bookValue` as it stands on a day. */
export const valuedOn = (asset: Asset, day: Day, currency: string): Asset => ({
  ...asset,
  bookValue: toDecimal(bookValueOn(termsOf(asset, currency), day), currency),
});

export type NewAssetValue = Pick<
  NewAsset,
  | 'cost'
  | 'salvageValue'
  | 'usefulLifeMonths'
  | 'purchaseDate'
  | 'inServiceDate'
  | 'openingDate'
  | 'openingBookValue'
  | 'remainingLifeMonths'
>;

/** The revision that an opening balance from another ledger amounts to: none or one. */
export function openingRevisions(input: NewAssetValue, id: string, currency: string): Revision[] {
  if (input.openingDate === null || input.openingBookValue === null) return [];
  const elapsed = monthsElapsed(pack(input.inServiceDate ?? input.purchaseDate), pack(input.openingDate));
  return [
    {
      id,
      effectiveDate: input.openingDate,
      usefulLifeMonths: input.remainingLifeMonths
        ? elapsed + input.remainingLifeMonths
        : input.usefulLifeMonths,
      salvageValue: canonical(input.salvageValue, currency),
      bookValue: canonical(input.openingBookValue, currency),
      reason: 'Opening balance',
    },
  ];
}

export function created(
  input: NewAsset,
  made: { id: string; orgId: string; at: string },
  books: Books,
): Asset {
  // Every field is named, as adding to a spread copy is many times slower, and an import does this for every row.
  const asset: Asset = {
    id: made.id,
    orgId: made.orgId,
    tag: input.tag,
    name: input.name,
    categoryId: input.categoryId,
    locationId: input.locationId,
    departmentId: input.departmentId,
    purchaseDate: input.purchaseDate,
    inServiceDate: input.inServiceDate,
    usefulLifeMonths: input.usefulLifeMonths,
    condition: input.condition,
    usageUnit: input.usageUnit,
    serial: input.serial,
    notes: input.notes,
    supplier: input.supplier,
    invoiceRef: input.invoiceRef,
    warrantyEnd: input.warrantyEnd,
    custodian: input.custodian,
    cost: canonical(input.cost, books.currency),
    salvageValue: canonical(input.salvageValue, books.currency),
    // An opening balance shares its asset's id, so the device and the server agree on it.
    revisions: openingRevisions(input, made.id, books.currency),
    bookValue: '',
    status: 'active',
    lastUsageReading: null,
    lastUsageDate: null,
    pictureId: null,
    movedOn: null,
    missingSince: null,
    disposalDate: null,
    bookValueAtDisposal: null,
    gainLoss: null,
    version: 1,
    createdAt: made.at,
    updatedAt: made.at,
  };
  return valuedOn(asset, books.today, books.currency);
}

/** The fields of an edit that differ from the asset: `12000` does not differ from `12000.00`. */
export function changedFields(
  asset: AssetFields,
  { version, ...edit }: Partial<AssetEdit>,
  currency: string,
): Partial<AssetFields> {
  if (edit.cost !== undefined) edit.cost = canonical(edit.cost, currency);
  if (edit.salvageValue !== undefined) edit.salvageValue = canonical(edit.salvageValue, currency);
  return Object.fromEntries(
    Object.entries(edit).filter(
      ([name, value]) => value !== undefined && value !== asset[name as keyof AssetFields],
    ),
  );
}

export const edited = (asset: Asset, edit: Partial<AssetEdit>, { today, currency }: Books): Asset =>
  valuedOn({ ...asset, ...changedFields(asset, edit, currency) }, today, currency);

export const revisionOf = (input: Omit<NewRevision, 'version'>, id: string, currency: string): Revision => ({
  id,
  effectiveDate: input.effectiveDate,
  usefulLifeMonths: input.usefulLifeMonths,
  salvageValue: canonical(input.salvageValue, currency),
  bookValue: input.bookValue === null ? null : canonical(input.bookValue, currency),
  reason: input.reason,
});

export const withRevisions = (asset: Asset, revisions: Revision[], { today, currency }: Books): Asset =>
  valuedOn({ ...asset, revisions }, today, currency);
