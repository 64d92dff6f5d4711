import type { ChangesPage } from '@fam/domain/api/sync';
import { maySee } from '@fam/domain/maintenance/due';
import { can, type Permission } from '@fam/domain/roles';
import { toAsset } from '../assets/rows';
import { toAudit, toAuditLine } from '../audits/rows';
import { encodeCursor } from '../http/paging';
import { taskOf } from '../maintenance/task-queries';
import { readReferences } from '../references/lists';
import type { Scope } from '../scope';
import { positionOf } from './position';
import {
  changedAssets,
  changedAudits,
  changedOpenLines,
  changedTasks,
  deletedAssets,
  seqAhead,
  type Stream,
  type Stretch,
} from './streams';

// An organization's writes take turns, and each changed row takes the next `seq`. So a reader that has
// seen a number has seen all below it, and the feed needs neither a log nor a snapshot.

const NEEDS: Record<Stream, Permission> = {
  tasks: 'doTasks',
  audits: 'readAudits',
  auditLines: 'readAudits',
  assets: 'readAssets',
  tombstones: 'readAssets',
};

/** Years of ended tasks and closed audits are passed over a stretch at a time, so that no request runs long. */
const ROWS_SCANNED = 5_000;

export async function changesSince(
  scope: Scope,
  query: { cursor?: string; limit: number },
): Promise<ChangesPage> {
  const { org, member, books } = scope;
  const { from, reset } = await positionOf(scope, query.cursor);
  const to = { ...from, references: org.referencesSeq };
  let room = query.limit;
  let more = false;

  /** A stream's next rows, as many as the page has room for. */
  async function next<Row extends { seq: number }>(
    stream: Stream,
    read: (scope: Scope, stretch: Stretch) => Promise<Row[]>,
  ) {
    const after = from[stream];
    if (after >= org.seq || !can(member.role, NEEDS[stream])) return [];
    more ||= room === 0;
    if (room === 0) return [];
    const sparse = stream === 'tasks' || stream === 'auditLines';
    const far = sparse ? await seqAhead(scope, stream, after, ROWS_SCANNED) : undefined;
    const rows = await read(scope, { after, upTo: far ?? Number.MAX_SAFE_INTEGER, limit: room });
    const last = rows.at(-1)?.seq ?? 0;
    room -= rows.length;
    more ||= room === 0 || far !== undefined;
    to[stream] = room === 0 ? last : (far ?? Math.max(last, org.seq));
    return rows;
  }

  // What the user works on comes before the bulk of the register.
  const tasks = await next('tasks', (_, stretch) => changedTasks(scope, stretch, from.began));
  const audits = await next('audits', changedAudits);
  const lines = await next('auditLines', changedOpenLines);
  const assets = await next('assets', changedAssets);
  const deleted = await next('tombstones', deletedAssets);
  const isListed = (task: (typeof tasks)[number]) => task.status === 'open' && maySee(member, task);

  return {
    reset,
    currency: books.currency,
    references: from.references === org.referencesSeq ? null : await readReferences(scope),
    tasks: tasks.filter(isListed).map((row) => taskOf(row, books.currency)),
    endedTaskIds: tasks.filter((task) => !isListed(task)).map(({ id }) => id),
    audits: audits.map(toAudit),
    lines: lines.map(toAuditLine),
    assets: assets.map((row) => toAsset(row, books)),
    deletedAssetIds: deleted.map(({ assetId }) => assetId),
    cursor: encodeCursor(to),
    more,
  };
}
