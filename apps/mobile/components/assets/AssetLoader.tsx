import type { Asset } from '@fam/domain/assets/asset';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/kit/EmptyState';
import { ErrorState } from '@/components/kit/ErrorState';
import { Screen } from '@/components/kit/Screen';
import { SkeletonCards } from '@/components/kit/Skeleton';
import { useAsset } from '@/hooks/useAsset';

interface AssetLoaderProps {
  id: string;
  /** The page's title until there is an asset to show. */
  title: string;
  children: (asset: Asset) => ReactElement;
}

/** The loading, failed and not-found states of a page about one asset. */
export function AssetLoader({ id, title, children }: AssetLoaderProps) {
  const navigation = useNavigation();
  const { data: asset, error, refetch } = useAsset(id);
  if (asset) return children(asset);
  return (
    <Screen title={title}>
      {!error ? (
        <SkeletonCards count={3} />
      ) : error.code === 'not_found' || error.code === 'invalid' ? (
        <EmptyState
          icon="cube-outline"
          tone="neutral"
          title="No such asset"
          message="It has been deleted, or the link belongs to another organization."
          action={{
            label: 'Go to Assets',
            onPress: () => navigation.navigate('Tabs', { screen: 'Assets' }, { pop: true }),
          }}
        />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
