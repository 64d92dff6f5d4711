import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEEDED } from '../testing/arbitraries';
import { BOOKS, sampleAsset } from '../testing/sample-asset';
import { meterValue, newReading, readingProblems } from './usage';
import { averagePerMonth, gainBetween, withGains } from './usage-log';

const metered = sampleAsset({ usageUnit: 'hours', lastUsageReading: '1250.5', lastUsageDate: '2025-12-01' });
const problemsOf = (fields: object, asset = metered) =>
  readingProblems(asset, newReading.parse({ date: BOOKS.today, reading: '1300', ...fields }), BOOKS);

describe('a reading', () => {
  it('may repeat the last one on the same day', () => {
    expect(problemsOf({ reading: '1250.500', date: '2025-12-01' })).toEqual([]);
  });

  it.each([
    [{ reading: '999' }, 'reading', 'lower than the last one, 1,250.5 hours'],
    [{ date: '2025-11-30' }, 'date', 'before the last reading'],
    [{ date: '2026-01-16' }, 'date', 'future'],
    [{ unit: 'km' }, 'unit', 'in hours'],
  ])('is refused with %j', (fields, field, words) => {
    expect(problemsOf(fields)).toEqual([{ field, message: expect.stringContaining(words) }]);
  });

  it('needs no unit, and a later one can name it', () => {
    const bare = { ...metered, usageUnit: 'none' as const };
    expect(problemsOf({}, sampleAsset())).toEqual([]);
    expect(problemsOf({ unit: 'km' }, bare)).toEqual([]);
    expect(problemsOf({ reading: '999' }, bare)[0].message).toMatch(/last one, 1,250\.5\.$/);
  });

  it('is refused on a disposed asset', () => {
    expect(problemsOf({}, { ...metered, status: 'disposed' })).toMatchObject([{ code: 'wrong_state' }]);
  });

  it.each(['-1', '1.0001', '1e3', '', '123456789012'])('is not %j', (text) => {
    expect(meterValue('Reading').safeParse(text).success).toBe(false);
  });
});

describe('the log', () => {
  it('subtracts readings exactly', () => {
    const decimal = (value: number) => `${Math.floor(value / 1000)}.${String(value % 1000).padStart(3, '0')}`;
    const thousandths = fc.integer({ min: 0, max: 4 * 10 ** 13 });
    fc.assert(
      fc.property(thousandths, thousandths, (earlier, gain) => {
        expect(gainBetween(decimal(earlier), decimal(earlier + gain))).toBe(
          decimal(gain).replace(/\.?0+$/, ''),
        );
      }),
      SEEDED,
    );
  });

  it('skips voided readings when it works out gains', () => {
    const entries = [
      { reading: '130.3', voidReason: null },
      { reading: '9999', voidReason: 'Typo' },
      { reading: '100.1', voidReason: null },
    ];
    expect(withGains(entries).map(({ gain }) => gain)).toEqual(['30.2', null, null]);
  });

  it('averages use over the days between two readings', () => {
    const first = { date: '2022-01-01', reading: '500' };
    expect(averagePerMonth(first, { date: '2026-01-01', reading: '5300' })).toBe('100');
    expect(averagePerMonth(first, { ...first, reading: '510' })).toBeNull();
  });
});
