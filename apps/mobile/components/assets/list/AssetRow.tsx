import type { Asset } from '@fam/domain/assets/asset';
import { valuedOn } from '@fam/domain/assets/changes';
import { formatDay } from '@fam/domain/day';
import { PATH_SEPARATOR } from '@fam/domain/references/location-tree';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';
import type { ReferenceIndex } from '@/hooks/useReferences';
import { ConditionBadge, StatusBadges } from '../badges';
import { CELLS } from './columns';

interface AssetRowProps {
  asset: Asset;
  references: ReferenceIndex;
  /** One line of columns, rather than a phone's card. */
  wide: boolean;
  /** The asset came valued on a chosen day, and is shown so. */
  historic: boolean;
  onPress: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRow({
  asset,
  references,
  wide,
  historic,
  onPress,
}: AssetRowProps) {
  const { books, money } = useOrganization();
  const { bookValue } = historic ? asset : valuedOn(asset, books.today, books.currency);
  // A disposed asset's value is outside the total above the list.
  const outOfTotal = asset.status === 'disposed' && !historic;
  const value = (
    <Text variant="strong" numeric className={outOfTotal ? 'text-quiet' : 'font-bold'}>
      {money(bookValue)}
    </Text>
  );
  // The end of a long path says most about where to look.
  const place = references.tree
    .lineageOf(asset.locationId)
    .slice(-2)
    .map(({ name }) => name)
    .join(PATH_SEPARATOR);
  const category = references.nameOf('category', asset.categoryId);
  const card = { testID: 'asset-row', onPress: () => onPress(asset) };

  if (!wide)
    return (
      <Card {...card} className="gap-1.5 py-3.5">
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text numberOfLines={2} className="font-bold text-[16px]">
              {asset.name}
            </Text>
            <Text variant="label" numberOfLines={1}>
              {category ? `${asset.tag} · ${category}` : asset.tag}
            </Text>
          </View>
          {value}
        </View>
        <View className="flex-row flex-wrap items-center justify-end gap-1.5">
          <Text variant="caption" numberOfLines={1} className="min-w-[45%] flex-1">
            {place}
          </Text>
          <StatusBadges asset={asset} />
          <ConditionBadge condition={asset.condition} />
        </View>
      </Card>
    );

  return (
    <Card {...card} className={`${CELLS.row} py-2.5`}>
      <Text numberOfLines={2} className={`${CELLS.tag} font-bold text-[14px]`}>
        {asset.tag}
      </Text>
      <View className={`${CELLS.name} flex-row flex-wrap items-center gap-1.5`}>
        <View className="min-w-[50%] flex-1">
          <Text variant="strong" numberOfLines={1}>
            {asset.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {category}
          </Text>
        </View>
        <StatusBadges asset={asset} />
      </View>
      <View className={CELLS.place}>
        <Text numberOfLines={1} className="text-[14px]">
          {place}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {references.nameOf('department', asset.departmentId)}
        </Text>
      </View>
      <View className={CELLS.condition}>
        <ConditionBadge condition={asset.condition} />
      </View>
      <Text variant="caption" numeric className={CELLS.purchaseDate}>
        {formatDay(asset.purchaseDate)}
      </Text>
      <View className={CELLS.amount}>
        <Text variant="caption" numeric>
          {money(asset.cost)}
        </Text>
      </View>
      <View className={CELLS.amount}>{value}</View>
    </Card>
  );
});
