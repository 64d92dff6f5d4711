import { cn } from './cn';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChange: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchField({ label, value, onChange, onSubmit, autoFocus, className }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={200}
      className={cn('min-h-12 pr-1', className)}
      suffix={
        value !== '' && (
          <IconButton
            bare
            icon="close-circle"
            color="quiet"
            label="Clear search"
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
