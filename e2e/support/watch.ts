import type { BrowserContext } from '@playwright/test';

// Chromium itself logs every refusal and every dropped connection, which tests bring about on purpose.
const BROWSER_NOTE = /^Failed to load resource: (net::ERR_|the server responded with a status of 4)/;

/** Adds to `faults` each console error, uncaught exception and request to another host. */
export function watch(context: BrowserContext, faults: string[]) {
  context.on('console', (message) => {
    if (message.type() === 'error' && !BROWSER_NOTE.test(message.text()))
      faults.push(`console: ${message.text()}`);
  });
  context.on('weberror', (error) => faults.push(`uncaught: ${error.error().stack}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost')
      faults.push(`another host: ${request.url()}`);
  });
}
