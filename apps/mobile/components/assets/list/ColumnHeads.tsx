import { parseSort, type Sort, type SortKey } from '@fam/domain/register/keys';
import { View } from 'react-native';
import { cn } from '@/components/kit/cn';
import { Icon } from '@/components/kit/Icon';
import { Text } from '@/components/kit/Text';
import { Touchable } from '@/components/kit/Touchable';
import { CELLS, type RowLayout } from './columns';

interface ColumnHeadsProps {
  layout: RowLayout;
  sort: Sort;
  onSort: (sort: Sort) => void;
}

/** Stands over the rows of the wide list. A head that can sort does so, and reverses on a second press. */
export function ColumnHeads({ layout, sort, onSort }: ColumnHeadsProps) {
  const current = parseSort(sort);
  const head = (label: string, cell: string, key?: SortKey) => (
    <View className={cell}>
      {key ? (
        <Touchable
          aria-label={`Sort by ${label.toLowerCase()}`}
          onPress={() => onSort(sort === key ? `-${key}` : key)}
          className="min-h-11 flex-row items-center gap-1"
        >
          <Text variant="label" tone={current.key === key ? 'good' : undefined}>
            {label}
          </Text>
          {current.key === key && (
            <Icon name={current.descending ? 'arrow-down' : 'arrow-up'} size={12} color="good" />
          )}
        </Touchable>
      ) : (
        <Text variant="label">{label}</Text>
      )}
    </View>
  );
  return (
    <View className={cn(CELLS.row, '-mb-4 -mt-2 border-x border-transparent')}>
      {head('Tag', CELLS.tag, 'tag')}
      {head('Name', CELLS.name, 'name')}
      {head('Location', CELLS.place)}
      {head('Condition', CELLS.condition)}
      {layout === 'allColumns' && head('Purchased', CELLS.purchaseDate, 'purchaseDate')}
      {layout === 'allColumns' && head('Cost', CELLS.cost, 'cost')}
      {head('Book value', CELLS.value)}
    </View>
  );
}
