import { Refusal } from '@fam/domain/refusal';
import type { FastifySchemaCompiler } from 'fastify';
import { z } from 'zod';

function refusalOfIssue(issue: z.core.$ZodIssue | undefined, part: string | undefined): Refusal {
  if (part === 'params') return new Refusal('not_found', 'This record does not exist: its id is not a UUID.');
  if (issue?.code === 'unrecognized_keys') {
    const field = issue.keys[0]?.slice(0, 100);
    return new Refusal('invalid', `"${field}" is not a field of this request.`, { field });
  }
  if (!issue || (issue.path.length === 0 && issue.code === 'invalid_type'))
    return new Refusal('invalid', 'The body must be a JSON object.');
  return new Refusal('invalid', issue.message, { field: issue.path.join('.') || undefined });
}

/** Many clients send a blank for a query value, or null for a new record's field, that they mean to leave out. */
function withoutBlanks(data: object, schema: z.ZodType, part: string | undefined, method: string): object {
  const fields = (schema as Partial<z.ZodObject>).shape ?? {};
  const isBlank = ([name, value]: [string, unknown]) =>
    part === 'querystring'
      ? value === ''
      : value === null &&
        method === 'POST' &&
        Object.hasOwn(fields, name) &&
        !z.safeParse(fields[name], null).success;
  const entries = Object.entries(data);
  return entries.some(isBlank) ? Object.fromEntries(entries.filter((entry) => !isBlank(entry))) : data;
}

/** Checks one part of a request. A missing body counts as one with no fields. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart, method }) =>
  (data: unknown) => {
    const given = data ?? {};
    const result = schema.safeParse(
      typeof given === 'object' ? withoutBlanks(given, schema, httpPart, method) : given,
    );
    return result.success
      ? { value: result.data }
      : { error: refusalOfIssue(result.error.issues[0], httpPart) };
  };
