import type { Day } from '@fam/domain/day';
import type { ListName } from '@fam/domain/references/records';
import { sql } from 'kysely';
import type { Tables } from '../db/database';
import { among } from '../db/engine';
import type { Scope } from '../scope';

type Use = { [T in keyof Tables]: readonly [table: T, column: keyof Tables[T] & string] }[keyof Tables];

/** Every column that refers to an entry of each list. Assets come last, as theirs may be a long scan. */
const USES: Record<ListName, readonly Use[]> = {
  locations: [
    ['locations', 'parentId'],
    ['audits', 'locationIds'],
    ['transfers', 'fromLocationId'],
    ['transfers', 'toLocationId'],
    ['assets', 'locationId'],
  ],
  departments: [
    ['transfers', 'fromDeptId'],
    ['transfers', 'toDeptId'],
    ['assets', 'departmentId'],
  ],
  categories: [['assets', 'categoryId']],
  providers: [['serviceOrders', 'providerId']],
};

/** History counts: a disposed asset, a rejected transfer or a closed audit still needs the name. */
export async function isInUse({ db, org }: Scope, list: ListName, id: string): Promise<boolean> {
  for (const [table, column] of USES[list]) {
    const refers = column === 'locationIds' ? sql`like ${`%${id}%`}` : sql`= ${id}`;
    const query = sql`select 1 from ${sql.table(table)} where "orgId" = ${org.id} and ${sql.ref(column)} ${refers} limit 1`;
    if ((await query.execute(db)).rows.length > 0) return true;
  }
  return false;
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
