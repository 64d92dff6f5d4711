import { type Asset, CONDITION_LABELS } from '@fam/domain/assets/asset';
import { formatReading } from '@fam/domain/assets/usage';
import { formatDay } from '@fam/domain/day';
import type { Terms } from '@fam/domain/value/book-value';
import { View } from 'react-native';
import { HeroPicture } from '@/components/attachments/HeroPicture';
import { Button } from '@/components/kit/Button';
import { Card, Divider } from '@/components/kit/Card';
import { ListRow } from '@/components/kit/ListRow';
import { Text } from '@/components/kit/Text';
import { useReferences } from '@/hooks/useReferences';
import { CONDITION_TONES, StatusBadges } from '../badges';
import { ValueSummary } from '../value/ValueSummary';
import type { AssetActions } from './useAssetActions';

interface HeroCardProps {
  asset: Asset;
  terms: Terms;
  actions: AssetActions;
}

/** What it is, what it is worth, where it belongs and what shape it is in. Each opens its own update. */
export function HeroCard({ asset, terms, actions }: HeroCardProps) {
  const { locations, nameOf } = useReferences();
  const location = locations.get(asset.locationId);
  const within = nameOf('location', location?.parentId);
  const { lastUsageReading, lastUsageDate } = asset;
  return (
    <Card hero testID="asset-hero" className="gap-4 pb-2">
      <View className="flex-row items-center gap-4">
        <HeroPicture asset={asset} />
        <View className="flex-1 gap-1.5">
          <Text
            testID="asset-name"
            variant="heading"
            level={2}
            selectable
            className="text-[19px] leading-[24px]"
          >
            {asset.name}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <StatusBadges asset={asset} withActive />
          </View>
        </View>
      </View>
      <Divider />
      <ValueSummary
        terms={terms}
        action={
          actions.revise && (
            <Button
              label="Revise"
              aria-label="Revise value"
              variant="secondary"
              small
              className="bg-ground"
              onPress={actions.revise}
            />
          )
        }
      />
      <View>
        <Divider className="mb-1" />
        <ListRow
          testID="asset-place"
          icon="location-outline"
          title={location?.name ?? ''}
          description={`${within && `${within}\n`}Department: ${nameOf('department', asset.departmentId)}`}
          onPress={actions.transfer}
        />
        <ListRow
          testID="asset-condition"
          icon="pulse-outline"
          tone={CONDITION_TONES[asset.condition]}
          title={CONDITION_LABELS[asset.condition]}
          description="Condition"
          onPress={actions.recordCondition}
        />
        {lastUsageReading !== null && lastUsageDate !== null && (
          <ListRow
            testID="asset-usage"
            icon="speedometer-outline"
            title={formatReading(lastUsageReading, asset.usageUnit)}
            description={`Read on ${formatDay(lastUsageDate)}`}
            onPress={actions.logUsage}
          />
        )}
      </View>
    </Card>
  );
}
