import { View } from 'react-native';
import { Notice } from '@/components/kit/Notice';
import { Skeleton } from '@/components/kit/Skeleton';
import { Text } from '@/components/kit/Text';
import type { ReadState } from '@/hooks/useRead';

interface SectionStateProps {
  read: Pick<ReadState, 'isLoading' | 'error' | 'refetch'>;
  empty: string;
}

/** Why a section of the record has nothing to show: it is loading, it failed, or there is nothing. */
export function SectionState({ read: { isLoading, error, refetch }, empty }: SectionStateProps) {
  if (isLoading)
    return (
      <View role="progressbar" aria-label="Loading" className="gap-2">
        <Skeleton className="w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    );
  if (error && error.code !== 'offline')
    return (
      <Notice
        tone="warning"
        message={error.message}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  return <Text className="text-quiet">{error ? 'This shows once there is a connection.' : empty}</Text>;
}
