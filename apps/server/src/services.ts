import type { EventEmitter } from 'node:events';
import type { Database } from './db/database';
import type { Mailer } from './mailer';
import type { Settings } from './settings';

/** What one running server gives its routes. */
export interface Services {
  settings: Settings;
  database: Database;
  key: Buffer;
  mailer: Mailer;
  /** The only clock, which tests and the demo move. */
  now(): Date;
  /** Writes a line for the person at the console. */
  print(line: string): void;
  demo: boolean;
  /** Says that this server has committed `changes` rows for an organization. */
  commits: EventEmitter<{ commit: [orgId: string, changes: number] }>;
}
