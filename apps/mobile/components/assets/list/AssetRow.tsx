import type { Asset } from '@fam/domain/assets/asset';
import { valuedOn } from '@fam/domain/assets/changes';
import { formatDay } from '@fam/domain/day';
import { PATH_SEPARATOR } from '@fam/domain/references/location-tree';
import { memo } from 'react';
import { View } from 'react-native';
import { AssetPicture } from '@/components/attachments/AssetPicture';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';
import type { ReferenceIndex } from '@/hooks/useReferences';
import { ConditionBadge, StatusBadges } from '../badges';
import { CELLS, hasColumns, type RowLayout } from './columns';

interface AssetRowProps {
  asset: Asset;
  references: ReferenceIndex;
  layout: RowLayout;
  /** The asset came valued on a chosen day, and is shown so. */
  historic: boolean;
  onPress: (asset: Asset) => void;
}

export const AssetRow = memo(function AssetRow(props: AssetRowProps) {
  const { asset, references, layout, historic, onPress } = props;
  const { books, money } = useOrganization();
  const { bookValue } = historic ? asset : valuedOn(asset, books.today, books.currency);
  // A disposed asset's value is outside the total above the list.
  const outOfTotal = asset.status === 'disposed' && !historic;
  const value = (
    <Text variant="strong" numeric className={outOfTotal ? 'text-quiet' : 'font-bold'}>
      {money(bookValue)}
    </Text>
  );
  const picture = asset.pictureId !== null && <AssetPicture asset={asset} size={38} />;
  const path = references.tree.lineageOf(asset.locationId).map(({ name }) => name);
  const category = references.nameOf('category', asset.categoryId);
  const card = { testID: 'asset-row', onPress: () => onPress(asset) };
  const tall = layout === 'tallCards';

  if (!hasColumns(layout))
    return (
      <Card {...card} className="gap-1.5 py-3">
        <View className="flex-row items-start gap-2.5">
          {picture}
          <View className="flex-1">
            <Text numberOfLines={2} className="font-bold">
              {asset.name}
            </Text>
            <Text variant="label" numberOfLines={tall ? undefined : 1}>
              {category ? `${asset.tag} · ${category}` : asset.tag}
            </Text>
            {tall && value}
          </View>
          {!tall && value}
        </View>
        <View className="flex-row flex-wrap items-center gap-1.5">
          {/* The end of a long path says most about where to look. */}
          <Text variant="caption" numberOfLines={1} className="min-w-[68%] flex-1">
            {path.slice(-2).join(PATH_SEPARATOR)}
          </Text>
          <ConditionBadge condition={asset.condition} />
          <StatusBadges asset={asset} />
        </View>
      </Card>
    );

  return (
    <Card {...card} className={`${CELLS.row} py-2.5`}>
      <Text numberOfLines={2} className={`${CELLS.tag} font-bold text-[14px]`}>
        {asset.tag}
      </Text>
      <View className={`${CELLS.name} flex-row items-center gap-2.5`}>
        {picture}
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2} className="text-[14px]">
            {asset.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="caption" numberOfLines={1}>
              {category}
            </Text>
            <StatusBadges asset={asset} />
          </View>
        </View>
      </View>
      <View className={CELLS.place}>
        <Text numberOfLines={1} className="text-[14px]">
          {path.at(-1)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {path.slice(0, -1).join(PATH_SEPARATOR)}
        </Text>
      </View>
      <View className={CELLS.condition}>
        <ConditionBadge condition={asset.condition} />
      </View>
      {layout === 'allColumns' && (
        <>
          <Text variant="caption" numeric className={CELLS.purchaseDate}>
            {formatDay(asset.purchaseDate)}
          </Text>
          <View className={CELLS.cost}>
            <Text variant="caption" numeric>
              {money(asset.cost)}
            </Text>
          </View>
        </>
      )}
      <View className={CELLS.value}>{value}</View>
    </Card>
  );
});
