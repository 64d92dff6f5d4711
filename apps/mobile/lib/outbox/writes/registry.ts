import { type Endpoint, endpointKey } from '@fam/domain/api/endpoint';
import { type Problem, refuseAny } from '@fam/domain/refusal';
import type { z } from 'zod';
import type { Input } from '../../api/http';
import type { Known } from '../../sync/known';
import type { Effect } from '../item';
import { ASSET_WRITES } from './assets';
import { ATTACHMENT_WRITES } from './attachments';
import { AUDIT_WRITES } from './audits';
import type { Parsed, QueuedWrite } from './declaration';
import { MAINTENANCE_WRITES } from './maintenance';
import { REFERENCE_WRITES } from './references';
import { REQUEST_WRITES } from './requests';
import { USAGE_WRITES } from './usage';

/** Every write that goes through the outbox. Any other needs a connection. */
const WRITES = new Map(
  [
    ...ASSET_WRITES,
    ...USAGE_WRITES,
    ...ATTACHMENT_WRITES,
    ...REQUEST_WRITES,
    ...REFERENCE_WRITES,
    ...MAINTENANCE_WRITES,
    ...AUDIT_WRITES,
  ].map((write) => [endpointKey(write.endpoint), write]),
);

export const isQueued = (endpoint: Endpoint) => WRITES.has(endpointKey(endpoint));

export function writeFor(op: string): QueuedWrite {
  const write = WRITES.get(op);
  if (!write) throw new Error(`${op} has no offline behaviour.`);
  return write;
}

function parsed(schema: z.ZodType | undefined, value: unknown): unknown {
  const result = schema?.safeParse(value);
  refuseAny(result?.error?.issues.map(({ path, message }) => ({ field: path.join('.'), message })) ?? []);
  return result?.data;
}

/** Settles a write's ids and dates, and works out what it means for the device. Malformed input is refused. */
export async function planWrite(
  op: string,
  given: Input,
  known: Known,
  newId: () => string,
): Promise<{ input: Input; effect: Effect; problems: Problem[] }> {
  const { endpoint, plan, defaults } = writeFor(op);
  const settled: object = {
    ...(endpoint.creates && { id: newId() }),
    ...(defaults?.(known, newId) as object | undefined),
  };
  const fields = Object.entries(given.body ?? {}).filter(([, value]) => value !== undefined);
  const input = endpoint.body ? { ...given, body: { ...settled, ...Object.fromEntries(fields) } } : given;
  const request = {
    params: input.params,
    query: parsed(endpoint.query, input.query ?? {}),
    body: parsed(endpoint.body, input.body),
  };
  const {
    problems = [],
    subject = '',
    refersTo = [],
    changes = [],
    ...rest
  } = await plan(request as Parsed<Endpoint>, known);
  return {
    input,
    problems,
    effect: { ...rest, subject, changes, refersTo: refersTo.flatMap((id) => id ?? []) },
  };
}
