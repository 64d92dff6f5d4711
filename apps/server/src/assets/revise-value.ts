import type { Asset, Revision } from '@fam/domain/assets/asset';
import { revisionOf, valuedOn } from '@fam/domain/assets/changes';
import type { NewRevision } from '@fam/domain/assets/inputs';
import { newRevisionProblems, withdrawalProblems } from '@fam/domain/assets/rules';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { newId } from '../ids';
import type { Write } from '../writes/write';
import { loadForChange } from './load';
import { saveAsset } from './save';

/** The latest terms, and the value that they give on a day. */
function termsOn(asset: Asset, day: string, currency: string) {
  const { usefulLifeMonths, salvageValue } = asset.revisions.at(-1) ?? asset;
  return { usefulLifeMonths, salvageValue, bookValue: valuedOn(asset, day, currency).bookValue };
}

async function saveRevisions(write: Write, asset: Asset, revisions: Revision[], subject: Revision) {
  const { effectiveDate, reason } = subject;
  const { currency } = write.books;
  const saved = await saveAsset(write, asset, { ...asset, revisions });
  write.record({
    type: revisions.includes(subject) ? 'value.revised' : 'value.withdrawn',
    asset,
    before: termsOn(asset, effectiveDate, currency),
    after: { ...termsOn(saved, effectiveDate, currency), effectiveDate, reason },
  });
  return saved;
}

export async function reviseValue(write: Write, id: string, input: NewRevision): Promise<Revision> {
  const asset = await loadForChange(write, id, input.version);
  if (asset.revisions.some((revision) => revision.id === input.id))
    throw new Refusal('duplicate', 'A revision with this id already exists.', { field: 'id' });
  refuseAny(newRevisionProblems(asset, input, write.books));
  const revision = revisionOf(input, input.id ?? newId(), write.books.currency);
  await saveRevisions(write, asset, [...asset.revisions, revision], revision);
  return revision;
}

export async function withdrawRevision(write: Write, id: string, revisionId: string, version: number) {
  const asset = await loadForChange(write, id, version);
  const revision = asset.revisions.find((candidate) => candidate.id === revisionId);
  if (!revision) throw new Refusal('not_found', 'This revision does not exist, or was withdrawn.');
  refuseAny(withdrawalProblems(asset, revisionId, write.books));
  return saveRevisions(write, asset, asset.revisions.slice(0, -1), revision);
}
