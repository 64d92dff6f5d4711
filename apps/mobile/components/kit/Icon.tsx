import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '@/context/theme';
import type { ColorRole } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Decoration only: the control around an icon carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: ColorRole;
}) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} selectable={false} />;
}
