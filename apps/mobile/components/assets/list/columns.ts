import { useWindowDimensions } from 'react-native';
import { useWide } from '@/components/kit/useWide';

/** Cards on a phone, then columns, and cost and purchase date too where there is room for them. */
export type RowLayout = 'cards' | 'columns' | 'allColumns';

export function useRowLayout(): RowLayout {
  const { width } = useWindowDimensions();
  return !useWide() ? 'cards' : width < 1240 ? 'columns' : 'allColumns';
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
