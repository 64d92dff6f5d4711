import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { Text } from '@/components/kit/Text';
import { Logo } from '@/components/navigation/Logo';
import { useAction } from '@/hooks/useAction';
import { useAppLock } from '@/hooks/useAppLock';
import { APP_NAME } from '@/theme';

/** Covers the app, in the task switcher too. The screens stay mounted beneath, so a half-filled form survives. */
export function AppLock({ children }: { children: ReactNode }) {
  const { locked, covered, unlock } = useAppLock();
  const { run } = useAction();
  return (
    <View className="flex-1">
      <View className="flex-1" collapsable={false} aria-hidden={covered || undefined}>
        {children}
      </View>
      {covered && (
        <View className="absolute inset-0 items-center justify-center gap-6 bg-ground p-5">
          <Logo size={80} />
          {locked && (
            <>
              <Text variant="title" level={1} className="text-center">
                {APP_NAME} is locked
              </Text>
              <Button label="Unlock" icon="lock-open-outline" onPress={() => run(unlock)} />
            </>
          )}
        </View>
      )}
    </View>
  );
}
