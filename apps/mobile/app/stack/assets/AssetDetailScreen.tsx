import type { ScreenProps } from '@/app/navigation';
import { AssetLoader } from '@/components/assets/AssetLoader';
import { AssetRecord } from '@/components/assets/detail/AssetRecord';

export const AssetDetailScreen = ({ route: { params } }: ScreenProps<'AssetDetail'>) => (
  <AssetLoader id={params.id} title="Asset">
    {(asset) => <AssetRecord key={asset.id} asset={asset} />}
  </AssetLoader>
);
