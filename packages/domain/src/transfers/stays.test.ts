import { expect, test } from 'vitest';
import { staysOf } from './stays';

const asset: any = {
  locationId: 'shed',
  departmentId: 'ops',
  purchaseDate: '2024-01-15',
  disposalDate: null,
};
const move = (fromLocationId, toLocationId, movedOn): any => ({
  fromLocationId,
  toLocationId,
  fromDeptId: 'ops',
  toDeptId: 'ops',
  movedOn,
});
const moves = [move('yard', 'shed', '2025-06-01'), move('hall', 'yard', '2024-09-01')];
const spans = (stays) => stays.map(({ locationId, from, to }) => [locationId, from, to]);

test('an asset that never moved has been in one place since its purchase', () => {
  expect(spans(staysOf(asset, []))).toEqual([['shed', '2024-01-15', null]]);
});

test('each stay ends where the next begins, and the last at the disposal', () => {
  expect(spans(staysOf({ ...asset, disposalDate: '2026-02-10' }, moves))).toEqual([
    ['shed', '2025-06-01', '2026-02-10'],
    ['yard', '2024-09-01', '2025-06-01'],
    ['hall', '2024-01-15', '2024-09-01'],
  ]);
});

test('the first place is not guessed while earlier moves are unread', () => {
  expect(spans(staysOf(asset, moves.slice(0, 1), { hasMore: true }))).toEqual([['shed', '2025-06-01', null]]);
});

test('a disposal dated before the last move does not run that stay backwards', () => {
  const disposed = { ...asset, movedOn: '2025-06-01', disposalDate: '2025-05-20' };
  expect(spans(staysOf(disposed, moves))[0]).toEqual(['shed', '2025-06-01', '2025-06-01']);
});
