import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { APP_NAME } from '@/theme';

/** The flat bar over every screen. On a wide screen the rail carries the name, and only the way back is left. */
export function Header({ back, navigation }: NativeStackHeaderProps) {
  const wide = useWide();
  if (wide && !back) return null;
  return (
    <View className="h-[52px] flex-row items-center border-b border-line bg-ground px-2">
      <View className="w-11">
        {back && <IconButton bare icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />}
      </View>
      {wide ? (
        <Text variant="strong" tone="neutral" aria-hidden>
          {back?.title}
        </Text>
      ) : (
        <Text
          maxFontSizeMultiplier={1.3}
          className="mr-11 flex-1 text-center font-black text-[20px] leading-[26px] tracking-tight"
        >
          {APP_NAME}
        </Text>
      )}
    </View>
  );
}

export const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
};
