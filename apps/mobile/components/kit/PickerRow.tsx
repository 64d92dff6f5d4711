import { View } from 'react-native';
import { cn } from './cn';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerRowProps {
  label: string;
  title?: string;
  description?: string;
  chosen: boolean;
  multiple?: boolean;
  onPress: () => void;
}

export function PickerRow({ label, title, description, chosen, multiple, onPress }: PickerRowProps) {
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      aria-label={title && label}
      onPress={onPress}
      className={cn(
        'min-h-12 flex-row items-center gap-3 rounded-2xl px-4 py-2',
        chosen ? 'bg-good-tint' : 'bg-ground',
      )}
    >
      <View className="flex-1">
        <Text variant="strong" tone={chosen ? 'good' : undefined}>
          {title ?? label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {chosen ? (
        <Icon name={multiple ? 'checkbox' : 'checkmark-circle'} size={22} color="good" />
      ) : (
        multiple && <Icon name="square-outline" size={22} color="quiet" />
      )}
    </Touchable>
  );
}
