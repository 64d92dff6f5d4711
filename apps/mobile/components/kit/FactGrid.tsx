import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import type { Tone } from './tones';
import { useCramped, useWide } from './useWide';

export interface Fact {
  label: string;
  /** Text, or an element such as a badge. Nothing shows as a dash. */
  value: ReactNode;
  tone?: Tone;
  numeric?: boolean;
  /** Takes a whole row, for long text. */
  full?: boolean;
}

interface FactGridProps {
  facts: readonly (Fact | false | null | undefined)[];
  wideColumns?: number;
}

/** Small-capital labels over bold values, two across. */
export function FactGrid({ facts, wideColumns = 2 }: FactGridProps) {
  const narrowColumns = useCramped() ? 1 : 2;
  const columns = useWide() ? wideColumns : narrowColumns;
  return (
    <View className="-mr-3 flex-row flex-wrap gap-y-4">
      {facts
        .filter((fact) => !!fact)
        .map(({ label, value, tone, numeric, full }) => (
          <View
            key={label}
            testID={`fact-${label}`}
            className="items-start gap-0.5 pr-3"
            style={{ width: `${full ? 100 : Math.floor(100 / columns)}%` }}
          >
            <Text variant="label">{label}</Text>
            {value && typeof value === 'object' ? (
              value
            ) : (
              <Text
                variant={full ? 'body' : 'strong'}
                tone={tone}
                numeric={numeric}
                selectable
                className="max-w-full"
              >
                {value == null || value === '' ? '—' : value}
              </Text>
            )}
          </View>
        ))}
    </View>
  );
}
