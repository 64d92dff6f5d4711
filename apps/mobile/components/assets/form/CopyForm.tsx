import { listAssets } from '@fam/domain/api/register';
import type { Asset } from '@fam/domain/assets/asset';
import type { NewAsset } from '@fam/domain/assets/inputs';
import { nextTag, tagStem } from '@fam/domain/assets/tags';
import { useState } from 'react';
import { Screen } from '@/components/kit/Screen';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { useOrganization } from '@/context/organization';
import { useRead } from '@/hooks/useRead';
import { NewAssetForm, type NewAssetFormProps } from './NewAssetForm';
import { copiedValues } from './values';

type CopyFormProps = { source: Asset | NewAsset } & Pick<NewAssetFormProps, 'onSaved' | 'onAddAnother'>;

/** A new asset that starts from another, under the next free tag of its series. */
export function CopyForm({ source, ...handlers }: CopyFormProps) {
  const { books } = useOrganization();
  const series = useRead(listAssets, { query: { q: tagStem(source.tag), sort: '-tag' } });
  const [tag, setTag] = useState<string>();
  if (tag === undefined && !series.isFetching)
    setTag(
      nextTag(
        source.tag,
        series.data?.items.map((asset) => asset.tag),
      ) ?? '',
    );

  if (tag === undefined)
    return (
      <Screen title="New asset" width="narrow">
        <SkeletonCards count={3} />
      </Screen>
    );
  return (
    <NewAssetForm
      {...handlers}
      subtitle={`Filled in from ${source.tag}`}
      values={{ ...copiedValues(source, books), tag }}
    />
  );
}
