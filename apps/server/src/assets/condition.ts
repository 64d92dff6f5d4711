import type { ConditionSource } from '@fam/domain/activity/events';
import type { Asset, Condition } from '@fam/domain/assets/asset';
import type { Write } from '../writes/write';

/** Records a condition in the asset's history, even an unchanged one, and returns the asset for the caller to save. */
export function withCondition(
  write: Write,
  asset: Asset,
  condition: Condition,
  source: ConditionSource,
  note = '',
) {
  write.record({
    type: 'condition.recorded',
    asset,
    before: { condition: asset.condition },
    after: { condition, source, ...(note && { note }) },
  });
  return { ...asset, condition };
}
