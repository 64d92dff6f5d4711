import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useOnline } from '@/hooks/useSync';

interface NeedsConnectionProps {
  action: string;
  /** One quiet line, for a screen where working offline is the usual thing. */
  compact?: boolean;
  className?: string;
}

/** Says why an action is disabled: "Approving needs a connection." It draws nothing while online. */
export function NeedsConnection({ action, compact, className }: NeedsConnectionProps) {
  if (useOnline()) return null;
  const message = `${action} needs a connection.`;
  if (compact)
    return (
      <Text variant="caption" tone="warning" className="text-center">
        {message}
      </Text>
    );
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} className={className} />;
}
