import { z } from 'zod';
import { auditMark } from '../audits/marks';
import { auditLineRecord, auditRecord, LISTED_RESULTS } from '../audits/records';
import * as field from '../fields';
import { endpoint, noFields, pageOf, pageQuery } from './endpoint';

export const newAudit = z.strictObject({
  id: field.id().optional(),
  name: field.requiredText('Name'),
  locationIds: z
    .array(field.id('Location'), 'Locations must be a list of ids.')
    .min(1, 'Choose at least one location.')
    .max(1_000, 'An audit names at most 1,000 locations; each includes those inside it.'),
});

export type NewAudit = z.output<typeof newAudit>;

export const openAudit = endpoint({
  method: 'POST',
  path: '/audits',
  summary: 'Open an audit of the assets now in some locations, their descendants included',
  access: 'runAudits',
  body: newAudit,
  reply: auditRecord,
  creates: true,
});

export const listAudits = endpoint({
  method: 'GET',
  path: '/audits',
  summary: 'List audits, latest first',
  access: 'readAudits',
  query: z.strictObject({ ...pageQuery, status: field.oneOf('Status', ['open', 'closed']).optional() }),
  reply: pageOf(auditRecord),
});

export const getAudit = endpoint({
  method: 'GET',
  path: '/audits/:id',
  summary: 'Read an audit, with its counts',
  access: 'readAudits',
  reply: auditRecord,
});

export const renameAudit = endpoint({
  method: 'PATCH',
  path: '/audits/:id',
  summary: 'Rename an open audit',
  access: 'runAudits',
  body: newAudit.pick({ name: true }),
  reply: auditRecord,
});

export const listAuditLines = endpoint({
  method: 'GET',
  path: '/audits/:id/lines',
  summary: "List an audit's lines by tag",
  access: 'readAudits',
  query: z.strictObject({
    ...pageQuery,
    result: field.oneOf('Result', LISTED_RESULTS).optional(),
    q: field.text('Search').optional().describe('Each word must occur in the tag or name.'),
  }),
  reply: pageOf(auditLineRecord),
});

export const markAuditLine = endpoint({
  method: 'POST',
  path: '/audits/:id/marks',
  summary: 'Mark an asset or a tag as found or missing, or record its condition or a note',
  access: 'runAudits',
  body: auditMark,
  reply: auditLineRecord,
});

export const closeAudit = endpoint({
  method: 'POST',
  path: '/audits/:id/close',
  summary: 'Close an audit: unchecked lines become missing, and conditions are written to the assets',
  access: 'runAudits',
  body: noFields,
  reply: auditRecord,
});
