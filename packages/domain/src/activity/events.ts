import { z } from 'zod';

/** `kind.what`. These are stored, so a name never changes. */
export const EVENT_TYPES = [
  'asset.created',
  'asset.edited',
  'asset.deleted',
  'value.revised',
  'value.withdrawn',
  'usage.logged',
  'usage.voided',
  'condition.recorded',
  'attachment.added',
  'attachment.removed',
  'transfer.requested',
  'transfer.edited',
  'transfer.approved',
  'transfer.rejected',
  'disposal.requested',
  'disposal.edited',
  'disposal.approved',
  'disposal.rejected',
  'maintenance.planned',
  'maintenance.edited',
  'maintenance.stopped',
  'maintenance.completed',
  'service.scheduled',
  'service.edited',
  'service.started',
  'service.completed',
  'service.cancelled',
  'audit.opened',
  'audit.renamed',
  'audit.marked',
  'audit.closed',
  'audit.found',
  'audit.missing',
  'list.created',
  'list.edited',
  'list.deleted',
  'member.invited',
  'member.joined',
  'member.changed',
  'member.removed',
  'organization.created',
  'organization.edited',
  'import.completed',
] as const;

export type EventType = (typeof EVENT_TYPES)[number];
export type EventKind = EventType extends `${infer Kind}.${string}` ? Kind : never;

export const kindOf = (type: EventType) => type.slice(0, type.indexOf('.')) as EventKind;

/** Where a `condition.recorded` event came from, in its `after.source`. */
export type ConditionSource = 'check' | 'edit' | 'task' | 'audit';

/**
 * Fields as they travel in the API. A reference also carries its name at the time
 * (`location` beside `locationId`), so that the event reads the same after a rename.
 */
const eventValues = z.record(z.string(), z.unknown());

export const eventRecord = z.object({
  id: z.string(),
  orgId: z.string(),
  assetId: z.string().nullable(),
  actorId: z.string(),
  actorEmail: z.string(),
  type: z.enum(EVENT_TYPES),
  subject: z.string().describe("The asset's tag, or the record's name, at the time."),
  before: eventValues.nullable(),
  after: eventValues.nullable(),
  at: z.string(),
});

export type EventValues = z.output<typeof eventValues>;
export type ActivityEvent = z.output<typeof eventRecord>;
