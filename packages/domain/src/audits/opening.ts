import { type ListedAsset, strangerLine } from './marks';
import type { AuditCounts, AuditLine } from './records';

/** An audit expects the active assets. The others still held are listed apart, so that none escapes notice. */
export function openingLine(id: string, auditId: string, asset: ListedAsset): AuditLine {
  const line = strangerLine(id, auditId, asset);
  line.result = asset.status === 'active' ? 'unchecked' : 'not_counted';
  return line;
}

export function countsOf(lines: readonly AuditLine[]): AuditCounts {
  const counts = { unchecked: 0, found: 0, missing: 0, unexpected: 0, not_counted: 0 };
  for (const { result } of lines) if (result !== 'withdrawn') counts[result]++;
  return counts;
}
