import { WAITING } from '@fam/domain/maintenance/due';
import { toDecimal } from '@fam/domain/money';
import { counted } from '@fam/domain/text';
import { MOVEMENT_KINDS } from '@fam/domain/value/movements';
import { TERM_COLUMNS, termsOfRow } from '../assets/rows';
import { bySeq } from '../db/batches';
import type { Db, Tables } from '../db/database';
import { exactSum, isPostgres } from '../db/engine';
import { sqliteDamage } from '../db/sqlite';
import { TaskDayChange } from '../maintenance/task-totals';
import { LedgerChange } from '../writes/ledger';

type Org = Tables['organizations'];

/** Where stored daily sums are not the recomputed ones, says so. A day of zeros counts as no day. */
function differences<Sum extends string>(
  what: string,
  sums: readonly Sum[],
  ...sides: ({ day: string } & Record<Sum, string | number | bigint>)[][]
): string[] {
  const [expected, stored] = sides.map((rows) => new Map(rows.map((row) => [row.day, row])));
  const wrong = [...new Set(sides.flat().map(({ day }) => day))]
    .filter((day) =>
      sums.some((sum) => BigInt(expected?.get(day)?.[sum] ?? 0) !== BigInt(stored?.get(day)?.[sum] ?? 0)),
    )
    .sort();
  return wrong.length > 0 ? [`${what} on ${counted(wrong.length, 'day')}, from ${wrong[0]}`] : [];
}

async function verifyLedger(db: Db, org: Org): Promise<{ assets: number; faults: string[] }> {
  const ledger = new LedgerChange();
  let assets = 0;
  const query = db
    .selectFrom('assets')
    .select(['seq', ...TERM_COLUMNS])
    .where('orgId', '=', org.id);
  for await (const batch of bySeq(query)) {
    for (const row of batch) ledger.add(termsOfRow(row, org.currency));
    assets += batch.length;
  }
  const stored = await db
    .selectFrom('ledger')
    .select(['day', ...MOVEMENT_KINDS.map((kind) => exactSum(kind).as(kind))])
    .where('orgId', '=', org.id)
    .groupBy('day')
    .execute();

  const faults = differences(
    'the ledger differs from the assets',
    MOVEMENT_KINDS,
    ledger.rows(org.id),
    stored,
  );
  if (String(ledger.additions) !== org.lifetimeCost) faults.push('the total cost differs from the assets');
  return { assets, faults };
}

async function verifyTaskDays(db: Db, org: Org): Promise<string[]> {
  const totals = new TaskDayChange(org);
  const query = db
    .selectFrom('tasks')
    .select(['seq', 'dueDate', 'endedOn', 'cost'])
    .where('orgId', '=', org.id);
  for await (const batch of bySeq(query))
    totals.add(
      batch.map(({ dueDate, endedOn, cost }) => ({
        dueDate: dueDate === WAITING ? null : dueDate,
        endedOn,
        cost: toDecimal(cost ?? 0, org.currency),
      })),
    );
  const stored = await db
    .selectFrom('taskDays')
    .select(['day', 'overdue', exactSum('cost').as('cost')])
    .where('orgId', '=', org.id)
    .groupBy(['day', 'overdue'])
    .execute();
  return differences(
    'the daily task totals differ from the tasks',
    ['overdue', 'cost'],
    totals.rows(),
    stored,
  );
}

async function strayAssets(db: Db, org: Org): Promise<string[]> {
  const lists = [
    ['categoryId', 'categories'],
    ['locationId', 'locations'],
    ['departmentId', 'departments'],
  ] as const;
  const stray = await db
    .selectFrom('assets')
    .select('tag')
    .where('orgId', '=', org.id)
    .where((eb) =>
      eb.or(
        lists.map(([column, list]) =>
          eb(column, 'not in', db.selectFrom(list).select('id').where('orgId', '=', org.id)),
        ),
      ),
    )
    .limit(1)
    .executeTakeFirst();
  return stray ? [`asset ${stray.tag} refers to a category, location or department that is missing`] : [];
}

/** Checks the stored pages and references, and recomputes every organization's ledger from its assets. */
export async function verifyData(
  db: Db,
): Promise<{ organizations: number; assets: number; faults: string[] }> {
  const damage = isPostgres(db) ? null : await sqliteDamage(db);
  if (damage) return { organizations: 0, assets: 0, faults: [`the database is damaged: ${damage}`] };

  const organizations = await db.selectFrom('organizations').selectAll().execute();
  const result = { organizations: organizations.length, assets: 0, faults: [] as string[] };
  for (const org of organizations) {
    const { assets, faults } = await verifyLedger(db, org);
    result.assets += assets;
    result.faults.push(
      ...[...faults, ...(await verifyTaskDays(db, org)), ...(await strayAssets(db, org))].map(
        (fault) => `in ${org.name}, ${fault}`,
      ),
    );
  }
  return result;
}
