import { z } from 'zod';
import type { Asset } from '../assets/asset';
import { assetFields, condition } from '../assets/inputs';
import * as field from '../fields';
import { type Problem, problemIf } from '../refusal';
import { identityKey } from '../text';
import { type Audit, type AuditLine, foundRateOf, type LineResult } from './records';

// What a mark makes of a line. The server stores the result, and the device shows it until then.

/** Names an asset or a tag, and sets only the fields it carries. */
export const auditMark = z
  .strictObject({
    id: field.id().optional().describe('The id of the line, should the mark add one.'),
    assetId: field.id('Asset').optional(),
    tag: assetFields.shape.tag.optional(),
    result: field
      .oneOf('Result', ['found', 'missing', 'unchecked'])
      .optional()
      .describe('"found" adds an item that is not on the list as unexpected, and "unchecked" takes it back.'),
    condition: condition.nullable().optional(),
    note: field.notes('Note').optional(),
  })
  .refine(({ assetId, tag }) => assetId !== undefined || tag !== undefined, {
    path: ['tag'],
    error: 'A mark names an asset or a tag.',
  });

export type AuditMark = z.output<typeof auditMark>;

/** The asset decides where the mark names one; otherwise the tag does. */
export const addresses = ({ assetId, tag = '' }: AuditMark, line: AuditLine) =>
  assetId === undefined ? identityKey(tag) === identityKey(line.tag) : assetId === line.assetId;

export type ListedAsset = Pick<Asset, 'id' | 'tag' | 'name' | 'status'> & { location: string };

/** The line for an item that the audit has not met yet, before any mark: a registered asset, or a bare tag. */
export function strangerLine(id: string, auditId: string, item: ListedAsset | string): AuditLine {
  const known =
    typeof item === 'string'
      ? { assetId: null, tag: item, name: '', location: '', assetStatus: null }
      : {
          assetId: item.id,
          tag: item.tag,
          name: item.name,
          location: item.location,
          assetStatus: item.status,
        };
  return { id, auditId, ...known, result: 'withdrawn', condition: null, note: '', seenAt: null };
}

const isStranger = ({ result }: AuditLine) => result === 'unexpected' || result === 'withdrawn';

export const closedProblems = ({ status, name }: Pick<Audit, 'status' | 'name'>): Problem[] =>
  status === 'closed'
    ? [{ field: 'status', code: 'wrong_state', message: `The audit "${name}" is already closed.` }]
    : [];

export const markProblems = (audit: Audit, line: AuditLine, mark: AuditMark): Problem[] => [
  ...closedProblems(audit),
  ...problemIf(
    mark.result === 'missing' && (isStranger(line) || line.result === 'not_counted'),
    'result',
    `${line.tag} is not among the assets that this audit counts, so it cannot be missing.`,
  ),
  ...problemIf(
    mark.condition && mark.result && mark.result !== 'found',
    'condition',
    'A condition can be recorded only for an asset that was found.',
  ),
  ...problemIf(
    mark.condition && line.assetId === null,
    'condition',
    `${line.tag} is not in the register, so it takes a note but no condition.`,
  ),
];

function resultAfter(line: AuditLine, said: AuditMark['result']): LineResult {
  if (line.result === 'not_counted') return line.result;
  if (isStranger(line)) return said === 'unchecked' ? 'withdrawn' : 'unexpected';
  return said ?? line.result;
}

/** Marking twice is the same as marking once. Only what was seen has a condition, so giving one says "found". */
export function marked(line: AuditLine, mark: AuditMark, at: string): AuditLine {
  const said = mark.result ?? (mark.condition ? 'found' : undefined);
  const result = resultAfter(line, said);
  const seen = result === 'unexpected' || (said === undefined ? line.seenAt !== null : said === 'found');
  const condition = mark.condition === undefined ? line.condition : mark.condition;
  return {
    ...line,
    result,
    condition: seen ? condition : null,
    note: mark.note ?? line.note,
    seenAt: seen ? (line.seenAt ?? at) : null,
  };
}

/** The audit once one of its lines has gone from one result to another. */
export function recounted(audit: Audit, from: LineResult, to: LineResult): Audit {
  const counts = { ...audit.counts };
  if (from !== 'withdrawn') counts[from]--;
  if (to !== 'withdrawn') counts[to]++;
  return { ...audit, counts, foundRate: foundRateOf(counts) };
}
