import { closedProblems } from '@fam/domain/audits/marks';
import { type Audit, foundRateOf } from '@fam/domain/audits/records';
import { refuseAny } from '@fam/domain/refusal';
import { withCondition } from '../assets/condition';
import { toAsset } from '../assets/rows';
import { type AssetChange, saveAssets } from '../assets/save';
import type { Write } from '../writes/write';
import { loadAudit, updateAudit } from './rows';

/** Writes each asset's history, condition and missing flag. One disposed of in the meantime stays as it is. */
async function writeFindings(write: Write, audit: Audit): Promise<void> {
  const rows = await write.db
    .selectFrom('auditLines as line')
    .innerJoin('assets', 'assets.id', 'line.assetId')
    .selectAll('assets')
    .select(['line.seenAt', 'line.condition as seenCondition', 'line.note'])
    .where('line.auditId', '=', audit.id)
    .where((line) => line.or([line('line.result', '=', 'missing'), line('line.seenAt', 'is not', null)]))
    .where('assets.status', '!=', 'disposed')
    .execute();

  const changes: AssetChange[] = [];
  for (const row of rows) {
    const { seenAt, seenCondition, note } = row;
    const before = toAsset(row, write.books);
    write.record({
      type: seenAt ? 'audit.found' : 'audit.missing',
      asset: before,
      after: { auditId: audit.id, audit: audit.name, ...(note && { note }) },
    });
    const after = seenCondition ? withCondition(write, before, seenCondition, 'audit') : before;
    const missingSince = seenAt ? null : (before.missingSince ?? write.books.today);
    if (after.condition !== before.condition || missingSince !== before.missingSince)
      changes.push([before, { ...after, missingSince }]);
  }
  await saveAssets(write, changes);
}

export async function closeAudit(write: Write, id: string): Promise<Audit> {
  const open = await loadAudit(write, id);
  refuseAny(closedProblems(open));
  await write.db
    .updateTable('auditLines')
    .set({ result: 'missing' })
    .where('auditId', '=', id)
    .where('result', '=', 'unchecked')
    .execute();
  const counts = { ...open.counts, unchecked: 0, missing: open.counts.missing + open.counts.unchecked };
  const audit: Audit = {
    ...open,
    status: 'closed',
    closedAt: write.at,
    reportFileId: id,
    counts,
    foundRate: foundRateOf(counts),
  };

  await writeFindings(write, audit);
  await updateAudit(write, audit);
  const { found, missing, unexpected } = counts;
  write.record({
    type: 'audit.closed',
    subject: audit.name,
    after: { auditId: id, found, missing, unexpected },
  });
  return audit;
}
