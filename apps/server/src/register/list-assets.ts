import type { Page, QueryOf } from '@fam/domain/api/endpoint';
import type { AssetFilter, listAssets as endpoint } from '@fam/domain/api/register';
import type { Asset } from '@fam/domain/assets/asset';
import { pack } from '@fam/domain/day';
import { parseSort, type Sort } from '@fam/domain/register/keys';
import { identityKey } from '@fam/domain/text';
import { z } from 'zod';
import { toAsset } from '../assets/rows';
import { decodeCursor, encodeCursor, toPage } from '../http/paging';
import type { Scope } from '../scope';
import type { Position } from './memory/sorted-rows';
import { indexesOf, openRegister } from './open-register';
import { selectFirst } from './selection';
import { storedRows } from './stored-rows';

interface Paging {
  sort: Sort;
  limit: number;
  after: Position | undefined;
}

/** A cursor holds its sort and the last row's keys, not the row, so changes around it neither skip nor repeat. */
function positionIn(cursor: string | undefined, sort: Sort): Position | undefined {
  const text = z.string().refine((value) => !value.includes('\0'));
  const key = parseSort(sort).key === 'name' ? text : z.number();
  return decodeCursor(cursor, z.tuple([z.literal(sort), z.tuple([key, text])]))?.[1];
}

/** The database's own index of tags gives the same pages, without waiting for the one in memory. */
async function pageByTag({ db, org, books }: Scope, { sort, limit, after }: Paging, tag?: string) {
  const { descending } = parseSort(sort);
  let query = db.selectFrom('assets').selectAll().where('orgId', '=', org.id);
  if (tag !== undefined) query = query.where('tagKey', '=', identityKey(tag));
  if (after) query = query.where('tagKey', descending ? '<' : '>', after[1]);
  const rows = await query
    .orderBy('tagKey', descending ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => toAsset(row, books),
    (row) => [sort, [0, row.tagKey]],
  );
}

async function pageFromIndex(scope: Scope, { sort, limit, after }: Paging, filter: AssetFilter) {
  const { db, books } = scope;
  const { key, descending } = parseSort(sort);
  const register = await openRegister(scope, filter);
  const { rows } = register;
  const sorted = await register.sortedBy(key);
  const found = await selectFirst(register, filter, limit + 1, (marks, count) =>
    sorted.take(marks, count, { descending, after }),
  );
  const page = found.slice(0, limit);
  const stored = await storedRows(db, rows, page);
  const items = page.flatMap((row) => {
    const asset = stored.has(row) && toAsset(stored.get(row)!, books, filter.asOf);
    if (!asset || !filter.asOf) return asset || [];
    return { ...asset, ...rows.placeIdsOn(row, pack(filter.asOf)) };
  });
  const last = found.length > limit ? found[limit - 1]! : null;
  return { items, nextCursor: last === null ? null : encodeCursor([sort, sorted.positionOf(last)]) };
}

export function listAssets(
  scope: Scope,
  { cursor, limit, sort, ...filter }: QueryOf<typeof endpoint>,
): Promise<Page<Asset>> {
  const paging = { sort, limit, after: positionIn(cursor, sort) };
  const { tag, ...others } = filter;
  if (parseSort(sort).key !== 'tag' || Object.values(others).some(Boolean))
    return pageFromIndex(scope, paging, filter);
  indexesOf(scope.services).expect(scope.org.id);
  return pageByTag(scope, paging, tag);
}
