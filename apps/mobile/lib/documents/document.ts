import type { Printable } from '@fam/domain/documents/html';

export interface StoredBytes {
  mediaType: string;
  bytes: Uint8Array;
}

export interface DocumentRequest {
  title: string;
  /** With its extension. */
  fileName: string;
  /** Its place is on paper, so a browser offers to print it rather than to save it. */
  forPaper?: boolean;
  load: () => Promise<Printable | StoredBytes>;
}

export interface OpenFile {
  mediaType: string;
  uri: string;
  /** The share sheet on a phone; a download in a browser. */
  share: () => Promise<void>;
  /** Removes the readable copy. */
  discard: () => void;
}

/** A browser makes no PDF file by itself, so there a page stays HTML until the user saves it. */
export type OpenDocument = OpenFile | { page: Printable };

export const PDF = 'application/pdf';

/** Tags and names reach file names, where a slash would name a folder and length is limited in bytes. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,5})?$/s.exec(name) ?? [];
  const plain = stem.replace(/[^\p{L}\p{M}\p{N} ()_,+-]+/gu, '-').replace(/^[ -]+|[ -]+$/g, '');
  return ([...plain].slice(0, 60).join('') || 'document') + extension;
}
