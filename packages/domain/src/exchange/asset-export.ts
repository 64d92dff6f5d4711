import { type Asset, STATUS_LABELS, termsOf } from '../assets/asset';
import type { Books } from '../books';
import { IMPORT_FIELDS, type ImportField } from '../csv/columns';
import { pack, unpack } from '../day';
import { toDecimal } from '../money';
import type { Cell, CellType } from '../reports/table';
import { valuationOf, valueOn } from '../value/book-value';

export interface Placement {
  category: string;
  /** The whole path. */
  location: string;
  department: string;
}

/**
 * The latest revision leaves as an opening balance with the salvage in force, so that the asset
 * has the same book value from that date on in the register that imports it.
 */
function figuresOf(asset: Asset, { currency, today }: Books) {
  const valuation = valuationOf(termsOf(asset, currency));
  const revised = valuation.stretches.slice(1).at(-1);
  const value = valueOn(valuation, pack(today));
  const monthsLeft =
    revised && revised.life !== asset.usefulLifeMonths ? revised.life - revised.baseMonths : 0;
  return {
    salvageValue: revised ? toDecimal(revised.salvage, currency) : asset.salvageValue,
    openingDate: revised ? unpack(revised.from) : null,
    openingBookValue: revised ? toDecimal(revised.base, currency) : null,
    remainingLifeMonths: monthsLeft > 0 ? monthsLeft : null,
    accumulatedDepreciation: toDecimal(valuation.cost - value, currency),
    bookValue: toDecimal(value, currency),
    valuedOn: asset.disposalDate ?? today,
    status: STATUS_LABELS[asset.status],
    currency,
  };
}

type Derived = Placement & ReturnType<typeof figuresOf>;
type StoredField = Exclude<keyof Asset, 'revisions'>;
type Field = keyof Derived | StoredField;

const column = (field: Field, type: CellType, label: string) => ({ field, type, label });
const imported = (field: ImportField & Field, type: CellType = 'text') =>
  column(field, type, IMPORT_FIELDS[field].label);

export const ASSET_EXPORT_COLUMNS = [
  imported('tag'),
  imported('name'),
  imported('category'),
  imported('location'),
  imported('department'),
  imported('status'),
  imported('purchaseDate', 'date'),
  imported('inServiceDate', 'date'),
  imported('currency'),
  imported('cost', 'money'),
  imported('salvageValue', 'money'),
  imported('usefulLifeMonths', 'count'),
  imported('accumulatedDepreciation', 'money'),
  column('bookValue', 'money', 'Book value'),
  column('valuedOn', 'date', 'Valued on'),
  imported('openingDate', 'date'),
  imported('openingBookValue', 'money'),
  imported('remainingLifeMonths', 'count'),
  imported('condition'),
  imported('serial'),
  imported('usageUnit'),
  imported('supplier'),
  imported('invoiceRef'),
  imported('warrantyEnd', 'date'),
  imported('custodian'),
  imported('notes'),
];

export function assetExportCells(asset: Asset, placement: Placement, books: Books): Cell[] {
  const derived: Derived = Object.assign(figuresOf(asset, books), placement);
  return ASSET_EXPORT_COLUMNS.map(({ field }) =>
    field in derived ? derived[field as keyof Derived] : asset[field as StoredField],
  );
}
