import { EARLIEST_DAY, LATEST_DAY } from '@fam/domain/day';
import { type KeyboardEvent, use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { cn } from '../cn';
import { boxClasses, useInputFont } from '../InputBox';
import type { DateInputProps } from './DateInput';
import { SubmitContext } from './submit-context';

export function DateInput({
  label,
  value,
  onChange,
  min = EARLIEST_DAY,
  max = LATEST_DAY,
  invalid,
  disabled,
  ref,
}: DateInputProps) {
  const font = useInputFont();
  const input = useRef<HTMLInputElement>(null);
  const [focused, setFocused] = useState(false);
  const submit = use(SubmitContext);
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }));

  const submitOnEnter = (event: KeyboardEvent) => {
    if (event.key !== 'Enter' || !submit) return;
    // The focus may be back on the sheet's opener before this key has had its usual effect.
    event.preventDefault();
    submit();
  };

  // A year passes through 0002 and 0020 while it is typed, so the field keeps its own text until it is left.
  useEffect(() => {
    if (input.current && !focused) input.current.value = value ?? '';
  }, [value, focused]);

  return (
    <View className={cn(boxClasses({ invalid, focused }), disabled && 'bg-raised')}>
      <input
        ref={input}
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        min={min}
        max={max}
        disabled={disabled}
        onChange={({ target }) => onChange(target.value >= '1000' ? target.value : null)}
        onKeyDown={submitOnEnter}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...font, flex: 1, minWidth: 0, height: 50, background: 'none' }}
      />
    </View>
  );
}
