import { type Day, dayIn } from '@fam/domain/day';

const MINUTE = 60_000;
const FARTHEST_ZONE_MINUTES = 16 * 60;

/**
 * The instant at which a day begins in a time zone. It is searched for, not computed from an offset,
 * because where the clocks change at midnight a day begins at one o'clock.
 */
export function dayStart(day: Day, timeZone: string): string {
  const at = (minutes: number) => new Date(Date.parse(day) + minutes * MINUTE);
  let [before, within] = [-FARTHEST_ZONE_MINUTES, FARTHEST_ZONE_MINUTES];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayIn(timeZone, at(middle)) < day) before = middle;
    else within = middle;
  }
  return at(within).toISOString();
}
