import { formatInstant } from '@fam/domain/day';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';

/** Says how old an answer from the device is, given a read's `savedAt`. It draws nothing for a fresh one. */
export function SavedAt({ at, className }: { at: number | null; className?: string }) {
  if (at === null) return null;
  return (
    <View className={cn('flex-row items-center gap-1.5', className)}>
      <Icon name="time-outline" size={14} color="quiet" />
      <Text variant="caption" className="shrink">
        {at === 0
          ? 'Only part of this is on the device. Connect to see the rest.'
          : `Saved on this device ${formatInstant(new Date(at).toISOString())}`}
      </Text>
    </View>
  );
}
