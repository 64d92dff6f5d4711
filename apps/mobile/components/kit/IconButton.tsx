import type { ColorRole } from '@/theme';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  /** Without the round ground. */
  bare?: boolean;
  disabled?: boolean;
  className?: string;
}

export function IconButton({ icon, label, color, bare, className, ...props }: IconButtonProps) {
  return (
    <Touchable
      {...props}
      aria-label={label}
      className={cn(
        'h-11 w-11 items-center justify-center rounded-full',
        !bare && 'border border-line bg-card',
        className,
      )}
    >
      <Icon name={icon} size={bare ? 22 : 20} color={color} />
    </Touchable>
  );
}
