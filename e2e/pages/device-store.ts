import type { Page } from '@playwright/test';

/** Call before opening the app, and await before going offline: the first screen does not wait for the device's store. */
export const storeLoading = (page: Page) =>
  page.context().waitForEvent('requestfinished', (request) => request.url().endsWith('.wasm'));
