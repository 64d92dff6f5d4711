import { type NewReading, readingProblems, toThousandths, withReading } from '@fam/domain/assets/usage';
import { refuseAny } from '@fam/domain/refusal';
import { newId } from '../ids';
import { followMeter } from '../maintenance/follow-meter';
import type { Write } from '../writes/write';
import { loadForChange } from './load';
import { saveAsset } from './save';
import { toUsageEntry } from './usage-entries';

export async function logUsage(write: Write, assetId: string, input: NewReading) {
  const asset = await loadForChange(write, assetId);
  refuseAny(readingProblems(asset, input, write.books));
  const { id = newId(), date, reading, notes } = input;
  const row = {
    id,
    orgId: write.org.id,
    assetId,
    seq: write.nextSeq(),
    date,
    reading: toThousandths(reading),
    notes,
    actorId: write.member.id,
    voidReason: null,
  };
  await write.db.insertInto('usageEntries').values(row).execute();
  const saved = await saveAsset(write, asset, withReading(asset, input));
  write.record({
    type: 'usage.logged',
    asset,
    before: { reading: asset.lastUsageReading },
    after: { reading, date, unit: saved.usageUnit, ...(notes && { notes }) },
  });
  await followMeter(write, saved);
  return toUsageEntry(row);
}
