import { getAsset } from '@fam/domain/api/assets';
import type { Asset } from '@fam/domain/assets/asset';
import { valuedOn } from '@fam/domain/assets/changes';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useOrganization } from '@/context/organization';
import { useRead } from './useRead';

/** The row that was last tapped. Its record draws from this until the read answers. */
let tapped: Asset | undefined;

export function useOpenAsset() {
  const navigation = useNavigation();
  return useCallback(
    (asset: Asset) => {
      tapped = asset;
      navigation.navigate('AssetDetail', { id: asset.id });
    },
    [navigation],
  );
}

/** One asset, valued on the device for the organization's today, so that the value moves on at midnight. */
export function useAsset(id: string) {
  const { today, currency } = useOrganization().books;
  const read = useRead(getAsset, { params: { id } });
  const held = read.data ?? (read.isLoading && tapped?.id === id ? tapped : undefined);
  const data = useMemo(() => held && valuedOn(held, today, currency), [held, today, currency]);
  return { data, error: read.error, refetch: read.refetch };
}
