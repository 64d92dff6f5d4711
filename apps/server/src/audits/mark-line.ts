import {
  addresses,
  type AuditMark,
  marked,
  markProblems,
  recounted,
  strangerLine,
} from '@fam/domain/audits/marks';
import type { AuditLine } from '@fam/domain/audits/records';
import { LocationTree } from '@fam/domain/references/location-tree';
import { refuseAny } from '@fam/domain/refusal';
import { fold, identityKey } from '@fam/domain/text';
import { isDeepStrictEqual } from 'node:util';
import { findOwned } from '../db/owned';
import { newId } from '../ids';
import { readList } from '../references/lists';
import type { Write } from '../writes/write';
import { insertLines, loadAudit, toAuditLine, updateAudit } from './rows';

const assetNamedBy = (write: Write, { assetId, tag = '' }: AuditMark) =>
  assetId === undefined
    ? write.db
        .selectFrom('assets')
        .selectAll()
        .where('orgId', '=', write.org.id)
        .where('tagKey', '=', identityKey(tag))
        .executeTakeFirst()
    : findOwned(write, 'assets', assetId, 'assetId');

/** A tag means the asset that has it now, or else the line that had it, so that old and new labels both work. */
async function lineFor(write: Write, auditId: string, mark: AuditMark): Promise<[AuditLine, isNew: boolean]> {
  const asset = await assetNamedBy(write, mark);
  const lines = write.db.selectFrom('auditLines').selectAll().where('auditId', '=', auditId);
  const ofAsset = asset && (await lines.where('assetId', '=', asset.id).executeTakeFirst());
  if (ofAsset) return [toAuditLine(ofAsset), false];

  const tag = asset?.tag ?? mark.tag ?? '';
  const alike = await lines.where('sortKey', '=', fold(tag)).execute();
  const ofTag = alike.find((line) => addresses({ tag }, line) && !(asset && line.assetId));
  if (ofTag) return [toAuditLine(ofTag), false];

  const tree = new LocationTree(asset ? await readList(write, 'locations') : []);
  const item = asset ? { ...asset, location: tree.pathOf(asset.locationId) } : tag;
  return [strangerLine(mark.id ?? newId(), auditId, item), true];
}

export async function markLine(write: Write, auditId: string, mark: AuditMark): Promise<AuditLine> {
  const audit = await loadAudit(write, auditId);
  const [before, isNew] = await lineFor(write, auditId, mark);
  refuseAny(markProblems(audit, before, mark));
  const line = marked(before, mark, write.at);
  if (isDeepStrictEqual(line, before)) return line;

  const { result, condition, note, seenAt } = line;
  if (isNew) await insertLines(write, [line]);
  else
    await write.db
      .updateTable('auditLines')
      .set({ result, condition, note, seenAt, seq: write.nextSeq() })
      .where('id', '=', line.id)
      .execute();
  if (result !== before.result) await updateAudit(write, recounted(audit, before.result, result));
  // A mark can still be changed, so the asset's own history hears of it only when the audit closes.
  write.record({
    type: 'audit.marked',
    subject: line.tag,
    after: { auditId, audit: audit.name, result, ...(condition && { condition }), ...(note && { note }) },
  });
  return line;
}
