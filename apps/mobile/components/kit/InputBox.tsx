import { type ReactNode, type Ref, useState } from 'react';
import { Platform, type TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '@/context/theme';
import { FONTS } from '@/theme';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { SheetAwareInput } from './SheetFrame';
import { Text } from './Text';

/** The filled, rounded ground that every kind of field shares. */
export const boxClasses = ({ invalid, focused }: { invalid?: boolean; focused?: boolean }) =>
  cn(
    'min-h-[52px] flex-row items-center gap-2.5 rounded-2xl border border-line bg-field px-4',
    focused && 'border-brand web:ring-1 web:ring-brand',
    invalid && 'border-danger web:ring-danger',
  );

/** The type inside a field. At 16 points, phone browsers do not zoom in on focus. */
export const useInputFont = () => ({ fontFamily: FONTS.normal, fontSize: 16, color: useTheme().colors.ink });

export interface InputBoxProps extends TextInputProps {
  icon?: IconName;
  prefix?: string;
  /** A unit, or a control, at the right. */
  suffix?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function InputBox({
  icon,
  prefix,
  suffix,
  invalid,
  className,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps) {
  const { colors } = useTheme();
  const font = useInputFont();
  const [focused, setFocused] = useState(false);
  return (
    <View className={cn(boxClasses({ invalid, focused }), props.readOnly && 'bg-raised', className)}>
      {icon && <Icon name={icon} color="quiet" />}
      {prefix ? <Text className="text-[16px] text-quiet">{prefix}</Text> : null}
      <SheetAwareInput
        placeholderTextColor={colors.quiet}
        maxFontSizeMultiplier={2}
        aria-invalid={invalid}
        // In a browser, Enter would otherwise leave the keyboard's user with no focus at all.
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          font,
          { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0 },
          props.multiline && { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
          style,
        ]}
      />
      {typeof suffix === 'string' ? <Text className="text-quiet">{suffix}</Text> : suffix}
    </View>
  );
}
