import { addDays, daysBetween } from '@fam/domain/day';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dateTicks, valueAxis } from './axes';

describe('the value axis', () => {
  it.each([
    [0, '$4'],
    [0.37, '$0.4'],
    [950, '$1,000'],
    [12_600, '$15K'],
    [2_597_437.28, '$3M'],
    [8.6e9, '$10B'],
    [9e15, '$10Q'],
  ])('up to %d ends at %s', (value, label) => {
    expect(valueAxis([value], '$', true).longestLabel).toBe(label);
  });

  it('holds every value, with short labels, at any size', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9_999 }), fc.integer({ min: -2, max: 12 }), (digits, power) => {
        const value = digits * 10 ** power;
        const { min, max, longestLabel } = valueAxis([value], '', true);
        expect(min).toBe(0);
        expect(max * (1 + 1e-12)).toBeGreaterThanOrEqual(value);
        expect(max).toBeLessThan(value * 2);
        expect(longestLabel.length).toBeLessThanOrEqual(6);
      }),
      { seed: 5 },
    );
  });

  it('spells out a narrow range far from zero', () => {
    const { min, max, format } = valueAxis([120_010, 120_048], '', false);
    expect([min, max].map(format)).toEqual(['120,010', '120,050']);
  });
});

describe('the date axis', () => {
  const labels = (first: string, last: string) => dateTicks(first, last, 4.5).map(({ label }) => label);

  it('names days, months or years as the span grows', () => {
    expect(labels('2025-03-01', '2025-03-20')).toEqual(['1 Mar', '8 Mar', '15 Mar']);
    expect(labels('2025-01-31', '2025-12-31')).toEqual(['Mar ’25', 'Jun ’25', 'Sep ’25', 'Dec ’25']);
    expect(labels('2007-02-28', '2026-12-31')).toEqual(['2010', '2015', '2020', '2025']);
  });

  it('always has a label, and never more than there is room for', () => {
    fc.assert(
      fc.property(
        fc.nat(3_000),
        fc.oneof(fc.nat(400), fc.nat(40_000)),
        fc.integer({ min: 4, max: 9 }),
        (offset, span, room) => {
          const first = addDays('2000-01-01', offset);
          const days = dateTicks(first, addDays(first, span), room).map(({ date }) =>
            daysBetween(first, date),
          );
          expect(days.length).toBeGreaterThan(0);
          expect(days.length).toBeLessThanOrEqual(room + 1);
          expect(days.every((day) => day >= 0 && day <= span)).toBe(true);
        },
      ),
      { seed: 5, numRuns: 300 },
    );
  });
});
