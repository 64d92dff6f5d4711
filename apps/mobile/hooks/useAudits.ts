import {
  closeAudit,
  getAudit,
  listAuditLines,
  listAudits,
  markAuditLine,
  type NewAudit,
  openAudit,
} from '@fam/domain/api/audits';
import type { AuditMark } from '@fam/domain/audits/marks';
import type { AuditLine, ListedResult } from '@fam/domain/audits/records';
import { identityKey } from '@fam/domain/text';
import { call } from '@/lib/api/call';
import { feel } from '@/lib/haptics';
import { sendChangesTo, submit } from '@/lib/sync/submit';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';

export const useAuditList = () => usePagedRead(listAudits, {});

export const useAudit = (id: string) => useRead(getAudit, { params: { id } });

export const useAuditLines = (id: string, result: ListedResult | undefined, q: string) =>
  usePagedRead(
    listAuditLines,
    { params: { id }, query: { result, q: q.trim() || undefined } },
    { keepPrevious: true },
  );

/** The line of a tag as this device sees it, unsent marks included. */
export function useLineOf(id: string, tag: string | undefined): AuditLine | undefined {
  const { items } = usePagedRead(listAuditLines, { params: { id }, query: { q: tag } }, { enabled: !!tag });
  return tag ? items.find((line) => identityKey(line.tag) === identityKey(tag)) : undefined;
}

export const startAudit = (body: NewAudit & { id: string }) => submit(openAudit, { body });

export type Marking = Pick<AuditMark, 'result' | 'condition' | 'note'>;

/** Resolves to the line as the server now has it, or to null while the mark waits on the device. */
async function send(auditId: string, mark: AuditMark): Promise<AuditLine | null> {
  if (mark.result) feel(mark.result === 'missing' ? 'warning' : 'success');
  const submitted = await submit(markAuditLine, { params: { id: auditId }, body: mark });
  return submitted.status === 'saved' ? submitted.reply : null;
}

export const markLine = ({ auditId, assetId, tag }: AuditLine, marking: Marking) =>
  send(auditId, { ...(assetId ? { assetId } : { tag }), ...marking });

export const markTagFound = (auditId: string, tag: string) => send(auditId, { tag, result: 'found' });

/** The audit as closing would find it: this device's marks are sent first. */
export async function auditBeforeClosing(id: string) {
  await sendChangesTo(id);
  return call(getAudit, { params: { id } });
}

export const finishAudit = (id: string) => submit(closeAudit, { params: { id }, body: {} });
