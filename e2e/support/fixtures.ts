import { randomUUID } from 'node:crypto';
import { getAccount } from '@fam/domain/api/auth';
import type { Role } from '@fam/domain/roles';
import type { Client } from '@fam/server/testing/client';
import type { Company } from '@fam/server/testing/company';
import { startTestServer, type TestServer } from '@fam/server/testing/server';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { watch } from './watch';

export { expect };

/** Opens the app signed in, at a path under /app/. */
type Open<Result> = (who: Role | Client, path?: string) => Promise<Result>;

interface Fixtures {
  /** A new organization with a member per role, each an API client. */
  company: Company;
  signInAs: Open<void>;
  /** The same, in a browser profile of its own. */
  openDevice: Open<Page>;
  /** What fails the test when it ends. A test that provokes one on purpose takes it out. */
  faults: string[];
}

/** Stores the session as the app would have, once, so that signing out and reloading behave as usual. */
async function openApp(page: Page, url: string, client: Client, path = '') {
  const { user, members } = await client.call(getAccount);
  const state = { serverUrl: url, token: client.token, user, membership: members[0] ?? null };
  await page.context().addInitScript(
    ([mark, session]) => {
      if (!location.pathname.startsWith('/app') || localStorage.getItem(mark)) return;
      localStorage.setItem(mark, 'done');
      localStorage.setItem('session', session);
    },
    [randomUUID(), JSON.stringify({ state, version: 0 })],
  );
  await page.goto(`${url}/app/${path.replace(/^\/(app\/)?/, '')}`);
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  company: async ({ server }, use) => {
    await use(await server.company());
    server.setClock();
  },
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  signInAs: ({ page, server, company }, use) =>
    use((who, path) => openApp(page, server.url, typeof who === 'string' ? company[who] : who, path)),
  openDevice: async ({ browser, server, company, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (who, path) => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context, faults);
      const page = await context.newPage();
      await openApp(page, server.url, typeof who === 'string' ? company[who] : who, path);
      return page;
    });
    for (const context of contexts) await context.close();
  },
});
