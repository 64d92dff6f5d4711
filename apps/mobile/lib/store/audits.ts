import type { AuditMark } from '@fam/domain/audits/marks';
import type { Audit, AuditLine, ListedResult } from '@fam/domain/audits/records';
import { searchText, searchWords } from '@fam/domain/register/keys';
import { fold, identityKey } from '@fam/domain/text';
import type { Database } from './database';

export const lineSearchText = ({ tag, name }: AuditLine) => searchText({ tag, name, serial: null });

export const lineRow = (line: AuditLine) => ({
  id: line.id,
  auditId: line.auditId,
  place: fold(line.tag),
  assetId: line.assetId,
  tag: identityKey(line.tag),
  result: line.result,
  search: lineSearchText(line),
  doc: JSON.stringify(line),
});

export const allAudits = (database: Database) => database.docs<Audit>('select doc from audits');

export const findAudit = async (database: Database, id: string) =>
  (await database.docs<Audit>('select doc from audits where id = ?', [id]))[0];

export const findLines = (database: Database, auditId: string, { assetId, tag = '' }: AuditMark) =>
  database.docs<AuditLine>(
    `select doc from lines where ${assetId ? 'assetId' : 'tag'} = ? and +auditId = ?`,
    [assetId ?? identityKey(tag), auditId],
  );

export function selectLines(
  database: Database,
  auditId: string,
  { result, q = '', limit }: { result?: ListedResult; q?: string; limit: number },
  after: AuditLine | undefined,
) {
  const words = searchWords(q);
  return database.docs<AuditLine>(
    `select doc from lines
     where auditId = ? and (place, id) > (?, ?) and result ${result ? '=' : '<>'} ?
       ${words.map(() => 'and instr(search, ?)').join(' ')}
     order by place, id limit ?`,
    [auditId, after ? fold(after.tag) : '', after?.id ?? '', result ?? 'withdrawn', ...words, limit],
  );
}
