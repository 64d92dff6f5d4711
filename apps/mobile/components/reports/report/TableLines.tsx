import type { FittedColumn } from '@fam/domain/reports/fit-columns';
import { labelSpan, type Line } from '@fam/domain/reports/grid';
import { formatCell, isNumeric } from '@fam/domain/reports/table';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useOpenLink } from './useOpenLink';

export const TABLE_FONT_SIZE = 13;

const LINE_CLASSES: Record<Line['kind'], string> = {
  row: 'web:hover:bg-card',
  heading: 'bg-ground pt-2',
  subtotal: 'bg-card',
  total: 'bg-raised',
};

interface CellProps {
  role?: 'cell' | 'columnheader';
  columns: readonly FittedColumn[];
  children: ReactNode;
}

const Cell = ({ role = 'cell', columns, children }: CellProps) => (
  <View
    role={role}
    {...(columns.length > 1 && { 'aria-colspan': columns.length })}
    className={cn('px-[7px]', role === 'cell' ? 'justify-center' : 'justify-end')}
    style={{ width: `${columns.reduce((total, { share }) => total + share, 0) * 100}%` }}
  >
    {children}
  </View>
);

export const TableHead = ({ columns }: { columns: readonly FittedColumn[] }) => (
  <View role="row" className="flex-row rounded-t-2xl bg-raised px-2 py-2.5 web:sticky web:top-0 web:z-10">
    {columns.map((column) => (
      <Cell key={column.at} role="columnheader" columns={[column]}>
        <Text className={cn('font-bold text-[12px] leading-[16px]', isNumeric(column.type) && 'text-right')}>
          {column.label}
        </Text>
      </Cell>
    ))}
  </View>
);

/** Lines as the rows of a table, for a wide screen. The first cell of a row opens its record. */
export function TableLines({ columns, lines }: { columns: readonly FittedColumn[]; lines: readonly Line[] }) {
  const openLink = useOpenLink();
  return lines.map((line, index) => {
    const span = line.kind === 'row' ? 0 : labelSpan(columns, line);
    const open = line.kind === 'row' ? openLink(line.link) : undefined;
    const type = cn('text-[13px] leading-[18px]', line.kind !== 'row' && 'font-bold');
    return (
      <View
        key={index}
        role="row"
        className={cn('min-h-10 flex-row border-t border-line px-2', LINE_CLASSES[line.kind])}
      >
        {line.kind !== 'row' && (
          <Cell columns={columns.slice(0, span)}>
            <Text tone={line.kind === 'heading' ? 'good' : undefined} className={cn(type, 'py-2')}>
              {line.label}
            </Text>
          </Cell>
        )}
        {columns.slice(span).map((column, position) => {
          const cell = line.cells[column.at] ?? null;
          const text = cell === null && line.kind !== 'row' ? '' : formatCell(cell, column.type);
          const numeric = isNumeric(column.type);
          return (
            <Cell key={column.at} columns={[column]}>
              {open && position === 0 ? (
                <Touchable role="link" onPress={open} className="grow justify-center py-2">
                  <Text tone="good" className={cn(type, 'font-semibold')}>
                    {text}
                  </Text>
                </Touchable>
              ) : (
                <Text numeric={numeric} className={cn(type, 'py-2', numeric && 'text-right')}>
                  {text}
                </Text>
              )}
            </Cell>
          );
        })}
      </View>
    );
  });
}
