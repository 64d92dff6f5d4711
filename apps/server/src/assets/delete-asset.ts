import { deletionProblems } from '@fam/domain/assets/rules';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { termsOf } from '@fam/domain/assets/asset';
import type { Write } from '../writes/write';
import { eventValuesOf } from './create-asset';
import { loadForChange } from './load';
import { placementNames } from './placement';

export async function deleteAsset(write: Write, id: string, version: number): Promise<void> {
  const { db, org, books } = write;
  const asset = await loadForChange(write, id, version);
  refuseAny(deletionProblems(asset, books));
  const events = await db.selectFrom('events').select('seq').where('assetId', '=', id).limit(2).execute();
  const audited = await db.selectFrom('auditLines').select('id').where('assetId', '=', id).limit(1).execute();
  if (events.length > 1 || audited.length > 0)
    throw new Refusal(
      'wrong_state',
      `${asset.tag} has a history, so it cannot be deleted. Dispose of it instead.`,
    );

  const { num } = await db
    .deleteFrom('assets')
    .where('id', '=', id)
    .returning('num')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('tombstones')
    .values({ orgId: org.id, seq: write.nextSeq(), assetId: id, num })
    .execute();
  write.ledger.add(termsOf(asset, books.currency), -1);
  write.record({
    type: 'asset.deleted',
    asset,
    before: eventValuesOf(asset, await placementNames(write, asset)),
  });
}
