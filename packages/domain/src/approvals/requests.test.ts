import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latestFirst } from './requests';

test('merging partly loaded lists gives the start of the whole merged list', () => {
  const partlyLoaded = fc
    .record({ times: fc.array(fc.integer({ min: 100, max: 999 })), loaded: fc.integer({ min: 1, max: 8 }) })
    .map(({ times, loaded }) => {
      const all = times.sort((a, b) => b - a).map((time) => ({ requestedAt: String(time) }));
      return { all, items: all.slice(0, loaded), hasMore: all.length > loaded };
    });
  fc.assert(
    fc.property(partlyLoaded, partlyLoaded, (a, b) => {
      const whole = [...a.all, ...b.all].sort((x, y) => Number(y.requestedAt) - Number(x.requestedAt));
      const merged = latestFirst([a, b]);
      expect(merged).toEqual(whole.slice(0, merged.length));
      expect(merged.length).toBeGreaterThanOrEqual(a.hasMore || b.hasMore ? 1 : whole.length);
    }),
    { seed: 4 },
  );
});
