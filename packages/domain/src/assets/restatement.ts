import type { Books } from '../books';
import { formatDay } from '../day';
import { formatMoney } from '../money';
import { bookValueOn } from '../value/book-value';
import { firstRestatedDay } from '../value/movements';
import { type Asset, termsOf } from './asset';
import type { AssetFields } from './inputs';

/** What a correction does to figures already reported, in words; null when it leaves them alone. */
export function restatementOf(asset: Asset, changes: Partial<AssetFields>, { today, currency }: Books) {
  const before = termsOf(asset, currency);
  const after = termsOf({ ...asset, ...changes }, currency);
  const from = firstRestatedDay(before, after);
  if (from === null || from > today) return null;

  const [old, corrected] = [before, after].map((terms) => formatMoney(bookValueOn(terms, today), currency));
  const stated = asset.revisions.findLast(({ bookValue }) => bookValue !== null);
  return [
    `Reported figures change from ${formatDay(from)} on.`,
    old === corrected ? `Today's value stays ${old}.` : `Today's value goes from ${old} to ${corrected}.`,
    stated?.bookValue &&
      `The value stated for ${formatDay(stated.effectiveDate)}, ${formatMoney(stated.bookValue, currency)}, still stands.`,
    'To change only the future, use Revise value instead.',
  ]
    .filter(Boolean)
    .join(' ');
}
