import type { Day } from '@fam/domain/day';
import type { ListName } from '@fam/domain/references/records';
import { sql } from 'kysely';
import type { Tables } from '../db/database';
import { among } from '../db/engine';
import { openRegister } from '../register/open-register';
import { select } from '../register/selection';
import type { Scope } from '../scope';

type Use = { [T in keyof Tables]: readonly [table: T, column: keyof Tables[T] & string] }[keyof Tables];

/** The columns that refer to an entry of each list, but for those in `ASSET_COLUMNS`. */
const USES: Record<ListName, readonly Use[]> = {
  locations: [
    ['locations', 'parentId'],
    ['audits', 'locationIds'],
    ['assets', 'locationId'],
    ['transfers', 'fromLocationId'],
    ['transfers', 'toLocationId'],
  ],
  departments: [
    ['transfers', 'fromDeptId'],
    ['transfers', 'toDeptId'],
  ],
  categories: [],
  providers: [['serviceOrders', 'providerId']],
};

/** The database has no index on these, and a write that scanned them would hold up every other. */
const ASSET_COLUMNS: Partial<Record<ListName, 'departmentId' | 'categoryId'>> = {
  departments: 'departmentId',
  categories: 'categoryId',
};

async function isReferredTo({ db, org }: Scope, list: ListName, id: string): Promise<boolean> {
  for (const [table, column] of USES[list]) {
    const refers = column === 'locationIds' ? sql`like ${`%${id}%`}` : sql`= ${id}`;
    const query = sql`select 1 from ${sql.table(table)} where "orgId" = ${org.id} and ${sql.ref(column)} ${refers} limit 1`;
    if ((await query.execute(db)).rows.length > 0) return true;
  }
  return false;
}

export type UseCheck = (write: Scope) => Promise<boolean>;

/**
 * Gives a function that tells a write whether an entry is in use. The register is searched beforehand, so the
 * write reads only the assets changed since. History counts: a disposed asset, a rejected transfer or a closed
 * audit still needs the name.
 */
export async function prepareUseCheck(scope: Scope, list: ListName, id: string): Promise<UseCheck> {
  const column = ASSET_COLUMNS[list];
  if (!column) return (write) => isReferredTo(write, list, id);
  if ((await select(await openRegister(scope), { [column]: id })).includes(1)) return async () => true;
  return async (write) => {
    const usedSince = await write.db
      .selectFrom('assets')
      .select('id')
      .where('orgId', '=', scope.org.id)
      .where('seq', '>', scope.org.seq)
      .where(column, '=', id)
      .limit(1)
      .executeTakeFirst();
    return usedSince !== undefined || isReferredTo(write, list, id);
  };
}

/** Whether any of these locations held an asset on or before a day. */
export async function heldAssetsBy({ db, org }: Scope, locationIds: string[], day: Day): Promise<boolean> {
  // An asset's first place is its present one, or else the one that its first transfer took it from.
  const moves = db
    .selectFrom('transfers')
    .where('transfers.orgId', '=', org.id)
    .where('transfers.movedOn', 'is not', null);
  const queries: { limit(rows: number): { executeTakeFirst(): Promise<unknown> } }[] = [
    moves
      .where(among(db, 'toLocationId', locationIds))
      .where('movedOn', '<=', day)
      .select('id'),
    moves
      .innerJoin('assets', 'assets.id', 'transfers.assetId')
      .where(among(db, 'fromLocationId', locationIds))
      .where('purchaseDate', '<=', day)
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('transfers as earlier')
              .select('earlier.id')
              .whereRef('earlier.assetId', '=', 'transfers.assetId')
              .whereRef('earlier.seq', '<', 'transfers.seq')
              .where('earlier.status', '=', 'approved'),
          ),
        ),
      )
      .select('assets.id'),
    db
      .selectFrom('assets')
      .where('orgId', '=', org.id)
      .where(among(db, 'locationId', locationIds))
      .where('movedOn', 'is', null)
      .where('purchaseDate', '<=', day)
      .select('id'),
  ];
  for (const query of queries) if (await query.limit(1).executeTakeFirst()) return true;
  return false;
}
