import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { type Tone, TONES } from './tones';

interface IconTileProps {
  icon: IconName;
  /** `brand` is the solid green tile of a hero card; the others are tints. */
  tone?: Tone | 'brand';
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'good', size = 40, round }: IconTileProps) {
  return (
    <View
      className={cn('items-center justify-center', tone === 'brand' ? 'bg-brand' : TONES[tone].tint)}
      style={{ width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) }}
    >
      <Icon
        name={icon}
        size={Math.round(size / 2)}
        color={tone === 'brand' ? 'onAction' : TONES[tone].color}
      />
    </View>
  );
}
