import fc from 'fast-check';
import moment from 'moment';
import { describe, expect, it } from 'vitest';
import {
  addDays,
  addMonths,
  dayIn,
  daysBetween,
  fiscalYearStart,
  isDay,
  monthEnd,
  monthsAfter,
  monthsElapsed,
  pack,
  unpack,
} from './day';
import { anyDay, SEEDED } from './testing/arbitraries';
import { referenceMonths } from './testing/reference-value';

const ISO = 'YYYY-MM-DD';
const RUNS = { ...SEEDED, numRuns: 2_000 };

describe('packed days', () => {
  it('unpack to the same day and keep their order', () => {
    fc.assert(
      fc.property(anyDay(), anyDay(), (a, b) => {
        expect(unpack(pack(a))).toBe(a);
        expect(pack(a) < pack(b)).toBe(a < b);
      }),
      RUNS,
    );
  });

  it('add months and find month ends as moment does', () => {
    fc.assert(
      fc.property(anyDay(), fc.integer({ min: -600, max: 600 }), (day, months) => {
        expect(addMonths(day, months)).toBe(moment.utc(day).add(months, 'months').format(ISO));
        expect(monthEnd(day)).toBe(moment.utc(day).endOf('month').format(ISO));
      }),
      RUNS,
    );
  });

  it('count whole months as moment does, but never below zero', () => {
    fc.assert(
      fc.property(anyDay(2096, 2104), anyDay(2096, 2104), (start, day) => {
        expect(monthsElapsed(pack(start), pack(day))).toBe(referenceMonths(start, day));
      }),
      RUNS,
    );
  });

  it('complete a month on its anniversary and not the day before', () => {
    fc.assert(
      fc.property(anyDay(), fc.integer({ min: 1, max: 600 }), (day, months) => {
        const anniversary = monthsAfter(pack(day), months);
        expect(monthsElapsed(pack(day), anniversary)).toBe(months);
        expect(monthsElapsed(pack(day), pack(addDays(unpack(anniversary), -1)))).toBe(months - 1);
      }),
      RUNS,
    );
  });
});

it('knows a real day as moment does', () => {
  const twoDigits = (max: number) => fc.nat(max).map((value) => String(value).padStart(2, '0'));
  fc.assert(
    fc.property(fc.constantFrom(1900, 2000, 2023, 2024), twoDigits(13), twoDigits(32), (...parts) => {
      expect(isDay(parts.join('-'))).toBe(moment.utc(parts.join('-'), ISO, true).isValid());
    }),
    RUNS,
  );
  expect(['2024-1-5', '24-01-05', '2024-01-05T00:00', ''].some(isDay)).toBe(false);
});

it('starts a fiscal year on the first of its month, within the last year', () => {
  fc.assert(
    fc.property(anyDay(), fc.integer({ min: 1, max: 12 }), (day, month) => {
      const start = fiscalYearStart(day, month);
      expect(start.slice(5)).toBe(`${String(month).padStart(2, '0')}-01`);
      expect(daysBetween(start, day)).toBeGreaterThanOrEqual(0);
      expect(addMonths(start, 12) > day).toBe(true);
    }),
    SEEDED,
  );
});

it("turns the day at each zone's own midnight", () => {
  expect(dayIn('America/New_York', new Date('2026-11-02T04:59:59Z'))).toBe('2026-11-01');
  expect(dayIn('America/New_York', new Date('2026-11-02T05:00:00Z'))).toBe('2026-11-02');
  expect(dayIn('Pacific/Kiritimati', new Date('2026-12-31T10:00:00Z'))).toBe('2027-01-01');
});
