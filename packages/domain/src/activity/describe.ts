import { type Change, changesOf } from './changes';
import type { ActivityEvent, EventKind, EventType } from './events';

export const KIND_LABELS: Record<EventKind, string> = {
  asset: 'Asset records',
  value: 'Book value',
  usage: 'Usage',
  condition: 'Condition',
  attachment: 'Photos and documents',
  transfer: 'Transfers',
  disposal: 'Disposals',
  maintenance: 'Maintenance',
  service: 'Service',
  audit: 'Audits',
  list: 'Reference lists',
  member: 'Members',
  organization: 'Organization',
  import: 'Imports',
};

/** `%` is the subject. The part in brackets is left out on the subject's own timeline. */
const SENTENCES: Record<EventType, string> = {
  'asset.created': 'Registered[ %]',
  'asset.edited': 'Edited[ %]',
  'asset.deleted': 'Deleted[ %]',
  'value.revised': 'Revised the value[ of %]',
  'value.withdrawn': 'Withdrew a revision[ of %]',
  'usage.logged': 'Logged a reading[ for %]',
  'usage.voided': 'Voided a reading[ of %]',
  'condition.recorded': 'Recorded the condition[ of %]',
  'attachment.added': 'Attached a file[ to %]',
  'attachment.removed': 'Removed a file[ from %]',
  'transfer.requested': 'Requested a transfer[ of %]',
  'transfer.edited': 'Changed the transfer request[ for %]',
  'transfer.approved': 'Approved the transfer[ of %]',
  'transfer.rejected': 'Rejected the transfer[ of %]',
  'disposal.requested': 'Requested disposal[ of %]',
  'disposal.edited': 'Changed the disposal request[ for %]',
  'disposal.approved': 'Approved the disposal[ of %]',
  'disposal.rejected': 'Rejected the disposal[ of %]',
  'maintenance.planned': 'Planned maintenance[ for %]',
  'maintenance.edited': 'Changed a maintenance plan[ of %]',
  'maintenance.stopped': 'Stopped a maintenance plan[ of %]',
  'maintenance.completed': 'Completed maintenance[ on %]',
  'service.scheduled': 'Scheduled service[ for %]',
  'service.edited': 'Changed a service order[ of %]',
  'service.started': 'Started service[ on %]',
  'service.completed': 'Completed service[ on %]',
  'service.cancelled': 'Cancelled service[ for %]',
  'audit.opened': 'Opened the audit %',
  'audit.renamed': 'Renamed the audit %',
  'audit.marked': 'Marked[ %] in an audit',
  'audit.closed': 'Closed the audit %',
  'audit.found': 'Found[ %] in an audit',
  'audit.missing': 'Reported[ %] missing in an audit',
  'list.created': 'Added %',
  'list.edited': 'Changed %',
  'list.deleted': 'Deleted %',
  'member.invited': 'Invited %',
  'member.joined': 'Joined the organization',
  'member.changed': 'Changed the role of %',
  'member.removed': 'Removed %',
  'organization.created': 'Created the organization %',
  'organization.edited': "Changed the organization's settings",
  'import.completed': 'Imported assets',
};

function patternOf({ type, before, after }: Pick<ActivityEvent, 'type' | 'before' | 'after'>): string {
  if (type === 'organization.edited' && after && 'closedThrough' in after) {
    return String(after.closedThrough ?? '') > String(before?.closedThrough ?? '')
      ? 'Closed the books'
      : 'Reopened the books';
  }
  if (after?.planId === null) return SENTENCES[type].replace('maintenance plan', 'maintenance task');
  const list = after?.list ?? before?.list;
  return typeof list === 'string' ? SENTENCES[type].replace('%', `the ${list} %`) : SENTENCES[type];
}

export interface EventDescription {
  /** What the actor did, without the actor: "Approved the transfer of FL-001". */
  sentence: string;
  changes: Change[];
}

/** Any event in plain words. */
export function describeEvent(
  event: Pick<ActivityEvent, 'type' | 'subject' | 'before' | 'after'>,
  { currency, withSubject = true }: { currency: string; withSubject?: boolean },
): EventDescription {
  const sentence = patternOf(event)
    .replace(/\[(.*)\]/, withSubject ? '$1' : '')
    .replace('%', () => event.subject);
  return { sentence, changes: changesOf(event, currency) };
}
