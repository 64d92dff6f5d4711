import type { Endpoint } from '@fam/domain/api/endpoint';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { send } from '@/lib/api/call';
import { isOnline } from '@/lib/api/connection';
import type { ApiError } from '@/lib/api/errors';
import type { Input } from '@/lib/api/http';
import { current, currentDevice } from '@/lib/sync/current';
import { joined, type Known } from '@/lib/sync/known';
import { type Reading, type ReadRequest, readThrough } from '@/lib/sync/read';

// What useRead and usePagedRead share.

/** A page with the input it answers, which differs from the hook's while an earlier answer is kept on screen. */
export type AnsweredPage = Reading & { input: Input };

export async function fetchPage(
  endpoint: Endpoint,
  input: Input,
  { meanwhile, ...request }: Omit<ReadRequest, 'meanwhile'> & { meanwhile?: (page: AnsweredPage) => void },
): Promise<AnsweredPage> {
  const reading = await readThrough({ send, isOnline, device: currentDevice() }, endpoint, input, {
    ...request,
    meanwhile: meanwhile && ((early) => meanwhile({ ...early, input })),
  });
  return { ...reading, input };
}

/** An earlier answer stays on screen through an outage, but not once the server has withdrawn it. */
export const withdraws = (error: ApiError | null) =>
  error?.code === 'not_found' || error?.code === 'forbidden';

export function savedAtOf(pages: readonly AnsweredPage[], refreshFailed: boolean): number | null {
  const old = pages.filter(({ saved }) => saved || refreshFailed);
  return old.length > 0 ? Math.min(...old.map(({ asOf }) => asOf)) : null;
}

const overlaid = new WeakMap<object, { known: Known | undefined; reply: unknown }>();

/** An answer with this device's changes in it, worked out once for all who read it. It keeps its identity while equal. */
export function useOverlay(
  endpoint: Endpoint,
  answer: AnsweredPage | { pages: AnsweredPage[] } | undefined,
): unknown {
  return useStore(current, ({ known }) => {
    if (!answer) return undefined;
    const earlier = overlaid.get(answer);
    if (earlier && earlier.known === known) return earlier.reply;
    const pages = 'pages' in answer ? answer.pages : [answer];
    const now = known ? known.overlay(endpoint, pages[0]?.input ?? {}, pages) : joined(pages);
    const reply = earlier ? replaceEqualDeep(earlier.reply, now) : now;
    overlaid.set(answer, { known, reply });
    return reply;
  });
}
