import type { KeyboardEvent, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { cn } from './cn';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  ref?: Ref<View>;
}

/** The arrow keys move along a row of tabs or choices. */
const NEIGHBOURS: Record<string, 'previousElementSibling' | 'nextElementSibling'> = {
  ArrowLeft: 'previousElementSibling',
  ArrowUp: 'previousElementSibling',
  ArrowRight: 'nextElementSibling',
  ArrowDown: 'nextElementSibling',
};

/** Whatever can be pressed: it dims under a finger or the pointer, and is a button unless given another role. */
export function Touchable({ className, disabled, onPress, role = 'button', ...props }: TouchableProps) {
  // In a browser only buttons answer the keys by themselves.
  const onKeyDown = (event: KeyboardEvent) => {
    const neighbour = NEIGHBOURS[event.key];
    const next = neighbour && event.currentTarget[neighbour];
    if (next instanceof HTMLElement && next.role === role) next.focus();
    else if (event.key === ' ' && !disabled) onPress?.();
    else return;
    event.preventDefault();
  };
  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      className={cn('active:opacity-60 web:hover:brightness-95', disabled && 'opacity-50', className)}
    />
  );
}
