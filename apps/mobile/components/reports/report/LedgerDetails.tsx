import type { GridColumn } from '@fam/domain/reports/grid';
import { isNumeric } from '@fam/domain/reports/table';
import { Fragment } from 'react';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Text } from '@/components/kit/Text';

interface LedgerDetailsProps {
  columns: readonly GridColumn[];
  textOf: (column: GridColumn) => string;
}

/** The columns of an unfolded line, one under another. Each section ends in its result, under a rule. */
export const LedgerDetails = ({ columns, textOf }: LedgerDetailsProps) =>
  columns.map((column, index) => {
    const { at, section, label, type } = column;
    const opens = !!section && section !== columns[index - 1]?.section;
    const closes = !!section && section !== columns[index + 1]?.section;
    return (
      <Fragment key={at}>
        {opens && (
          <Text variant="label" tone="good" className="pt-2">
            {section}
          </Text>
        )}
        <View className={cn('flex-row flex-wrap gap-x-3', closes && 'border-t border-line pt-1.5')}>
          <Text variant="caption">{label}</Text>
          <Text
            variant="caption"
            numeric={isNumeric(type)}
            selectable
            className={cn('max-w-full grow text-right text-ink', closes && 'font-bold')}
          >
            {textOf(column)}
          </Text>
        </View>
      </Fragment>
    );
  });
