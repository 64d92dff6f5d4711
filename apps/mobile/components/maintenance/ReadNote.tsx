import { Notice } from '@/components/kit/Notice';
import { Skeleton } from '@/components/kit/Skeleton';
import { Text } from '@/components/kit/Text';
import type { ReadState } from '@/hooks/useRead';
import { messageOf } from '@/lib/errors';

/** What a section shows while it has no rows: that they are loading, failed to load, or do not exist. */
export function ReadNote({ read, empty }: { read: ReadState; empty: string }) {
  if (read.isLoading) return <Skeleton className="h-12" />;
  if (!read.error) return <Text className="text-quiet">{empty}</Text>;
  const action = { label: 'Try again', onPress: () => void read.refetch() };
  return <Notice tone="warning" message={messageOf(read.error)} action={action} />;
}
