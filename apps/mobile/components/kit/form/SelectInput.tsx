import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useTheme } from '@/context/theme';
import { cn } from '../cn';
import { Icon } from '../Icon';
import { boxClasses, useInputFont } from '../InputBox';
import type { Option } from '../options';
import { PickerButton } from './PickerButton';

export interface SelectInputProps<Value> {
  /** The accessible name. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  /** Adds a first choice that stands for null. */
  noneLabel?: string;
  invalid?: boolean;
  disabled?: boolean;
}

/** The platform's own picker: a menu on Android and the web, and on iOS a wheel that opens under the field. */
export function SelectInput<Value extends string | number>(props: SelectInputProps<Value>) {
  const { label, options, value, onChange, invalid, disabled } = props;
  const { colors } = useTheme();
  const font = useInputFont();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const noneLabel = props.noneLabel ?? (chosen ? undefined : 'Choose');

  const picker = (
    <Picker
      accessibilityLabel={label}
      enabled={!disabled}
      mode="dropdown"
      selectedValue={String(chosen?.value ?? '')}
      onValueChange={(text) =>
        onChange(options.find((option) => String(option.value) === text)?.value ?? null)
      }
      dropdownIconColor={colors.quiet}
      itemStyle={Platform.OS === 'ios' ? font : undefined}
      style={Platform.select({
        android: { flex: 1, color: colors.ink },
        web: {
          ...font,
          flex: 1,
          minWidth: 0,
          height: 50,
          paddingLeft: 16,
          paddingRight: 32,
          borderRadius: 15,
          backgroundColor: colors.field,
        },
      })}
    >
      {[...(noneLabel ? [{ value: '', label: noneLabel }] : []), ...options].map((option) => (
        <Picker.Item
          key={option.value}
          value={String(option.value)}
          label={option.label}
          fontFamily={font.fontFamily}
        />
      ))}
    </Picker>
  );

  if (Platform.OS === 'ios') {
    const toggle = () => {
      Keyboard.dismiss();
      setOpen(!open);
    };
    return (
      <View>
        <PickerButton
          label={label}
          text={chosen?.label}
          placeholder={noneLabel}
          invalid={invalid}
          disabled={disabled}
          onPress={toggle}
        />
        {open && picker}
      </View>
    );
  }
  return (
    <View className={cn(boxClasses({ invalid }), 'px-0', disabled && 'opacity-50')}>
      {picker}
      {Platform.OS === 'web' && (
        <View className="absolute right-3.5" style={{ pointerEvents: 'none' }}>
          <Icon name="chevron-down" size={18} color="quiet" />
        </View>
      )}
    </View>
  );
}
