import { addDays, type Day, LATEST_DAY } from '@fam/domain/day';
import type { Period } from '@fam/domain/reports/periods';
import type { Tables } from '../db/database';
import type { Scope } from '../scope';
import { BATCH, inBatches, mapBatches, pastPair } from '../db/batches';

// The tasks and audits behind three of the indicators.

type Source = Pick<Scope, 'db' | 'org'>;

const TASK_COLUMNS = ['id', 'assetId', 'kind', 'title', 'dueDate', 'endedOn', 'status', 'cost'] as const;

export type TaskLine = Pick<Tables['tasks'], (typeof TASK_COLUMNS)[number]>;

const tasks = ({ db, org }: Source) =>
  db.selectFrom('tasks').select(TASK_COLUMNS).where('orgId', '=', org.id).limit(BATCH);

/** Completed or cancelled in a period. */
export const endedTasks = (source: Source, { from, to }: Period) =>
  inBatches<TaskLine>((last) =>
    tasks(source)
      .where(pastPair('endedOn', last?.endedOn ?? from, last?.id))
      .where('endedOn', '<=', to)
      .orderBy('endedOn')
      .orderBy('id')
      .execute(),
  );

export const openTasksDueBefore = (source: Source, day: Day) =>
  inBatches<TaskLine>((last) =>
    tasks(source)
      .where('status', '=', 'open')
      .where(pastPair('dueDate', last?.dueDate ?? '', last?.id))
      .where('dueDate', '<', day)
      .orderBy('dueDate')
      .orderBy('id')
      .execute(),
  );

/** Due before the day, and neither completed nor cancelled by it: those still open, then those that ended since. */
export async function* overdueTasks(source: Source, day: Day) {
  yield* openTasksDueBefore(source, day);
  yield* mapBatches(endedTasks(source, { from: addDays(day, 1), to: LATEST_DAY }), (batch) =>
    batch.filter(({ dueDate }) => dueDate < day),
  );
}

export const completedTasks = (source: Source, period: Period) =>
  mapBatches(endedTasks(source, period), (batch) => batch.filter(({ status }) => status === 'done'));

export const closedAudits = ({ db, org }: Source, { from, to }: Period) =>
  db
    .selectFrom('audits')
    .select(['id', 'name', 'closedOn', 'found', 'missing'])
    .where('orgId', '=', org.id)
    .where('closedOn', '>=', from)
    .where('closedOn', '<=', to)
    .orderBy('closedAt')
    .execute();

export type ClosedAudit = Awaited<ReturnType<typeof closedAudits>>[number];

export interface CountedAsset {
  id: string;
  sortKey: string;
  assetId: string;
  result: 'found' | 'missing';
}

/** The lines of a closed audit that count towards the found-rate. */
export const countedAssets = ({ db }: Source, auditId: string) =>
  inBatches<CountedAsset>((last) =>
    db
      .selectFrom('auditLines')
      .select(['id', 'sortKey', 'assetId', 'result'])
      .where('auditId', '=', auditId)
      .where('result', 'in', ['found', 'missing'])
      .where(pastPair('sortKey', last?.sortKey ?? '', last?.id))
      .orderBy('sortKey')
      .orderBy('id')
      .limit(BATCH)
      .$castTo<CountedAsset>()
      .execute(),
  );
