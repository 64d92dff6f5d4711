import type { ActivityEvent, EventKind } from '@fam/domain/activity/events';
import type { listActivity } from '@fam/domain/api/activity';
import type { Page, QueryOf } from '@fam/domain/api/endpoint';
import { addDays } from '@fam/domain/day';
import { sql } from 'kysely';
import { z } from 'zod';
import { requirePermission } from '../auth/guard';
import { findOwned } from '../db/owned';
import { decodeCursor, toPage } from '../http/paging';
import type { Scope } from '../scope';
import { dayStart } from './day-start';

const position = z.tuple([z.iso.datetime(), z.int()]);

export async function listEvents(
  scope: Scope,
  query: QueryOf<typeof listActivity>,
): Promise<Page<ActivityEvent>> {
  const { db, org, member } = scope;
  const { assetId, actorId, kind, from, to, limit } = query;
  if (!assetId) requirePermission(member, 'readActivity');
  if (actorId) await findOwned(scope, 'members', actorId, 'actorId');
  const last = decodeCursor(query.cursor, position);

  let events = db
    .selectFrom('events')
    .selectAll()
    .select((row) =>
      row
        .selectFrom('members')
        .select('email')
        .whereRef('members.id', '=', 'events.actorId')
        .$asScalar()
        .$notNull()
        .as('actorEmail'),
    )
    .limit(limit + 1);
  // One asset's or person's events are read along their own index, which naming the organization would
  // tempt the planner away from. Their organization is checked on the rows instead.
  if (!assetId && (!actorId || from || to)) events = events.where('orgId', '=', org.id);
  if (assetId) events = events.where('assetId', '=', assetId);
  if (actorId) events = events.where('actorId', '=', actorId);
  if (kind) events = events.where('kind', 'in', kind.split(',') as EventKind[]);
  if (from) events = events.where('at', '>=', dayStart(from, org.timeZone));
  if (to) events = events.where('at', '<', dayStart(addDays(to, 1), org.timeZone));

  // A period is read along the time index; otherwise commit order is the order.
  if (from || to) {
    if (last) events = events.where(sql<boolean>`(at, seq) < (${last[0]}, ${last[1]})`);
    events = events.orderBy('at', 'desc');
  } else if (last) events = events.where('seq', '<', last[1]);
  const rows = (await events.orderBy('seq', 'desc').execute()).filter(({ orgId }) => orgId === org.id);

  // A deleted asset keeps its events, so only an empty answer needs the asset to be there.
  if (assetId && rows.length === 0) await findOwned(scope, 'assets', assetId, 'assetId');
  return toPage(
    rows,
    limit,
    ({ seq, kind, before, after, ...event }) => ({
      ...event,
      before: JSON.parse(before ?? 'null'),
      after: JSON.parse(after ?? 'null'),
    }),
    ({ at, seq }) => [at, seq],
  );
}
