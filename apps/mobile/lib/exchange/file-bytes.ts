import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Reads the picker's copy of a file, then removes it, since the cache is not encrypted. */
export async function takeBytes({ uri }: DocumentPickerAsset): Promise<Uint8Array> {
  const copy = new File(uri);
  try {
    return await copy.bytes();
  } finally {
    copy.delete();
  }
}
