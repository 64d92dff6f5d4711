import { View } from 'react-native';
import { Card } from './Card';
import { cn } from './cn';

/** One pulsing block; its class names give the size. */
export const Skeleton = ({ className }: { className?: string }) => (
  <View className={cn('h-4 motion-safe:animate-pulse rounded-lg bg-line', className)} />
);

/** What stands in for cards that are still loading. */
export function SkeletonCards({ count = 4 }: { count?: number }) {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-3">
          <View className="flex-row justify-between">
            <Skeleton className="h-5 w-2/5" />
            <Skeleton className="h-5 w-1/5" />
          </View>
          <Skeleton className="h-3 w-3/5" />
          <Skeleton className="h-3 w-1/3" />
        </Card>
      ))}
    </View>
  );
}
