import { navigationRef } from '@/app/navigation';
import { OfflineStrip } from '@/components/sync/OfflineStrip';

/** Mounted once, above the navigator, while an organization is open. */
export function SyncHost() {
  return <OfflineStrip onOpen={() => navigationRef.navigate('UnsentChanges')} />;
}
