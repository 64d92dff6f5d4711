import type { AssetFilter } from '@fam/domain/api/register';
import { type Asset, termsOf } from '@fam/domain/assets/asset';
import { parseSort, searchText, searchWords, type Sort, sortKeysOf } from '@fam/domain/register/keys';
import { identityKey } from '@fam/domain/text';
import type { Terms } from '@fam/domain/value/book-value';
import type { Database, SqlValue } from './database';

export const assetKeysRow = (asset: Asset, currency: string) => ({
  id: asset.id,
  ...sortKeysOf(asset, currency),
  status: asset.status,
  condition: asset.condition,
  locationId: asset.locationId,
  departmentId: asset.departmentId,
  categoryId: asset.categoryId,
  search: searchText(asset),
  terms: JSON.stringify(termsOf(asset, currency)),
});

const EXACT_FIELDS = ['status', 'condition', 'departmentId', 'categoryId'] as const;

/** A filter whose location has been widened to its descendants. */
export type AssetSelection = Pick<AssetFilter, 'q' | 'tag' | (typeof EXACT_FIELDS)[number]> & {
  locationIds?: string[];
};

type Condition = [sql: string, ...values: SqlValue[]];

function conditionsOf({ q = '', tag, locationIds, ...exact }: AssetSelection): Condition[] {
  const conditions = searchWords(q).map((word): Condition => ['instr(search, ?)', word]);
  if (tag !== undefined) conditions.push(['tag = ?', identityKey(tag)]);
  if (locationIds)
    conditions.push(['locationId in (select value from json_each(?))', JSON.stringify(locationIds)]);
  for (const field of EXACT_FIELDS) if (exact[field]) conditions.push([`${field} = ?`, exact[field]]);
  return conditions;
}

/** The same test as the SQL, for a record with unsent changes. */
export function selects({ q = '', tag, locationIds, ...exact }: AssetSelection) {
  const words = searchWords(q);
  return (asset: Asset) =>
    EXACT_FIELDS.every((field) => !exact[field] || exact[field] === asset[field]) &&
    (!locationIds || locationIds.includes(asset.locationId)) &&
    (tag === undefined || identityKey(tag) === identityKey(asset.tag)) &&
    words.every((word) => searchText(asset).includes(word));
}

const whereOf = (conditions: Condition[]) => ({
  where: conditions.map(([sql]) => sql).join(' and ') || 'true',
  values: conditions.flatMap(([, ...values]) => values),
});

export const findAsset = async (database: Database, id: string) =>
  (await database.docs<Asset>('select doc from assets where id = ?', [id]))[0];

interface Paging {
  sort: Sort;
  limit: number;
  after: Asset | undefined;
  currency: string;
}

export function selectAssets(database: Database, selection: AssetSelection, paging: Paging) {
  const { key, descending } = parseSort(paging.sort);
  const columns = key === 'tag' ? [key] : [key, 'tag' as const];
  const conditions = conditionsOf(selection);
  if (paging.after) {
    const keys = sortKeysOf(paging.after, paging.currency);
    const beyond = `(${columns}) ${descending ? '<' : '>'} (${columns.map(() => '?')})`;
    conditions.push([beyond, ...columns.map((column) => keys[column])]);
  }
  const { where, values } = whereOf(conditions);
  const order = columns.map((column) => `${column} ${descending ? 'desc' : 'asc'}`);
  // The tag index holds the search text, so scanning it reads a quarter of what the table would.
  const index = selection.q?.trim() ? 'indexed by assetKeys_by_tag' : '';
  return database.docs<Asset>(
    `select (select doc from assets where assets.id = page.id) as doc
     from (select id, ${columns} from assetKeys ${index} where ${where} order by ${order} limit ?) as page
     order by ${order}`,
    [...values, paging.limit],
  );
}

const TERMS_PER_TURN = 4_000;

/** Calls back for every selected asset, a few thousand at a time, so that the screen and other queries get their turns. */
export async function forEachTerms(
  database: Database,
  selection: AssetSelection,
  exceptIds: string[],
  visit: (terms: Terms) => void,
): Promise<void> {
  const { where, values } = whereOf([
    ...conditionsOf(selection),
    ['id not in (select value from json_each(?))', JSON.stringify(exceptIds)],
  ]);
  const [{ last } = { last: 0 }] = await database.query<{ last: number }>(
    'select coalesce(max(rowid), 0) as last from assetKeys',
  );
  for (let from = 0; from < last; from += TERMS_PER_TURN) {
    const [batch = []] = await database.docs<Terms[]>(
      `select '[' || coalesce(group_concat(terms), '') || ']' as doc from assetKeys
       where rowid > ? and rowid <= ? and ${where}`,
      [from, from + TERMS_PER_TURN, ...values],
    );
    batch.forEach(visit);
  }
}

export function countByStatus(database: Database, selection: AssetSelection) {
  const { where, values } = whereOf(conditionsOf(selection));
  return database.query<{ status: Asset['status']; count: number }>(
    `select status, count(*) as count from assetKeys where ${where} group by status`,
    values,
  );
}
