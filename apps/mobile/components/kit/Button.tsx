import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/context/theme';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { box: 'bg-action', text: 'text-on-action', color: 'onAction' },
  secondary: { box: 'border border-line bg-card', text: 'text-ink', color: 'ink' },
  plain: { box: 'px-3', text: 'text-good', color: 'good' },
  danger: { box: 'bg-danger-tint', text: 'text-danger', color: 'danger' },
  destructive: { box: 'bg-destructive', text: 'text-on-action', color: 'onAction' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  small?: boolean;
  loading?: boolean;
  disabled?: boolean;
  className?: string;
  /** A fuller name for screen readers, where the label alone does not say what it acts on. */
  'aria-label'?: string;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  loading,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { box, text, color } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-busy={loading}
      disabled={disabled || loading}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        small ? 'min-h-11 px-4' : 'min-h-[52px] px-6',
        box,
        className,
      )}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={color} />
      )}
      <Text className={cn('shrink text-center font-bold', small ? 'text-[14px]' : 'text-[16px]', text)}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A button described as data, for the parts that place one themselves. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'loading' | 'disabled'>;
