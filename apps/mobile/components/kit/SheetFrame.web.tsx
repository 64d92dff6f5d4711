import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from './cn';
import type { SheetFrameProps } from './SheetFrame';
import { useWide } from './useWide';
import { WebDialog } from './WebDialog';

export { Fragment as SheetProvider } from 'react';
export { TextInput as SheetAwareInput } from 'react-native';

/** In a browser a sheet is a dialog, at the bottom of a narrow window and in the middle of a wide one. */
export function SheetFrame({
  visible,
  label,
  onRequestClose,
  tall,
  header,
  footer,
  children,
}: SheetFrameProps) {
  const wide = useWide();
  const panel = useRef<View & HTMLElement>(null);
  if (!visible) return null;

  // On a touch screen this would raise the keyboard over a sheet that has not been read yet.
  const focusFirstField = () => {
    if (!matchMedia('(pointer: coarse)').matches && !panel.current?.contains(document.activeElement))
      panel.current?.querySelector<HTMLElement>('input:enabled, select:enabled, textarea')?.focus();
  };
  return (
    <WebDialog
      label={label}
      onRequestClose={onRequestClose}
      onShow={focusFirstField}
      className={wide ? 'justify-center' : 'justify-end'}
    >
      <View
        ref={panel}
        className={cn(
          'max-h-[90%] w-full max-w-[560px] border-line bg-ground motion-safe:animate-rise',
          wide ? 'rounded-3xl border' : 'rounded-t-3xl border-t',
          tall && 'h-[680px]',
          // A low window has no room to pin the title and the buttons, so all of it scrolls.
          '[@media(max-height:480px)]:overflow-y-auto',
        )}
      >
        <View className="gap-4 px-5 pb-3 pt-5">{header}</View>
        <ScrollView
          className="[@media(max-height:480px)]:shrink-0"
          contentContainerClassName="gap-4 px-5 pb-5 pt-1"
        >
          {children}
        </ScrollView>
        {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
      </View>
    </WebDialog>
  );
}
