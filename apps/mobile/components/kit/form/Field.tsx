import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { cn } from '../cn';
import { Text } from '../Text';

export interface FieldLabelling {
  label: string;
  required?: boolean;
  hint?: string;
  className?: string;
}

/** What every field bound to a form takes. */
export interface BoundField<Values extends FieldValues, Output> extends FieldLabelling {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  disabled?: boolean;
}

/** The label above a control, and its error or hint below. The control repeats the label as its accessible name. */
export function Field({
  label,
  required,
  hint,
  error,
  className,
  noteId,
  children,
}: FieldLabelling & { error?: string; noteId?: string; children: ReactNode }) {
  return (
    <View className={cn('gap-1.5', className)} testID={`field-${label}`}>
      <Text variant="label" className="px-1" aria-hidden>
        {label}
        {required && (
          <Text variant="label" tone="danger">
            {' *'}
          </Text>
        )}
      </Text>
      {children}
      {error || hint ? (
        <Text
          id={noteId}
          variant="caption"
          role={error ? 'alert' : undefined}
          tone={error ? 'danger' : undefined}
          className="px-1"
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}
