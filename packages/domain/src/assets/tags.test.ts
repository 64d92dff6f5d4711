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
