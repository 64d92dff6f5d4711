import { z } from 'zod';
import { rowError } from '../exchange/import-row';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { endpoint } from './endpoint';

const tooManyRows = `An import takes at most ${LIMITS.importRows.toLocaleString('en-US')} rows. Split the file.`;

export const importAssets = endpoint({
  method: 'POST',
  path: '/import/assets',
  summary: 'Register many assets at once; rows that break a rule are listed and skipped',
  access: 'administer',
  body: z.strictObject({
    // Each row is checked on its own, so that a bad one is listed instead of refusing the rest.
    rows: z
      .array(z.unknown(), 'Rows must be a list.')
      .max(LIMITS.importRows, tooManyRows)
      .describe(
        'Each has `row`, the fields of a new asset, and `category`, `location` and `department` as names.',
      ),
  }),
  // A file at the size limit grows by the field names that JSON repeats in every row.
  bodyLimit: LIMITS.importBytes + LIMITS.importRows * 1_024,
  reply: z.object({ created: z.number(), totalCost: z.string(), errors: z.array(rowError) }),
});

export const findTakenTags = endpoint({
  method: 'POST',
  path: '/import/taken-tags',
  summary: 'Say which of some tags are already in the register; changes nothing',
  access: 'administer',
  body: z.strictObject({ tags: z.array(field.text('Tag')).max(LIMITS.importRows, tooManyRows) }),
  reply: z.object({ taken: z.array(z.string()) }),
});

export const exportAssets = endpoint({
  method: 'GET',
  path: '/export/assets.csv',
  summary: 'Download every asset, in the columns that an import reads',
  access: 'administer',
  download: 'text/csv',
});
