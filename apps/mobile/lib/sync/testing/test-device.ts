import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getAccount } from '@fam/domain/api/auth';
import type { Endpoint } from '@fam/domain/api/endpoint';
import type { Client } from '@fam/server/testing/client';
import { v7 } from 'uuid';
import { onTestFinished, vi } from 'vitest';
import { offlineError } from '../../api/errors';
import { type Input, request, type Send } from '../../api/http';
import type { OutboxItem } from '../../outbox/item';
import { Device } from '../device';
import { readThrough } from '../read';
import { connectFile } from './sqlite';

export type Fault = 'drop request' | 'lose reply' | 'none';

/** The app's engine over a SQLite file, on a line to a real server that the test can break. */
export async function testDevice(serverUrl: string, user: Client, feedPageSize?: number) {
  const folder = mkdtempSync(join(tmpdir(), 'fam-device-'));
  const [membership] = (await user.call(getAccount)).members;
  const line = {
    serverUrl,
    online: true,
    /** What happens to the next writes, one each. */
    faults: [] as Fault[],
    /** Every request that reached the server, with its reply. */
    log: [] as { path: string; key?: string; reply?: any }[],
  };

  const send: Send = async (endpoint, input, options) => {
    const fault = endpoint.method === 'GET' ? 'none' : line.faults.shift();
    if (!line.online || fault === 'drop request') throw offlineError();
    const entry: (typeof line.log)[number] = { path: endpoint.path, key: options?.idempotencyKey };
    line.log.push(entry);
    const credentials = { serverUrl: line.serverUrl, token: user.token!, orgId: membership.orgId };
    const answered = request(credentials, endpoint, input, options);
    if (fault === 'lose reply')
      throw await answered.then(
        () => offlineError(),
        () => offlineError(),
      );
    entry.reply = (await answered).reply;
    return answered;
  };
  const isOnline = () => line.online;
  const onLostTrack = vi.fn();
  const path = join(folder, 'store.db');
  const open = () =>
    Device.open(connectFile(path), {
      send,
      isOnline,
      membership: () => membership,
      newId: v7,
      onStale() {},
      onLostTrack,
      feedPageSize,
    });

  const page = (endpoint: Endpoint, input: Input, after?: unknown) =>
    readThrough({ send, isOnline, device: Promise.resolve(self.device) }, endpoint, input, { after });

  const self = {
    line,
    path,
    membership,
    onLostTrack,
    device: await open(),
    page,
    submit: (endpoint: Endpoint, input: any, replacing?: OutboxItem) =>
      self.device.submit(endpoint, input, replacing),
    unsent: () => self.device.outbox.unsent,

    /** What a screen would show, with every page of a list loaded. */
    async read(endpoint: Endpoint, input: any = {}): Promise<any> {
      const pages = [await page(endpoint, input)];
      for (let last: any; (last = pages.at(-1)!.reply)?.nextCursor;)
        pages.push(
          await page(
            endpoint,
            { ...input, query: { ...input.query, cursor: last.nextCursor } },
            last.items.at(-1),
          ),
        );
      return self.device.known.overlay(endpoint, input, pages);
    },

    /** Takes a whole copy, and then loses the connection. */
    async leave() {
      await self.device.sync();
      line.online = false;
    },
    async comeBack() {
      Object.assign(line, { online: true, faults: [] });
      await self.device.sync();
    },

    /** The app is killed, perhaps with a request on its way, and starts again. */
    async restart() {
      await self.device.close();
      self.device = await open();
    },
    async remove() {
      await self.device.close();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  onTestFinished(self.remove);
  return self;
}

export type TestDevice = Awaited<ReturnType<typeof testDevice>>;
