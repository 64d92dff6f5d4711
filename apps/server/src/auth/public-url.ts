import type { FastifyRequest } from 'fastify';
import type { Settings } from '../settings';

/** Where people reach this server. It never comes from the Host header, which the caller chooses. */
export const publicUrlOf = ({ publicUrl, tlsCert }: Settings, request: FastifyRequest) =>
  new URL(publicUrl ?? `${tlsCert ? 'https' : 'http'}://localhost:${request.socket.localPort ?? ''}`);
