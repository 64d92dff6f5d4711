import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { termsOf } from '../assets/asset';
import { addDays } from '../day';
import { anyTerms, anyTermsAndDay, SEEDED } from '../testing/arbitraries';
import { referenceValue } from '../testing/reference-value';
import { sampleAsset } from '../testing/sample-asset';
import { bookValueOn } from './book-value';
import { valueCurve } from './curve';
import { fiscalYearLabel, fiscalYearSchedule, monthlySchedule } from './schedule';
import { standingOn } from './standing';

const forklift = termsOf(sampleAsset(), 'USD');
const writeDown = { effectiveDate: '2025-06-30', usefulLifeMonths: 60, salvageValue: 0, bookValue: 430_000 };
const writtenDown = { ...forklift, revisions: [writeDown] };

describe('the schedule', () => {
  it('runs from the month of purchase to the end of life', () => {
    const months = monthlySchedule(forklift);
    expect(months).toHaveLength(61);
    expect(months.slice(0, 3).map(({ charge }) => charge)).toEqual([0, 16_667, 16_666]);
    expect(months.at(-1)).toMatchObject({ from: '2029-01-01', to: '2029-01-31', closing: 200_000 });
  });

  it('follows the fiscal year and keeps an adjustment apart from the charge', () => {
    const years = fiscalYearSchedule(writtenDown, 4);
    expect(years.slice(0, 3).map(fiscalYearLabel)).toEqual(['2023/24', '2024/25', '2025/26']);
    expect(years[2]).toEqual({
      from: '2025-04-01',
      to: '2026-03-31',
      opening: 966_667,
      charge: 50_000 + 90_000,
      adjustments: 486_667,
      closing: 340_000,
    });
    expect(fiscalYearLabel(fiscalYearSchedule(forklift, 1)[0]!)).toBe('2024');
  });

  it('ends with the disposal', () => {
    const months = monthlySchedule({ ...forklift, disposalDate: '2025-05-20' });
    expect(months.at(-1)).toMatchObject({ from: '2025-05-01', closing: 933_333 });
  });

  it('sums exactly to the fall in value, and each period closes on the book value', () => {
    fc.assert(
      fc.property(anyTerms, fc.integer({ min: 1, max: 12 }), fc.nat(), (terms, fiscalStartMonth, pick) => {
        for (const periods of [monthlySchedule(terms), fiscalYearSchedule(terms, fiscalStartMonth)]) {
          const fall = periods.reduce((sum, { charge, adjustments }) => sum + charge + adjustments, 0);
          expect(fall).toBe(terms.cost - referenceValue(terms, '2999-12-31'));

          const index = pick % periods.length;
          const { from, to, opening, charge, adjustments, closing } = periods[index]!;
          expect([closing, opening - charge - adjustments]).toEqual(Array(2).fill(referenceValue(terms, to)));
          expect(opening).toBe(periods[index - 1]?.closing ?? terms.cost);
          if (index > 0) expect(addDays(from, -1)).toBe(periods[index - 1]!.to);
        }
      }),
      SEEDED,
    );
  });
});

describe('the standing', () => {
  it('gives the figures of the day', () => {
    expect(standingOn(forklift, '2025-01-15')).toEqual({
      bookValue: 1_000_000,
      accumulatedDepreciation: 200_000,
      salvageValue: 200_000,
      usefulLifeMonths: 60,
      monthsUsed: 12,
      nextCharge: { date: '2025-02-15', amount: 16_667 },
      fullyDepreciatedOn: '2029-01-15',
    });
  });

  it('takes the terms of the revision in force', () => {
    expect(standingOn(writtenDown, '2025-06-29').salvageValue).toBe(200_000);
    expect(standingOn(writtenDown, '2025-06-30')).toMatchObject({
      salvageValue: 0,
      nextCharge: { amount: 10_000 },
    });
  });

  it('has nothing to charge after the life, after disposal or on land', () => {
    expect(standingOn(forklift, '2035-01-01')).toMatchObject({ monthsUsed: 60, nextCharge: null });
    expect(standingOn({ ...forklift, disposalDate: '2025-05-20' }, '2026-01-01')).toMatchObject({
      monthsUsed: 16,
      nextCharge: null,
    });
    expect(standingOn({ ...forklift, salvageValue: forklift.cost }, '2025-01-15')).toMatchObject({
      nextCharge: null,
      fullyDepreciatedOn: null,
    });
  });

  it('is fully depreciated on the day it is written down to salvage', () => {
    const writtenOff = { ...forklift, revisions: [{ ...writeDown, bookValue: 0 }] };
    expect(standingOn(writtenOff, '2026-01-01').fullyDepreciatedOn).toBe('2025-06-30');
  });
});

describe('the curve', () => {
  it('draws a write-down as a cliff', () => {
    expect(valueCurve(writtenDown, '2026-01-20')).toEqual(
      expect.arrayContaining([
        { date: '2025-06-29', value: 916_667 },
        { date: '2025-06-30', value: 430_000 },
      ]),
    );
  });

  it('starts at the purchase, holds today while held, and stays short enough to draw', () => {
    fc.assert(
      fc.property(anyTermsAndDay, ([terms, today]) => {
        const curve = valueCurve(terms, today);
        const dates = curve.map(({ date }) => date);
        expect(dates[0]).toBe(terms.purchaseDate);
        expect(dates).toEqual([...new Set(dates)].sort());
        expect(dates).toContain(terms.disposalDate ?? today);
        expect(dates.length).toBeLessThan(135);
        expect(curve.map(({ value }) => value)).toEqual(dates.map((date) => bookValueOn(terms, date)));
      }),
      SEEDED,
    );
  });
});
