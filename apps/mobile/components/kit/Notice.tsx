import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { cn } from './cn';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Pick<Action, 'label' | 'onPress' | 'disabled'>;
  children?: ReactNode;
  className?: string;
}

export function Notice({ message, title, tone = 'info', icon, action, children, className }: NoticeProps) {
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={cn('flex-row gap-2.5 rounded-2xl p-3.5', TONES[tone].tint, className)}
    >
      <Icon name={icon ?? ICONS[tone]} color={TONES[tone].color} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text tone={tone} className="font-bold text-[14px] leading-[20px]">
            {title}
          </Text>
        ) : null}
        <Text tone={tone} className="text-[14px] leading-[20px]">
          {message}
        </Text>
        {children}
        {action && (
          <Touchable
            onPress={action.onPress}
            disabled={action.disabled}
            className="-mb-3 -mt-1 min-h-11 min-w-11 justify-center self-start"
          >
            <Text tone={tone} className="font-bold text-[14px] underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
