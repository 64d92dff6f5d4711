import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedCopy {
  size: number;
  read: () => Promise<Uint8Array>;
  discard: () => void;
}

/** The picker copies the chosen file into the app's cache, where it must not stay unencrypted. */
export function pickedCopy({ uri }: DocumentPickerAsset): PickedCopy {
  const file = new File(uri);
  return { size: file.size, read: () => file.bytes(), discard: () => file.delete() };
}
