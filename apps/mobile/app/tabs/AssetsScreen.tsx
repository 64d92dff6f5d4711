import { AssetList } from '@/components/assets/list/AssetList';

export const AssetsScreen = () => <AssetList title="Assets" />;
