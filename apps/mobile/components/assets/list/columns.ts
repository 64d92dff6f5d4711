import { useWindowDimensions } from 'react-native';
import { useCramped, useWide } from '@/components/kit/useWide';

/** By the room there is: cards with the value under the name, cards, columns, then cost and purchase date too. */
export type RowLayout = 'tallCards' | 'cards' | 'columns' | 'allColumns';

export const hasColumns = (layout: RowLayout) => layout === 'columns' || layout === 'allColumns';

export function useRowLayout(): RowLayout {
  const { width } = useWindowDimensions();
  const [wide, cramped] = [useWide(), useCramped()];
  if (!wide) return cramped ? 'tallCards' : 'cards';
  return width < 1240 ? 'columns' : 'allColumns';
}

/** The cells of the wide list, shared by its rows and their heads. */
export const CELLS = {
  row: 'flex-row items-center gap-3 px-4',
  tag: 'w-[88px]',
  name: 'flex-[6]',
  place: 'flex-[5]',
  condition: 'w-[72px] items-start',
  purchaseDate: 'w-[84px]',
  cost: 'min-w-[96px] items-end',
  value: 'min-w-[116px] items-end',
};
