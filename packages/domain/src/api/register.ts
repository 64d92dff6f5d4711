import { z } from 'zod';
import { assetRecord, CONDITIONS, STATUSES } from '../assets/asset';
import * as field from '../fields';
import { SORTS } from '../register/keys';
import { AGE_BANDS, ATTENTION_KINDS } from '../register/standing';
import { endpoint, pageOf, pageQuery } from './endpoint';

export { type Sort, SORTS } from '../register/keys';

/** What a report covers. A location includes its descendants. */
export const scopeFields = {
  locationId: field.id('Location').optional(),
  departmentId: field.id('Department').optional(),
  categoryId: field.id('Category').optional(),
};

export const assetFilter = z.strictObject({
  ...scopeFields,
  q: field.text('Search').optional().describe('Each word must occur in the tag, name or serial.'),
  tag: field.text('Tag').optional().describe('The one asset with this tag.'),
  status: field.oneOf('Status', STATUSES).optional(),
  condition: field.oneOf('Condition', CONDITIONS).optional(),
  asOf: field
    .day('As-of date')
    .optional()
    .describe(
      'Only assets held on this day, filtered by their place then and shown with their place and value then.',
    ),
  exactLocationId: field.id('Location').optional().describe('This location without its descendants.'),
  age: field.oneOf('Age', AGE_BANDS).optional().describe('Held assets, by years since their purchase.'),
  attention: field.oneOf('Attention', ATTENTION_KINDS).optional().describe('Held assets that need it.'),
});

export type AssetFilter = z.output<typeof assetFilter>;
export type Scope = Pick<AssetFilter, keyof typeof scopeFields>;

export const listAssets = endpoint({
  method: 'GET',
  path: '/assets',
  summary: 'List, search and filter assets',
  access: 'readAssets',
  query: assetFilter.extend({ ...pageQuery, sort: field.oneOf('Sort', SORTS).default('tag') }),
  reply: pageOf(assetRecord),
});

export const assetTotals = endpoint({
  method: 'GET',
  path: '/assets/totals',
  summary: 'Count what a filter matches, and total the cost and book value of those still held',
  access: 'readAssets',
  query: assetFilter,
  reply: z.object({
    count: z.number(),
    heldCount: z.number(),
    totalCost: z.string(),
    totalBookValue: z.string(),
  }),
});

export const locationTotals = endpoint({
  method: 'GET',
  path: '/locations/totals',
  summary: "Today's asset count and book value of each location, its descendants included",
  access: 'readAssets',
  reply: z.object({
    items: z.array(z.object({ locationId: z.string(), assetCount: z.number(), bookValue: z.string() })),
  }),
});
