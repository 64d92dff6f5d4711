import { addMonths, type Day, monthEnd } from '@fam/domain/day';
import { type Balance, balancesOf, flowsFrom } from '@fam/domain/reports/balances';
import { type Period, periodEnds } from '@fam/domain/reports/periods';
import { MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import { sql } from 'kysely';
import type { Scope } from '../scope';
import { WHOLE_MONTH } from '../writes/ledger';

type Source = Pick<Scope, 'db' | 'org'>;

/** A month's totals under its day 0, or those of the month's first days under the last of them. */
type Sums = { day: string } & Record<MovementKind, string>;

// As text, since drivers round integers past 2^53.
const SUMS = sql.raw(MOVEMENT_KINDS.map((kind) => `cast(sum("${kind}") as text) as "${kind}"`).join());
const IS_MONTH = sql.raw(`"dayOfMonth" = ${WHOLE_MONTH}`);
/** Listed, so that each is one step into the ledger's key. */
const IS_DAY = sql.raw(`"dayOfMonth" in (${Array.from({ length: 31 }, (_, at) => at + 1).join()})`);

const dayZero = (day: Day) => `${day.slice(0, 8)}00`;

function balancesFrom(rows: Sums[], ends: Day[]): Balance[] {
  const flows = ends.map(() => flowsFrom(() => 0n));
  const post = (at: number, sums: Sums, sign: bigint) => {
    const into = flows[at];
    if (into) for (const kind of MOVEMENT_KINDS) into[kind] += sign * BigInt(sums[kind] ?? 0);
  };
  // A month goes whole to the period that holds its last day, which then gives up the days before it began.
  for (const sums of rows) {
    const cut = ends.indexOf(sums.day);
    if (cut >= 0) {
      post(cut, sums, 1n);
      post(cut + 1, sums, -1n);
    } else if (sums.day === dayZero(sums.day)) {
      const last = monthEnd(sums.day);
      const holder = ends.findIndex((end) => end >= last);
      post(holder, sums, 1n);
    }
  }
  return balancesOf(flows).slice(1);
}

/**
 * The whole organization's balances over each run of consecutive periods. It reads a row for each month, so
 * costs the same for any number of assets, and does so in one statement, so no write can fall between parts.
 */
export async function ledgerBalances({ db, org }: Source, runs: Period[][]): Promise<Balance[][]> {
  const endsOfRuns = runs.map(periodEnds);
  const ends = [...new Set(endsOfRuns.flat())].sort();
  // All earlier months are summed, and counted as the month before the first.
  const [first, before] = [dayZero(ends[0]!), dayZero(addMonths(ends[0]!, -1))];
  const ledger = sql`from ledger where "orgId" = ${org.id}`;
  const parts = [
    sql`select ${before} as day, ${SUMS} ${ledger} and ${IS_MONTH} and day < ${first}`,
    sql`select day, ${SUMS} ${ledger} and ${IS_MONTH} and day between ${first} and ${ends.at(-1)} group by day`,
    ...ends
      .filter((end) => end !== monthEnd(end))
      .map(
        (end) =>
          sql`select ${end}, ${SUMS} ${ledger} and ${IS_DAY} and day between ${dayZero(end)} and ${end}`,
      ),
  ];
  const { rows } = await sql<Sums>`${sql.join(parts, sql` union all `)}`.execute(db);
  return endsOfRuns.map((endsOfRun) => balancesFrom(rows, endsOfRun));
}

/** A day whose assets were all deleted or re-dated keeps a row of zeros, which does not count. */
export async function firstPurchaseDate({ db, org }: Source): Promise<string | null> {
  const bought = sql`from ledger where "orgId" = ${org.id} and ("assetCount" <> 0 or additions <> 0)`;
  const { rows } = await sql<{ day: string | null }>`
    with month (first) as (select day ${bought} and ${IS_MONTH} order by day limit 1)
    select min(day) as day ${bought} and ${IS_DAY}
      and day > (select first from month) and day < (select substr(first, 1, 8) || '32' from month)`.execute(
    db,
  );
  return rows[0]?.day ?? null;
}
