import { can } from '@fam/domain/roles';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/database';
import { selectTasks } from '../maintenance/task-queries';
import type { Scope } from '../scope';

export type Stream = 'tasks' | 'audits' | 'auditLines' | 'assets' | 'tombstones';

/** At most `limit` rows, in order, with a `seq` above `after` and none above `upTo`. */
export interface Stretch {
  after: number;
  upTo: number;
  limit: number;
}

const ownedRows = <T extends Stream>({ db, org }: Scope, table: T, after: number) =>
  db
    .selectFrom(table as Stream)
    .where('orgId', '=', org.id)
    .where('seq', '>', after)
    .orderBy('seq');

/** The `seq` that lies so many rows ahead, if there are that many. The index alone answers it. */
export const seqAhead = async (scope: Scope, stream: Stream, after: number, rows: number) =>
  (await ownedRows(scope, stream, after).select('seq').limit(1).offset(rows).executeTakeFirst())?.seq;

async function changedRows<T extends Stream>(scope: Scope, table: T, { after, limit }: Stretch) {
  return (await ownedRows(scope, table, after).selectAll().limit(limit).execute()) as Selectable<Tables[T]>[];
}

export const changedAssets = (scope: Scope, stretch: Stretch) => changedRows(scope, 'assets', stretch);
export const changedAudits = (scope: Scope, stretch: Stretch) => changedRows(scope, 'audits', stretch);

/** The member's open tasks, and since the copy `began` every task, as any may have left their list. */
export const changedTasks = ({ db, org, member }: Scope, { after, upTo, limit }: Stretch, began: number) =>
  selectTasks(db, org.id)
    .where('tasks.seq', '>', after)
    .where('tasks.seq', '<=', upTo)
    .where((row) => {
      const own = can(member.role, 'allTasks') ? [] : [row('tasks.assigneeId', '=', member.id)];
      return row.or([row('tasks.seq', '>', began), row.and([row('tasks.status', '=', 'open'), ...own])]);
    })
    .orderBy('tasks.seq')
    .limit(limit)
    .execute();

export const changedOpenLines = ({ db, org }: Scope, { after, upTo, limit }: Stretch) =>
  db
    .selectFrom('auditLines')
    .selectAll()
    .where('orgId', '=', org.id)
    .where('seq', '>', after)
    .where('seq', '<=', upTo)
    .where((row) =>
      row(
        row.selectFrom('audits').select('status').whereRef('audits.id', '=', 'auditLines.auditId'),
        '=',
        'open',
      ),
    )
    .orderBy('seq')
    .limit(limit)
    .execute();

export const deletedAssets = ({ db, org }: Scope, { after, limit }: Stretch) =>
  db
    .selectFrom('tombstones')
    .select(['seq', 'assetId'])
    .where('orgId', '=', org.id)
    .where('seq', '>', after)
    // A caller may give a new asset the id of a deleted one.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('assets')
            .select('id')
            .whereRef('assets.id', '=', 'tombstones.assetId')
            .where('assets.orgId', '=', org.id),
        ),
      ),
    )
    .orderBy('seq')
    .limit(limit)
    .execute();
