import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedCopy } from './picked-copy';

export function pickedCopy({ uri, file }: DocumentPickerAsset): PickedCopy {
  const blob = file ?? new Blob();
  return {
    size: blob.size,
    read: async () => new Uint8Array(await blob.arrayBuffer()),
    discard: () => URL.revokeObjectURL(uri),
  };
}
