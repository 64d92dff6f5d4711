import { TextDecoder } from '@exodus/bytes/encoding.js';
import { LIMITS } from '../limits';

/** What the preview offers. Any other WHATWG encoding name is accepted too. */
export const ENCODINGS = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Western European (Windows-1252)',
  'utf-16le': 'Unicode text (UTF-16)',
  'windows-1250': 'Central European (Windows-1250)',
  'windows-1251': 'Cyrillic (Windows-1251)',
  'windows-1253': 'Greek (Windows-1253)',
  'windows-1254': 'Turkish (Windows-1254)',
  'windows-1255': 'Hebrew (Windows-1255)',
  'windows-1256': 'Arabic (Windows-1256)',
  'windows-1257': 'Baltic (Windows-1257)',
  'windows-874': 'Thai (Windows-874)',
  macintosh: 'Western European (Mac Roman)',
  shift_jis: 'Japanese (Shift JIS)',
  gb18030: 'Simplified Chinese (GB 18030)',
  big5: 'Traditional Chinese (Big5)',
  'euc-kr': 'Korean (EUC-KR)',
} as const;

/** A file that cannot be read at all. With the fault `encoding`, another encoding may do. */
export class UnreadableFile extends Error {
  constructor(
    readonly fault: 'encoding' | 'content',
    message: string,
  ) {
    super(message);
  }
}

// A zip archive (.xlsx, .ods, .numbers), and the compound file of .xls.
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

export function decodeFile(bytes: Uint8Array, encoding = 'utf-8'): string {
  if (bytes.length > LIMITS.importBytes)
    throw new UnreadableFile(
      'content',
      `The file is larger than the limit of ${LIMITS.importBytes / 2 ** 20} MB. Split it into smaller files.`,
    );
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte)))
    throw new UnreadableFile(
      'content',
      'This is a workbook, not a CSV file. In your spreadsheet program choose Save As, then "CSV UTF-8", and import that file.',
    );
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (error) {
    throw new UnreadableFile(
      'encoding',
      error instanceof RangeError
        ? `"${encoding}" is not the name of a text encoding.`
        : `The file's text encoding is not ${encoding.toUpperCase()}. Choose the encoding it was saved in (Excel on Windows often uses Windows-1252), or save it again as "CSV UTF-8".`,
    );
  }
}
