import { type Asset, type Revision, revisedTermsOf } from '@fam/domain/assets/asset';
import { fromThousandths, toThousandths } from '@fam/domain/assets/usage';
import type { Books } from '@fam/domain/books';
import { toDecimal, toMinor } from '@fam/domain/money';
import { identityKey } from '@fam/domain/text';
import { bookValueOn, type Terms } from '@fam/domain/value/book-value';
import type { Insertable, Selectable } from 'kysely';
import type { Tables } from '../db/database';

export type AssetRow = Selectable<Tables['assets']>;

export const TERM_COLUMNS = [
  'cost',
  'salvageValue',
  'usefulLifeMonths',
  'purchaseDate',
  'inServiceDate',
  'disposalDate',
  'revisions',
] as const;

const revisionsOf = ({ revisions }: Pick<AssetRow, 'revisions'>) =>
  revisions === null ? [] : (JSON.parse(revisions) as Revision[]);

export const termsOfRow = (row: Pick<AssetRow, (typeof TERM_COLUMNS)[number]>, currency: string): Terms => ({
  cost: row.cost,
  salvageValue: row.salvageValue,
  usefulLifeMonths: row.usefulLifeMonths,
  purchaseDate: row.purchaseDate,
  inServiceDate: row.inServiceDate,
  disposalDate: row.disposalDate,
  revisions: revisionsOf(row).map((revision) => revisedTermsOf(revision, currency)),
});

// Both directions name every field: copying by spread is several times slower, and these run per row.

export function toAsset(
  row: AssetRow,
  { currency, today }: Pick<Books, 'currency' | 'today'>,
  asOf = today,
): Asset {
  return {
    id: row.id,
    orgId: row.orgId,
    tag: row.tag,
    name: row.name,
    categoryId: row.categoryId,
    locationId: row.locationId,
    departmentId: row.departmentId,
    serial: row.serial,
    purchaseDate: row.purchaseDate,
    inServiceDate: row.inServiceDate,
    cost: toDecimal(row.cost, currency),
    salvageValue: toDecimal(row.salvageValue, currency),
    usefulLifeMonths: row.usefulLifeMonths,
    revisions: revisionsOf(row),
    bookValue: toDecimal(bookValueOn(termsOfRow(row, currency), asOf), currency),
    condition: row.condition,
    status: row.status,
    usageUnit: row.usageUnit,
    lastUsageReading: row.lastUsageReading === null ? null : fromThousandths(row.lastUsageReading),
    lastUsageDate: row.lastUsageDate,
    notes: row.notes,
    supplier: row.supplier,
    invoiceRef: row.invoiceRef,
    warrantyEnd: row.warrantyEnd,
    custodian: row.custodian,
    pictureId: row.pictureId,
    movedOn: row.movedOn,
    missingSince: row.missingSince,
    disposalDate: row.disposalDate,
    bookValueAtDisposal:
      row.bookValueAtDisposal === null ? null : toDecimal(row.bookValueAtDisposal, currency),
    gainLoss: row.gainLoss === null ? null : toDecimal(row.gainLoss, currency),
    version: row.version,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
  };
}

export function toRow(
  asset: Asset,
  seq: number,
  currency: string,
): Required<Omit<Insertable<Tables['assets']>, 'num'>> {
  return {
    id: asset.id,
    orgId: asset.orgId,
    seq,
    tag: asset.tag,
    tagKey: identityKey(asset.tag),
    name: asset.name,
    categoryId: asset.categoryId,
    locationId: asset.locationId,
    departmentId: asset.departmentId,
    serial: asset.serial,
    purchaseDate: asset.purchaseDate,
    inServiceDate: asset.inServiceDate,
    cost: toMinor(asset.cost, currency),
    salvageValue: toMinor(asset.salvageValue, currency),
    usefulLifeMonths: asset.usefulLifeMonths,
    revisions: asset.revisions.length === 0 ? null : JSON.stringify(asset.revisions),
    condition: asset.condition,
    status: asset.status,
    usageUnit: asset.usageUnit,
    lastUsageReading: asset.lastUsageReading === null ? null : toThousandths(asset.lastUsageReading),
    lastUsageDate: asset.lastUsageDate,
    notes: asset.notes,
    supplier: asset.supplier,
    invoiceRef: asset.invoiceRef,
    warrantyEnd: asset.warrantyEnd,
    custodian: asset.custodian,
    pictureId: asset.pictureId,
    movedOn: asset.movedOn,
    missingSince: asset.missingSince,
    disposalDate: asset.disposalDate,
    bookValueAtDisposal:
      asset.bookValueAtDisposal === null ? null : toMinor(asset.bookValueAtDisposal, currency),
    gainLoss: asset.gainLoss === null ? null : toMinor(asset.gainLoss, currency),
    version: asset.version,
    createdAt: asset.createdAt,
    updatedAt: asset.updatedAt,
  };
}
