import type { Asset } from '@fam/domain/assets/asset';
import { notActiveProblems } from '@fam/domain/assets/status';
import { type ReactNode, useState } from 'react';
import { AssetLoader } from '@/components/assets/AssetLoader';
import { EmptyState } from '@/components/kit/EmptyState';
import { Screen } from '@/components/kit/Screen';

interface ActiveAssetProps {
  id: string;
  title: string;
  children: (asset: Asset) => ReactNode;
}

/** Loads the asset that a request is about, and says what is in the way unless it is active. */
export const ActiveAsset = ({ id, ...props }: ActiveAssetProps) => (
  <AssetLoader id={id} title={props.title}>
    {(asset) => <OnceActive asset={asset} {...props} />}
  </AssetLoader>
);

function OnceActive({ asset, title, children }: Omit<ActiveAssetProps, 'id'> & { asset: Asset }) {
  const [obstacle] = notActiveProblems(asset);
  // Once the form shows it stays, so that a change of status cannot take away what was typed.
  const [wasActive, setWasActive] = useState(!obstacle);
  if (!obstacle && !wasActive) setWasActive(true);
  if (wasActive) return children(asset);
  return (
    <Screen title={title} width="narrow">
      <EmptyState
        icon="hand-left-outline"
        tone="warning"
        title="Not possible now"
        message={obstacle?.message}
      />
    </Screen>
  );
}
