import type { DocumentPickerAsset } from 'expo-document-picker';

export async function takeBytes({ uri, file }: DocumentPickerAsset): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  if (!file) throw new Error('The browser did not hand over the file. Choose it again.');
  return new Uint8Array(await file.arrayBuffer());
}
