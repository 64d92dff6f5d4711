import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  amountFault,
  decimalsOf,
  formatMoney,
  groupDigits,
  Sum,
  toDecimal,
  toMinor,
  toMinorSum,
} from './money';
import { anyAmount, SEEDED } from './testing/arbitraries';

const anyCurrency = fc.constantFrom('USD', 'JPY', 'KWD', 'CLF');
const anyTotal = fc.bigInt(-(10n ** 18n), 10n ** 18n);

describe('amounts', () => {
  it('take their decimals from ISO 4217', () => {
    expect(['JPY', 'USD', 'KWD'].map(decimalsOf)).toEqual([0, 2, 3]);
    expect(() => decimalsOf('ABC')).toThrow('not an ISO 4217');
  });

  it('survive the trip to a decimal string and back', () => {
    fc.assert(
      fc.property(anyAmount, anyTotal, anyCurrency, (amount, total, currency) => {
        expect(amountFault(toDecimal(amount, currency), currency)).toBeNull();
        expect(toMinor(toDecimal(amount, currency), currency)).toBe(amount);
        expect(toMinorSum(toDecimal(total, currency), currency)).toBe(total);
      }),
      SEEDED,
    );
  });

  it('read the same with leading or trailing zeros', () => {
    expect(['12000', '12000.0', '012000.000'].map((text) => toMinor(text, 'USD'))).toEqual(
      Array(3).fill(1_200_000),
    );
    expect(amountFault('100.00', 'JPY')).toBeNull();
  });

  it.each([
    ['1.005', 'USD', 'more decimals'],
    ['1.5', 'JPY', 'more decimals'],
    ['-1', 'USD', 'negative'],
    ['1e3', 'USD', 'not a number'],
    ['', 'USD', 'not a number'],
    ['10000000000000', 'USD', 'too large'],
  ])('refuse %j in %s rather than round or guess', (text, currency, cause) => {
    expect(amountFault(text, currency)).toContain(cause);
  });
});

describe('formatting', () => {
  it('puts the sign before the currency', () => {
    expect(formatMoney(1_000_000, 'USD')).toBe('$10,000.00');
    expect(formatMoney('-333.33', 'EUR')).toBe('-€333.33');
    expect(formatMoney(1_824_862n, 'KWD')).toBe('KWD\u00a01,824.862');
  });

  it('groups digits as Intl does, past 2^53 too', () => {
    fc.assert(
      fc.property(anyTotal, (total) => {
        expect(groupDigits(`${total}.1234`)).toBe(`${total.toLocaleString('en-US')}.1234`);
      }),
      SEEDED,
    );
  });
});

it('sums exactly past 2^53', () => {
  const signed = fc.tuple(anyAmount, fc.constantFrom(1, 1, 1, -1)).map(([amount, sign]) => amount * sign);
  fc.assert(
    fc.property(fc.array(signed, { maxLength: 200, size: 'max' }), (amounts) => {
      const sum = new Sum();
      for (const amount of amounts) sum.add(amount);
      expect(sum.total).toBe(amounts.reduce((total, amount) => total + BigInt(amount), 0n));
    }),
    SEEDED,
  );
});
