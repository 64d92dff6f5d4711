import type { Endpoint } from '@fam/domain/api/endpoint';
import { z } from 'zod';
import { ApiError, offlineError, toApiError } from '../api/errors';
import type { Input, Send } from '../api/http';
import { clock } from './clock';
import type { Device } from './device';
import { inForeground } from './foreground';
import { cursorOf } from './known';
import { viewFor } from './views/registry';
import { type Dated, LOCAL_CURSOR } from './views/view';

/** One page of an answer, without this device's changes. */
export interface Reading extends Dated {
  /** From the device, because the server could not be asked. */
  saved: boolean;
}

interface Sources {
  send: Send;
  isOnline: () => boolean;
  /** The first screen does not wait for the store to open. Null: this tab has none. */
  device: Promise<Device | null>;
}

export interface ReadRequest {
  signal?: AbortSignal;
  /** The last item of the page before, by which the copy carries on a list that the server began. */
  after?: unknown;
  /** Gets what the device has, if the server is slow to answer. */
  meanwhile?: (reading: Reading) => void;
}

/** Long enough that a nearby server answers first, and the screen is drawn once. */
const MEANWHILE_MS = 150;

const NOT_ON_DEVICE = 'This is not saved on this device. Connect to the server to see it.';

function blankFor(endpoint: Endpoint): unknown {
  if (viewFor(endpoint)?.overlay) return null;
  const isPlainPage =
    endpoint.reply instanceof z.ZodObject && Object.keys(endpoint.reply.shape).join() === 'items,nextCursor';
  return isPlainPage ? { items: [], nextCursor: null } : undefined;
}

/** The server has never heard of a record that is still in the outbox, so all there is to know is here. */
async function aboutUnsentRecord(device: Device, endpoint: Endpoint, input: Input, after: unknown) {
  const ids = Object.values({ ...input.query, ...input.params });
  const unsent = device.outbox.unsent.some(({ effect }) =>
    effect.changes.some(({ key, record, set }) => record && !set && ids.includes(key)),
  );
  if (!unsent) return undefined;
  const asOf = clock();
  const local = await device.known.answer(endpoint, input, after);
  const page = local ?? { reply: blankFor(endpoint), asOf };
  return page.reply === undefined ? undefined : { ...page, saved: false };
}

async function fromDevice(device: Device | null, endpoint: Endpoint, input: Input, after: unknown) {
  if (!device) return undefined;
  const { known } = device;
  const page = await known.answer(endpoint, input, after);
  if (page) return { ...page, saved: true };
  // Nothing was ever loaded, but what was added here, such as a photo, still shows.
  const blank = { reply: null, asOf: 0, saved: true };
  const own = known.overlay(endpoint, input, [blank]) as { items?: unknown[] } | undefined;
  const hasOwn = own && (own.items ? own.items.length > 0 : 'id' in own);
  return hasOwn && !cursorOf(input) ? blank : undefined;
}

async function fromServer({ send, device }: Sources, endpoint: Endpoint, input: Input, signal?: AbortSignal) {
  const asOf = clock();
  const keep = (page: Dated | null) => void device.then((open) => open?.answers.save(endpoint, input, page));
  try {
    const { reply } = await send(endpoint, input, { signal });
    // The copy answers any search, and one saved for each keystroke would crowd out the rest.
    if (!(input.query as { q?: string } | undefined)?.q) keep({ reply, asOf });
    return { reply, asOf, saved: false };
  } catch (error) {
    if (error instanceof ApiError && !error.passing) keep(null);
    throw error;
  }
}

const isOutage = (error: unknown) =>
  error instanceof ApiError && ['offline', 'unavailable'].includes(error.code);

async function read(
  sources: Sources,
  endpoint: Endpoint,
  input: Input,
  { signal, after, meanwhile }: ReadRequest,
) {
  const unsent = async () => {
    const device = await sources.device;
    return device ? aboutUnsentRecord(device, endpoint, input, after) : undefined;
  };
  const stored = async (): Promise<Reading | undefined> =>
    (await unsent()) ?? fromDevice(await sources.device, endpoint, input, after);

  const final =
    viewFor(endpoint)?.unchanging && (await (await sources.device)?.answers.find(endpoint, input));
  if (final) return { ...final, saved: false };

  if (!sources.isOnline() || cursorOf(input) === LOCAL_CURSOR) {
    const reading = await stored();
    if (reading) return reading;
    throw offlineError(NOT_ON_DEVICE);
  }

  let waiting = true;
  const showStored = async () => {
    // At a launch the server mostly answers before the store has opened, and a total is costly to work out.
    await sources.device;
    const reading = waiting ? await stored() : undefined;
    // A part of an answer would pass for the whole, as nothing on screen says that it is from the device.
    if (waiting && reading?.asOf) meanwhile?.({ ...reading, saved: false });
  };
  const timer = meanwhile && setTimeout(() => void showStored().catch(() => undefined), MEANWHILE_MS);
  try {
    return await fromServer(sources, endpoint, input, signal);
  } catch (error) {
    const notThereYet = error instanceof ApiError && error.code === 'not_found';
    const reading = await (isOutage(error) ? stored() : notThereYet ? unsent() : undefined);
    if (reading) return reading;
    throw error instanceof ApiError && error.code === 'offline' ? offlineError(NOT_ON_DEVICE) : error;
  } finally {
    waiting = false;
    clearTimeout(timer);
  }
}

/** Reads from the server and saves the answer, or when the server is out of reach, from the device. */
export const readThrough = (
  sources: Sources,
  endpoint: Endpoint,
  input: Input,
  request: ReadRequest = {},
): Promise<Reading> =>
  inForeground(() => read(sources, endpoint, input, request)).catch((error: unknown) =>
    Promise.reject(toApiError(error)),
  );
