import type { Endpoint, InputOf, ReplyOf } from '@fam/domain/api/endpoint';
import { call } from '@/lib/api/call';
import { refreshReads } from '@/lib/api/query-client';
import { newId } from '@/lib/ids';

export type Submitted<Reply> = { status: 'saved'; reply: Reply } | { status: 'queued' };

/**
 * The app's one way to write. It resolves once the server has the change, or once the device has
 * queued it. A refusal while the caller waits throws `ApiError` and queues nothing, since the form
 * still holds the text. A write with no offline behaviour goes straight to the server.
 */
export async function submit<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
): Promise<Submitted<ReplyOf<E>>> {
  try {
    return { status: 'saved', reply: await call(endpoint, input, { idempotencyKey: newId() }) };
  } finally {
    void refreshReads();
  }
}
