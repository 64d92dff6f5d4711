import { Refusal } from '@fam/domain/refusal';
import { findOwned } from '../db/owned';
import { followMeter } from '../maintenance/follow-meter';
import type { Write } from '../writes/write';
import { loadForChange } from './load';
import { saveAsset } from './save';
import { standingReading } from './usage-entries';

export async function voidReading(write: Write, assetId: string, entryId: string, reason: string) {
  const asset = await loadForChange(write, assetId);
  await findOwned(write, 'usageEntries', entryId);
  const latest = await standingReading(write, assetId, 'latest');
  if (latest?.id !== entryId) throw new Refusal('wrong_state', 'Only the latest reading can be voided.');

  await write.db.updateTable('usageEntries').set({ voidReason: reason }).where('id', '=', entryId).execute();
  const previous = await standingReading(write, assetId, 'latest');
  const lastUsageReading = previous?.reading ?? null;
  write.record({
    type: 'usage.voided',
    asset,
    before: { reading: latest.reading },
    after: { reading: lastUsageReading, unit: asset.usageUnit, reason },
  });
  await followMeter(write, { id: assetId, lastUsageReading });
  return saveAsset(write, asset, { ...asset, lastUsageReading, lastUsageDate: previous?.date ?? null });
}
