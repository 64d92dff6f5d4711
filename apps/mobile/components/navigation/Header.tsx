import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { View } from 'react-native';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useWide } from '@/components/kit/useWide';
import { APP_NAME } from '@/theme';
import { AppName } from './Logo';

/** The flat bar over every screen. On a wide screen the rail carries the name, and only the way back is left. */
export function Header({ back, navigation }: NativeStackHeaderProps) {
  const wide = useWide();
  if (wide && !back) return null;
  return (
    <View className="h-[52px] flex-row items-center border-b border-line bg-ground px-2">
      {back ? (
        <Touchable
          aria-label="Back"
          onPress={() => navigation.goBack()}
          className="min-h-11 flex-row items-center gap-2 rounded-full px-[11px]"
        >
          <Icon name="chevron-back" size={22} />
          {wide && (
            <Text variant="strong" tone="neutral">
              {back.title}
            </Text>
          )}
        </Touchable>
      ) : (
        <View className="w-11" />
      )}
      {!wide && <AppName className="mr-11 flex-1 text-center" />}
    </View>
  );
}

/** Before an organization is open there is no rail, so the name shows at any width. */
export const BrandHeader = () => (
  <View className="h-[52px] items-center justify-center border-b border-line bg-ground">
    <AppName />
  </View>
);

export const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
};
