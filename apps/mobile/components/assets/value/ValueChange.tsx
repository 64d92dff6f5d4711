import { type Day, formatDay } from '@fam/domain/day';
import type { Terms } from '@fam/domain/value/book-value';
import { standingOn } from '@fam/domain/value/standing';
import { View } from 'react-native';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';

interface ValueChangeProps {
  before: Terms;
  after: Terms;
  /** An earlier day whose value is worth comparing too. */
  alsoOn?: Day | null;
}

/** The figures as they are beside what they would become. */
export function ValueChange({ before, after, alsoOn }: ValueChangeProps) {
  const { today, money } = useOrganization();
  const figuresOf = (terms: Terms) => {
    const { bookValue, nextCharge, fullyDepreciatedOn } = standingOn(terms, today);
    return {
      ...(alsoOn &&
        alsoOn < today && { [`Value on ${formatDay(alsoOn)}`]: money(standingOn(terms, alsoOn).bookValue) }),
      'Value today': money(bookValue),
      'Monthly charge': money(nextCharge?.amount ?? 0),
      'Fully depreciated': fullyDepreciatedOn ? formatDay(fullyDepreciatedOn) : 'Never',
    } as Record<string, string>;
  };
  const old = figuresOf(before);

  return (
    <View testID="value-change" className="gap-2">
      {Object.entries(figuresOf(after)).map(([label, figure]) => (
        <View key={label} className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="caption">{label}</Text>
          <Text variant="caption" numeric className="grow text-right">
            {figure !== old[label] && `${old[label]} → `}
            <Text variant="strong" numeric className="text-[14px]">
              {figure}
            </Text>
          </Text>
        </View>
      ))}
    </View>
  );
}
