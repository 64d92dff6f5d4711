import type { Asset } from '@fam/domain/assets/asset';
import { readOnlyProblems } from '@fam/domain/assets/status';
import { Refusal, refuseAny } from '@fam/domain/refusal';
import { findOwned } from '../db/owned';
import type { Scope } from '../scope';
import { toAsset } from './rows';

export const loadAsset = async (scope: Scope, id: string, field?: string): Promise<Asset> =>
  toAsset(await findOwned(scope, 'assets', id, field), scope.books);

/** The asset that a write is about to change: refused if `version` is given and stale, or if it is disposed. */
export async function loadForChange(
  scope: Scope,
  id: string,
  version?: number,
  field?: string,
): Promise<Asset> {
  const asset = await loadAsset(scope, id, field);
  if (version !== undefined && version !== asset.version)
    throw new Refusal('version_conflict', `${asset.tag} was changed by someone else in the meantime.`, {
      current: asset,
    });
  refuseAny(readOnlyProblems(asset));
  return asset;
}
