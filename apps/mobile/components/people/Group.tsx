import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/kit/Card';
import { Text } from '@/components/kit/Text';

/** A labelled card of rows. With no rows, as for a role that may use none of them, it draws nothing. */
export function Group({ title, children }: { title: string; children: ReactNode }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <View className="gap-2">
      <Text variant="label" level={2} className="px-1">
        {title}
      </Text>
      <Card divided>{children}</Card>
    </View>
  );
}
