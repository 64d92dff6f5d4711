import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { messageOf } from '@/lib/errors';
import { cn } from './cn';
import { Icon } from './Icon';
import { Text } from './Text';
import { TopLayer } from './TopLayer';
import { useWide } from './useWide';

const MS_PER_LETTER = 70;

const useToast = create<{ message: string; failed: boolean } | null>(() => null);

/** A passing word that something was done. */
export const toast = (message: string) => useToast.setState({ message, failed: false }, true);

/** For the failure of an action that has no form to show it on. */
export const toastError = (error: unknown) =>
  useToast.setState({ message: messageOf(error), failed: true }, true);

/** Mounted once, at the root. It takes no touches, so it is never in the way. */
export function ToastHost() {
  const current = useToast();
  const { bottom } = useSafeAreaInsets();
  const wide = useWide();

  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const readingTime = Math.max(current.failed ? 8000 : 3000, current.message.length * MS_PER_LETTER);
    const timer = setTimeout(() => useToast.setState(null, true), readingTime);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <TopLayer>
      <View
        role="status"
        className={cn('absolute inset-x-5', wide ? 'items-end' : 'items-center')}
        style={{ bottom: bottom + 88, pointerEvents: 'none' }}
      >
        {current && (
          <View
            className={cn(
              'max-w-[520px] flex-row items-center gap-2 rounded-2xl px-4 py-3',
              current.failed ? 'bg-destructive' : 'bg-ink',
            )}
          >
            <Icon
              name={current.failed ? 'alert-circle' : 'checkmark-circle'}
              size={18}
              color={current.failed ? 'onAction' : 'ground'}
            />
            <Text
              className={cn(
                'shrink font-semibold text-[14px]',
                current.failed ? 'text-on-action' : 'text-ground',
              )}
            >
              {current.message}
            </Text>
          </View>
        )}
      </View>
    </TopLayer>
  );
}
