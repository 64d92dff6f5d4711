import type { Asset } from '@fam/domain/assets/asset';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';
import { useAction } from '@/hooks/useAction';
import { useAttachments } from '@/hooks/useAttachments';
import { AssetPicture } from './AssetPicture';

/** The picture at the head of a record. A press opens it, or takes it if there is none yet. */
export function HeroPicture({ asset }: { asset: Asset }) {
  const { items, mayAdd, isFull, open, addPhotos } = useAttachments(asset);
  const { busy, run } = useAction();
  const photo = items.find(({ id }) => id === asset.pictureId);
  const picture = (
    <AssetPicture asset={asset} size={64} tone={asset.status === 'disposed' ? 'neutral' : 'brand'} />
  );

  if (photo)
    return (
      <Touchable aria-label="Open the picture" onPress={() => open(photo)}>
        {picture}
      </Touchable>
    );
  if (asset.pictureId || !mayAdd || isFull) return picture;
  return (
    <Touchable aria-label="Take its picture" disabled={busy} onPress={() => run(() => addPhotos('camera'))}>
      {picture}
      <View className="absolute -bottom-1.5 -right-1.5 h-7 w-7 items-center justify-center rounded-full border border-line bg-ground">
        <Icon name="camera" size={15} color="good" />
      </View>
    </Touchable>
  );
}
