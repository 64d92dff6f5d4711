import { type Day, formatDay } from '@fam/domain/day';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type Ref, useState } from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '@/context/theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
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
  /** Lets a form in a browser move to the field when it is at fault. */
  ref?: Ref<{ focus: () => void }>;
}

// The pickers work on the device's clock, where noon is safe from every daylight-saving change.
const noonOf = (day: Day) => new Date(`${day}T12:00:00`);
const dayOf = (date: Date): Day =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

/** Android opens its calendar as a dialog of its own. iOS's is a plain view, so it goes in a sheet. */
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
  const [shown, setShown] = useState<Day | null>(null);
  const close = () => setShown(null);
  const open = () => {
    const today = dayOf(new Date());
    setShown(value || (max && max < today ? max : min && min > today ? min : today));
  };
  const choose = (day: Day) => {
    close();
    onChange(day);
  };
  const calendar = (day: Day) =>
    ({
      mode: 'date',
      value: noonOf(day),
      minimumDate: min ? noonOf(min) : undefined,
      maximumDate: max ? noonOf(max) : undefined,
    }) as const;

  return (
    <View>
      <PickerButton
        label={label}
        text={value && formatDay(value)}
        icon="calendar-outline"
        invalid={invalid}
        disabled={disabled}
        onPress={open}
      />
      {shown && Platform.OS === 'android' && (
        <DateTimePicker
          {...calendar(shown)}
          onDismiss={close}
          onValueChange={(_, date) => choose(dayOf(date))}
        />
      )}
      {shown && Platform.OS === 'ios' && (
        <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={() => choose(shown)} />}>
          <DateTimePicker
            {...calendar(shown)}
            display="inline"
            themeVariant={scheme}
            accentColor={colors.brand}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, date) => setShown(dayOf(date))}
          />
        </Sheet>
      )}
      {clearable && value && !disabled ? (
        <Button
          label="Clear"
          aria-label={`Clear ${label}`}
          variant="plain"
          small
          className="self-end"
          onPress={() => onChange(null)}
        />
      ) : null}
    </View>
  );
}
