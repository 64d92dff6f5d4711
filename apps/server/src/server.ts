import { EventEmitter } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './http/app';
import { createMailer } from './mailer';
import { isLoopback } from './network';
import type { Services } from './services';

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Returns the address that it listens on. */
  listen(): Promise<string>;
  /** Finishes the requests in progress, then closes the database. */
  close(): Promise<void>;
}

export async function createServer(
  parts: Omit<Services, 'mailer' | 'commits'>,
  webDir: string,
): Promise<Server> {
  const { settings, print, database } = parts;
  const services: Services = { ...parts, mailer: createMailer(settings, print), commits: new EventEmitter() };
  const app = await buildApp(services, webDir).catch(async (error: unknown) => {
    // An open connection would keep the process from ending.
    await database.close();
    throw error;
  });
  return {
    app,
    services,
    async listen() {
      await app.listen({ port: settings.port, host: settings.host });
      const { port } = app.server.address() as AddressInfo;
      const named =
        isLoopback(settings.host) || ['0.0.0.0', '::'].includes(settings.host) ? 'localhost' : settings.host;
      return `${settings.tlsCert ? 'https' : 'http'}://${named}:${port}`;
    },
    async close() {
      await app.close();
      await database.close();
    },
  };
}
