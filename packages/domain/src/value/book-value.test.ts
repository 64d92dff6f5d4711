import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import cases from '../../fixtures/book-value-cases.json';
import { termsOf } from '../assets/asset';
import { addDays, pack } from '../day';
import { toDecimal } from '../money';
import { anyTerms, anyTermsAndDay, SEEDED } from '../testing/arbitraries';
import { referenceValue } from '../testing/reference-value';
import { bookValueOn, fullyDepreciatedOn, valuationOf } from './book-value';
import { eachMovement, firstRestatedDay } from './movements';
import { revisionFault } from './revision-faults';

describe('worked cases', () => {
  it.each(cases)('$case', ({ currency, bookValueOn: expected, revisions = [], ...fields }: any) => {
    const terms = termsOf(
      {
        inServiceDate: null,
        disposalDate: null,
        ...fields,
        revisions: revisions.map((revision: any) => ({ bookValue: null, ...revision })),
      },
      currency,
    );
    const values = Object.keys(expected).map((day) => [day, toDecimal(bookValueOn(terms, day), currency)]);
    expect(Object.fromEntries(values)).toEqual(expected);
  });
});

describe('for any asset with any revisions', () => {
  it('the value equals the rule worked in exact fractions', () => {
    fc.assert(
      fc.property(anyTermsAndDay, ([terms, day]) => {
        expect(revisionFault(terms)).toBeNull();
        expect(bookValueOn(terms, day)).toBe(referenceValue(terms, day));
      }),
      { ...SEEDED, numRuns: 2_000 },
    );
  });

  it('the value stays between the salvage in force and the cost', () => {
    fc.assert(
      fc.property(anyTermsAndDay, ([terms, day]) => {
        const inForce = terms.revisions.findLast(({ effectiveDate }) => effectiveDate <= day) ?? terms;
        expect(bookValueOn(terms, day)).toBeGreaterThanOrEqual(inForce.salvageValue);
        expect(bookValueOn(terms, day)).toBeLessThanOrEqual(terms.cost);
      }),
      SEEDED,
    );
  });

  it('a revision changes nothing before its date', () => {
    fc.assert(
      fc.property(anyTermsAndDay, ([terms, day]) => {
        const revisions = terms.revisions.filter(({ effectiveDate }) => effectiveDate <= day);
        const unrevised = { ...terms, revisions };
        expect(bookValueOn(terms, day)).toBe(bookValueOn(unrevised, day));
        expect((firstRestatedDay(unrevised, terms) ?? '9999') > day).toBe(true);
      }),
      SEEDED,
    );
  });

  it('the movements come in date order and sum to the value while it is held, then to nothing', () => {
    fc.assert(
      fc.property(anyTermsAndDay, ([terms, day]) => {
        const sums = {
          assetCount: 0,
          additions: 0,
          charge: 0,
          adjustments: 0,
          disposedCost: 0,
          disposedDepreciation: 0,
        };
        const days: number[] = [];
        eachMovement(valuationOf(terms), (on, kind, amount) => {
          days.push(on);
          if (on <= pack(day)) sums[kind] += amount;
        });
        const held = terms.disposalDate === null || day < terms.disposalDate;
        const cost = sums.additions - sums.disposedCost;
        const depreciation = sums.charge + sums.adjustments - sums.disposedDepreciation;
        expect([sums.assetCount, cost, cost - depreciation]).toEqual(
          held ? [1, terms.cost, referenceValue(terms, day)] : [0, 0, 0],
        );
        expect(days).toEqual(days.toSorted((a, b) => a - b));
      }),
      SEEDED,
    );
  });

  it('the value rests at the last salvage value from the day it is fully depreciated', () => {
    fc.assert(
      fc.property(anyTerms, fc.nat(2_000), (drawn, days) => {
        const terms = { ...drawn, disposalDate: null };
        const day = addDays(fullyDepreciatedOn(valuationOf(terms)), days);
        expect(bookValueOn(terms, day)).toBe((terms.revisions.at(-1) ?? terms).salvageValue);
      }),
      SEEDED,
    );
  });
});
