import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './document';

// The viewer and the share sheet need a readable file, while the register is otherwise encrypted on the
// phone. Each such file lives in the app's cache, and only for as long as it is in use.

/** Android's share sheet returns before the chosen app has read the file. */
const HANDOVER_MS = 60_000;

let made = 0;

const remove = (folder: Directory) => {
  if (folder.exists) folder.delete();
};

export interface ScratchFile {
  file: File;
  share: (mimeType: string) => Promise<void>;
  discard: () => void;
}

/** Makes a scratch file and fills it. If that fails, nothing of it is left. */
export async function scratchFile(name: string, fill: (file: File) => unknown): Promise<ScratchFile> {
  const folder = new Directory(Paths.cache, 'documents', String(made++));
  remove(folder);
  folder.create({ intermediates: true });
  const file = new File(folder, safeFileName(name));
  try {
    await fill(file);
  } catch (error) {
    remove(folder);
    throw error;
  }
  let shared = false;
  return {
    file,
    share: (mimeType) => {
      shared = true;
      return shareAsync(file.uri, { mimeType, dialogTitle: file.name });
    },
    discard: () => (shared ? void setTimeout(() => remove(folder), HANDOVER_MS) : remove(folder)),
  };
}

/** For launch and sign-out: removes what an interrupted run left, expo-print's own output included. */
export function discardScratchFiles(): void {
  remove(new Directory(Paths.cache, 'documents'));
  remove(new Directory(Paths.cache, 'Print'));
}
