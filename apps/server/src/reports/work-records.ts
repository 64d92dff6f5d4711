import type { Day } from '@fam/domain/day';
import type { Period } from '@fam/domain/reports/periods';
import { sql } from 'kysely';
import type { Scope } from '../scope';
import { BATCH, inBatches } from './batches';

// The tasks and audits behind three of the indicators. A scoped indicator adds up the same rows that its report lists.

type Source = Pick<Scope, 'db' | 'org'>;

/** Whether an asset lies in the scope; null for the whole organization. */
export type AssetTest = ((assetId: string) => boolean) | null;

export const within = <T extends { assetId: string | null }>(inScope: AssetTest, rows: T[]) =>
  inScope ? rows.filter(({ assetId }) => assetId !== null && inScope(assetId)) : rows;

const tasks = ({ db, org }: Source) =>
  db
    .selectFrom('tasks')
    .select(['id', 'assetId', 'kind', 'title', 'dueDate', 'endedOn', 'status', 'cost'])
    .where('orgId', '=', org.id)
    .limit(BATCH);

export type TaskLine = Awaited<ReturnType<ReturnType<typeof tasks>['execute']>>[number];

const endedAfter = (source: Source, day: Day, through?: Day) =>
  inBatches<TaskLine>((last) =>
    tasks(source)
      .$if(!last, (query) => query.where('endedOn', '>', day))
      .$if(!!last, (query) => query.where(sql<boolean>`("endedOn", id) > (${last?.endedOn}, ${last?.id})`))
      .$if(!!through, (query) => query.where('endedOn', '<=', through!))
      .orderBy('endedOn')
      .orderBy('id')
      .execute(),
  );

/** Due before the day, and neither completed nor cancelled by it: those still open, then those that ended since. */
export async function* overdueTasks(source: Source, day: Day, inScope: AssetTest) {
  const open = inBatches<TaskLine>((last) =>
    tasks(source)
      .where('status', '=', 'open')
      .where('dueDate', '<', day)
      .where(sql<boolean>`("dueDate", id) > (${last?.dueDate ?? ''}, ${last?.id ?? ''})`)
      .orderBy('dueDate')
      .orderBy('id')
      .execute(),
  );
  for await (const batch of open) yield within(inScope, batch);
  for await (const batch of endedAfter(source, day))
    yield within(
      inScope,
      batch.filter(({ dueDate }) => dueDate !== null && dueDate < day),
    );
}

export async function* completedTasks(source: Source, after: Day, through: Day, inScope: AssetTest) {
  for await (const batch of endedAfter(source, after, through))
    yield within(
      inScope,
      batch.filter(({ status }) => status === 'done'),
    );
}

export async function closedAudits({ db, org }: Source, { from, to }: Period) {
  return db
    .selectFrom('audits')
    .select(['id', 'name', 'closedOn', 'found', 'missing'])
    .where('orgId', '=', org.id)
    .where('closedOn', '>=', from)
    .where('closedOn', '<=', to)
    .execute();
}
