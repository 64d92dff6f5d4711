import type { KeyboardEvent, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';
import { cn } from './cn';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  ref?: Ref<View>;
}

/** Whatever can be pressed: it dims under a finger or the pointer, and is a button unless given another role. */
export function Touchable({ className, disabled, onPress, role = 'button', ...props }: TouchableProps) {
  // In a browser only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.();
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
