import type { Terms } from '@fam/domain/value/book-value';
import { fiscalYearLabel, fiscalYearSchedule, monthlySchedule } from '@fam/domain/value/schedule';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/kit/IconButton';
import { optionsOf } from '@/components/kit/options';
import { Segmented } from '@/components/kit/Segmented';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';
import { ScheduleTable } from './ScheduleTable';

const PERIODS = optionsOf({ year: 'By fiscal year', month: 'By month' });

/** The depreciation schedule. Months come a fiscal year at a time, starting with the current one. */
export function Schedule({ terms }: { terms: Terms }) {
  const { today, organization } = useOrganization();
  const { fiscalStartMonth } = organization;
  const [by, setBy] = useState<'year' | 'month'>('year');
  const [shownDay, setShownDay] = useState(today);
  const years = useMemo(() => fiscalYearSchedule(terms, fiscalStartMonth), [terms, fiscalStartMonth]);
  const months = useMemo(() => monthlySchedule(terms), [terms]);

  const index = Math.max(
    0,
    years.findLastIndex(({ from }) => from <= shownDay),
  );
  const [previous, year, next] = [years[index - 1], years[index], years[index + 1]];

  return (
    <>
      <Segmented label="Schedule period" options={PERIODS} value={by} onChange={setBy} />
      {by === 'year' || !year ? (
        <ScheduleTable by="year" periods={years} />
      ) : (
        <>
          <View className="flex-row items-center justify-between">
            <IconButton
              icon="chevron-back"
              label="Previous year"
              disabled={!previous}
              onPress={() => previous && setShownDay(previous.from)}
            />
            <Text variant="strong">Fiscal year {fiscalYearLabel(year)}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next year"
              disabled={!next}
              onPress={() => next && setShownDay(next.from)}
            />
          </View>
          <ScheduleTable
            by="month"
            periods={months.filter(({ from }) => year.from <= from && from <= year.to)}
          />
        </>
      )}
    </>
  );
}
