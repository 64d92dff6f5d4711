import { Refusal, STATUS_OF_CODE } from '@fam/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest, FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';
import { databaseRefusal } from '../db/faults';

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

/** Checks one part of a request. A blank query value counts as absent, and so does a missing body's every field. */
export const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema, httpPart }) =>
  (data: Record<string, unknown> | null) => {
    const given = data ?? {};
    const result = schema.safeParse(
      httpPart === 'querystring'
        ? Object.fromEntries(Object.entries(given).filter(([, value]) => value !== ''))
        : given,
    );
    return result.success
      ? { value: result.data }
      : { error: refusalOfIssue(result.error.issues[0], httpPart) };
  };

function refusalOf(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    const megabytes = Math.floor(request.routeOptions.bodyLimit / 1024 / 1024);
    return new Refusal('too_large', `The request is larger than the limit of ${megabytes} MB.`);
  }
  if (error.statusCode === 415)
    return new Refusal('invalid', 'Send the body as JSON, with Content-Type: application/json.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
  return (
    databaseRefusal(error) ??
    new Refusal('internal', `The server failed. Its log has the cause, under ${request.id}.`)
  );
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, details } = refusalOf(error as FastifyError, request);
  const status = STATUS_OF_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.removeHeader('content-disposition');
  return reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details });
}
