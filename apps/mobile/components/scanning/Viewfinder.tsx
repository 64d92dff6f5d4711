import { type BarcodeScanningResult, type BarcodeSettings, CameraView } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import { Notice } from '@/components/kit/Notice';
import { Text } from '@/components/kit/Text';
import { useCamera } from './useCamera';

const SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'datamatrix',
    'code128',
    'code39',
    'code93',
    'codabar',
    'itf14',
    'ean13',
    'ean8',
    'upc_a',
  ],
};

/** A code is reported on every frame while in view. It counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 2_000;

const TROUBLES = {
  refused: 'The camera is not allowed, or there is none. Allow it and try again, or type the tag.',
  blocked: "The camera is not allowed. Allow it in this device's settings, or type the tag.",
  failed: 'The camera could not be started. Another app may be using it. Try again, or type the tag.',
};

/** The camera's picture, which reports each code once as it comes into view. */
export function Viewfinder({ onRead }: { onRead: (text: string) => void }) {
  const { state, retry, fail } = useCamera();
  const [torch, setTorch] = useState(false);
  const lastSeen = useRef(new Map<string, number>());
  // In a browser the camera keeps the first handler that it is given.
  const latest = useRef(onRead);
  useEffect(() => void (latest.current = onRead));

  const onScanned = useCallback(({ data }: BarcodeScanningResult) => {
    const text = data.trim();
    const stillInView = Date.now() - (lastSeen.current.get(text) ?? 0) < OUT_OF_VIEW_MS;
    lastSeen.current.set(text, Date.now());
    if (text && !stillInView) latest.current(text);
  }, []);

  if (state !== 'starting' && state !== 'ready')
    return (
      <Notice
        tone="warning"
        icon="videocam-off"
        message={TROUBLES[state]}
        action={{ label: state === 'blocked' ? 'Open settings' : 'Try again', onPress: retry }}
      />
    );

  return (
    <View
      testID="viewfinder"
      className="h-72 items-center justify-center overflow-hidden rounded-3xl bg-black"
    >
      {state === 'ready' && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={SETTINGS}
          onBarcodeScanned={onScanned}
          onMountError={fail}
        />
      )}
      <View className="-mt-6 h-44 w-44 rounded-3xl border-[3px] border-white/90" />
      <View className="absolute bottom-3 rounded-full bg-black/70 px-3 py-1.5">
        <Text variant="caption" className="text-white">
          {state === 'ready' ? 'Point at a QR code or barcode' : 'Starting the camera…'}
        </Text>
      </View>
      {state === 'ready' && Platform.OS !== 'web' && (
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          label={torch ? 'Turn the light off' : 'Turn the light on'}
          className="absolute right-3 top-3"
          onPress={() => setTorch(!torch)}
        />
      )}
    </View>
  );
}
