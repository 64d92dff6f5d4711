import { messageOf } from '@/lib/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

const FAILED = { icon: 'alert-circle-outline', tone: 'danger', title: 'This could not be loaded' } as const;

/** Neither is anybody's fault, so neither is red. */
const EXPECTED = {
  offline: { icon: 'cloud-offline-outline', tone: 'warning', title: 'This needs a connection' },
  not_found: { icon: 'help-circle-outline', tone: 'neutral', title: 'Not found' },
} as const;

export function ErrorState({ error, title, onRetry }: ErrorStateProps) {
  const { code } = Object(error) as { code?: string };
  const look = code === 'offline' || code === 'not_found' ? EXPECTED[code] : FAILED;
  return (
    <EmptyState
      {...look}
      title={title ?? look.title}
      message={messageOf(error)}
      action={
        code !== 'not_found' &&
        onRetry && { label: 'Try again', icon: 'refresh', onPress: () => void onRetry() }
      }
    />
  );
}
