import type { Endpoint } from '@fam/domain/api/endpoint';
import type { Client } from '../../testing/client';

/** Follows the cursors of a list, or of a report's table, to the end. */
export async function allPages(client: Client, endpoint: Endpoint, query = {}): Promise<any[]> {
  const found = [];
  for (let cursor; cursor !== null;) {
    const page = await client.call(endpoint, { query: { ...query, cursor } });
    found.push(...(page.items ?? page.rows));
    cursor = page.nextCursor;
  }
  return found;
}
