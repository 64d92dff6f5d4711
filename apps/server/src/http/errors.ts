import { finished } from 'node:stream/promises';
import { Refusal, STATUS_OF_CODE } from '@fam/domain/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { databaseRefusal } from '../db/faults';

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

const LARGE_BODY = 64 * 1024;
const DRAIN_MS = 1_000;

/** A client that reads only after sending its whole body would otherwise meet a broken pipe, not the refusal. */
async function drainLargeBody({ raw, headers }: FastifyRequest): Promise<void> {
  if (Number(headers['content-length']) > LARGE_BODY && !raw.complete)
    await finished(raw.resume(), { signal: AbortSignal.timeout(DRAIN_MS) }).catch(() => {});
}

export async function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  await drainLargeBody(request);
  const { code, message, details } = refusalOf(error as FastifyError, request);
  const status = STATUS_OF_CODE[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  reply.removeHeader('content-disposition');
  return reply
    .code(status)
    .type('application/json')
    .send({ code, message, ...details });
}
