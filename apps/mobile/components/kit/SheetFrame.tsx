import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, type Ref, use, useCallback, useEffect, useEffectEvent, useRef } from 'react';
import {
  BackHandler,
  Keyboard,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/context/theme';

export { BottomSheetModalProvider as SheetProvider } from '@gorhom/bottom-sheet';

export interface SheetFrameProps {
  visible: boolean;
  label: string;
  onRequestClose: () => void;
  /** Holds typed text, so a swipe must not close it. */
  guarded?: boolean;
  /** Keeps one height while its content changes, as a list does under search. */
  tall?: boolean;
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

const MAX_WIDTH = 560;

export function SheetFrame({
  visible,
  onRequestClose,
  guarded,
  tall,
  header,
  footer,
  children,
}: SheetFrameProps) {
  const sheet = useRef<BottomSheetModal>(null);
  const presented = useRef(false);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The content is rendered at the app's root, away from its screen's context.
  const navigation = use(NavigationContext);

  const onBack = useEffectEvent(() => {
    onRequestClose();
    return true;
  });
  useEffect(() => {
    if (!visible) return;
    const modal = sheet.current;
    const back = BackHandler.addEventListener('hardwareBackPress', () => onBack());
    presented.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      back.remove();
      if (!presented.current) return;
      presented.current = false;
      modal?.dismiss();
    };
  }, [visible]);

  const backdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={guarded ? 'none' : 'close'}
      />
    ),
    [guarded],
  );

  // Only a swipe or a tap on the backdrop is news to the owner; it knows when it closed the sheet itself.
  const onDismiss = () => {
    if (!presented.current) return;
    presented.current = false;
    onRequestClose();
  };

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      stackBehavior="push"
      onDismiss={onDismiss}
      enablePanDownToClose={!guarded}
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      maxDynamicContentSize={height * 0.9}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: colors.ground, borderRadius: 24 }}
      handleIndicatorStyle={{ backgroundColor: colors.line }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <NavigationContext value={navigation}>
          <View accessibilityViewIsModal className="gap-4 px-5" style={{ paddingBottom: insets.bottom + 20 }}>
            {header}
            {children}
            {footer}
          </View>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const TALL = ['85%'];

/** A sheet rises above the keyboard only for its own kind of input. */
export function SheetAwareInput(props: TextInputProps & { ref?: Ref<TextInput> }) {
  const Input = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return <Input {...props} />;
}
