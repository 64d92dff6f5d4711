import { z } from 'zod';
import { newAsset } from '../assets/inputs';
import * as field from '../fields';
import { LIMITS } from '../limits';
import type { Problem } from '../refusal';

export const UNASSIGNED = 'Unassigned';

const nameOrUnassigned = (label: string, maxLength?: number) =>
  field
    .text(label, maxLength)
    .nullish()
    .transform((name) => name || UNASSIGNED);

/** A new asset as a file gives it: with names in place of ids, and a life that its category may supply. */
export const importRow = newAsset
  .omit({ id: true, categoryId: true, locationId: true, departmentId: true })
  .extend({
    row: field.wholeNumber('Row', 1, 2_000_000_000).optional(),
    category: nameOrUnassigned('Category'),
    location: nameOrUnassigned('Location', (LIMITS.nameLength + 3) * LIMITS.locationDepth),
    department: nameOrUnassigned('Department'),
    usefulLifeMonths: newAsset.shape.usefulLifeMonths.nullable().default(null),
  });

export const rowError = z.object({
  row: z.number(),
  field: z.string(),
  message: z.string(),
});

export type ImportRow = z.output<typeof importRow> & { row: number };
export type RowError = z.output<typeof rowError>;

/** A skipped row is listed once, under its first faulty field, with all that is wrong. */
export const rowErrorOf = (row: number, problems: readonly Problem[]): RowError => ({
  row,
  field: problems[0]?.field ?? 'row',
  message: problems.map(({ message }) => message).join(' '),
});
