import type { NewAsset } from '@fam/domain/assets/inputs';
import { readOnlyProblems } from '@fam/domain/assets/status';
import { useState } from 'react';
import type { ScreenProps } from '@/app/navigation';
import { AssetLoader } from '@/components/assets/AssetLoader';
import { CopyForm } from '@/components/assets/form/CopyForm';
import { EditAssetForm } from '@/components/assets/form/EditAssetForm';
import { NewAssetForm } from '@/components/assets/form/NewAssetForm';
import { blankValues } from '@/components/assets/form/values';
import { Notice } from '@/components/kit/Notice';
import { Screen } from '@/components/kit/Screen';
import { useOrganization } from '@/context/organization';

/** Edits the asset `id`, or adds one: blank, under a scanned `tag`, or as a copy. */
export function AssetFormScreen({ route, navigation }: ScreenProps<'AssetForm'>) {
  const { id, copyOf, tag } = route.params ?? {};
  const { today } = useOrganization();
  const [previous, setPrevious] = useState<NewAsset>();
  const handlers = {
    onSaved: (id: string) => navigation.replace('AssetDetail', { id }),
    onAddAnother: setPrevious,
  };

  if (id)
    return (
      <AssetLoader id={id} title="Edit asset">
        {(asset) => {
          const [readOnly] = readOnlyProblems(asset);
          return readOnly ? (
            <Screen title="Edit asset" width="narrow">
              <Notice message={readOnly.message} />
            </Screen>
          ) : (
            <EditAssetForm asset={asset} onDone={navigation.goBack} />
          );
        }}
      </AssetLoader>
    );
  if (previous) return <CopyForm key={previous.tag} source={previous} {...handlers} />;
  if (copyOf)
    return (
      <AssetLoader id={copyOf} title="New asset">
        {(asset) => <CopyForm source={asset} {...handlers} />}
      </AssetLoader>
    );
  return <NewAssetForm subtitle="Add it to the register" values={blankValues(today, tag)} {...handlers} />;
}
