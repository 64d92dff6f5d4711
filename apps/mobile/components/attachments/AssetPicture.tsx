import type { Asset } from '@fam/domain/assets/asset';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { IconTile } from '@/components/kit/IconTile';
import { Thumbnail } from './Thumbnail';

interface AssetPictureProps extends Partial<Pick<ComponentProps<typeof IconTile>, 'icon' | 'tone'>> {
  asset: Pick<Asset, 'pictureId'>;
  size: number;
}

/** The asset's first photo, or else an icon tile. */
export function AssetPicture({ asset, size, icon = 'cube', tone = 'brand' }: AssetPictureProps) {
  return (
    <View aria-hidden testID="asset-picture" className="overflow-hidden" style={{ borderRadius: size * 0.3 }}>
      <IconTile icon={icon} tone={tone} size={size} />
      {asset.pictureId && <Thumbnail id={asset.pictureId} />}
    </View>
  );
}
