import * as field from '@fam/domain/fields';
import { can } from '@fam/domain/roles';
import { sql } from 'kysely';
import { z } from 'zod';
import { findOwned } from '../db/owned';
import { decodeCursor, toPage } from '../http/paging';
import type { Scope } from '../scope';
import { selectOpenTasks, selectTasks, taskOf } from './task-queries';

interface Paging {
  cursor?: string;
  limit: number;
}

const dayAndId = z.tuple([z.iso.date(), field.id()]);

export async function listTasks(scope: Scope, { assetId, cursor, limit }: Paging & { assetId?: string }) {
  const { member, books } = scope;
  let query = selectOpenTasks(scope);
  if (assetId)
    query = query.where('tasks.assetId', '=', (await findOwned(scope, 'assets', assetId, 'assetId')).id);
  if (!can(member.role, 'allTasks'))
    // Beside an asset, the expression keeps the planner off the assignee's much longer index.
    query = query.where(assetId ? sql`coalesce(tasks."assigneeId", '')` : 'tasks.assigneeId', '=', member.id);
  const after = decodeCursor(cursor, dayAndId);
  if (after) query = query.where(sql<boolean>`(tasks."dueDate", tasks.id) > (${after[0]}, ${after[1]})`);
  const rows = await query
    .orderBy('tasks.dueDate')
    .orderBy('tasks.id')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => taskOf(row, books.currency),
    ({ dueDate, id }) => [dueDate, id],
  );
}

export async function serviceHistory(scope: Scope, assetId: string, { cursor, limit }: Paging) {
  await findOwned(scope, 'assets', assetId);
  // Work done on one day runs in the order recorded. A done task never changes, so its seq stays.
  const before = decodeCursor(cursor, z.tuple([z.iso.date(), z.int()]));
  let query = selectTasks(scope.db, scope.org.id)
    .where('tasks.assetId', '=', assetId)
    .where('tasks.status', '=', 'done');
  if (before) query = query.where(sql<boolean>`(tasks."endedOn", tasks.seq) < (${before[0]}, ${before[1]})`);
  const rows = await query
    .orderBy('tasks.endedOn', 'desc')
    .orderBy('tasks.seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(
    rows,
    limit,
    (row) => taskOf(row, scope.books.currency),
    ({ endedOn, seq }) => [endedOn, seq],
  );
}
