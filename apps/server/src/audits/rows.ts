import { type Audit, type AuditLine, foundRateOf } from '@fam/domain/audits/records';
import { searchText } from '@fam/domain/register/keys';
import { fold } from '@fam/domain/text';
import type { Tables } from '../db/database';
import { insertRows } from '../db/bulk';
import { findOwned } from '../db/owned';
import type { Scope } from '../scope';
import type { Write } from '../writes/write';

export function toAudit(row: Tables['audits']): Audit {
  const { seq, closedOn, unchecked, found, missing, unexpected, notCounted, ...audit } = row;
  return {
    ...audit,
    locationIds: JSON.parse(row.locationIds) as string[],
    locations: JSON.parse(row.locations) as string[],
    counts: { unchecked, found, missing, unexpected, not_counted: notCounted },
    foundRate: foundRateOf(row),
    // The report is made from the audit's frozen lines, so there is no file apart from the audit.
    ...(closedOn !== null && { reportFileId: row.id }),
  };
}

export const toAuditLine = ({ orgId, seq, sortKey, search, ...line }: Tables['auditLines']): AuditLine =>
  line;

export const loadAudit = async (scope: Pick<Scope, 'db' | 'org'>, id: string, field?: string) =>
  toAudit(await findOwned(scope, 'audits', id, field));

export function auditRow(
  write: Write,
  { counts, foundRate, reportFileId, ...audit }: Audit,
): Tables['audits'] {
  const { not_counted: notCounted, ...counted } = counts;
  return {
    ...audit,
    ...counted,
    notCounted,
    seq: write.nextSeq(),
    locationIds: JSON.stringify(audit.locationIds),
    locations: JSON.stringify(audit.locations),
    closedOn: audit.closedAt === null ? null : write.books.today,
  };
}

export const updateAudit = (write: Write, audit: Audit) =>
  write.db.updateTable('audits').set(auditRow(write, audit)).where('id', '=', audit.id).execute();

export const insertLines = (write: Write, lines: readonly AuditLine[]) =>
  insertRows(
    write.db,
    'auditLines',
    lines.map((line) =>
      Object.assign(
        {
          orgId: write.org.id,
          seq: write.nextSeq(),
          sortKey: fold(line.tag),
          search: searchText({ name: line.name, tag: line.tag, serial: null }),
        },
        line,
      ),
    ),
  );
