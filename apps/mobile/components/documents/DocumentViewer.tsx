import { Image } from 'expo-image';
import { useRef } from 'react';
import { ActivityIndicator, Platform, ScrollView, View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { ErrorState } from '@/components/kit/ErrorState';
import { IconButton } from '@/components/kit/IconButton';
import { Text } from '@/components/kit/Text';
import { toastError } from '@/components/kit/toast';
import { useTheme } from '@/context/theme';
import { usePreparedDocument } from '@/hooks/useDocuments';
import { type DocumentRequest, PDF } from '@/lib/documents/document';
import { PageView } from './PageView';
import { PdfView } from './PdfView';

const PRINT = { icon: 'print-outline', label: 'Print' } as const;
const SAVE = { icon: 'download-outline', label: 'Save as PDF' } as const;
const SHARE =
  Platform.OS === 'web'
    ? ({ icon: 'download-outline', label: 'Download' } as const)
    : ({ icon: 'share-outline', label: 'Share' } as const);

/** A report, a label sheet or an attachment over the whole screen, with close and share. */
export function DocumentViewer({ request, onClose }: { request: DocumentRequest; onClose: () => void }) {
  const { title } = request;
  const { colors } = useTheme();
  const { document, error, fail, retry } = usePreparedDocument(request);
  const page = useRef<{ print: () => void }>(null);

  return (
    <View className="flex-1 bg-raised">
      <View className="min-h-[56px] flex-row items-center gap-2 border-b border-line bg-ground px-2">
        <IconButton bare icon="close" label="Close" onPress={onClose} />
        <Text variant="heading" level={1} numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {document &&
          ('page' in document ? (
            <Button small {...(request.forPaper ? PRINT : SAVE)} onPress={() => page.current?.print()} />
          ) : (
            <IconButton bare {...SHARE} onPress={() => void document.share().catch(toastError)} />
          ))}
      </View>
      {error ? (
        <View className="flex-1 bg-ground px-5">
          <ErrorState title="This document could not be opened" error={error} onRetry={retry} />
        </View>
      ) : !document ? (
        <View className="flex-1 items-center justify-center gap-3">
          <ActivityIndicator aria-label="Loading" size="large" color={colors.brand} />
          <Text>Preparing the document…</Text>
        </View>
      ) : 'page' in document ? (
        <PageView ref={page} page={document.page} title={title} fileName={request.fileName} />
      ) : document.mediaType === PDF ? (
        <PdfView uri={document.uri} title={title} onError={fail} />
      ) : (
        <ScrollView maximumZoomScale={5} contentContainerClassName="flex-1">
          <Image
            source={{ uri: document.uri }}
            accessibilityLabel={title}
            contentFit="contain"
            cachePolicy="none"
            onError={() => fail(new Error('The picture is damaged.'))}
            style={{ flex: 1 }}
          />
        </ScrollView>
      )}
    </View>
  );
}
