import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';

/** A few named figures: side by side on a wide screen, and on a phone in a column that can be added up. */
export function FigureList({ figures }: { figures: readonly { label: string; text: string }[] }) {
  const wide = useWide();
  return (
    <View className={wide ? 'flex-row flex-wrap gap-x-4 gap-y-3' : 'gap-1.5'}>
      {figures.map(({ label, text }) => (
        <View
          key={label}
          testID={`fact-${label}`}
          className={wide ? 'min-w-[104px] gap-0.5 pr-2' : 'flex-row flex-wrap items-baseline gap-x-3'}
        >
          <Text variant="caption">{label}</Text>
          <Text variant="strong" numeric selectable className={cn(!wide && 'grow text-right')}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
