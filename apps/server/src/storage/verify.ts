import { WAITING } from '@fam/domain/maintenance/due';
import { taskMovements } from '@fam/domain/maintenance/movements';
import { toDecimal } from '@fam/domain/money';
import { counted } from '@fam/domain/text';
import { MOVEMENT_KINDS, type MovementKind } from '@fam/domain/value/movements';
import { sql } from 'kysely';
import { TERM_COLUMNS, termsOfRow } from '../assets/rows';
import type { Db, Tables } from '../db/database';
import { exactSum, isPostgres } from '../db/engine';
import { sqliteDamage } from '../db/sqlite';
import { LedgerChange } from '../writes/ledger';

type Org = Tables['organizations'];

const BATCH = 10_000;

async function* bySeq<Row extends { seq: number }>(batchAfter: (seq: number) => Promise<Row[]>) {
  for (
    let rows = await batchAfter(-1);
    rows.length > 0;
    rows = await batchAfter(rows.at(-1)?.seq ?? Infinity)
  )
    yield rows;
}

async function recomputedLedger(db: Db, org: Org) {
  const ledger = new LedgerChange();
  let assets = 0;
  const rows = db
    .selectFrom('assets')
    .select(['seq', ...TERM_COLUMNS])
    .where('orgId', '=', org.id);
  for await (const batch of bySeq((after) =>
    rows.where('seq', '>', after).orderBy('seq').limit(BATCH).execute(),
  )) {
    for (const row of batch) ledger.add(termsOfRow(row, org.currency));
    assets += batch.length;
  }
  return { assets, days: ledger.rows(org.id) };
}

async function verifyLedger(db: Db, org: Org): Promise<{ assets: number; faults: string[] }> {
  const { assets, days } = await recomputedLedger(db, org);
  const stored = await db
    .selectFrom('ledger')
    .select(['day', ...MOVEMENT_KINDS.map((kind) => exactSum(kind).as(kind))])
    .where('orgId', '=', org.id)
    .groupBy('day')
    .execute();

  const textOf = (row?: Record<MovementKind, string | bigint>) =>
    MOVEMENT_KINDS.map((kind) => row?.[kind] ?? 0).join();
  const expected = new Map(days.map((row) => [row.day, row]));
  const actual = new Map(stored.map((row) => [row.day, row]));
  const wrong = [...new Set([...expected.keys(), ...actual.keys()])]
    .filter((day) => textOf(expected.get(day)) !== textOf(actual.get(day)))
    .sort();

  const faults = [];
  if (wrong.length > 0)
    faults.push(`the ledger differs from the assets on ${counted(wrong.length, 'day')}, from ${wrong[0]}`);
  if (String(days.reduce((sum, day) => sum + day.additions, 0n)) !== org.lifetimeCost)
    faults.push('the total cost differs from the assets');
  return { assets, faults };
}

async function verifyTaskDays(db: Db, org: Org): Promise<string[]> {
  const differences = new Map<string, { overdue: number; cost: bigint }>();
  const add = (day: string, overdue: number, cost: bigint) => {
    const sums = differences.get(day) ?? { overdue: 0, cost: 0n };
    differences.set(day, { overdue: sums.overdue + overdue, cost: sums.cost + cost });
  };
  const tasks = db
    .selectFrom('tasks')
    .select(['seq', 'dueDate', 'endedOn', 'cost'])
    .where('orgId', '=', org.id);
  for await (const batch of bySeq((after) =>
    tasks.where('seq', '>', after).orderBy('seq').limit(BATCH).execute(),
  ))
    for (const { dueDate, endedOn, cost } of batch) {
      const task = {
        dueDate: dueDate === WAITING ? null : dueDate,
        endedOn,
        cost: toDecimal(cost ?? 0, org.currency),
      };
      for (const movement of taskMovements(task, org.currency))
        add(movement.day, movement.overdue, BigInt(movement.cost));
    }
  const stored = db
    .selectFrom('taskDays')
    .select(['day', 'overdue', sql<string>`cast(cost as text)`.as('cost')]);
  for (const { day, overdue, cost } of await stored.where('orgId', '=', org.id).execute())
    add(day, -overdue, -BigInt(cost));
  const differs = [...differences.values()].some(({ overdue, cost }) => overdue !== 0 || cost !== 0n);
  return differs ? ['the daily task totals differ from the tasks'] : [];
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
