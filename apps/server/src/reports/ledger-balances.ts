import { type Balance, balancesOf, flowsFrom } from '@fam/domain/reports/balances';
import type { Period } from '@fam/domain/reports/periods';
import { MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import { sql } from 'kysely';
import { exactSum } from '../db/engine';
import type { Scope } from '../scope';

type Sums = { firstDay: string | null } & Record<MovementKind, string>;

const SUMS = sql.join(MOVEMENT_KINDS.map((kind) => sql`${exactSum(kind)} as ${sql.ref(kind)}`));

/**
 * The whole organization's balances over consecutive months, from the daily ledger, whose size depends
 * on the years covered and not on the assets. One statement reads it, so no write can fall between parts.
 */
export async function ledgerBalances(
  { db, org }: Pick<Scope, 'db' | 'org'>,
  periods: readonly Period[],
): Promise<Balance[]> {
  const { from } = periods[0]!;
  const { to } = periods.at(-1)!;
  const { rows } = await sql<Sums>`
    select null as "firstDay", ${SUMS} from ledger where "orgId" = ${org.id} and day < ${from}
    union all
    select min(day), ${SUMS} from ledger where "orgId" = ${org.id} and day >= ${from} and day <= ${to}
    group by substr(day, 1, 7)`.execute(db);

  const flows = [null, ...periods].map(() => flowsFrom(() => 0n));
  for (const { firstDay, ...sums } of rows) {
    const into = flows[firstDay === null ? 0 : 1 + periods.findIndex((period) => firstDay <= period.to)]!;
    for (const kind of MOVEMENT_KINDS) into[kind] += BigInt(sums[kind]);
  }
  return balancesOf(flows).slice(1);
}

/** A day whose assets were all deleted or re-dated keeps a row of zeros, which does not count. */
export async function firstPurchaseDate({ db, org }: Pick<Scope, 'db' | 'org'>): Promise<string | null> {
  const first = await db
    .selectFrom('ledger')
    .select('day')
    .where('orgId', '=', org.id)
    .where(sql<boolean>`("assetCount" <> 0 or additions <> 0)`)
    .orderBy('day')
    .limit(1)
    .executeTakeFirst();
  return first?.day ?? null;
}
