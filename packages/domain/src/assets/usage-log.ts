import { daysBetween } from '../day';
import { fromThousandths, toThousandths, type UsageEntry } from './usage';

type Reading = Pick<UsageEntry, 'date' | 'reading'>;

const DAYS_PER_MONTH = 365.25 / 12;

export const gainBetween = (earlier: string, later: string) =>
  fromThousandths(toThousandths(later) - toThousandths(earlier));

/** Adds to each entry, latest first, its gain on the standing reading before it; null where there is none. */
export function withGains<E extends Pick<UsageEntry, 'reading' | 'voidReason'>>(latestFirst: readonly E[]) {
  let previous: string | null = null;
  return [...latestFirst]
    .reverse()
    .map((entry): E & { gain: string | null } => {
      if (entry.voidReason !== null) return { ...entry, gain: null };
      const gain = previous === null ? null : gainBetween(previous, entry.reading);
      previous = entry.reading;
      return { ...entry, gain };
    })
    .reverse();
}

/** Use per month between two readings, to one decimal; null when they share a day. */
export function averagePerMonth(first: Reading, last: Reading): string | null {
  const days = daysBetween(first.date, last.date);
  if (days <= 0) return null;
  const perMonth = (Number(gainBetween(first.reading, last.reading)) * DAYS_PER_MONTH) / days;
  return String(Math.round(perMonth * 10) / 10);
}
