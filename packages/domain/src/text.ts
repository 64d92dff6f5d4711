const isAscii = (text: string) => !/[^ -~]/.test(text);

/** What makes two tags, or two names in one list, the same: letter case and Unicode form do not count. */
export const identityKey = (text: string) =>
  isAscii(text)
    ? text.trim().toLowerCase()
    : text.trim().normalize('NFKC').toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

const UNACCENTED: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe', ς: 'σ' };

/** Text as search and sorting see it: no case, no accents. */
export function fold(text: string): string {
  if (isAscii(text)) return identityKey(text);
  return identityKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[øłđæœς]/g, (letter) => UNACCENTED[letter] ?? letter);
}

/** `1 asset`, `3,998 assets`. */
export const counted = (count: number, singular: string, plural = `${singular}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
