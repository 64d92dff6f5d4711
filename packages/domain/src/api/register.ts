import { z } from 'zod';
import { assetRecord, CONDITIONS, STATUSES } from '../assets/asset';
import * as field from '../fields';
import { endpoint, pageOf, pageQuery } from './endpoint';

const SORT_KEYS = ['tag', 'name', 'purchaseDate', 'cost', 'updatedAt'] as const;

/** A leading minus reverses the order. */
export const SORTS = [...SORT_KEYS, '-tag', '-name', '-purchaseDate', '-cost', '-updatedAt'] as const;
export type Sort = (typeof SORTS)[number];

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
});

export type AssetFilter = z.output<typeof assetFilter>;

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
  reply: z.object({ count: z.number(), totalCost: z.string(), totalBookValue: z.string() }),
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
