import { View } from 'react-native';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCramped } from './useWide';

interface SegmentedProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly (Option<Value> & { icon?: IconName })[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
  className?: string;
}

export function Segmented<Value extends string | number>(props: SegmentedProps<Value>) {
  const { label, options, value, onChange, disabled, className } = props;
  const cramped = useCramped();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-2xl bg-raised', cramped && 'flex-wrap', className)}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-auto rounded-2xl p-1"
          >
            <View
              className={cn(
                'grow flex-row items-center justify-center gap-1.5 rounded-xl px-2',
                chosen ? 'bg-action' : 'bg-transparent',
              )}
            >
              {option.icon && <Icon name={option.icon} size={16} color={chosen ? 'onAction' : 'quiet'} />}
              <Text
                className={cn(
                  'shrink text-center font-semibold text-[13px] leading-[18px]',
                  chosen ? 'text-on-action' : 'text-quiet',
                )}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
