import {
  type Asset,
  type Condition,
  CONDITION_LABELS,
  type Status,
  STATUS_LABELS,
} from '@fam/domain/assets/asset';
import { Badge } from '@/components/kit/Badge';
import type { Tone } from '@/components/kit/tones';
import { PendingMark } from '@/components/sync/PendingMark';

export const CONDITION_TONES: Record<Condition, Tone> = {
  new: 'info',
  good: 'good',
  fair: 'warning',
  poor: 'danger',
  broken: 'danger',
};

const STATUS_TONES: Record<Status, Tone> = {
  active: 'good',
  in_service: 'info',
  pending_transfer: 'warning',
  pending_disposal: 'warning',
  disposed: 'neutral',
};

export const ConditionBadge = ({ condition }: { condition: Condition }) => (
  <Badge label={CONDITION_LABELS[condition]} tone={CONDITION_TONES[condition]} />
);

/** What is out of the ordinary about an asset. `withActive` names the ordinary status too. */
export function StatusBadges({ asset, withActive }: { asset: Asset; withActive?: boolean }) {
  const { status } = asset;
  return (
    <>
      {(withActive || status !== 'active') && (
        <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      )}
      {asset.missingSince !== null && <Badge label="Missing" tone="danger" icon="help-circle" />}
      <PendingMark id={asset.id} />
    </>
  );
}
