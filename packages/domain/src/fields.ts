import { z } from 'zod';
import { EARLIEST_DAY, isDay, LATEST_DAY } from './day';
import { LIMITS } from './limits';
import type { Problem } from './refusal';

// The schemas of single fields, shared by forms and routes. Each message names its field and stands alone.

const missingOr = (label: string, wrongType: string) => ({
  error: ({ input }: { input?: unknown }) => `${label} ${input == null ? 'is required' : wrongType}.`,
});

export const id = (label = 'Id') =>
  z.guid({ error: ({ input }) => `${label} ${input ? 'is not a valid id' : 'is required'}.` }).toLowerCase();

// PostgreSQL cannot store NUL, and no database can store half of a surrogate pair.
const storable = (value: string) => !value.includes('\0') && !/\p{Surrogate}/u.test(value);

/** Trimmed text that may be empty. */
export const text = (label: string, maxLength: number = LIMITS.nameLength) =>
  z
    .string(missingOr(label, 'must be text'))
    .trim()
    .max(maxLength, `${label} is longer than ${maxLength.toLocaleString('en-US')} characters.`)
    .refine(storable, `${label} holds a character that is not text.`);

export const requiredText = (label: string, maxLength?: number) =>
  text(label, maxLength).min(1, `${label} is required.`);

/** Text where blank means none: the output is the text or null. */
export const optionalText = (label: string) =>
  text(label)
    .nullable()
    .transform((value) => value || null);

export const notes = (label = 'Notes') => text(label, LIMITS.notesLength);

export const email = requiredText('E-mail', 254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'E-mail must look like name@example.com.');

export const day = (label: string) =>
  z
    .string(missingOr(label, 'must be a date, YYYY-MM-DD'))
    .min(1, { error: `${label} is required.`, abort: true })
    .refine(isDay, { error: `${label} must be a real date, YYYY-MM-DD.`, abort: true })
    .refine((value) => value >= EARLIEST_DAY, `${label} cannot be before ${EARLIEST_DAY}.`)
    .refine((value) => value <= LATEST_DAY, `${label} cannot be after ${LATEST_DAY}.`)
    .meta({ format: 'date' });

/** A decimal string. `amountProblems` checks it against the currency. */
export const amount = (label: string) =>
  z
    .string(missingOr(label, 'must be a decimal string, such as "1200.50"'))
    .trim()
    .min(1, { error: `${label} is required.`, abort: true })
    .refine((value) => !value.startsWith('-'), { error: `${label} cannot be negative.`, abort: true })
    .regex(/^\d{1,40}(\.\d{1,40})?$/, `${label} must be a number, such as 1200.50.`);

export const wholeNumber = (label: string, min: number, max: number) => {
  const range = `${label} must be a whole number from ${min} to ${max.toLocaleString('en-US')}.`;
  return z.number(missingOr(label, 'must be a number')).int(range).min(min, range).max(max, range);
};

/** A whole number in a query string. */
export const queryNumber = (label: string, min: number, max: number) =>
  z.coerce.number<number>(`${label} must be a number.`).pipe(wholeNumber(label, min, max));

export const oneOf = <const T extends readonly [string, ...string[]]>(label: string, values: T) =>
  z.enum(values, missingOr(label, `must be one of: ${values.join(', ')}`));

export const version = wholeNumber('Version', 1, 2_000_000_000);

/** Adds rules that span fields or need the books to a form's schema. They run once every field is well formed. */
export const withRules = <S extends z.ZodType>(schema: S, problemsOf: (value: z.output<S>) => Problem[]): S =>
  schema.superRefine(
    (value, context) => {
      for (const { field, message } of problemsOf(value))
        context.addIssue({ code: 'custom', path: [field], message });
    },
    { when: ({ issues }) => issues.length === 0 },
  );
