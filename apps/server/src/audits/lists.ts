import type * as api from '@fam/domain/api/audits';
import type { QueryOf } from '@fam/domain/api/endpoint';
import { searchWords } from '@fam/domain/register/keys';
import { sql } from 'kysely';
import { z } from 'zod';
import { findOwned } from '../db/owned';
import { decodeCursor, toPage } from '../http/paging';
import type { Scope } from '../scope';
import { toAudit, toAuditLine } from './rows';

const position = z.tuple([z.string(), z.string()]);

export async function listAudits(
  { db, org }: Scope,
  { cursor, limit, status }: QueryOf<typeof api.listAudits>,
) {
  const last = decodeCursor(cursor, position);
  let query = db.selectFrom('audits').selectAll().where('orgId', '=', org.id);
  if (status) query = query.where('status', '=', status);
  if (last) query = query.where(sql<boolean>`("startedAt", id) < (${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toAudit, ({ startedAt, id }) => [startedAt, id]);
}

export async function listLines(
  scope: Pick<Scope, 'db' | 'org'>,
  auditId: string,
  { cursor, limit, result, q = '' }: QueryOf<typeof api.listAuditLines>,
) {
  await findOwned(scope, 'audits', auditId);
  const last = decodeCursor(cursor, position);
  let query = scope.db
    .selectFrom('auditLines')
    .selectAll()
    .where('auditId', '=', auditId)
    .where('result', result ? '=' : '!=', result ?? 'withdrawn');
  for (const word of searchWords(q))
    query = query.where(sql<boolean>`search like ${`%${word.replace(/[!%_]/g, '!$&')}%`} escape '!'`);
  if (last) query = query.where(sql<boolean>`("sortKey", id) > (${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('sortKey')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, toAuditLine, ({ sortKey, id }) => [sortKey, id]);
}
