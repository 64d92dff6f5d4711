import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/kit/Text';
import { AppName, Logo } from '@/components/navigation/Logo';
import { KeyboardAwareScrollView } from '@/lib/keyboard';

/** The frame of each step of signing in. */
export function AuthPage({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle: string;
  children: ReactNode;
}) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={96}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        justifyContent: 'center',
        padding: 20,
        paddingBottom: bottom + 48,
      }}
    >
      <View role="main" className="w-full max-w-[400px] gap-4 self-center">
        <View className="mb-4 flex-row items-center gap-3">
          <Logo size={48} />
          <AppName className="text-[22px]" />
        </View>
        <View className="mb-2 gap-1.5">
          <Text variant="display" level={1}>
            {title}
          </Text>
          <Text className="text-quiet">{subtitle}</Text>
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
