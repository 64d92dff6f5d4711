import { fromThousandths, type UsageEntry } from '@fam/domain/assets/usage';
import type { Tables } from '../db/database';
import { findOwned } from '../db/owned';
import { seqBefore, toPage } from '../http/paging';
import type { Scope } from '../scope';

export const toUsageEntry = ({ orgId, seq, ...row }: Tables['usageEntries']): UsageEntry => ({
  ...row,
  reading: fromThousandths(row.reading),
});

const entriesOf = ({ db }: Scope, assetId: string) =>
  db.selectFrom('usageEntries').selectAll().where('assetId', '=', assetId);

/** The earliest or latest reading that is not void. The caller has checked the asset. */
export async function standingReading(scope: Scope, assetId: string, end: 'earliest' | 'latest') {
  const row = await entriesOf(scope, assetId)
    .where('voidReason', 'is', null)
    .orderBy('seq', end === 'latest' ? 'desc' : 'asc')
    .limit(1)
    .executeTakeFirst();
  return row ? toUsageEntry(row) : null;
}

export async function listUsage(
  scope: Scope,
  assetId: string,
  { cursor, limit }: { cursor?: string; limit: number },
) {
  await findOwned(scope, 'assets', assetId);
  const rows = await entriesOf(scope, assetId)
    .where('seq', '<', seqBefore(cursor))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  const first = await standingReading(scope, assetId, 'earliest');
  return { ...toPage(rows, limit, toUsageEntry, ({ seq }) => seq), first };
}
