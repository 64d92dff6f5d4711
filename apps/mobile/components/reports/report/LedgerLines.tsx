import type { GridColumn, Line } from '@fam/domain/reports/grid';
import { formatCell, isNumeric } from '@fam/domain/reports/table';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/kit/Button';
import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { useCramped } from '@/components/kit/useWide';
import { LedgerDetails } from './LedgerDetails';
import { useOpenLink } from './useOpenLink';

interface LedgerProps {
  columns: readonly GridColumn[];
  currency: string;
}

/** Lines for a narrow screen: each leads with its name and main figure, and unfolds to its other columns. */
export const LedgerLines = ({ lines, ...ledger }: LedgerProps & { lines: readonly Line[] }) =>
  lines.map((line, index) =>
    line.kind === 'heading' ? (
      <Text key={index} variant="label" tone="good" level={3} className="border-t border-line px-4 pb-2 pt-4">
        {line.label}
      </Text>
    ) : (
      <LedgerLine key={index} line={line} {...ledger} />
    ),
  );

function LedgerLine({ line, columns, currency }: LedgerProps & { line: Line }) {
  const [open, setOpen] = useState(line.kind === 'total');
  const openLink = useOpenLink();
  const cramped = useCramped();
  const filled = columns.filter(({ at }) => line.cells[at] != null && line.cells[at] !== '');
  const textOf = ({ at, type }: GridColumn) => formatCell(line.cells[at] ?? null, type, currency);
  const inRole = (role: GridColumn['role']) =>
    filled
      .filter((column) => column.role === role)
      .map((column) =>
        role !== 'figure' && isNumeric(column.type) ? `${column.label}: ${textOf(column)}` : textOf(column),
      )
      .join(' · ');
  // The main amount is named again among the details, where the other amounts lead up to it.
  const details = filled.filter(({ role, type }) => !role || (role === 'figure' && type === 'money'));
  const link = line.kind === 'row' ? line.link : undefined;
  const openRecord = openLink(link);
  const unfolds = details.length > 0 || openRecord !== undefined;
  const Head = unfolds ? Touchable : View;
  const weight = line.kind !== 'row' && 'font-bold';

  return (
    <View className={cn('border-t border-line', line.kind === 'row' ? 'bg-ground' : 'bg-card')}>
      <Head
        {...(unfolds && { 'aria-expanded': open, onPress: () => setOpen(!open) })}
        className="min-h-12 flex-row items-center gap-2 py-2.5 pl-4 pr-3"
      >
        <View className="flex-1">
          <View className={cn(!cramped && 'flex-row gap-2')}>
            <Text
              variant="strong"
              numberOfLines={open ? undefined : 2}
              className={cn('text-[14px]', !cramped && 'min-w-0 flex-1', weight)}
            >
              {line.kind === 'row' ? inRole('title') : line.label}
            </Text>
            <Text
              variant="strong"
              numeric
              className={cn('text-[14px]', !cramped && 'max-w-[70%] text-right', weight)}
            >
              {inRole('figure')}
            </Text>
          </View>
          {inRole('subtitle') ? (
            <Text variant="caption" numberOfLines={open ? undefined : 1}>
              {inRole('subtitle')}
            </Text>
          ) : null}
        </View>
        <View className="w-3.5">
          {unfolds && <Icon name={open ? 'chevron-up' : 'chevron-down'} size={14} color="quiet" />}
        </View>
      </Head>
      {open && unfolds && (
        <View className="gap-1.5 pb-3 pl-4 pr-[34px]">
          <LedgerDetails columns={details} textOf={textOf} />
          {link && openRecord && (
            <Button
              small
              variant="secondary"
              label={link.to === 'category' ? 'Show only this category' : `Open ${link.to}`}
              onPress={openRecord}
              className="mt-1 self-start"
            />
          )}
        </View>
      )}
    </View>
  );
}
