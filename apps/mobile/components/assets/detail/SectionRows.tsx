import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '@/components/kit/Card';
import { Notice } from '@/components/kit/Notice';
import { Skeleton } from '@/components/kit/Skeleton';
import { Text } from '@/components/kit/Text';
import { SavedAt } from '@/components/sync/SavedAt';
import type { ReadState } from '@/hooks/useRead';

interface SectionRowsProps {
  read: ReadState;
  empty: string;
  /** False for rows that join themselves up. */
  divided?: boolean;
  children: ReactElement[];
}

/** The rows of a section card between hairlines, or the reason why there are none. */
export function SectionRows({ read, empty, divided = true, children }: SectionRowsProps) {
  if (read.isLoading)
    return (
      <View role="progressbar" aria-label="Loading" className="gap-2">
        <Skeleton className="w-3/5" />
        <Skeleton className="h-3 w-2/5" />
      </View>
    );
  if (read.error?.code === 'offline' && children.length === 0)
    return <Text className="text-quiet">This shows once there is a connection.</Text>;
  if (read.error && children.length === 0)
    return (
      <Notice
        tone="warning"
        message={read.error.message}
        action={{ label: 'Try again', onPress: () => void read.refetch() }}
      />
    );
  return (
    <>
      <View>
        {children.length === 0 && <Text className="text-quiet">{empty}</Text>}
        {children.map((row, index) => (
          <Fragment key={row.key}>
            {divided && index > 0 && <Divider className="my-2.5" />}
            {row}
          </Fragment>
        ))}
      </View>
      <SavedAt at={read.savedAt} />
    </>
  );
}
