import type { Attachment } from '@fam/domain/attachments/attachment';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Touchable } from '@/components/kit/Touchable';
import { PendingMark } from '@/components/sync/PendingMark';
import { Thumbnail } from './Thumbnail';

interface PhotoTileProps {
  photo: Attachment;
  onOpen: () => void;
  onRemove?: () => void;
}

export function PhotoTile({ photo, onOpen, onRemove }: PhotoTileProps) {
  return (
    <View>
      <Touchable
        aria-label={`Open ${photo.name}`}
        onPress={onOpen}
        className="aspect-square items-center justify-center overflow-hidden rounded-2xl border border-line bg-raised"
      >
        <Icon name="image-outline" size={28} color="quiet" />
        <Thumbnail id={photo.id} />
        <PendingMark id={photo.id} className="absolute inset-x-1 bottom-1 justify-center rounded-xl px-1" />
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={`Remove ${photo.name}`}
          onPress={onRemove}
          className="absolute right-0 top-0 h-11 w-11 items-end p-1.5"
        >
          <View className="h-6 w-6 items-center justify-center rounded-full bg-black/60">
            <Icon name="close" size={16} color="onAction" />
          </View>
        </Touchable>
      )}
    </View>
  );
}
