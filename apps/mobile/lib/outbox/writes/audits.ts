import { getAudit, markAuditLine, openAudit } from '@fam/domain/api/audits';
import { type AuditMark, marked, markProblems, recounted, strangerLine } from '@fam/domain/audits/marks';
import type { Audit, AuditLine } from '@fam/domain/audits/records';
import type { Known } from '../../sync/known';
import { expectedLine, expectedLines } from '../../sync/views/audits';
import { added, changed, keyOf } from '../changes';
import { assetSubject, queued } from './declaration';

/** The line that a mark addresses, or the one that it would add. */
async function lineFor(
  known: Known,
  audit: Audit,
  mark: AuditMark & { id: string },
): Promise<AuditLine | undefined> {
  const asset = mark.assetId
    ? await known.asset(mark.assetId)
    : (await known.assetsTagged(mark.tag ?? ''))[0];
  if (!asset)
    return (
      (await known.line(audit.id, mark)) ?? (mark.tag ? strangerLine(mark.id, audit.id, mark.tag) : undefined)
    );
  const location = known.tree.pathOf(asset.locationId);
  return (
    (await known.line(audit.id, { assetId: asset.id })) ??
    (await expectedLine(known, audit, asset)) ??
    strangerLine(mark.id, audit.id, { ...asset, location })
  );
}

export const AUDIT_WRITES = [
  queued(openAudit, async ({ body: { id, name, locationIds } }, known) => {
    const audit: Audit = {
      id,
      orgId: known.member.orgId,
      name,
      locationIds,
      locations: locationIds.map((locationId) => known.tree.pathOf(locationId)),
      status: 'open',
      startedAt: known.now,
      closedAt: null,
      counts: { found: 0, missing: 0, unexpected: 0, ...(await expectedLines(known, locationIds)) },
      foundRate: null,
    };
    return {
      label: 'Open audit',
      subject: name,
      touches: [id],
      refersTo: locationIds,
      changes: [added('audit', audit)],
    };
  }),

  queued(
    markAuditLine,
    async ({ params, body }, known) => {
      const audit = await known.read(getAudit, { params });
      const line = audit && (await lineFor(known, audit, body));
      const plan = { label: 'Mark in audit', refersTo: [params.id, line?.assetId] };
      if (!audit || !line)
        return { ...plan, subject: body.tag, touches: [`${params.id} ${body.assetId ?? body.tag}`] };
      const after = marked(line, body, known.now);
      return {
        ...plan,
        subject: `${line.name ? assetSubject(line) : line.tag}, in ${audit.name}`,
        touches: [keyOf('line', line), line.id],
        problems: markProblems(audit, line, body),
        changes: [
          changed('line', line, after),
          changed('audit', audit, recounted(audit, line.result, after.result)),
        ],
      };
    },
    { defaults: (_, newId) => ({ id: newId() }), instant: true },
  ),
];
