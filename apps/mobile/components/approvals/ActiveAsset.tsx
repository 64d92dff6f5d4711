import { getAsset } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import { notActiveProblems } from '@fam/domain/assets/status';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/kit/EmptyState';
import { ErrorState } from '@/components/kit/ErrorState';
import { Screen } from '@/components/kit/Screen';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { useRead } from '@/hooks/useRead';

interface ActiveAssetProps {
  id: string;
  title: string;
  children: (asset: Asset) => ReactNode;
}

/** Loads the asset that a request is about, and says what is in the way unless it is active. */
export function ActiveAsset({ id, title, children }: ActiveAssetProps) {
  const { data: asset, error, refetch } = useRead(getAsset, { params: { id } });
  // Once the form shows it stays, so that a change of status cannot take away what was typed.
  const [wasActive, setWasActive] = useState(false);
  if (asset?.status === 'active' && !wasActive) setWasActive(true);
  if (asset && wasActive) return children(asset);

  const [inTheWay] = asset ? notActiveProblems(asset) : [];
  return (
    <Screen title={title} width="narrow">
      {inTheWay ? (
        <EmptyState
          icon="hand-left-outline"
          tone="warning"
          title="Not possible now"
          message={inTheWay.message}
        />
      ) : error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonCards count={2} />
      )}
    </Screen>
  );
}
