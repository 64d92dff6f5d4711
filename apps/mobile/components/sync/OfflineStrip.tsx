import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useOnline } from '@/hooks/useSync';

export function OfflineStrip() {
  if (useOnline()) return null;
  return (
    <View role="status" className="items-center bg-warning-tint py-1">
      <Text variant="caption" tone="warning">
        Offline
      </Text>
    </View>
  );
}
