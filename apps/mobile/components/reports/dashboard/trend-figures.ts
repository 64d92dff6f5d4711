import type { TrendPoint } from '@fam/domain/api/reports';

const MOVEMENTS = [
  { name: 'additions', label: 'Additions' },
  { name: 'charge', label: 'Charge' },
  { name: 'adjustments', label: 'Adjustments' },
  { name: 'disposals', label: 'Disposals' },
] as const;

/** What moved the book value in a month. Adjustments are rare, so they are named only where some point has one. */
export const movementsIn = (points: readonly TrendPoint[]) =>
  MOVEMENTS.filter(({ name }) => name !== 'adjustments' || points.some((point) => Number(point[name]) !== 0));
