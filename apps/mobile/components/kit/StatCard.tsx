import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { MOST_GROWTH, Text } from './Text';
import { type Tone, TONES } from './tones';

interface StatCardProps {
  label: string;
  value: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

const DIGIT_WIDTH_EM = 0.62;

/** A small label over a heavy figure, which shrinks rather than break across lines. */
export function StatCard({ label, value, caption, icon, tone, onPress }: StatCardProps) {
  const [width, setWidth] = useState(134);
  const growth = Math.min(useWindowDimensions().fontScale, MOST_GROWTH.figure);
  const fontSize = Math.max(11, Math.min(22, width / (value.length * DIGIT_WIDTH_EM * growth)));
  return (
    <Card onPress={onPress} className="grow gap-1" testID={`stat-${label}`}>
      <View
        className="flex-row items-start gap-1.5"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      >
        <Text variant="label" className="min-w-0 flex-1">
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={tone ? TONES[tone].color : 'brand'} />}
      </View>
      <Text variant="figure" tone={tone} style={{ fontSize }}>
        {value}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Card>
  );
}
