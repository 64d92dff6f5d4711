import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../day';
import { fiscalPeriod, monthsOf, PERIOD_UNITS, twelveMonthsEnding } from './periods';

const anyDay = fc.integer({ min: 0, max: 20_000 }).map((days) => addDays('1990-01-01', days));

describe('periods', () => {
  it('follow the fiscal start month', () => {
    expect(fiscalPeriod('quarter', '2026-02-10', 4)).toEqual({
      from: '2026-01-01',
      to: '2026-03-31',
      label: 'Q4 FY 2025/26',
    });
    expect(fiscalPeriod('quarter', '2024-01-31', 12)).toEqual({
      from: '2023-12-01',
      to: '2024-02-29',
      label: 'Q1 FY 2023/24',
    });
    expect(fiscalPeriod('year', '2026-02-10', 1, -1)).toEqual({
      from: '2025-01-01',
      to: '2025-12-31',
      label: 'FY 2025',
    });
  });

  it('hold their day and start the day after the one before', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PERIOD_UNITS),
        anyDay,
        fc.integer({ min: 1, max: 12 }),
        (unit, day, start) => {
          const { from, to } = fiscalPeriod(unit, day, start);
          expect(from <= day && day <= to).toBe(true);
          expect(addDays(fiscalPeriod(unit, day, start, -1).to, 1)).toBe(from);
        },
      ),
      { seed: 7 },
    );
  });

  it('are cut at month ends', () => {
    expect(monthsOf({ from: '2024-01-20', to: '2024-03-05' })).toEqual([
      { from: '2024-01-20', to: '2024-01-31' },
      { from: '2024-02-01', to: '2024-02-29' },
      { from: '2024-03-01', to: '2024-03-05' },
    ]);
  });

  it.each([
    ['2025-06-15', '2024-06-16'],
    ['2025-02-28', '2024-03-01'],
    ['2024-02-29', '2023-03-01'],
  ])('count the 12 months ending %s from %s', (to, from) => {
    expect(twelveMonthsEnding(to)).toEqual({ from, to });
  });
});
