import { getThumbnail } from '@fam/domain/api/attachments';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useRead } from '@/hooks/useRead';

/** The small copy of a photo, laid over its parent. The parent shows through until then, or if there is none. */
export function Thumbnail({ id }: { id: string }) {
  const uri = useRead(getThumbnail, { params: { id } }).data?.dataUri;
  if (!uri) return null;
  // No disk cache: it would keep pictures unencrypted, and after sign-out.
  return (
    <Image source={{ uri }} accessibilityLabel="" cachePolicy="memory" style={StyleSheet.absoluteFill} />
  );
}
