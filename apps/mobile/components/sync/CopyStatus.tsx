import { formatInstant } from '@fam/domain/day';
import { useStore } from 'zustand';
import { ListRow } from '@/components/kit/ListRow';
import { Notice } from '@/components/kit/Notice';
import { useOnline } from '@/hooks/useSync';
import { current } from '@/lib/sync/current';

/** Whether this device is ready to go offline. */
export function CopyStatus() {
  const { copiedAt, copyFault, withoutStore } = useStore(current);
  const online = useOnline();
  const fault = withoutStore ?? copyFault;
  if (fault) return <Notice tone="warning" title="Not ready to work offline" message={fault} />;
  return copiedAt ? (
    <ListRow
      card
      icon="checkmark-done"
      tone="good"
      title="Ready to work offline"
      description={`The whole register is on this device, as of ${formatInstant(new Date(copiedAt).toISOString())}.`}
    />
  ) : (
    <ListRow
      card
      icon="cloud-download-outline"
      tone="info"
      title={online ? 'Copying the register' : 'The register is only partly copied'}
      description={online ? 'You can work meanwhile.' : 'Copying goes on when the server is back.'}
    />
  );
}
