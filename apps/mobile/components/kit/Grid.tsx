import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped, useWide } from './useWide';

interface GridProps {
  columns: number;
  wideColumns?: number;
  gap?: number;
  children: ReactNode;
}

/** Equal columns that wrap, for stat cards, action tiles and fields side by side. */
export function Grid({ columns, wideColumns = columns, gap = 12, children }: GridProps) {
  const narrowColumns = useCramped() ? Math.ceil(columns / 2) : columns;
  const count = useWide() ? wideColumns : narrowColumns;
  return (
    <View className="flex-row flex-wrap" style={{ marginHorizontal: -gap / 2, rowGap: gap }}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={{ width: `${Math.floor(10000 / count) / 100}%`, paddingHorizontal: gap / 2 }}
        >
          {child}
        </View>
      ))}
    </View>
  );
}
