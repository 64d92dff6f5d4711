import { fileURLToPath } from 'node:url';
import { OperatorError } from '../operator-error';
import type { Server } from '../server';

/** Beside the bundled server, in dist/. */
export const WEB_DIR = fileURLToPath(new URL('../web', import.meta.url));

const GRACE_MS = 20_000;

/** Listens until SIGINT or SIGTERM, then lets the requests in progress finish. */
export async function runUntilStopped(server: Server, onListening: (url: string) => void): Promise<void> {
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  try {
    onListening(await server.listen());
    await stopped;
    setTimeout(() => server.app.server.closeAllConnections(), GRACE_MS).unref();
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${server.services.settings.port} is in use. Stop what uses it, or set PORT.`,
    );
  } finally {
    await server.close();
  }
}
