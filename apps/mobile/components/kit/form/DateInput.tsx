import { type Day, formatDay } from '@fam/domain/day';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useTheme } from '@/context/theme';
import { Button } from '../Button';
import { PickerButton } from './PickerButton';

export interface DateInputProps {
  /** The accessible name. */
  label: string;
  value: Day | null | undefined;
  /** Null when the date is cleared or, in a browser, only partly typed. */
  onChange: (day: Day | null) => void;
  min?: Day;
  max?: Day;
  clearable?: boolean;
  invalid?: boolean;
  disabled?: boolean;
}

// The pickers work on the device's clock, where noon is safe from every daylight-saving change.
const noonOf = (day: Day) => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

/** Android opens its calendar as a dialog; iOS shows it under the field. */
export function DateInput({
  label,
  value,
  onChange,
  min,
  max,
  clearable,
  invalid,
  disabled,
}: DateInputProps) {
  const { scheme, colors } = useTheme();
  const [open, setOpen] = useState(false);
  const inline = Platform.OS === 'ios';
  const shown = value || max || min || dayOf(new Date());

  const toggle = () => {
    Keyboard.dismiss();
    // The inline calendar reports no tap on the day that it opens on.
    if (inline && !open && !value) onChange(shown);
    setOpen(!open);
  };
  const clear = () => {
    setOpen(false);
    onChange(null);
  };

  return (
    <View>
      <PickerButton
        label={label}
        text={value && formatDay(value)}
        icon="calendar-outline"
        invalid={invalid}
        disabled={disabled}
        onPress={toggle}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={inline ? 'inline' : 'default'}
          value={noonOf(shown)}
          minimumDate={min ? noonOf(min) : undefined}
          maximumDate={max ? noonOf(max) : undefined}
          themeVariant={scheme}
          accentColor={colors.brand}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, date) => {
            setOpen(inline);
            onChange(dayOf(date));
          }}
        />
      )}
      {clearable && value && !disabled ? (
        <Button
          label="Clear"
          aria-label={`Clear ${label}`}
          variant="plain"
          small
          className="self-end"
          onPress={clear}
        />
      ) : null}
    </View>
  );
}
