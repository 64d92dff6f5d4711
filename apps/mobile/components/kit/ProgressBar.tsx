import { View } from 'react-native';
import { useTheme } from '@/context/theme';
import type { ColorRole } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  /** The accessible name. */
  label: string;
  color?: ColorRole;
}

export function ProgressBar({ value, label, color = 'brand' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.max(0, Math.min(1, value || 0)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
