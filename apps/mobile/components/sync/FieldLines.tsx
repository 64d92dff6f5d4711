import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { type Fields, labelOf, useFieldText } from './useFieldText';

interface FieldLinesProps {
  fields: Fields;
  title?: string;
  /** In an edit, a blank field says that it was cleared. */
  showBlank?: boolean;
}

/** Labelled values that can be selected and copied. */
export function FieldLines({ fields, title, showBlank }: FieldLinesProps) {
  const textOf = useFieldText();
  const shown = Object.keys(fields).filter((field) => labelOf(field) && (showBlank || textOf(field, fields)));
  if (shown.length === 0) return null;
  return (
    <View className="gap-1">
      {title ? <Text variant="label">{title}</Text> : null}
      {shown.map((field) => (
        <View key={field} className="flex-row gap-3">
          <Text className="w-1/3 text-[14px] text-quiet">{labelOf(field)}</Text>
          <Text selectable className="flex-1 text-[14px]">
            {textOf(field, fields) ?? 'None'}
          </Text>
        </View>
      ))}
    </View>
  );
}
