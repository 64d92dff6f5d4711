import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { useCramped } from '@/components/kit/useWide';
import { type Fields, labelOf, useFieldText } from './useFieldText';

interface FieldLinesProps {
  fields: Fields;
  title?: string;
  /** In an edit, a blank field says that it was cleared. */
  showBlank?: boolean;
}

/** Labelled values that can be selected and copied. */
export function FieldLines({ fields, title, showBlank }: FieldLinesProps) {
  const cramped = useCramped();
  const textOf = useFieldText();
  const shown = Object.keys(fields).filter((field) => labelOf(field) && (showBlank || textOf(field, fields)));
  if (shown.length === 0) return null;
  return (
    <View className="gap-1">
      {title ? <Text variant="label">{title}</Text> : null}
      {shown.map((field) => (
        <View key={field} className={cramped ? 'pb-1' : 'flex-row gap-3'}>
          <Text className={cn('text-[14px] text-quiet', !cramped && 'w-1/3')}>{labelOf(field)}</Text>
          <Text selectable className={cn('text-[14px]', !cramped && 'min-w-0 flex-1')}>
            {textOf(field, fields) ?? 'None'}
          </Text>
        </View>
      ))}
    </View>
  );
}
