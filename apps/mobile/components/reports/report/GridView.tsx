import { fitColumns } from '@fam/domain/reports/fit-columns';
import type { Grid, Line } from '@fam/domain/reports/grid';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { LedgerLines } from './LedgerLines';
import { TABLE_FONT_SIZE, TableHead, TableLines } from './TableLines';

export type DrawLines = (lines: readonly Line[]) => ReactNode;

interface GridViewProps {
  label: string;
  grid: Grid;
  currency: string;
  /** Lines yet to come, whose figures the columns must leave room for. */
  sizedFor?: readonly Line[];
  /** Draws further pages, in the same columns. */
  more?: (draw: DrawLines) => ReactNode;
}

const FRAME = 'overflow-hidden rounded-2xl border border-line web:overflow-clip';
const FRAME_PADDING = 18;

/** A real table where the columns fit, and a ledger of unfolding lines where they do not. */
export function GridView({ label, grid, currency, sizedFor = [], more }: GridViewProps) {
  const [width, setWidth] = useState(0);
  const wide = useWide();
  const room = (width - FRAME_PADDING) / (TABLE_FONT_SIZE * useWindowDimensions().fontScale);
  const bands = wide && width > 0 ? fitColumns({ ...grid, lines: [...grid.lines, ...sizedFor] }, room) : [];
  const content = (draw: DrawLines) => (
    <>
      {draw(grid.lines)}
      {more?.(draw)}
    </>
  );
  const headingOf = (role: string) => grid.columns.find((column) => column.role === role)?.label;

  return (
    <View
      className="gap-3"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {!wide || (bands.length > 1 && more) ? (
        <View role="group" aria-label={label} className={FRAME}>
          <View aria-hidden className="flex-row justify-between gap-3 bg-raised py-2.5 pl-4 pr-[34px]">
            <Text className="font-bold text-[12px] leading-[16px]">{headingOf('title')}</Text>
            <Text className="font-bold text-[12px] leading-[16px]">{headingOf('figure')}</Text>
          </View>
          {content((lines) => (
            <LedgerLines lines={lines} columns={grid.columns} currency={currency} />
          ))}
        </View>
      ) : (
        bands.map((columns, band) => (
          <View key={band} role="table" aria-label={label} className={FRAME}>
            <TableHead columns={columns} />
            {content((lines) => (
              <TableLines lines={lines} columns={columns} />
            ))}
          </View>
        ))
      )}
    </View>
  );
}
