import { Modal, Pressable, ScrollView, View } from 'react-native';
import { cn } from './cn';
import type { SheetFrameProps } from './SheetFrame';
import { useWide } from './useWide';

export { Fragment as SheetProvider } from 'react';
export { TextInput as SheetAwareInput } from 'react-native';

/** In a browser a sheet is a modal dialog: it holds the focus, Escape closes it, and on a desktop it is centred. */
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
  if (!visible) return null;
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <View
        className={cn(
          'flex-1 animate-fade items-center bg-black/50',
          wide ? 'justify-center' : 'justify-end',
        )}
      >
        <View
          className={cn(
            'z-10 max-h-[90%] w-full max-w-[560px] border-line bg-ground motion-safe:animate-rise',
            wide ? 'rounded-3xl border' : 'rounded-t-3xl border-t',
            tall && 'h-[680px]',
          )}
        >
          <View className="gap-4 px-5 pb-3 pt-5">{header}</View>
          <ScrollView contentContainerClassName="gap-4 px-5 pb-5 pt-1">{children}</ScrollView>
          {footer ? <View className="gap-2 border-t border-line px-5 py-3">{footer}</View> : null}
        </View>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onRequestClose}
          className="absolute inset-0 cursor-default"
        />
      </View>
    </Modal>
  );
}
