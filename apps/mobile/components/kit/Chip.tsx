import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWide } from './useWide';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Such as `chevron-down` on a chip that opens a picker, or `close` on one that removes a filter. */
  trailingIcon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

/** A pill, filled green when chosen. It looks 36 points high and takes touches over 44. */
export function Chip({ label, selected, icon, trailingIcon, ...props }: ChipProps) {
  const color = selected ? 'onAction' : 'quiet';
  return (
    <Touchable
      {...props}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className="min-h-11 max-w-[280px] justify-center rounded-full web:focus-visible:-outline-offset-2"
    >
      <View
        className={cn(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-action bg-action' : 'border-line bg-card',
        )}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          numberOfLines={1}
          className={cn('shrink font-semibold text-[13px]', selected && 'text-on-action')}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls out to the screen's edges on a phone, and wraps on a wide screen. */
export function ChipRow({ children }: { children: ReactNode }) {
  if (useWide()) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 grow-0"
      contentContainerClassName="gap-2 px-5"
    >
      {children}
    </ScrollView>
  );
}
