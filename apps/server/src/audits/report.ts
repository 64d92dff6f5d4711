import { CONDITION_LABELS, STATUS_LABELS } from '@fam/domain/assets/asset';
import { type AuditLine, expectedCount, type LineResult, RESULT_LABELS } from '@fam/domain/audits/records';
import { dayIn } from '@fam/domain/day';
import { Refusal } from '@fam/domain/refusal';
import { columnsFor, countFigure, type Report } from '@fam/domain/reports/report';
import { BATCH } from '../db/batches';
import type { Scope } from '../scope';
import { listLines } from './lists';
import { loadAudit } from './rows';

/** What needs acting on comes first. */
const ORDER = ['missing', 'unchecked', 'unexpected', 'not_counted', 'found'] as const;

const { text } = columnsFor<AuditLine>();

const COLUMNS = [
  text('Tag', (line) => line.tag, { role: 'title' }),
  text('Name', (line) => (line.assetId ? line.name : 'Not in the register'), { role: 'subtitle' }),
  text('Registered location', (line) => line.location),
  text('Result', (line) => RESULT_LABELS[line.result], { role: 'figure' }),
  text('Status', ({ assetStatus }) => assetStatus && STATUS_LABELS[assetStatus]),
  text('Condition', ({ condition }) => condition && CONDITION_LABELS[condition]),
  text('Note', (line) => line.note),
  text('Seen at', (line) => line.seenAt, { role: 'csv' }),
];

/** Made from the audit's own lines alone, which no longer change once it is closed. */
export async function auditReport(scope: Scope, auditId: string | undefined): Promise<Report<AuditLine>> {
  if (!auditId) throw new Refusal('invalid', 'Audit is required.', { field: 'auditId' });
  const audit = await loadAudit(scope, auditId, 'auditId');
  const { counts } = audit;
  const dayOf = (instant: string | null) => instant && dayIn(scope.org.timeZone, new Date(instant));

  async function* batches() {
    for (const result of ORDER.filter((kind) => counts[kind] > 0)) {
      let cursor: string | undefined;
      do {
        const page = await listLines(scope, audit.id, { result, cursor, limit: BATCH });
        yield page.items;
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
    }
  }

  return {
    heading: {
      period: { from: null, to: dayOf(audit.closedAt) ?? scope.books.today },
      scope: [`Audit: ${audit.name}`],
    },
    columns: COLUMNS,
    batches: batches(),
    groups: { keyOf: (line) => line.result, labelOf: (result) => RESULT_LABELS[result as LineResult] },
    linkOf: ({ assetId }) => (assetId ? { to: 'asset', id: assetId } : undefined),
    headline: () => [
      { label: 'Found-rate', type: 'percent', value: audit.foundRate },
      countFigure('Found', counts.found),
      countFigure('Missing', counts.missing),
      countFigure('Unexpected', counts.unexpected),
      countFigure('Not counted', counts.not_counted),
    ],
    facts: [
      { label: 'Locations', type: 'text', value: audit.locations.join(', ') },
      { label: 'Opened', type: 'date', value: dayOf(audit.startedAt) },
      audit.closedAt
        ? { label: 'Closed', type: 'date', value: dayOf(audit.closedAt) }
        : { label: 'Status', type: 'text', value: 'Still open, so these figures can change' },
      countFigure('Expected', expectedCount(counts)),
    ],
  };
}
