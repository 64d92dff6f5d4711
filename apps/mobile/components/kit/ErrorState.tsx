import { messageOf } from '@/lib/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry?: () => unknown;
}

export function ErrorState({ error, title = 'This could not be loaded', onRetry }: ErrorStateProps) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={messageOf(error)}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: () => void onRetry() }}
    />
  );
}
