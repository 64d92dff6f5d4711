import { type Endpoint, endpointKey, type InputOf, type ReplyOf } from '@fam/domain/api/endpoint';
import { counted } from '@fam/domain/text';
import { call, currentCredentials } from '../api/call';
import { isOnline } from '../api/connection';
import { ApiError, offlineError } from '../api/errors';
import type { Input } from '../api/http';
import { refreshReads } from '../api/query-client';
import { newId } from '../ids';
import type { Submitted } from '../outbox/replay';
import { isQueued } from '../outbox/writes/registry';
import { current, currentDevice } from './current';

let unanswered: { request: string; idempotencyKey: string } | undefined;

/** The server may have taken a write whose reply was lost, so pressing Save again sends the same key. */
async function callOnce<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<ReplyOf<E>> {
  const request = JSON.stringify([endpointKey(endpoint), currentCredentials(), input]);
  const idempotencyKey = unanswered?.request === request ? unanswered.idempotencyKey : newId();
  unanswered = undefined;
  return call(endpoint, input, { idempotencyKey }).catch((error: unknown) => {
    if (error instanceof ApiError && error.passing) unanswered = { request, idempotencyKey };
    throw error;
  });
}

let awaited = 0;

/**
 * True for the few seconds in which a queued write waits for the server's word. A form stays open
 * meanwhile, since a refusal would then be shown nowhere else.
 */
export const isAwaitingServer = () => awaited > 0;

/**
 * The app's one way to write. It resolves once the server has the change, or once the device has
 * queued it. A refusal while the caller waits throws `ApiError` and queues nothing, since the form
 * still holds the text. A write with no offline behaviour goes straight to the server.
 */
export async function submit<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): Promise<Submitted<ReplyOf<E>>> {
  const device = await currentDevice();
  if (device && isQueued(endpoint)) {
    awaited++;
    const submitted = device.submit(endpoint, input as Input).finally(() => awaited--);
    return submitted as Promise<Submitted<ReplyOf<E>>>;
  }
  try {
    // It must not overtake what the user did before it, such as the request that it approves.
    if (isOnline()) await device?.flush();
    return { status: 'saved', reply: await callOnce(endpoint, input) };
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'offline') throw error;
    const why = isQueued(endpoint) ? current.getState().withoutStore : 'This needs a connection.';
    throw offlineError(`The server cannot be reached. ${why ?? ''}`.trim());
  } finally {
    if (device) device.afterWrite();
    else void refreshReads();
  }
}

/** Resolves once the server has every change of this device that touches or refers to a record. */
export async function sendChangesTo(id: string): Promise<void> {
  const device = await currentDevice();
  await device?.flush();
  const left =
    device?.outbox.unsent.filter(({ effect }) => [...effect.touches, ...effect.refersTo].includes(id)) ?? [];
  if (left.length === 0) return;
  const changes = counted(left.length, 'change');
  if (left.some(({ lastError, state }) => state === 'waiting' && lastError))
    throw offlineError(`${changes} to this could not be sent yet. Check the connection and try again.`);
  throw new ApiError({
    code: 'wrong_state',
    message: `${changes} to this could not be saved. Fix or discard them under More, Unsent changes.`,
  });
}
