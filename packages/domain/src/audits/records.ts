import { z } from 'zod';
import { CONDITIONS, STATUSES } from '../assets/asset';

/** `not_counted` was pending or in service when the audit opened. */
export const LISTED_RESULTS = ['unchecked', 'found', 'missing', 'unexpected', 'not_counted'] as const;
/** `withdrawn` is an unexpected line that was taken back: no list, count or report shows it. */
export const LINE_RESULTS = [...LISTED_RESULTS, 'withdrawn'] as const;

export type ListedResult = (typeof LISTED_RESULTS)[number];
export type LineResult = (typeof LINE_RESULTS)[number];

export const RESULT_LABELS: Record<LineResult, string> = {
  unchecked: 'Unchecked',
  found: 'Found',
  missing: 'Missing',
  unexpected: 'Unexpected',
  not_counted: 'Not counted',
  withdrawn: 'Withdrawn',
};

export const auditRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  locationIds: z.array(z.string()),
  locations: z.array(z.string()).describe('Their paths when the audit opened.'),
  status: z.enum(['open', 'closed']),
  startedAt: z.string(),
  closedAt: z.string().nullable(),
  reportFileId: z.string().optional().describe('Once closed: the `auditId` that `/reports/audit.csv` takes.'),
  counts: z.record(z.enum(LISTED_RESULTS), z.number()).describe('Lines by result.'),
  foundRate: z.number().nullable().describe('found / (found + missing), from 0 to 1; null with neither.'),
});

/** Tag, name and location are copies from when the line was made, so a closed audit's report never changes. */
export const auditLineRecord = z.object({
  id: z.string(),
  auditId: z.string(),
  assetId: z.string().nullable().describe('Null for an item that is not in the register.'),
  tag: z.string(),
  name: z.string(),
  location: z.string().describe('Where the register had the asset.'),
  assetStatus: z.enum(STATUSES).nullable(),
  result: z.enum(LINE_RESULTS),
  condition: z.enum(CONDITIONS).nullable().describe('As recorded in this audit.'),
  note: z.string(),
  seenAt: z.string().nullable().describe('When the item was first seen in this audit.'),
});

export type Audit = z.output<typeof auditRecord>;
export type AuditCounts = Audit['counts'];
export type AuditLine = z.output<typeof auditLineRecord>;

export const foundRateOf = ({ found, missing }: Pick<AuditCounts, 'found' | 'missing'>) =>
  found + missing === 0 ? null : found / (found + missing);

/** The assets that the audit set out to count. */
export const expectedCount = ({ unchecked, found, missing }: AuditCounts) => unchecked + found + missing;
