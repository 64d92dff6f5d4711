import { Badge } from '@/components/kit/Badge';
import { useUnsentState } from '@/hooks/useSync';

/** Marks a record with a change that the server does not have. It draws nothing otherwise. */
export function PendingMark({ id, className }: { id: string; className?: string }) {
  const state = useUnsentState(id);
  if (state === null) return null;
  return state === 'refused' ? (
    <Badge label="Not saved" tone="danger" icon="alert-circle" className={className} />
  ) : (
    <Badge label="Pending sync" tone="warning" icon="cloud-upload-outline" className={className} />
  );
}
