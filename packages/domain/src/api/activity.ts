import { z } from 'zod';
import { EVENT_TYPES, eventRecord, kindOf } from '../activity/events';
import * as field from '../fields';
import { endpoint, pageOf, pageQuery } from './endpoint';

const KINDS: string[] = [...new Set(EVENT_TYPES.map(kindOf))];

export const activityFilter = z.strictObject({
  assetId: field.id('Asset').optional(),
  actorId: field.id('Person').optional(),
  kind: field
    .text('Kind')
    .refine(
      (kinds) => kinds.split(',').every((kind) => KINDS.includes(kind)),
      `Kind must be among: ${KINDS.join(', ')}.`,
    )
    .optional()
    .describe("The part of an event's type before the dot. Separate several with commas."),
  from: field.day('From').optional().describe("The first day, in the organization's time zone."),
  to: field.day('To').optional().describe('The last day.'),
});

export type ActivityFilter = z.output<typeof activityFilter>;

export const listActivity = endpoint({
  method: 'GET',
  path: '/activity',
  summary:
    "List events, newest first. Every role may read one asset's; the whole log is for admins, managers and auditors",
  access: 'readAssets',
  query: activityFilter.extend(pageQuery),
  reply: pageOf(eventRecord),
});
