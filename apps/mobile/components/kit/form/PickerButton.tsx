import type { Ref } from 'react';
import type { View } from 'react-native';
import { cn } from '../cn';
import { Icon, type IconName } from '../Icon';
import { boxClasses } from '../InputBox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerButtonProps {
  label: string;
  /** What is chosen, in words. */
  text: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

/** Looks like a field, and opens a picker. */
export function PickerButton({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  invalid,
  ...props
}: PickerButtonProps) {
  return (
    <Touchable {...props} aria-label={`${label}: ${text || placeholder}`} className={boxClasses({ invalid })}>
      <Text numberOfLines={2} className={cn('flex-1 py-1 text-[16px]', !text && 'text-quiet')}>
        {text || placeholder}
      </Text>
      <Icon name={icon} size={18} color="quiet" />
    </Touchable>
  );
}
