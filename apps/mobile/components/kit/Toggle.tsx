import { Switch } from 'react-native';
import { useTheme } from '@/context/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface ToggleProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A row with the platform's switch. */
export function Toggle({ label, description, icon, value, onChange, disabled }: ToggleProps) {
  const { colors } = useTheme();
  // The web's switch has its own name for the thumb's colour when on.
  const thumb = { thumbColor: colors.onAction, activeThumbColor: colors.onAction };
  return (
    <ListRow
      title={label}
      description={description}
      icon={icon}
      control={
        <Switch
          {...thumb}
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ true: colors.brand, false: colors.quiet }}
        />
      }
    />
  );
}
