import { z } from 'zod';
import { isTimeZone } from '../day';
import * as field from '../fields';
import { isCurrency } from '../money';
import { organizationRecord } from '../people/records';
import { endpoint } from './endpoint';

export const organizationFields = z.strictObject({
  name: field.requiredText('Name'),
  currency: field
    .requiredText('Currency')
    .toUpperCase()
    .refine(isCurrency, 'Currency must be an ISO 4217 code, such as USD.'),
  fiscalStartMonth: field.wholeNumber('Fiscal year start month', 1, 12),
  timeZone: field
    .requiredText('Time zone')
    .refine(isTimeZone, 'Time zone must be a name such as Europe/Berlin.'),
});

export const createOrganization = endpoint({
  method: 'POST',
  path: '/organizations',
  summary: 'Create an organization, with the caller as its admin',
  access: 'user',
  body: organizationFields.extend({
    id: field.id().optional(),
    timeZone: organizationFields.shape.timeZone.default('UTC'),
  }),
  reply: organizationRecord,
  creates: true,
});

export const editOrganization = endpoint({
  method: 'PATCH',
  path: '/organizations/:id',
  summary: 'Change the settings, or close the books through a day (null reopens them)',
  access: 'administer',
  body: organizationFields.extend({ closedThrough: field.day('Closing date').nullable() }).partial(),
  reply: organizationRecord,
});

export const blockedRequests = endpoint({
  method: 'GET',
  path: '/organizations/:id/blocked-requests',
  summary: 'List the pending requests that could not be approved with the books closed through a day',
  access: 'administer',
  query: z.strictObject({ closedThrough: field.day('Closing date') }),
  reply: z.object({
    items: z.array(
      z.object({
        kind: z.enum(['transfer', 'disposal']),
        id: z.string(),
        assetId: z.string(),
        assetTag: z.string(),
        assetName: z.string(),
        date: z.string().describe('The day on which it would change the figures.'),
      }),
    ),
  }),
});
