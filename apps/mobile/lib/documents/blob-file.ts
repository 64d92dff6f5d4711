import { type OpenFile, safeFileName, type StoredBytes } from './document';

/** Safari reads a download's address some time after the click. */
const HANDOVER_MS = 60_000;

/** Bytes in a browser's memory, with an address to show or download them by. */
export function blobFile(fileName: string, { mediaType, bytes }: StoredBytes): OpenFile {
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mediaType }));
  const link = Object.assign(document.createElement('a'), { href: uri, download: safeFileName(fileName) });
  return {
    mediaType,
    uri,
    share: async () => link.click(),
    discard: () => void setTimeout(() => URL.revokeObjectURL(uri), HANDOVER_MS),
  };
}
