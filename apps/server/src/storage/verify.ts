import { WAITING } from '@fam/domain/maintenance/due';
import { taskMovements } from '@fam/domain/maintenance/movements';
import { toDecimal } from '@fam/domain/money';
import { sql } from 'kysely';
import { bySeq } from '../db/batches';
import type { Db, Tables } from '../db/database';
import { isPostgres } from '../db/engine';
import { sqliteDamage } from '../db/sqlite';
import { verifyLedger } from '../writes/verify-ledger';

type Org = Tables['organizations'];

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
  for await (const batch of bySeq(tasks))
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
