import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Action, Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: Action | false;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm items-center gap-4 self-center py-12">
      <IconTile icon={icon} tone={tone} size={72} round />
      <View className="gap-1.5 self-stretch">
        <Text variant="heading" level={2} className="text-center">
          {title}
        </Text>
        {message ? <Text className="text-center text-quiet">{message}</Text> : null}
      </View>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}
