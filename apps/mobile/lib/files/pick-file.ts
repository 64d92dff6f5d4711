import { sizeProblems } from '@fam/domain/attachments/attachment';
import { refuseAny } from '@fam/domain/refusal';
import { getDocumentAsync } from 'expo-document-picker';
import { pickedCopy } from './picked-copy';

/** The file that the user chooses, or null if they cancel. One over `maxBytes` is refused unread. */
export async function pickFile(type: string | string[], maxBytes: number) {
  const [picked] = (await getDocumentAsync({ type, base64: false })).assets ?? [];
  if (!picked) return null;
  const copy = pickedCopy(picked);
  try {
    refuseAny(sizeProblems('file', picked.name, copy.size, maxBytes));
    return { name: picked.name, bytes: await copy.read() };
  } finally {
    copy.discard();
  }
}
