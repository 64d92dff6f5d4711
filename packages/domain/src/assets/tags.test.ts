import { expect, it } from 'vitest';
import { nextTag } from './tags';

it.each([
  ['PC-0099', 'PC-0100'],
  ['999', '1000'],
  ['2024-07-B', '2024-08-B'],
  ['90071992547409930', '90071992547409931'],
  ['CRANE', null],
  ['9'.repeat(32), null],
])('follows %s with %s', (tag, next) => {
  expect(nextTag(tag)).toBe(next);
});

it('counts on from the highest tag of the same series', () => {
  expect(nextTag('PC-007', ['pc-041', 'PC-012', 'PCX-900', 'PC-500-B', 'CRANE'])).toBe('PC-042');
});
