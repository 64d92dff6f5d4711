import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  disabled?: boolean;
}

/** A round tinted icon over a short label. Tiles stand three across in a Grid. */
export function ActionTile({ icon, label, tone, ...props }: ActionTileProps) {
  return (
    <Touchable
      {...props}
      className="grow items-center gap-2 rounded-2xl border border-line bg-card px-1.5 py-3"
    >
      <IconTile icon={icon} tone={tone} round />
      <Text className="text-center font-semibold text-[12px] leading-[16px]">{label}</Text>
    </Touchable>
  );
}
