import { groupDigits, toDecimal } from '@fam/domain/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readTypedNumber } from './typed-number';

test.each([
  ['12000', 2, '12000'],
  ['12,000', 2, '12000'],
  [' $ 1,234,567.89 ', 2, '1234567.89'],
  ['1.234,5 €', 2, '1234.5'],
  ['1\u202f234,50', 2, '1234.50'],
  ["1'234.50", 2, '1234.50'],
  ['12,34,567', 2, '1234567'],
  ['12,5', 2, '12.5'],
  ['0,125', 3, '0.125'],
  ['.5', 2, '0.5'],
  ['12.', 2, '12'],
  ['-5', 2, '-5'],
  ['1.250', 3, '1.250'],
  ['1.200.000', 0, '1200000'],
])('%j with %i decimals is %s', (typed, decimals, decimal) => {
  expect(readTypedNumber(typed, decimals)).toEqual({ decimal });
});

test.each([
  ['12.000', 2, 'could be read two ways. Type 12000 or 12.00'],
  ['1,250', 3, 'could be read two ways. Type 1250 or 1.250'],
  ['1.200', 0, 'could be read two ways. Type 1200 or 1'],
  ...['1,2,3', '1.2.3', '12 34', '1e5', '12k', '.', '$', '1,23.45'].map(
    (typed) => [typed, 2, 'must be a number'] as const,
  ),
])('%j with %i decimals %s', (typed, decimals, fault) => {
  expect(readTypedNumber(typed, decimals)).toEqual({ fault });
});

test('an amount in the usual styles is read exactly, and never as another amount', () => {
  const swapped = (text: string) => text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: 10 ** 15 - 1 }));
  const currencies = fc.constantFrom(['JPY', 0], ['USD', 2], ['KWD', 3]);
  fc.assert(
    fc.property(amounts, currencies, (minor, [currency, decimals]) => {
      const decimal = toDecimal(minor, currency);
      const printed = groupDigits(decimal);
      for (const typed of [decimal, printed, printed.replaceAll(',', ' ')])
        expect(readTypedNumber(typed, decimals)).toEqual({ decimal });
      expect([{ decimal }, { fault: expect.stringContaining('two ways') }]).toContainEqual(
        readTypedNumber(swapped(printed), decimals),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});
