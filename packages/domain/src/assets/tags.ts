import { LIMITS } from '../limits';

/** The tag after this one in its series: `PC-0099` gives `PC-0100`. Null when it has no number to count on. */
export function nextTag(tag: string): string | null {
  const [, before, digits, after] = /^(.*?)(\d+)(\D*)$/.exec(tag.trim()) ?? [];
  if (digits === undefined) return null;
  const next = `${before}${String(BigInt(digits) + 1n).padStart(digits.length, '0')}${after}`;
  return next.length <= LIMITS.tagLength ? next : null;
}
