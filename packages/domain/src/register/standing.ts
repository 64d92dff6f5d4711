import type { Condition } from '../assets/asset';
import type { Minor } from '../money';

// The groups that a held asset falls into on a day, for the Reports tab and the lists it opens.

export const AGE_BANDS = ['under_1', '1_to_3', '3_to_5', '5_to_10', 'over_10'] as const;
type AgeBand = (typeof AGE_BANDS)[number];

export const AGE_LABELS: Record<AgeBand, string> = {
  under_1: 'Under 1 year',
  '1_to_3': '1 to 3 years',
  '3_to_5': '3 to 5 years',
  '5_to_10': '5 to 10 years',
  over_10: '10 years or more',
};

/** The position in `AGE_BANDS` of an age in whole months since the purchase. */
export const ageBandAt = (months: number) =>
  months < 12 ? 0 : months < 36 ? 1 : months < 60 ? 2 : months < 120 ? 3 : 4;

export const ATTENTION_KINDS = ['fully_depreciated', 'ending_soon', 'poor_with_value'] as const;
export type AttentionKind = (typeof ATTENTION_KINDS)[number];

export const ATTENTION_LABELS: Record<AttentionKind, string> = {
  fully_depreciated: 'Fully depreciated but still held',
  ending_soon: 'Reaching end of life within 12 months',
  poor_with_value: 'Poor or broken with value left',
};

/** An asset on one day, under the terms then in force. */
export interface Standing {
  cost: Minor;
  salvage: Minor;
  bookValue: Minor;
  monthsLeft: number;
  condition: Condition;
}

/** A write-down to salvage ends depreciation early; land, whose salvage is its cost, never began it. */
const fullyDepreciated = ({ monthsLeft, bookValue, salvage, cost }: Standing) =>
  monthsLeft <= 0 || (bookValue === salvage && bookValue < cost);

export const NEEDS_ATTENTION: Record<AttentionKind, (standing: Standing) => boolean> = {
  fully_depreciated: fullyDepreciated,
  ending_soon: (standing) => standing.monthsLeft <= 12 && !fullyDepreciated(standing),
  poor_with_value: ({ condition, bookValue }) =>
    bookValue > 0 && (condition === 'poor' || condition === 'broken'),
};
