import type { Company } from './company';
import type { TestServer } from './server';

/** Closes the books directly, whatever is pending. */
export const closeBooks = (server: TestServer, { org }: Company, closedThrough: string | null) =>
  server.db.updateTable('organizations').set({ closedThrough }).where('id', '=', org.id).execute();
