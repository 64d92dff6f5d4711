import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';
import { useCramped } from './useWide';

interface ListRowProps {
  title: string;
  description?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** A figure or a badge before the chevron. */
  value?: ReactNode;
  /** A control of its own at the right, outside the pressable part. It takes the chevron's place. */
  control?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Stands alone as a card, rather than as one row of a divided Card. */
  card?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  value,
  control,
  onPress,
  disabled,
  card,
  testID,
}: ListRowProps) {
  const classes = cn(
    'min-h-14 flex-1 flex-row items-center gap-3',
    card ? 'rounded-2xl px-4 py-3.5' : 'py-2.5',
  );
  const cramped = useCramped();
  const figure =
    typeof value === 'string' || typeof value === 'number' ? (
      <Text variant="strong" numeric>
        {value}
      </Text>
    ) : (
      value
    );
  const content = (
    <>
      {icon && !cramped && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {description ? <Text variant="caption">{description}</Text> : null}
        {cramped && <View className="flex-row">{figure}</View>}
      </View>
      {!cramped && figure}
      {onPress && !control && <Icon name="chevron-forward" size={18} color="quiet" />}
    </>
  );
  return (
    <View
      testID={testID}
      className={cn('flex-row items-center', card && 'rounded-2xl border border-line bg-card')}
    >
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} className={classes}>
          {content}
        </Touchable>
      ) : (
        <View className={classes}>{content}</View>
      )}
      {control ? (
        <View className={cn('flex-row items-center gap-1', card ? 'pr-3' : 'pl-3')}>{control}</View>
      ) : null}
    </View>
  );
}
