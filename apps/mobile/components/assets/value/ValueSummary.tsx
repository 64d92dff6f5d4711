import { type Day, formatDay } from '@fam/domain/day';
import type { Terms } from '@fam/domain/value/book-value';
import { standingOn } from '@fam/domain/value/standing';
import { counted } from '@fam/domain/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FactGrid } from '@/components/kit/FactGrid';
import { ProgressBar } from '@/components/kit/ProgressBar';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';
import { LeadAmount } from './LeadAmount';

function lifeCaption({ inServiceDate }: Terms, used: number, life: number, today: Day): string {
  if (inServiceDate && inServiceDate > today) return `Enters service on ${formatDay(inServiceDate)}`;
  return `${used} of ${counted(life, 'month')} used`;
}

/** Past this many characters an amount takes a row of its own rather than break. */
const LONG_AMOUNT = 15;

/** Today's book value and what makes it up: the head of a record, and the form's preview. */
export function ValueSummary({ terms, action }: { terms: Terms; action?: ReactNode }) {
  const { today, money } = useOrganization();
  const standing = standingOn(terms, today);
  const { nextCharge, fullyDepreciatedOn, monthsUsed, usefulLifeMonths } = standing;
  const { disposalDate } = terms;
  const amount = { numeric: true, full: money(terms.cost).length > LONG_AMOUNT };

  return (
    <View className="gap-4">
      <View className="gap-2">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <View className="max-w-full">
            <Text variant="label">{disposalDate ? 'Book value at disposal' : 'Book value today'}</Text>
            <LeadAmount testID="book-value">{money(standing.bookValue)}</LeadAmount>
          </View>
          {action}
        </View>
        {fullyDepreciatedOn === null ? (
          <Text variant="caption">Not depreciated, as its salvage value is its whole cost.</Text>
        ) : (
          <>
            <ProgressBar
              label="Life used"
              value={monthsUsed / usefulLifeMonths}
              color={nextCharge ? 'brand' : 'quiet'}
            />
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="caption">{lifeCaption(terms, monthsUsed, usefulLifeMonths, today)}</Text>
              {nextCharge && <Text variant="caption">Next charge {formatDay(nextCharge.date, 'D MMM')}</Text>}
            </View>
          </>
        )}
      </View>
      <FactGrid
        facts={[
          { label: 'Cost', value: money(terms.cost), ...amount },
          { label: 'Depreciation to date', value: money(standing.accumulatedDepreciation), ...amount },
          { label: 'Monthly charge', value: nextCharge ? money(nextCharge.amount) : 'None', ...amount },
          disposalDate
            ? { label: 'Disposed of', value: formatDay(disposalDate) }
            : {
                label: 'Fully depreciated',
                value: fullyDepreciatedOn ? formatDay(fullyDepreciatedOn) : 'Never',
              },
        ]}
      />
    </View>
  );
}
