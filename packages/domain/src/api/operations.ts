import { z } from 'zod';
import { endpoint } from './endpoint';

export const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Say whether the server and its database answer',
  access: 'public',
  reply: z.object({ status: z.literal('ok'), demo: z.boolean() }),
});

export const backupStatus = endpoint({
  method: 'GET',
  path: '/backups/status',
  summary: 'Read the time of the last good backup, and any failure since',
  access: 'administer',
  reply: z.object({
    enabled: z.boolean(),
    lastGoodAt: z.string().nullable(),
    failure: z.object({ at: z.string(), message: z.string() }).nullable(),
  }),
});
