import { LIMITS } from '../limits';
import { identityKey } from '../text';

/** A tag split at its last number, which is the one that counts up. */
function partsOf(tag: string) {
  const [, stem = '', digits, ending = ''] = /^(.*?)(\d+)(\D*)$/.exec(tag.trim()) ?? [];
  return digits === undefined ? null : { stem, digits, ending, series: identityKey(`${stem}#${ending}`) };
}

/** What the tags of one series start with: `PC-` for `PC-0099`. */
export const tagStem = (tag: string) => partsOf(tag)?.stem ?? tag;

/** The tag after this one, and after any `taken` of its series: `PC-0099` gives `PC-0100`. Null without a number. */
export function nextTag(tag: string, taken: readonly string[] = []): string | null {
  const parts = partsOf(tag);
  if (!parts) return null;
  let highest = BigInt(parts.digits);
  for (const other of taken.map(partsOf))
    if (other?.series === parts.series && BigInt(other.digits) > highest) highest = BigInt(other.digits);
  const next = parts.stem + String(highest + 1n).padStart(parts.digits.length, '0') + parts.ending;
  return next.length <= LIMITS.tagLength ? next : null;
}
