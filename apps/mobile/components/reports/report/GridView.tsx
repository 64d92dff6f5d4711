import { fitColumns } from '@fam/domain/reports/fit-columns';
import type { Grid, Line } from '@fam/domain/reports/grid';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useWide } from '@/components/kit/useWide';
import { LedgerLines } from './LedgerLines';
import { TABLE_FONT_SIZE, TableHead, TableLines } from './TableLines';

interface GridViewProps {
  label: string;
  grid: Grid;
  currency: string;
  /** Lines on other pages, whose figures the columns must leave room for. */
  sizedFor?: readonly Line[];
}

const FRAME = 'overflow-hidden rounded-2xl border border-line web:overflow-clip';
const FRAME_PADDING = 18;

/** A table on a wide screen, in several bands if need be, and a ledger of unfolding lines on a narrow one. */
export function GridView(props: GridViewProps) {
  return useWide() ? <Tables {...props} /> : <Ledger {...props} />;
}

function Ledger({ label, grid: { columns, lines }, currency }: GridViewProps) {
  const headingOf = (role: string) => columns.find((column) => column.role === role)?.label;
  return (
    <View role="group" aria-label={label} className={FRAME}>
      <View aria-hidden className="flex-row justify-between gap-3 bg-raised py-2.5 pl-4 pr-[34px]">
        <Text className="font-bold text-[12px] leading-[16px]">{headingOf('title')}</Text>
        <Text className="font-bold text-[12px] leading-[16px]">{headingOf('figure')}</Text>
      </View>
      <LedgerLines lines={lines} columns={columns} currency={currency} />
    </View>
  );
}

function Tables({ label, grid, sizedFor = [] }: GridViewProps) {
  const [width, setWidth] = useState(0);
  const room = (width - FRAME_PADDING) / (TABLE_FONT_SIZE * useWindowDimensions().fontScale);
  const bands = width > 0 ? fitColumns({ ...grid, lines: [...grid.lines, ...sizedFor] }, room) : [];
  return (
    <View
      className="gap-3"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {bands.map((columns, band) => (
        <View key={band} role="table" aria-label={label} className={FRAME}>
          <TableHead columns={columns} />
          <TableLines lines={grid.lines} columns={columns} />
        </View>
      ))}
    </View>
  );
}
