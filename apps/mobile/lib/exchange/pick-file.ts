import { refuseOversized } from '@fam/domain/csv/decode';
import { getDocumentAsync } from 'expo-document-picker';
import { takeBytes } from './file-bytes';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Null when the user cancels. Any type is offered, as phones label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  refuseOversized(picked.size ?? 0);
  return { name: picked.name, bytes: await takeBytes(picked) };
}
