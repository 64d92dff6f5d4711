import { Camera } from 'expo-camera';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { prepareDecoder } from '@/lib/scanning/decoder';

/** `blocked`: the system will not ask again, so only its settings can allow the camera. */
export type CameraState = 'starting' | 'ready' | 'refused' | 'blocked' | 'failed';

async function start(): Promise<CameraState> {
  try {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return canAskAgain || Platform.OS === 'web' ? 'refused' : 'blocked';
    await prepareDecoder();
    return 'ready';
  } catch {
    return 'failed';
  }
}

/** Asks for the camera and readies the decoder. `retry` does whatever can get out of the present state. */
export function useCamera() {
  const [state, setState] = useState<CameraState>('starting');
  const begin = useCallback(() => void start().then(setState), []);
  useEffect(begin, [begin]);
  useEffect(() => {
    if (state !== 'blocked') return;
    const returns = AppState.addEventListener('change', (status) => status === 'active' && begin());
    return () => returns.remove();
  }, [state, begin]);

  return {
    state,
    retry: state === 'blocked' ? () => void Linking.openSettings() : begin,
    fail: () => setState('failed'),
  };
}
