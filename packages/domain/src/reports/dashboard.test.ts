import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../day';
import {
  asOfPresets,
  countChange,
  moneyChange,
  monthToClose,
  periodEnding,
  rateChange,
  soFar,
  trendMonths,
  unitOf,
} from './dashboard';
import { fiscalPeriod, PERIOD_UNITS } from './periods';

describe('dates on the Reports tab', () => {
  it('offers the last month end and the last fiscal year end', () => {
    expect(asOfPresets('2024-03-31', 4).map(({ day }) => day)).toEqual([
      '2024-03-31',
      '2024-02-29',
      '2023-03-31',
    ]);
    expect(asOfPresets('2024-04-01', 4).map(({ day }) => day)).toEqual([
      '2024-04-01',
      '2024-03-31',
      '2024-03-31',
    ]);
  });

  it.each([
    ['2025-06-15', '2025-05-31'],
    ['2025-03-31', '2025-03-31'],
    ['2025-03-30', '2025-02-28'],
    ['2026-12-31', '2025-05-31'],
  ])('as of %s the month to close ends on %s', (asOf, to) => {
    expect(monthToClose(asOf, '2025-06-15')).toEqual({ from: `${to.slice(0, 8)}01`, to });
  });

  it('does not offer a month on its own last day', () => {
    expect(monthToClose('2025-06-30', '2025-06-30').to).toBe('2025-05-31');
  });

  it('starts the fiscal-year trend at the opening balance', () => {
    expect(trendMonths('fiscal', '2025-04-10', 4)).toBe(2);
    expect(trendMonths('fiscal', '2026-03-31', 4)).toBe(13);
  });

  it('opens a period report on the month or year that the as-of date ends', () => {
    expect(periodEnding('2025-08-31', 4).from).toBe('2025-08-01');
    expect(periodEnding('2026-03-31', 4).from).toBe('2025-04-01');
    expect(periodEnding('2025-08-15', 4).from).toBe('2025-04-01');
  });

  it('recognizes every period that it offers, and no other range', () => {
    const day = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2023-01-01', days));
    fc.assert(
      fc.property(
        fc.constantFrom(...PERIOD_UNITS),
        day,
        day,
        fc.integer({ min: 1, max: 12 }),
        (unit, inside, today, month) => {
          const period = soFar(fiscalPeriod(unit, inside, month), today);
          expect(soFar(fiscalPeriod(unitOf(period, today, month)!, period.to, month), today)).toEqual(period);
          expect(unitOf({ ...period, from: addDays(period.from, 1) }, today, month)).toBeNull();
        },
      ),
      { seed: 5 },
    );
  });
});

describe('change against a year earlier', () => {
  it.each([
    ['110.00', '100.00', '+10.0%'],
    ['0.00', '100.00', '−100.0%'],
    ['100.00', '100.00', 'No change'],
    ['1000000.01', '1000000.00', '+<0.1%'],
    ['9999999999999999.99', '9999999999999999.98', '+<0.1%'],
    ['2500.00', '100.00', '+2,400.0%'],
    ['5.00', '0.00', null],
  ])('%s from %s is %s', (now, before, change) => {
    expect(moneyChange(now, before, 'USD')).toBe(change);
  });

  it('gives counts as differences and rates in points', () => {
    expect([countChange(5000, 1), countChange(1, 3)]).toEqual(['+4,999', '−2']);
    expect([rateChange(2 / 3, 0.9), rateChange(0.91, 0.9), rateChange(0.9, null)]).toEqual([
      '−23 pts',
      '+1 pt',
      null,
    ]);
  });
});
