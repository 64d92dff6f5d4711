import type { Sort } from '@fam/domain/api/register';

export const SORT_LABELS: Record<Sort, string> = {
  tag: 'Tag, A to Z',
  '-tag': 'Tag, Z to A',
  name: 'Name, A to Z',
  '-name': 'Name, Z to A',
  '-purchaseDate': 'Newest purchase',
  purchaseDate: 'Oldest purchase',
  '-cost': 'Highest cost',
  cost: 'Lowest cost',
  '-updatedAt': 'Recently changed',
  updatedAt: 'Longest unchanged',
};

/** The cells of the wide list, shared by its rows and their heads. */
export const CELLS = {
  row: 'flex-row items-center gap-4 px-4',
  tag: 'w-[11%]',
  name: 'flex-[5]',
  place: 'flex-[4]',
  condition: 'w-[76px] items-start',
  purchaseDate: 'w-[92px]',
  amount: 'w-[12%] items-end',
};
