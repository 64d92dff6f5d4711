import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object, because the library reloads its module whenever the overrides differ.
const overrides = { locateFile: () => decoderUrl };

/** Loads the barcode decoder from the app's own server. Left alone, expo-camera would fetch it from a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // The library caches a failed load, which would make every later try fail too.
    purgeZXingModule();
    throw error;
  }
}
