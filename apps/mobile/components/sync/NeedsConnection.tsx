import { Notice } from '@/components/kit/Notice';
import { useOnline } from '@/hooks/useSync';

/** Says why an action is disabled: "Approving needs a connection." It draws nothing while online. */
export function NeedsConnection({ action, className }: { action: string; className?: string }) {
  if (useOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      message={`${action} needs a connection.`}
      className={className}
    />
  );
}
