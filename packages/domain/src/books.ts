import type { Day } from './day';
import { amountFault } from './money';
import { type Problem, problemIf } from './refusal';

/** What the rules need to know of an organization. The domain has no clock, so today is part of it. */
export interface Books {
  currency: string;
  today: Day;
  closedThrough: Day | null;
}

export function amountProblems(
  field: string,
  label: string,
  amount: string | null | undefined,
  { currency }: Pick<Books, 'currency'>,
): Problem[] {
  const fault = amount == null ? null : amountFault(amount, currency);
  return problemIf(fault, field, `${label} ${fault}.`);
}

/** Something that happened to an asset is dated between its purchase and today. */
export const pastDayProblems = (
  field: string,
  label: string,
  day: Day,
  { purchaseDate }: { purchaseDate: Day },
  { today }: Pick<Books, 'today'>,
): Problem[] => [
  ...problemIf(day > today, field, `${label} cannot be in the future.`),
  ...problemIf(day < purchaseDate, field, `${label} cannot be before the purchase date, ${purchaseDate}.`),
];

/** A change that takes effect on `day` is refused when the books are closed through that day. */
export function closedBooksProblems(field: string, day: Day | null, { closedThrough }: Books): Problem[] {
  if (day === null || closedThrough === null || day > closedThrough) return [];
  const message = `The books are closed through ${closedThrough}, and this would change the figures from ${day}.`;
  return [{ field, message, code: 'books_closed' }];
}
