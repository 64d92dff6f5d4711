import { sizeProblems } from '@fam/domain/attachments/attachment';
import { refuseAny } from '@fam/domain/refusal';
import { getDocumentAsync } from 'expo-document-picker';
import { discardCopy, readCopy } from './cached-copy';

/** The file that the user chooses, or null if they cancel. One over `maxBytes` is refused unread. */
export async function pickFile(type: string | string[], maxBytes: number) {
  const [picked] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!picked) return null;
  try {
    refuseAny(sizeProblems('file', picked.name, picked.size ?? 0, maxBytes));
    return { name: picked.name, bytes: await readCopy(picked.uri) };
  } finally {
    discardCopy(picked.uri);
  }
}
