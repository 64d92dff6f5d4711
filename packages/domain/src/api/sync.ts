import { z } from 'zod';
import { assetRecord } from '../assets/asset';
import { auditLineRecord, auditRecord } from '../audits/records';
import { queryNumber, text } from '../fields';
import { LIMITS } from '../limits';
import { taskRecord } from '../maintenance/records';
import { referencesRecord } from '../references/records';
import { endpoint } from './endpoint';

export const changesPage = z.object({
  reset: z.boolean().describe('The copy starts afresh here: drop what earlier pages brought.'),
  currency: z.string().describe('Of the amounts on this page.'),
  references: referencesRecord.nullable().describe('All the reference lists, when any has changed.'),
  tasks: z.array(taskRecord).describe('Open tasks that the caller may see.'),
  endedTaskIds: z.array(z.string()).describe('Completed, cancelled, or assigned to someone else.'),
  audits: z.array(auditRecord),
  lines: z.array(auditLineRecord).describe("Of open audits. Drop an audit's lines when it closes."),
  assets: z.array(assetRecord),
  deletedAssetIds: z.array(z.string()),
  cursor: z.string().describe('Keep it with the copy, and send it with the next request.'),
  more: z.boolean().describe('False once the copy has caught up.'),
});

export type ChangesPage = z.output<typeof changesPage>;

export const readChanges = endpoint({
  method: 'GET',
  path: '/changes',
  summary: 'Read what has changed since a cursor, or with none, the whole register page by page',
  access: 'readAssets',
  query: z.strictObject({
    cursor: text('Cursor', 4_000).optional(),
    limit: queryNumber('Limit', 1, LIMITS.pageSize).default(400),
  }),
  reply: changesPage,
});
