import { ActionTile } from '@/components/kit/ActionTile';
import { Grid } from '@/components/kit/Grid';
import type { AssetActions } from './useAssetActions';

const TILES = [
  { action: 'logUsage', label: 'Log usage', icon: 'speedometer-outline', tone: 'good' },
  { action: 'scheduleMaintenance', label: 'Schedule maintenance', icon: 'calendar-outline', tone: 'good' },
  { action: 'scheduleService', label: 'Schedule service', icon: 'construct-outline', tone: 'good' },
  { action: 'transfer', label: 'Transfer', icon: 'swap-horizontal', tone: 'good' },
  { action: 'dispose', label: 'Scrap/Dispose', icon: 'trash-outline', tone: 'danger' },
  { action: 'edit', label: 'Edit', icon: 'create-outline', tone: 'good' },
] as const;

export function ActionTiles({ actions }: { actions: AssetActions }) {
  const tiles = TILES.flatMap(({ action, ...tile }) => {
    const onPress = actions[action];
    return onPress ? [<ActionTile key={action} {...tile} onPress={onPress} />] : [];
  });
  if (tiles.length === 0) return null;
  return (
    <Grid columns={Math.min(3, tiles.length)} gap={10}>
      {tiles}
    </Grid>
  );
}
