import type { Share } from '@fam/domain/api/reports';
import type { Condition } from '@fam/domain/assets/asset';
import { counted } from '@fam/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useCramped } from '@/components/kit/useWide';
import { useOrganization } from '@/context/organization';

const BAR_COLOURS: Record<Condition, string> = {
  new: 'bg-series3',
  good: 'bg-brand',
  fair: 'bg-series2',
  poor: 'bg-series4',
  broken: 'bg-danger',
};
const FIRST_SHOWN = 6;
const MORE_SHOWN = 50;

interface ShareBarsProps {
  shares: readonly Share[];
  /** What the bars measure. */
  by: 'value' | 'count';
}

/** Parts of the register as bars, the largest at full length. Each opens its assets. */
export function ShareBars({ shares, by }: ShareBarsProps) {
  const navigation = useNavigation();
  const { money } = useOrganization();
  const cramped = useCramped();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const sizeOf = (share: Share) => (by === 'value' ? Number(share.totalBookValue) : share.assetCount);
  const total = shares.reduce((sum, share) => sum + sizeOf(share), 0);
  const largest = shares.reduce((most, share) => Math.max(most, sizeOf(share)), 0);
  const hidden = shares.length - shown;

  if (!shares.some(({ assetCount }) => assetCount > 0))
    return <Text variant="caption">No assets were held on this date.</Text>;
  return (
    <View>
      {shares.slice(0, shown).map((share) => {
        const [value, count] = [money(share.totalBookValue), counted(share.assetCount, 'asset')];
        const fraction = total === 0 ? 0 : sizeOf(share) / total;
        const percent = fraction > 0 && fraction < 0.005 ? '<1%' : `${Math.round(fraction * 100)}%`;
        return (
          <Touchable
            key={share.key}
            disabled={share.assetCount === 0}
            onPress={() => navigation.navigate('AssetSelection', { title: share.label, ...share.filter })}
            className="-mx-2 gap-1 rounded-xl bg-card px-2 py-2"
          >
            <View className={cn(!cramped && 'flex-row items-baseline gap-3')}>
              <Text
                variant="strong"
                numberOfLines={2}
                className={cn('text-[14px]', !cramped && 'min-w-0 flex-1')}
              >
                {share.label}
              </Text>
              <Text variant="strong" numeric className="text-[14px]">
                {by === 'value' ? value : count}
              </Text>
            </View>
            <View className="h-2 rounded-full bg-line">
              {fraction > 0 && (
                <View
                  className={cn('h-2 min-w-2 rounded-full', BAR_COLOURS[share.filter.condition ?? 'good'])}
                  style={{ width: `${(sizeOf(share) / largest) * 100}%` }}
                />
              )}
            </View>
            <View className="flex-row justify-between gap-3">
              <Text variant="caption" numeric className="text-[12px]">
                {by === 'value' ? count : value}
              </Text>
              <Text variant="caption" numeric className="text-[12px]">
                {percent}
              </Text>
            </View>
          </Touchable>
        );
      })}
      {hidden > 0 && (
        <Button
          small
          variant="plain"
          label={`Show ${Math.min(hidden, MORE_SHOWN)} more`}
          onPress={() => setShown(shown + MORE_SHOWN)}
          className="-mb-2"
        />
      )}
    </View>
  );
}
