import type { Asset } from '@fam/domain/assets/asset';
import { formatReading } from '@fam/domain/assets/usage';
import { formatDay } from '@fam/domain/day';
import { groupDigits } from '@fam/domain/money';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/kit/Badge';
import { Button } from '@/components/kit/Button';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { PendingMark } from '@/components/sync/PendingMark';
import { useOrganization } from '@/context/organization';
import type { UsageLog } from '@/hooks/useAssetHistory';
import { useReferences } from '@/hooks/useReferences';
import { VoidReadingSheet } from './VoidReadingSheet';

interface ReadingRowProps {
  asset: Asset;
  entry: UsageLog['items'][number];
  /** The last reading that stands, which alone can be voided. */
  latest: boolean;
}

export function ReadingRow({ asset, entry, latest }: ReadingRowProps) {
  const { can } = useOrganization();
  const { nameOf } = useReferences();
  const [voiding, setVoiding] = useState(false);
  const voided = entry.voidReason !== null;
  const note = voided ? entry.voidReason : entry.notes;

  return (
    <View testID="reading" className="flex-row items-center gap-2">
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" numeric className={cn(voided && 'text-quiet line-through')}>
            {formatReading(entry.reading, asset.usageUnit)}
          </Text>
          {entry.gain !== null && (
            <Text tone="good" numeric className="font-semibold text-[13px]">
              +{groupDigits(entry.gain)}
            </Text>
          )}
          {voided && <Badge label="Voided" />}
          <PendingMark id={entry.id} />
        </View>
        <Text variant="caption">
          {[formatDay(entry.date), nameOf('member', entry.actorId)].filter(Boolean).join(' · ')}
        </Text>
        {note ? <Text className="text-[14px] leading-[20px]">{note}</Text> : null}
      </View>
      {latest && can('manageAssets') && asset.status !== 'disposed' && (
        <Button label="Void" variant="secondary" small onPress={() => setVoiding(true)} />
      )}
      {voiding && <VoidReadingSheet entry={entry} unit={asset.usageUnit} onClose={() => setVoiding(false)} />}
    </View>
  );
}
