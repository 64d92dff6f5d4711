import { type Day, formatDay } from '@fam/domain/day';
import { currencyPrefix, toDecimal } from '@fam/domain/money';
import { bookValueOn, type Terms } from '@fam/domain/value/book-value';
import { valueCurve } from '@fam/domain/value/curve';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from '@/components/charts/LineChart';
import { Button } from '@/components/kit/Button';
import { DateInput } from '@/components/kit/form/DateInput';
import { Field } from '@/components/kit/form/Field';
import { Text } from '@/components/kit/Text';
import { useOrganization } from '@/context/organization';

function captionOn(day: Day, today: Day, { purchaseDate, disposalDate }: Terms): string {
  if (day < purchaseDate) return 'Not bought yet';
  if (disposalDate && day >= disposalDate) return 'At disposal';
  return day > today ? 'Projected' : day === today ? 'Today' : 'Book value';
}

/** The value over the whole life. A day is chosen on the curve or typed, and its value shown above. */
export function ValueCurve({ terms }: { terms: Terms }) {
  const { books, today, money } = useOrganization();
  const [chosen, setChosen] = useState<Day | null>(null);
  const usual = terms.disposalDate ?? today;
  const day = chosen ?? usual;

  const { points, ...chart } = useMemo(() => {
    const points = valueCurve(terms, today);
    const dates = points.map(({ date }) => date);
    const marked = dates.findLastIndex((date) => date <= today);
    const values = points.map(({ value }) => Number(toDecimal(value, books.currency)));
    return {
      points,
      dates,
      marked,
      series: [{ label: 'Book value', values, area: true, dashedFrom: marked }],
    };
  }, [terms, today, books.currency]);
  const describe = (index: number) => {
    const point = points.at(index);
    return point ? `${money(point.value)} on ${formatDay(point.date)}` : '';
  };

  return (
    <>
      <View className="flex-row flex-wrap items-end justify-between gap-3">
        <Field label="Value on" className="w-[172px]">
          <DateInput label="Value on" value={day} onChange={setChosen} />
        </Field>
        <View className="grow items-end pb-1">
          <Text variant="caption">{captionOn(day, today, terms)}</Text>
          <Text testID="value-on-day" variant="figure">
            {day < terms.purchaseDate ? '—' : money(bookValueOn(terms, day))}
          </Text>
        </View>
      </View>
      <LineChart
        {...chart}
        selected={Math.max(
          0,
          chart.dates.findLastIndex((date) => date <= day),
        )}
        onSelect={(index) => setChosen(chart.dates[index] ?? null)}
        axisPrefix={currencyPrefix(books.currency)}
        height={180}
        summary={`Book value, from ${describe(0)} to ${describe(-1)}`}
        describe={describe}
      />
      <View className="-my-2 min-h-11 flex-row items-center justify-between">
        <Text variant="caption" className="shrink">
          {chart.marked < points.length - 1 ? 'Dashed from today. Touch' : 'Touch'} the curve for any date.
        </Text>
        {day !== usual && (
          <Button
            label="Reset"
            aria-label="Reset the date"
            variant="plain"
            small
            onPress={() => setChosen(null)}
          />
        )}
      </View>
    </>
  );
}
