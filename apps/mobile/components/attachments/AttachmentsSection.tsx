import type { Asset } from '@fam/domain/assets/asset';
import { type Attachment, formatSize, isPhoto } from '@fam/domain/attachments/attachment';
import { formatInstant } from '@fam/domain/day';
import { LIMITS } from '@fam/domain/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { SectionState } from '@/components/assets/detail/SectionState';
import { Button } from '@/components/kit/Button';
import { confirm } from '@/components/kit/confirm';
import { Grid } from '@/components/kit/Grid';
import type { IconName } from '@/components/kit/Icon';
import { IconButton } from '@/components/kit/IconButton';
import { ListRow } from '@/components/kit/ListRow';
import { Notice } from '@/components/kit/Notice';
import { SectionCard } from '@/components/kit/SectionCard';
import { Text } from '@/components/kit/Text';
import { PendingMark } from '@/components/sync/PendingMark';
import { useOrganization } from '@/context/organization';
import { useAttachments } from '@/hooks/useAttachments';
import { messageOf } from '@/lib/errors';
import { PhotoTile } from './PhotoTile';

export function AttachmentsSection({ asset }: { asset: Asset }) {
  const { can } = useOrganization();
  const { items, mayAdd, isFull, ...files } = useAttachments(asset);
  const [running, setRunning] = useState<string>();
  const [failure, setFailure] = useState<string>();
  const photos = items.filter(({ contentType }) => isPhoto(contentType));
  const documents = items.filter(({ contentType }) => !isPhoto(contentType));
  const mayManage = mayAdd && can('manageAssets');

  const run = (name: string, action: () => Promise<unknown>) => {
    setRunning(name);
    setFailure(undefined);
    action()
      .catch((thrown) => setFailure(messageOf(thrown)))
      .finally(() => setRunning(undefined));
  };
  const remove = (file: Attachment) =>
    run('Remove', async () => {
      const question = { title: `Remove ${file.name}?`, message: 'The file is deleted for everyone.' };
      if (await confirm({ ...question, confirmLabel: 'Remove', destructive: true })) await files.remove(file);
    });
  const adder = (label: string, icon: IconName, action: () => Promise<unknown>) => (
    <Button
      small
      variant="secondary"
      className="grow bg-ground"
      label={label}
      icon={icon}
      loading={running === label}
      disabled={!!running}
      onPress={() => run(label, action)}
    />
  );

  return (
    <SectionCard
      collapsible
      testID="attachments"
      icon="images-outline"
      title="Photos and documents"
      summary={items.length > 0 ? String(items.length) : undefined}
    >
      {items.length === 0 && (
        <SectionState
          read={files}
          empty={mayAdd ? 'None yet. The first photo becomes the asset’s picture.' : 'None were added.'}
        />
      )}
      {photos.length > 0 && (
        <Grid columns={3} wideColumns={4} gap={8}>
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              onOpen={() => files.open(photo)}
              onRemove={mayManage ? () => remove(photo) : undefined}
            />
          ))}
        </Grid>
      )}
      {documents.map((file) => (
        <ListRow
          key={file.id}
          icon="document-text"
          tone="info"
          title={file.name}
          description={`${formatSize(file.size)} · ${formatInstant(file.createdAt)}`}
          value={<PendingMark id={file.id} />}
          onPress={() => files.open(file)}
          control={
            mayManage && (
              <IconButton
                bare
                icon="trash-outline"
                color="quiet"
                label={`Remove ${file.name}`}
                onPress={() => remove(file)}
              />
            )
          }
        />
      ))}
      {failure && <Notice tone="danger" message={failure} />}
      {mayAdd && isFull && (
        <Text variant="caption">
          An asset holds at most {LIMITS.attachmentsPerAsset} photos and documents.
        </Text>
      )}
      {mayAdd && !isFull && (
        <View className="flex-row flex-wrap gap-2">
          {adder('Take photo', 'camera-outline', () => files.addPhotos('camera'))}
          {adder('Choose photos', 'image-outline', () => files.addPhotos('library'))}
          {mayManage && adder('Add PDF', 'document-attach-outline', files.addDocument)}
        </View>
      )}
    </SectionCard>
  );
}
