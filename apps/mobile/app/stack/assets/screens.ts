import type { AssetFilter } from '@fam/domain/api/register';
import type { ScreenTable } from '@/app/navigation';
import { AssetDetailScreen } from './AssetDetailScreen';
import { AssetFormScreen } from './AssetFormScreen';
import { AssetSelectionScreen } from './AssetSelectionScreen';
import { AssetTimelineScreen } from './AssetTimelineScreen';
import { AssetUsageScreen } from './AssetUsageScreen';

export type AssetsParams = {
  AssetDetail: { id: string };
  AssetTimeline: { id: string };
  AssetUsage: { id: string };
  AssetForm: { id?: string; copyOf?: string; tag?: string } | undefined;
  AssetSelection: { title: string } & AssetFilter;
};

export const assetsScreens: ScreenTable<AssetsParams> = {
  AssetDetail: { component: AssetDetailScreen, title: 'Asset', path: 'assets/:id' },
  AssetTimeline: { component: AssetTimelineScreen, title: 'Timeline', path: 'assets/:id/timeline' },
  AssetUsage: { component: AssetUsageScreen, title: 'Usage log', path: 'assets/:id/usage' },
  AssetForm: {
    component: AssetFormScreen,
    title: 'Asset form',
    path: 'asset-form',
    permission: 'manageAssets',
  },
  AssetSelection: { component: AssetSelectionScreen, title: 'Assets', path: 'asset-selection' },
};
