import type { AssetFilter } from '@fam/domain/api/register';
import type { ScreenTable } from '@/app/navigation';

export type AssetsParams = {
  AssetDetail: { id: string };
  AssetForm: { id?: string; copyOf?: string; tag?: string } | undefined;
  AssetSelection: { title: string } & AssetFilter;
};

export const assetsScreens: ScreenTable<AssetsParams> = {};
