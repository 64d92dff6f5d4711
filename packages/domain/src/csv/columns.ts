import { fold } from '../text';

type Kind = 'text' | 'date' | 'amount' | 'duration' | 'keyword';

/** The label is also the header that an export writes. Other headers are listed best first. */
const column = (kind: Kind, label: string, otherHeaders = '') => ({ kind, label, otherHeaders });

const lifeIn = (...units: string[]) =>
  ['useful life', 'life', 'asset life', 'estimated life', 'depreciation period', 'recovery period']
    .flatMap((life) => units.map((unit) => `${life} ${unit}`))
    .join();

/** Everything that a column can stand for. */
export const IMPORT_FIELDS = {
  tag: column(
    'text',
    'Tag',
    'asset tag, tag number, tag id, asset number, asset id, asset code, fixed asset number, inventory number, equipment id, equipment number, equip id, barcode',
  ),
  name: column(
    'text',
    'Name',
    'asset name, item name, asset description, description, item description, item',
  ),
  category: column('text', 'Category', 'asset category, asset class, asset type, asset group'),
  location: column('text', 'Location', 'asset location, location path, site'),
  department: column('text', 'Department', 'dept, department name, cost center, cost centre'),
  purchaseDate: column(
    'date',
    'Purchase date',
    'date of purchase, date purchased, purchased, purchased on, acquisition date, date of acquisition, date acquired, acquired, acquired on',
  ),
  cost: column(
    'amount',
    'Cost',
    'purchase cost, purchase price, acquisition cost, original cost, historical cost, asset cost, cost basis, acquisition value, purchase value, in-service cost, price',
  ),
  salvageValue: column('amount', 'Salvage value', 'salvage, residual value, residual, scrap value'),
  usefulLifeMonths: column('duration', 'Useful life (months)', lifeIn('months', 'in months', 'mo', 'mths')),
  usefulLifeYears: column('duration', 'Useful life (years)', lifeIn('years', 'in years', 'yrs', 'yr')),
  condition: column('keyword', 'Condition', 'asset condition'),
  serial: column('text', 'Serial number', 'serial, s/n, vin'),
  notes: column('text', 'Notes', 'note, comments, comment, remarks, memo'),
  inServiceDate: column(
    'date',
    'In-service date',
    'date in service, placed in service, date placed in service, depreciation start date',
  ),
  usageUnit: column('keyword', 'Usage unit', 'meter unit'),
  supplier: column('text', 'Supplier', 'vendor, supplier name, vendor name'),
  invoiceRef: column('text', 'Invoice reference', 'invoice ref, invoice number, invoice'),
  warrantyEnd: column(
    'date',
    'Warranty end',
    'warranty end date, warranty expiry, warranty expiry date, warranty expires, warranty expiration, warranty until',
  ),
  custodian: column('text', 'Custodian', 'assigned to, responsible person'),
  openingBookValue: column('amount', 'Opening book value', 'opening balance, opening net book value'),
  accumulatedDepreciation: column(
    'amount',
    'Accumulated depreciation',
    'accum depreciation, accum depr, accum dep, acc depreciation, acc dep, depreciation to date',
  ),
  openingDate: column(
    'date',
    'Opening balance date',
    'opening date, accumulated depreciation date, depreciated through, depreciated to, depreciation date, as of date, as of, as at',
  ),
  remainingLifeMonths: column('duration', 'Remaining life at opening (months)'),
  currency: column('keyword', 'Currency', 'currency code'),
  status: column('keyword', 'Status', 'asset status'),
};

export type ImportField = keyof typeof IMPORT_FIELDS;
export const IMPORT_FIELD_NAMES = Object.keys(IMPORT_FIELDS) as ImportField[];
export const isImportField = (name: string): name is ImportField => Object.hasOwn(IMPORT_FIELDS, name);

/** The index of each field's column. */
export type Mapping = Partial<Record<ImportField, number>>;
/** What the user has decided; null keeps a field away from every column. */
export type MappingChoices = Partial<Record<ImportField, number | null>>;

/** A header without its case, spacing, punctuation and currency: `Cost (USD)` is `cost`, `Asset #` is `assetnumber`. */
export const headerKey = (header: string) =>
  fold(header.replace(/[([](?!YRS|MOS)[A-Z]{3}[)\]]/, ''))
    .replace(/#|(?<![a-z])n[or](?![a-z])/g, 'number')
    .replace(/[^\p{L}\p{N}%]/gu, '');

const KNOWN_HEADERS = new Map(
  IMPORT_FIELD_NAMES.flatMap((field) => {
    const { label, otherHeaders } = IMPORT_FIELDS[field];
    const headers = [label, field, ...otherHeaders.split(',')].map(headerKey).filter(Boolean);
    return headers.map((key) => [key, { field, rank: headers.indexOf(key) }] as const);
  }),
);

const LIFE_WITHOUT_UNIT = new Set(lifeIn('').split(',').map(headerKey));

export const isLifeWithoutUnit = (header: string) => LIFE_WITHOUT_UNIT.has(headerKey(header));

/** A header may end in its date, as in `Accumulated depreciation at 31 Dec 2024`. */
export const fieldOfHeader = (header: string) =>
  KNOWN_HEADERS.get(headerKey(header).replace(/^(acc\D*dep\D*?)(asof|asat|at|to|through)?\d.*/, '$1'));

/** The columns whose headers name a field best. Two of them leave the choice to the user. */
export function columnsNaming(field: ImportField, headers: readonly string[]): number[] {
  const ranks = headers.map(fieldOfHeader).map((known) => (known?.field === field ? known.rank : Infinity));
  const best = ranks.reduce((least, rank) => Math.min(least, rank), Infinity);
  return ranks.flatMap((rank, index) => (rank === best && rank !== Infinity ? [index] : []));
}
