import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  return (
    <View className={cn('flex-row items-center gap-1 rounded-full px-2.5 py-1', TONES[tone].tint, className)}>
      {icon && <Icon name={icon} size={12} color={TONES[tone].color} />}
      <Text tone={tone} className="shrink font-semibold text-[12px] leading-[16px]">
        {label}
      </Text>
    </View>
  );
}
